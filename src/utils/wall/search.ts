import type { Bib, Runner } from "@/types"
import { yearOf } from "@/utils/race/days"

// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel signs. In other scripts a mark makes another letter.
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g
// What Unicode doesn't take apart, and the quotes that a phone's keyboard curls.
const PLAIN: Record<string, string> = {
  Ł: "L",
  Ø: "O",
  Đ: "D",
  Ð: "D",
  Ħ: "H",
  Æ: "AE",
  Œ: "OE",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
}
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join("")}]`, "g")

/** Upper case, since that also joins ß with ss, ı with i and both sigmas. */
const plainText = (text: string): string =>
  text
    .normalize("NFKD")
    .replace(ACCENTS, "")
    .toLowerCase()
    .toUpperCase()
    .replace(NOT_PLAIN, (letter) => PLAIN[letter])

const searchTexts = new WeakMap<Bib, string>()

/** Kept for each bib, so that a key press only compares. */
export const searchTextOf = (bib: Bib): string => {
  let text = searchTexts.get(bib)
  if (text === undefined) {
    text = plainText([bib.name, bib.location, bib.notes, bib.bibNumber, yearOf(bib.date)].join(" "))
    searchTexts.set(bib, text)
  }
  return text
}

/** The bibs in which every typed word occurs, whatever its letter case and accents. The same list if there is no word. */
export const searchBibs = (bibs: Bib[], search: string, runners: Runner[]): Bib[] =>
  (plainText(search).match(/\S+/g) ?? []).reduce((found: Bib[], word) => {
    const runnerIds = runners.filter(({ name }) => plainText(name).includes(word)).map(({ id }) => id)
    return found.filter((bib) => runnerIds.includes(bib.runnerId) || searchTextOf(bib).includes(word))
  }, bibs)
