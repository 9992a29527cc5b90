import { expect } from "@playwright/test"
import { plant, seeded } from "@testing/browserStorage"
import { test as base } from "./warmBrowser"

// react-native-web says this once for any library that asks for the phones' animation driver.
const HARMLESS = /useNativeDriver` is not supported/

/** The app as a person uses it. */
export const driverFor = (page, origin) => {
  const button = (name) => page.getByRole("button", { name, exact: true })
  const field = (label) => page.getByRole("textbox", { name: label, exact: true })

  const app = {
    button,
    field,
    tiles: page.getByTestId("bib-tile"),
    tap: (name) => button(name).tap(),
    tab: (name) => page.getByRole("tab", { name, exact: true }).tap(),
    text: (text, exact = true) => page.getByText(text, { exact }).filter({ visible: true }),
    start: async (path = "/") => {
      await page.goto(origin + path)
      await page.getByRole("heading").first().waitFor()
    },
    /** Starts with a collection. See seedCollection for the plan. */
    startWith: async (plan, project) => {
      await plant(page, origin, seeded(plan, project), app.start)
      await app.start()
      await app.tiles.first().waitFor()
    },
    chooseFile: async (buttonName, file) => {
      const chooser = page.waitForEvent("filechooser")
      await app.tap(buttonName)
      await (await chooser).setFiles(file)
    },
    /** From an open Add Bib or Replace photo sheet to the shape editor. */
    pickPhoto: async (file = "testing/photos/bib-01.jpg") => {
      await app.chooseFile("Photo library", file)
      await page.getByTestId("shape-photo").waitFor()
    },
    fill: async (values) => {
      for (const [label, value] of Object.entries(values)) await field(label).fill(value)
    },
    /** From the shape editor to the new bib's detail. Where neither the name nor a chip gives the distance, it is a 10K. */
    saveRace: async (values, ...chips) => {
      await app.tap("Save")
      await app.fill(values)
      for (const chip of chips) await app.tap(chip)
      await app.tap("Save")
      const question = page.getByRole("dialog", { name: "Which distance was it?" })
      const saved = page.getByTestId("bib-front").filter({ visible: true })
      await question.or(saved).first().waitFor()
      if (await question.isVisible()) await app.tap("10K")
      await saved.waitFor()
    },
    flip: async () => {
      await page.getByTestId("bib-front").tap()
      return page.getByTestId("bib-back")
    },
  }
  return app
}

/** Every test also fails on a console error or warning, and on any request that leaves the app's own origin. */
export const test = base.extend({
  complaints: async ({ page, origin }, provide) => {
    const complaints = []
    page.on("pageerror", (error) => complaints.push(String(error)))
    page.on("console", (message) => {
      if (["error", "warning"].includes(message.type()) && !HARMLESS.test(message.text())) complaints.push(message.text())
    })
    page.on("request", (request) => {
      if (/^https?:/.test(request.url()) && !request.url().startsWith(origin)) complaints.push(`request to ${request.url()}`)
    })
    await provide(complaints)
    expect(complaints).toEqual([])
  },

  app: ({ page, origin, complaints: _ }, provide) => provide(driverFor(page, origin)),
})

export { expect }
