import { TileMode, type SkImage } from "@shopify/react-native-skia"
import { brightening } from "@/imaging/brightening"
import { decodeImage, encodeImage, sizeOf, withSkia, type Hold } from "@/imaging/canvas"
import { cutOut } from "@/imaging/cutOut"
import { findPictureArea } from "@/imaging/detect/pictureArea"
import { drawInSrgb } from "@/imaging/drawInSrgb"
import { withoutSlivers } from "@/imaging/edgeTrim"
import { rectifiedPixels, rectifyingPaint } from "@/imaging/rectify"
import { thumbnailOf } from "@/imaging/thumbnail"
import type { Box, Corners, EncodedImage, ImageExtension, Shape, ShapeChoice, ShapedPhoto } from "@/types"
import { IMAGE_EDGE, THUMBNAIL_EDGE } from "@/utils/images/imageLimits"
import { WHOLE_PHOTO } from "@/utils/shape/corners"
import { partOf, planCut, planOriginal, savedSize, shapeOnPart, type Cut } from "@/utils/shape/cutPlan"
import { boxWithin, cornersOf, mapCorners, shrinkToEdge, turnSize, WHOLE_FRAME } from "@/utils/shape/geometry"
import type { Scene } from "@/utils/shape/straightening"
import { turnBox, turnPoint } from "@/utils/shape/turns"

const SAMPLE_EDGE = 256
const LARGEST_PREVIEW = 1200

const sceneOf = (photo: SkImage, placeInFrame: Box | null): Scene => {
  const size = shrinkToEdge(sizeOf(photo), SAMPLE_EDGE)
  const sample = { ...size, rgba: rectifiedPixels(photo, WHOLE_PHOTO, size, TileMode.Clamp) }
  return { sample, picture: placeInFrame ? boxWithin(WHOLE_FRAME, placeInFrame) : findPictureArea(sample) }
}

const hasTransparency = ({ sample: { rgba } }: Scene): boolean => {
  let alpha = 3
  while (rgba[alpha] === 255) alpha += 4
  return alpha < rgba.length
}

/** The photo's pixels are never turned on their own: corners on the turned photo are taken back to where they lie on it. */
const unturned = (corners: Corners, quarterTurns: number): Corners =>
  mapCorners(corners, (corner) => turnPoint(corner, -quarterTurns))

/** The cut on the unturned photo, less any line of table along a rectangle's sides. */
const cutFor = (photo: SkImage, { quarterTurns, shape }: ShapeChoice, scene: Scene): Cut => {
  const planned = planCut(shape, turnSize(sizeOf(photo), quarterTurns), turnBox(scene.picture, quarterTurns))
  const cut = { ...planned, corners: unturned(planned.corners, quarterTurns) }
  return cut.mask ? cut : { ...cut, ...partOf(cut, withoutSlivers(photo, cut)) }
}

const cutBib = (photo: SkImage, choice: ShapeChoice, scene: Scene, hold: Hold, wantedEdge = 0): { bib: SkImage; cut: Cut } => {
  const cut = cutFor(photo, choice, scene)
  const finish = {
    size: savedSize(cut, sizeOf(photo), wantedEdge),
    isTransparent: hasTransparency(scene),
    colorFilter: choice.isBrightened ? brightening(photo, cut, hold) : null,
  }
  return { cut, bib: cutOut(photo, cut, finish, hold) }
}

const extensionFor = (shape: Shape): ImageExtension => (shape.mode === "CORNERS" ? "jpg" : "png")

/** A small copy of a photo, from which shapes are cut quickly to show their result. */
export interface PreviewPhoto {
  copy: EncodedImage
  scene: Scene
}

export const makePreviewPhoto = (photo: EncodedImage, placeInFrame: Box | null): PreviewPhoto =>
  withSkia((hold) => {
    const decoded = decodeImage(photo.bytes, hold)
    const size = shrinkToEdge(sizeOf(decoded), THUMBNAIL_EDGE)
    const copy = drawInSrgb(size, hold, (canvas) => canvas.drawPaint(rectifyingPaint(decoded, WHOLE_PHOTO, size, hold)))
    return { copy: encodeImage(copy, photo.extension), scene: sceneOf(copy, placeInFrame) }
  })

/** `source` is the preview's copy, or the photo itself for a closer look. */
export const previewShape = (source: EncodedImage, scene: Scene, choice: ShapeChoice): EncodedImage =>
  withSkia((hold) => {
    const { bib } = cutBib(decodeImage(source.bytes, hold), choice, scene, hold)
    return thumbnailOf(bib, extensionFor(choice.shape), hold, LARGEST_PREVIEW)
  })

/**
 * Makes a bib's three images. The bib is cut from the photo at its full size, and the original may be only the part around
 * it. `placeInFrame` is given where the photo is itself such a part, and `wantedEdge` where it was shrunk after the
 * first cut: that bib's long edge.
 */
export const shapePhoto = (
  photo: EncodedImage,
  choice: ShapeChoice,
  placeInFrame: Box | null = null,
  wantedEdge = 0,
): ShapedPhoto =>
  withSkia((hold) => {
    const { quarterTurns, shape } = choice
    const decoded = decodeImage(photo.bytes, hold)
    const scene = sceneOf(decoded, placeInFrame)

    // Freed before the original is drawn, so that only one of them is in memory beside the photo.
    const { cut, ...images } = withSkia((holdBib) => {
      const { bib, cut: made } = cutBib(decoded, choice, scene, holdBib, wantedEdge)
      return {
        cut: made,
        image: encodeImage(bib, extensionFor(shape)),
        thumbnail: thumbnailOf(bib, extensionFor(shape), holdBib),
      }
    })

    const size = turnSize(sizeOf(decoded), quarterTurns)
    const part = planOriginal(shape, cut.size, size)
    const isWhole = part.width === 1 && part.height === 1
    const partSize = shrinkToEdge({ width: part.width * size.width, height: part.height * size.height }, IMAGE_EDGE)
    const extension = hasTransparency(scene) ? "png" : "jpg"
    // The photo's own bytes are kept where they can be, so that adjusting a shape again and again softens nothing.
    const isReadyToKeep = isWhole && quarterTurns === 0 && partSize.width === size.width && photo.extension === extension
    const drawOriginal = (): SkImage =>
      drawInSrgb(partSize, hold, (canvas) =>
        canvas.drawPaint(rectifyingPaint(decoded, unturned(cornersOf(part), quarterTurns), partSize, hold)),
      )

    return {
      ...images,
      original: isReadyToKeep ? photo : encodeImage(drawOriginal(), extension),
      shape: isWhole ? shape : shapeOnPart(shape, part),
      isBrightened: choice.isBrightened,
      placeInFrame: isWhole && !placeInFrame ? null : boxWithin(part, turnBox(scene.picture, quarterTurns)),
    }
  })
