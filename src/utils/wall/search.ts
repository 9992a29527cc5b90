import { weakMapMemoize } from "@reduxjs/toolkit"
import type { Bib, Runner, Unit } from "@/types"
import { COURSE_LABELS } from "@/utils/race/courses"
import { yearOf } from "@/utils/race/days"
import { distanceName } from "@/utils/race/distances"
import { longDateText } from "@/utils/race/raceDates"

// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel signs. In other scripts a mark makes another letter.
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g
// What Unicode doesn't take apart.
const PLAIN: Record<string, string> = { Ł: "L", Ø: "O", Đ: "D", Ð: "D", Ħ: "H", Æ: "AE", Œ: "OE" }
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join("")}]`, "g")
const APOSTROPHES = /['‘’ʼ`´]/g
const THOUSANDS_COMMA = /(\d),(?=\d{3}(?!\d))/g
const DECIMAL_COMMA = /(\d),(?=\d)/g
// All but a point between digits, so that bib 262 isn't 26.2 mi.
const PUNCTUATION = /(?!(?<=\d)\.\d)\p{P}/gu

/** Upper case, since that also joins ß with ss, ı with i and both sigmas. `gap` takes the place of punctuation. */
const plainText = (text: string, gap = ""): string =>
  text
    .replace(APOSTROPHES, "")
    .normalize("NFKD")
    .replace(ACCENTS, "")
    .toLowerCase()
    .toUpperCase()
    .replace(NOT_PLAIN, (letter) => PLAIN[letter])
    .replace(THOUSANDS_COMMA, "$1")
    .replace(DECIMAL_COMMA, "$1.")
    .replace(PUNCTUATION, gap)

// Kept, since writing a date is slow on phones.
const monthText = weakMapMemoize((month: string) => longDateText({ date: `${month}-01`, datePrecision: "MONTH" }))

const searchTexts: Record<Unit, WeakMap<Bib, string>> = { KM: new WeakMap(), MI: new WeakMap() }

/** Kept for each bib, so that a key press only compares. */
export const searchTextOf = (bib: Bib, unit: Unit): string => {
  let text = searchTexts[unit].get(bib)
  if (text === undefined) {
    const month = bib.datePrecision === "YEAR" ? "" : monthText(bib.date.slice(0, 7))
    const facts = [yearOf(bib.date), month, distanceName(bib, unit), COURSE_LABELS[bib.courseType]]
    text = plainText([bib.name, bib.location, bib.notes, bib.bibNumber, ...facts].join(" "))
    searchTexts[unit].set(bib, text)
  }
  return text
}

/**
 * The bibs in which every typed word occurs, whatever its letter case, accents and punctuation. The same list if there
 * is no word. Typed punctuation parts words and stored punctuation joins them, so any spelling finds "Fun-Run".
 */
export const searchBibs = (bibs: Bib[], search: string, runners: Runner[], unit: Unit): Bib[] =>
  (plainText(search, " ").match(/\S+/g) ?? []).reduce((found: Bib[], word) => {
    const runnerIds = runners.filter(({ name }) => plainText(name).includes(word)).map(({ id }) => id)
    return found.filter((bib) => runnerIds.includes(bib.runnerId) || searchTextOf(bib, unit).includes(word))
  }, bibs)
