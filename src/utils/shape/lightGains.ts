import { clamp } from "@/utils/numbers"

// Colours are sRGB, from 0 to 255. That is nearly a power of linear light, so a factor here is a factor there too.
type Color = [red: number, green: number, blue: number]
/** Every rule fades in over a range, so that the preview's small copy is corrected as the photo is. */
type Range = [from: number, to: number]

const FEWEST_PIXELS = 200
/** Percentiles of whiteness: the paper, and any white lettering on it. Above that are glints and pinholes. */
const PAPER: Range = [0.85, 0.97]
const LETTERING: Range = [0.992, 0.999]
/** White lettering differs from pale paper in tint, and is lighter. A JPEG's colour fringes are only the first. */
const OTHER_TINT: Range = [0.07, 0.11]
const LIGHTER: Range = [1.03, 1.045]
/** Below this it is dark print, and not paper in poor light. */
const LIT: Range = [60, 90]
/** How far fluorescent ink can outshine white. What is outshone further is grey or blue print. */
const OUTSHONE: Range = [1.45, 1.25]

/** The brightest channel of well-lit paper. White paper stays short of the top, which leaves room for creases. */
const LEVELS = { white: 238, lettering: 248, pale: 245, strong: 200 }
/** The darkest channel over the brightest, from a strong colour to a pale one. */
const PALE: Range = [0.35, 0.7]
/** Paper that is this bright already keeps a faint tint of its own. */
const WELL_LIT: Range = [215, 235]
const FAINT_TINT = 0.03
const MOST_LIFT = { white: 2.8, colored: 1.6 }

const ramp = (value: number, [from, to]: Range): number => clamp((value - from) / (to - from), 0, 1)

const mix = (from: number, to: number, fraction: number): number => from + (to - from) * fraction

const eachChannel = (make: (channel: number) => number): Color => [make(0), make(1), make(2)]

const mixColors = (from: Color, to: Color, fraction: number): Color =>
  eachChannel((channel) => mix(from[channel], to[channel], fraction))

const lumaOf = ([red, green, blue]: Color): number => 0.3 * red + 0.59 * green + 0.11 * blue

/** Logarithms of blue over red, and of green over those two. Exposure changes neither. */
const tintOf = ([red, green, blue]: Color): [blueness: number, greenness: number] => [
  Math.log(blue / red),
  Math.log(green / Math.sqrt(red * blue)),
]

/** From 0 to 1. Shade turns white far bluer than any light turns it another hue, and dusk, which is darker, bluer still. */
const couldBeWhite = (color: Color): number => {
  const [blueness, greenness] = tintOf(color)
  const shade = Math.max(0, blueness)
  const bluest = mix(0.7, 0.35, ramp(color[2], [160, 230]))
  return Math.min(
    ramp(Math.max(...color), LIT),
    ramp(blueness, [-0.11, -0.08]),
    ramp(blueness, [bluest + 0.1, bluest]),
    ramp(greenness - 0.12 * shade, [0.07, 0.04]),
    // Cameras often turn that blue a little violet.
    ramp(greenness + Math.min(0.55 * shade, 0.11), [-0.06, -0.03]),
  )
}

/** The gains that turn a colour white, and how sure it is that it was. `brightest` is the bib's top level in each channel. */
const whitening = (color: Color, wanted: number, brightest: Color): { gains: Color; sureness: number } => {
  const top = Math.max(...color)
  const level = clamp(wanted, top, MOST_LIFT.white * top)
  const keptTint = ramp(top, WELL_LIT) * Math.min(1, FAINT_TINT / Math.hypot(...tintOf(color)))
  const outshone = Math.max(...eachChannel((channel) => brightest[channel] / color[channel]))
  return {
    gains: eachChannel((channel) => level / mix(color[channel], top, keptTint)),
    sureness: couldBeWhite(color) * ramp(outshone, OUTSHONE),
  }
}

/** For a bib without white: one gain for all channels, which keeps its hues. */
const exposureOnly = (paper: Color, brightest: Color): Color => {
  const level = Math.max(...brightest)
  const wanted = mix(LEVELS.strong, LEVELS.pale, ramp(Math.min(...paper) / level, PALE))
  const lift = clamp(wanted / level, 1, mix(1, MOST_LIFT.colored, ramp(level, LIT)))
  return [lift, lift, lift]
}

const standsOut = (lettering: Color, paper: Color): number => {
  const [one, other] = [tintOf(lettering), tintOf(paper)]
  return ramp(Math.hypot(one[0] - other[0], one[1] - other[1]), OTHER_TINT) * ramp(lumaOf(lettering) / lumaOf(paper), LIGHTER)
}

/** The opaque pixels in order of their darkest channel, so the whitest come last. */
const byWhiteness = (rgba: Uint8Array): Color[] => {
  const levels = Array.from({ length: 256 }, (): Color[] => [])
  for (let byte = 0; byte < rgba.length; byte += 4) {
    const pixel: Color = [rgba[byte], rgba[byte + 1], rgba[byte + 2]]
    if (rgba[byte + 3] === 255) levels[Math.min(pixel[0], pixel[1], pixel[2])].push(pixel)
  }
  return levels.flat()
}

/** What to multiply each channel by for a bib to look as it does in good light. `rgba` is a sample of its pixels. */
export const lightGains = (rgba: Uint8Array): Color => {
  const pixels = byWhiteness(rgba)
  if (pixels.length < FEWEST_PIXELS) return [1, 1, 1]
  const [paper, lettering] = [PAPER, LETTERING].map(([from, to]) => {
    const band = pixels.slice(from * pixels.length, to * pixels.length)
    return eachChannel((channel) => Math.max(1, band.reduce((sum, pixel) => sum + pixel[channel], 0) / band.length))
  })
  const brightest = eachChannel((channel) => {
    const levels = new Uint8Array(pixels.map((pixel) => pixel[channel])).sort()
    return Math.max(1, levels[Math.floor(PAPER[1] * levels.length)])
  })

  const byPaper = whitening(paper, LEVELS.white, brightest)
  const byLettering = whitening(lettering, LEVELS.lettering, brightest)
  const forColoredPaper = mixColors(exposureOnly(paper, brightest), byLettering.gains, byLettering.sureness)
  return mixColors(forColoredPaper, byPaper.gains, byPaper.sureness * (1 - standsOut(lettering, paper)))
}
