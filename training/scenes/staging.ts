import { BlendMode, FilterMode, MipmapMode, Skia, TileMode, VertexMode } from "@shopify/react-native-skia"
import { drawOffscreen, type Hold } from "@/imaging/canvas"
import type { Point, Size } from "@/types"
import { rectangleToCorners } from "@/utils/shape/homography"
import { BACKDROPS, type BackdropName } from "./backdrops"
import { brushFor, type Brush } from "./brush"
import { cornersOf, type Placement } from "./camera"
import { anyColor, BLACK, blend, WHITE } from "./colors"
import { maybePhoto } from "./photos"
import type { Random } from "./random"

const MESH_CELLS = 10
/** Skia doesn't smooth a mesh's outline, so the sheet's picture has a clear rim. In its pixels. */
const RIM = 2

export interface Sheet extends Size {
  place: Placement
  paint: (brush: Brush) => void
  /** Its picture's pixels for each of its units. */
  resolution: number
}

export const drawSheet = (brush: Brush, random: Random, { width, height, place, paint, resolution }: Sheet, hold: Hold): void => {
  const size = { width: Math.ceil(width * resolution) + 2 * RIM, height: Math.ceil(height * resolution) + 2 * RIM }
  const picture = drawOffscreen(size, hold, (canvas) => {
    canvas.translate(RIM, RIM)
    canvas.scale(resolution, resolution)
    paint(brushFor(canvas, random, hold, brush.photos))
  })
  const knots = Array.from({ length: MESH_CELLS + 1 }, (_, knot) => knot / MESH_CELLS)
  const sources = knots.flatMap((down) => knots.map((across) => ({ x: across * picture.width(), y: down * picture.height() })))
  const targets = sources
    .map(({ x, y }) => place((x - RIM) / (width * resolution), (y - RIM) / (height * resolution)))
    .map(([x, y]) => Skia.Point(x, y))
  const triangles = sources.flatMap(({ x, y }, knot) => {
    const below = knot + knots.length
    return x < picture.width() && y < picture.height() ? [knot, knot + 1, below, knot + 1, below + 1, below] : []
  })
  const texture = hold(Skia.Paint())
  texture.setShader(hold(picture.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None)))
  brush.canvas.drawVertices(
    hold(Skia.MakeVertices(VertexMode.Triangles, targets, sources, undefined, triangles)),
    BlendMode.SrcOver,
    texture,
  )
}

/** Draws in the sheet's own plane and units, with the origin at its middle. */
export const inPlaneOf = ({ canvas }: Brush, sheet: Sheet, draw: () => void): void => {
  canvas.save()
  canvas.concat(Skia.Matrix(rectangleToCorners(sheet, cornersOf(sheet.place))))
  canvas.translate(sheet.width / 2, sheet.height / 2)
  draw()
  canvas.restore()
}

export const drawContactShadow = (brush: Brush, random: Random, place: Placement): void => {
  const steps = [0.02, 0.2, 0.4, 0.6, 0.8]
  const outline = [
    ...steps.map((step) => place(step, 0)),
    ...steps.map((step) => place(1, step)),
    ...steps.map((step) => place(1 - step, 1)),
    ...steps.map((step) => place(0, 1 - step)),
  ]
  const gap = random.pick([3, 6, 16])
  const [dx, dy] = [random.around(gap), random.around(gap)]
  const finish = { alpha: random.between(0.08, 0.5), blur: random.between(gap / 3, gap) }
  brush.polygon(
    outline.map(([x, y]): Point => [x + dx, y + dy]),
    BLACK,
    finish,
  )
}

export const drawBackdrop = (brush: Brush, random: Random, frame: Size, backdrop: BackdropName, place: Placement): void => {
  const [[leftX, leftY], [rightX, rightY]] = [place(0, 0.5), place(1, 0.5)]
  // People often square a bib up with the stripes or boards under it, which is the harder case.
  const squaredUp = (Math.atan2(rightY - leftY, rightX - leftX) * 180) / Math.PI + random.pick([0, 90]) + random.around(5)
  brush.turned([frame.width / 2, frame.height / 2], random.chance(0.5) ? squaredUp : random.between(0, 180), () => {
    brush.canvas.concat(Skia.Matrix([1, 0, 0, 0, 1, 0, random.around(0.0003), random.around(0.0003), 1]))
    // A small patch, mirrored over and over, looks like a carpet.
    const isPhoto =
      backdrop !== "blank" &&
      (maybePhoto(brush, random, { chance: 0.42, span: [800, 3000] }) ||
        maybePhoto(brush, random, { chance: 0.14, span: [120, 600] }))
    if (!isPhoto) BACKDROPS[backdrop](brush, random)
  })
}

export const drawLighting = (brush: Brush, random: Random): void => {
  const [angle, reach] = [random.between(0, 2 * Math.PI), random.between(500, 1200)]
  const [x, y] = [random.between(0, 1000), random.between(0, 1000)]
  const lit = blend(WHITE, anyColor(random), random.between(0, 0.25))
  const dim = blend(lit, blend(anyColor(random), BLACK, 0.5), random.between(0.05, 0.55))
  brush.tint([x, y], lit, [x + reach * Math.cos(angle), y + reach * Math.sin(angle)], dim)
  const exposure = random.between(0.05, 0.3)
  brush.canvas.drawColor(Float32Array.of(exposure, exposure, exposure, 1), BlendMode.ColorDodge)
  if (random.chance(0.3)) brush.box(0, 0, 1000, 1000, [150, 145, 140], { alpha: random.between(0.05, 0.3) })
}
