import { build } from "esbuild"
import { CONTRACT } from "@testing/adapterContract"
import { expect, test } from "./support/app"

const bundled = async (contents) =>
  (await build({ stdin: { contents, resolveDir: "." }, bundle: true, write: false })).outputFiles[0].text

test("the browser's adapters keep the contract", async ({ page, origin, complaints }) => {
  const worker = await bundled(`import "@/files/imageReader.web"`)
  await page.route("**/imageReader.web", (route) => route.fulfill({ contentType: "text/javascript", body: worker }))
  await page.goto(`${origin}/metadata.json`)
  await page.evaluate(
    await bundled(`
      import { disk } from "@/files/disk.web"
      import { createShareFolder } from "@/files/shareFiles.web"
      import { exerciseAdapters } from "@testing/adapterContract"
      const readAddress = async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer())
      globalThis.observed = exerciseAdapters({ disk, createShareFolder, readAddress })`),
  )
  expect(await page.evaluate(() => globalThis.observed)).toEqual(CONTRACT)
  // The contract asks for the cleared file on purpose.
  await expect.poll(() => complaints.length).toBe(1)
  expect(complaints.pop()).toContain("ERR_FILE_NOT_FOUND")
})
