import { BlendMode, FilterMode, MipmapMode, Skia, TileMode, VertexMode, type SkImage } from "@shopify/react-native-skia"
import { drawOffscreen, encodeImage, withSkia, type Hold } from "@/imaging/canvas"
import type { Corners, EncodedImage, Point, Size } from "@/types"
import { brushFor, type Brush } from "./brush"
import { normalised, closeView, cornersOf, randomView, type Placement } from "./camera"
import { anyColor, BLACK, blend, WHITE } from "./colors"
import { randomFrom, type Random } from "./random"
import { addGlare, addHand, addMedal, addPen, addPile, addShadow } from "./props"
import { paintBib, paintPage } from "./sheets"
import { SURFACES, type SurfaceName } from "./surfaces"

export const SURFACE_NAMES = Object.keys(SURFACES) as SurfaceName[]
/** The detector's rules are fitted only to seeds below this. */
export const UNSEEN_SEED = 20000

// The kinds that vary the most come up twice.
const ROTA: SurfaceName[] = [...SURFACE_NAMES, "room", "desk"]

const FRAMES = [
  [1000, 750],
  [1000, 750],
  [750, 1000],
  [750, 1000],
  [1000, 562],
  [562, 1000],
].map(([width, height]) => ({ width, height }))
const MESH_CELLS = 12
/** Skia doesn't smooth a mesh's outline, so the sheet's picture has a clear rim. */
const RIM = 4

export interface SceneOptions {
  surface?: SurfaceName
  /** A close-up is a bib that overfills the frame, so it has no corners to find. */
  subject?: "bib" | "page" | "closeUp" | "nothing"
  longSide?: number
}

export interface Scene {
  photo: EncodedImage
  corners: Corners | null
  surface: SurfaceName
}

const drawSheet = (brush: Brush, picture: SkImage, sheet: Size, place: Placement, hold: Hold): void => {
  const knots = Array.from({ length: MESH_CELLS + 1 }, (_, knot) => knot / MESH_CELLS)
  const sources = knots.flatMap((down) => knots.map((across) => ({ x: across * picture.width(), y: down * picture.height() })))
  const targets = sources
    .map(({ x, y }) => place((x - RIM) / sheet.width, (y - RIM) / sheet.height))
    .map(([x, y]) => Skia.Point(x, y))
  const triangles = sources.flatMap(({ x, y }, knot) => {
    const below = knot + knots.length
    return x < picture.width() && y < picture.height() ? [knot, knot + 1, below, knot + 1, below + 1, below] : []
  })
  const paint = hold(Skia.Paint())
  paint.setShader(hold(picture.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None)))
  brush.canvas.drawVertices(
    hold(Skia.MakeVertices(VertexMode.Triangles, targets, sources, undefined, triangles)),
    BlendMode.SrcOver,
    paint,
  )
}

const drawContactShadow = (brush: Brush, random: Random, place: Placement): void => {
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

const drawSurface = (brush: Brush, random: Random, frame: Size, surface: SurfaceName, place: Placement): void => {
  const [[leftX, leftY], [rightX, rightY]] = [place(0, 0.5), place(1, 0.5)]
  // People often square a bib up with the stripes or boards under it, which is the harder case.
  const squaredUp = (Math.atan2(rightY - leftY, rightX - leftX) * 180) / Math.PI + random.pick([0, 90]) + random.around(5)
  brush.turned([frame.width / 2, frame.height / 2], random.chance(0.5) ? squaredUp : random.between(0, 180), () => {
    brush.canvas.concat(Skia.Matrix([1, 0, 0, 0, 1, 0, random.around(0.0003), random.around(0.0003), 1]))
    SURFACES[surface](brush, random)
  })
}

const drawLighting = (brush: Brush, random: Random): void => {
  const [angle, reach] = [random.between(0, 2 * Math.PI), random.between(500, 1200)]
  const [x, y] = [random.between(0, 1000), random.between(0, 1000)]
  const lit = blend(WHITE, anyColor(random), random.between(0, 0.25))
  const dim = blend(lit, blend(anyColor(random), BLACK, 0.5), random.between(0.05, 0.55))
  brush.tint([x, y], lit, [x + reach * Math.cos(angle), y + reach * Math.sin(angle)], dim)
  const exposure = random.between(0.05, 0.3)
  brush.canvas.drawColor(Float32Array.of(exposure, exposure, exposure, 1), BlendMode.ColorDodge)
  if (random.chance(0.3)) brush.box(0, 0, 1000, 1000, [150, 145, 140], { alpha: random.between(0.05, 0.3) })
  brush.mottle(1.7, 1.7, random.between(0.01, 0.06))
}

/** An invented photo and its true corners. The same seed always gives the same scene. */
export const renderScene = (seed: number, options: SceneOptions = {}): Scene =>
  withSkia((hold) => {
    const random = randomFrom(seed)
    const { surface = ROTA[seed % ROTA.length], subject = "bib", longSide = 1000 } = options
    const frame = random.pick(FRAMES)
    const sheet =
      subject === "page"
        ? { width: Math.round(random.between(340, 480)), height: 600 }
        : { width: 560, height: Math.round(560 / random.between(1, 1.65)) }
    const isHeld = surface === "room"
    const place =
      subject === "closeUp"
        ? closeView(random, sheet, frame)
        : randomView(random, sheet, frame, isHeld ? random.pick([35, 80]) : random.pick([0, 12, 35]))

    const picture = drawOffscreen({ width: sheet.width + 2 * RIM, height: sheet.height + 2 * RIM }, hold, (canvas) => {
      canvas.translate(RIM, RIM)
      const paint = subject === "page" ? paintPage : paintBib
      paint(brushFor(canvas, random, hold), random, sheet)
    })

    const scale = longSide / 1000
    const image = drawOffscreen(
      { width: Math.round(frame.width * scale), height: Math.round(frame.height * scale) },
      hold,
      (canvas) => {
        const brush = brushFor(canvas, random, hold)
        canvas.scale(scale, scale)
        drawSurface(brush, random, frame, surface, place)
        if (subject !== "nothing") {
          if (surface === "desk" && random.chance(0.3)) addPile(brush, random, place)
          if (!isHeld && random.chance(0.7)) drawContactShadow(brush, random, place)
          drawSheet(brush, picture, sheet, place, hold)
        }
        if (isHeld || random.chance(0.1)) random.repeat(1, 2, () => addHand(brush, random, place))
        if (!isHeld && random.chance(0.2)) addMedal(brush, random, place)
        if (surface === "desk") random.repeat(0, 3, () => addPen(brush, random, place))
        if (random.chance(0.35)) addShadow(brush, random, place)
        if (random.chance(0.2)) addGlare(brush, random, place)
        drawLighting(brush, random)
      },
    )
    return {
      photo: encodeImage(image, "jpg"),
      corners: subject === "bib" || subject === "page" ? normalised(cornersOf(place), frame) : null,
      surface,
    }
  })
