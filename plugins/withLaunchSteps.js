const { withAppDelegate } = require("expo/config-plugins")

const LAST_LINE_OF_LAUNCH = "    return super.application(application, didFinishLaunchingWithOptions: launchOptions)"

// iOS copies the documents folder, which holds the database and the photos, to iCloud unless it is marked at each launch.
const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? documents.setResourceValues(notBackedUp)

`

// expo-screen-orientation looks before there is a scene, and so knows nothing until the first turn. The camera goes by it.
const READ_ORIENTATION = `    _ = NotificationCenter.default.addObserver(forName: UIScene.didActivateNotification, object: nil, queue: .main) { _ in
      ScreenOrientationRegistry.shared.updateCurrentScreenOrientation()
    }

`

const STEPS = EXCLUDE_DOCUMENTS + READ_ORIENTATION

/** What iOS has to do at launch, and Expo has no setting for. */
module.exports = (config) =>
  withAppDelegate(config, (project) => {
    const { contents } = project.modResults
    if (!contents.includes(LAST_LINE_OF_LAUNCH))
      throw new Error("AppDelegate has changed: bibs can't be kept out of iCloud backups.")
    if (!contents.includes(STEPS))
      project.modResults.contents = `internal import ExpoScreenOrientation\n${contents.replace(LAST_LINE_OF_LAUNCH, STEPS + LAST_LINE_OF_LAUNCH)}`
    return project
  })
