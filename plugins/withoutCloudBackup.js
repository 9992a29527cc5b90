const { withAppDelegate } = require("expo/config-plugins")

const LAST_LINE_OF_LAUNCH = "    return super.application(application, didFinishLaunchingWithOptions: launchOptions)"

const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? documents.setResourceValues(notBackedUp)

`

/** iOS copies the documents folder, which holds the database and the photos, to iCloud unless it is marked at each launch. */
module.exports = (config) =>
  withAppDelegate(config, (project) => {
    const { contents } = project.modResults
    if (!contents.includes(LAST_LINE_OF_LAUNCH))
      throw new Error("AppDelegate has changed: bibs can't be kept out of iCloud backups.")
    if (!contents.includes(EXCLUDE_DOCUMENTS)) {
      project.modResults.contents = contents.replace(LAST_LINE_OF_LAUNCH, EXCLUDE_DOCUMENTS + LAST_LINE_OF_LAUNCH)
    }
    return project
  })
