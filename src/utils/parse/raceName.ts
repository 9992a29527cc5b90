import type { CourseType, Distance } from "@/types"
import { DISTANCE_UNIT_WORDS, readDistance } from "@/utils/parse/typedDistance"
import { tidyTyped } from "@/utils/parse/typedText"
import { MOST_METERS, PRESET_METERS, PRESETS } from "@/utils/race/distances"

// These match tidied text, which has no capitals or accents. A name that leaves any doubt gives no distance.
const MARATHON = "marat(?:h?on[ae]?|o)"
const HALF_WORDS = "half|halb|halve?|semi|demi|medi[ao]|meia|mezza|mitja|p[ou][lł]|puoli|fel|yar[iı]|1[/⁄]2"
const HALF_MARATHON = new RegExp(`\\b(?:${HALF_WORDS})[ -]?${MARATHON}\\b|\\bmaratonina\\b|полумарафон`, "g")
const ENDS_IN_HALF = /\bhalf(?: trail| run| race)*\W*(?:\d{4}\W*)?$/
const WHOLE_MARATHON = new RegExp(`\\b${MARATHON}\\b|(?:^| )марафон`)
// "1200m D+" is the climb.
const LENGTH = new RegExp(
  `\\b\\d+(?:[.,]\\d+)?[ -]?(?:${DISTANCE_UNIT_WORDS})(?![\\p{L}\\d]| ?(?:d\\+|\\+|hm\\b|of climb))`,
  "giu",
)

const NOT_ONE_RUN =
  /relay|relais|staffe|estafet|relevo|ekiden|athlon|ironman|swim|bike|vertical|\d ?(?:[x×&+/⁄-]|and|or) ?\d|and a half|\b\d{1,2} \d{3} ?m\b/
const NOT_THE_MARATHON =
  /ultra|\b(?:mini|quart(?:er|o)?|cuarto|drittel|viertel|kwart|double|super|kids?|junior|semi|weekend|festival|county|training|fun run)\b/

// "Track" says nothing, since clubs and shops are called so.
const COURSE_WORDS: [CourseType, RegExp][] = [
  ["VIRTUAL", /\bvirtu[ae]l/],
  ["CROSS_COUNTRY", /\b(?:cross[ -]?country|xc|crosslauf)\b/],
  ["TRAIL", /\b(?:ultra)?trail(?:s|run|lauf)?\b/],
]

// 13.1 miles is a half marathon, and 21 km is one only where the name says both.
const ROUNDED_PRESET = 0.003
const SAME_RACE = 0.01

const isNear = (meters: number, other: number, tolerance: number): boolean => Math.abs(meters / other - 1) <= tolerance

/** The one distance that a race's name gives away. */
export const distanceInName = (name: string): Distance | undefined => {
  const text = tidyTyped(name)
  const rest = text.replace(HALF_MARATHON, "")
  if (NOT_ONE_RUN.test(rest)) return undefined

  // NaN stands for a word that may or may not be a length.
  const lengths = [
    ...(rest !== text ? [PRESET_METERS.HALF] : []),
    ...(/\bhalf\b/.test(rest) ? [ENDS_IN_HALF.test(rest) ? PRESET_METERS.HALF : NaN] : []),
    ...(WHOLE_MARATHON.test(rest) ? [NOT_THE_MARATHON.test(rest) ? NaN : PRESET_METERS.MARATHON] : []),
    // As typed, since a capital M may mean miles.
    ...(name.normalize("NFKC").match(LENGTH) ?? []).map((length) => readDistance(length.replace("-", " "), "KM").value ?? NaN),
  ]
  // "Ultra Marathon 50K" names one length, and "Marathon 10K" two.
  const [meters, ...others] = text.includes("ultra") ? lengths.filter((length) => length > PRESET_METERS.MARATHON) : lengths
  if (!(meters > 0 && meters <= MOST_METERS) || !others.every((other) => isNear(other, meters, SAME_RACE))) return undefined

  const preset = PRESETS.find(({ distanceMeters }) => isNear(meters, distanceMeters, ROUNDED_PRESET))
  return preset ?? { distanceCategory: "CUSTOM", distanceMeters: meters }
}

export const courseInName = (name: string): CourseType | undefined => {
  const text = tidyTyped(name)
  return COURSE_WORDS.find(([, words]) => words.test(text))?.[0]
}
