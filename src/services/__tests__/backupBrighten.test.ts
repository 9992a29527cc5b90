import { Skia } from "@shopify/react-native-skia"
import { drawOffscreen, encodeImage, withSkia } from "@/imaging/canvas"
import { editDraft, saveAsBib } from "@/reducers/draftThunks"
import { bibNamed, contentsOf, editedBackup, launch, storedFiles } from "@testing/backupRig"
import { ENTRY, launch as launchForDrafts, SHAPE } from "@testing/draftRig"
import { pixelsOf } from "@testing/pixels"

const backupOfGreyBib = async (isBrightened) => {
  const paint = (canvas) => canvas.clear(Skia.Color("rgb(176, 176, 176)"))
  const image = withSkia((hold) => encodeImage(drawOffscreen({ width: 200, height: 150 }, hold, paint), "jpg"))
  const app = await launchForDrafts()
  await app.pick([{ uri: "grey.jpg", fileName: "grey.jpg", image, preview: image }])
  await app.dispatch(editDraft(app.open().id, { shape: { ...SHAPE, isBrightened } }))
  await app.dispatch(saveAsBib(app.open().id, ENTRY))
  await app.settle()
  return (await (await launch(app.device)).exportFiles())[0].bytes
}

test.each([
  [true, 238],
  [false, 176],
])("a backup keeps Brighten as %s, also in a new cut of the original", async (isBrightened, level) => {
  const withoutBib = await editedBackup(await backupOfGreyBib(isBrightened), ({ images: [{ fileName }] }, zip) =>
    zip.remove(`images/${fileName}`),
  )
  const app = await launch()
  await app.importFile(withoutBib)

  const { front } = bibNamed(app, ENTRY.details.name)
  const levelOf = (fileName) => pixelsOf(storedFiles(app).get(fileName)).at(0.5, 0.5)[0]
  expect([front.fileName, front.originalFileName].map(levelOf)).toEqual([level, 176])
  expect(contentsOf(app.device).images).toMatchObject([{ isBrightened: Number(isBrightened) }])
})
