import { LIMITS } from "@/backup/limits"
import type { PhotoFiles } from "@/backup/manifest"
import { cleanImage } from "@/imaging/cleanImage"
import { shapePhoto } from "@/imaging/shapePhoto"
import type { BibImage, EncodedImage } from "@/types"
import { PlainError } from "@/utils/failures"
import { IMAGE_EDGE } from "@/utils/images/imageLimits"
import { wholeImage } from "@/utils/images/wholeImage"
import { longEdgeOf } from "@/utils/shape/geometry"
import { fromStoredShape } from "@/utils/shape/storedShape"

/** Null where there is no such file. */
export type ReadFile = (fileName: string) => Promise<Uint8Array | null>

/** One image that Skia can't draw is no reason to give up on the others. */
export const unlessUndrawable = (draw: () => EncodedImage): EncodedImage | null => {
  try {
    return draw()
  } catch (error) {
    if (error instanceof PlainError) return null
    throw error
  }
}

const soundImage = async (fileName: string | null, read: ReadFile): Promise<EncodedImage | null> => {
  const image = fileName ? wholeImage(await read(fileName)) : null
  return image && image.width * image.height <= LIMITS.imagePixels ? unlessUndrawable(() => cleanImage(image, IMAGE_EDGE)) : null
}

/** Where no shape was kept, the whole original is the nearest thing to the bib. */
const cutAgain = (original: EncodedImage, image: BibImage): EncodedImage | null => {
  const choice = fromStoredShape(image)
  return choice ? unlessUndrawable(() => shapePhoto(original, choice, image.placeInFrame, longEdgeOf(image)).image) : original
}

/** What is sound of a bib's files, upright and free of metadata. Null where it has no shaped image and none can be cut. */
export const soundPhoto = async (image: BibImage, read: ReadFile): Promise<PhotoFiles | null> => {
  const given = await soundImage(image.fileName, read)
  const original = await soundImage(image.originalFileName, read)
  const shaped = given ?? (original && cutAgain(original, image))
  return shaped && { shaped, original, thumbnail: await soundImage(image.thumbnailFileName, read), wasCutAgain: !given }
}
