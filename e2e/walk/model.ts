// What the app should hold and show, in the plainest terms. It shares no code with the app.
import * as fc from "fast-check"

/** By the names of their chips, in the order of Bests and Stats. */
export const DISTANCES = {
  "5K": { distanceCategory: "5K", distanceMeters: 5000 },
  "10K": { distanceCategory: "10K", distanceMeters: 10000 },
  "Half marathon": { distanceCategory: "HALF", distanceMeters: 21097.5 },
  Custom: { distanceCategory: "CUSTOM", distanceMeters: 16093.44 },
}
const COURSES = ["Road", "Trail"]
const PLACES = ["Harbour", "Zürich", "Quarry", "St. John's"]

export const WINDOWS = {
  phone: { width: 390, height: 844 },
  "phone on its side": { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
}

export const NO_FILTER = { runners: [], year: null, distance: null, favorites: false, records: false }

/** A race that has no name or runner yet. Few paces, so that bests tie. */
export const raceIdeas = fc.record({
  place: fc.constantFrom(...PLACES),
  year: fc.integer({ min: 2020, max: 2024 }),
  dayOfYear: fc.integer({ min: 1, max: 300 }),
  distance: fc.constantFrom(...Object.keys(DISTANCES)),
  course: fc.constantFrom(...COURSES),
  pace: fc.constantFrom(null, 240, 271, 300, 333),
  isFavorite: fc.boolean(),
  runnerPick: fc.nat(99),
})

export const pickFrom = (options, pick) => options[pick % options.length]

export const yearOf = ({ date }) => Number(date.slice(0, 4))

export const metersOf = ({ distance }) => DISTANCES[distance].distanceMeters

export const distanceName = ({ distance }) => (distance === "Custom" ? "16.1 km" : distance)

export const clockText = (seconds) => new Date(Math.round(seconds) * 1000).toISOString().slice(12, 19)

export const dateText = ({ date, precision }, month) =>
  new Date(date).toLocaleDateString("en-US", {
    timeZone: "UTC",
    year: "numeric",
    ...(precision !== "YEAR" && { month }),
    ...(precision === "DAY" && { day: "numeric" }),
  })

export class Model {
  races = []
  runners = ["Me", "Ann"]
  filter = NO_FILTER
  search = ""
  window = "phone"
  /** The step that a pinch chose, with the filter and search under which it did. */
  pinched = null
  /** For each waiting draft, the name that was typed for it. */
  waiting = []
  namesGiven = 0

  constructor(startSize) {
    this.startSize = startSize
  }

  /** No two races share a day, so the date alone gives their order. */
  freeDate({ year, dayOfYear }, precision = "DAY") {
    const day = new Date(Date.UTC(year, 0, dayOfYear)).toISOString().slice(0, 10)
    const date = { DAY: day, MONTH: `${day.slice(0, 7)}-01`, YEAR: `${year}-01-01` }[precision]
    return this.races.some((race) => race.date === date) ? this.freeDate({ year, dayOfYear: dayOfYear + 1 }) : { date, precision }
  }

  add(idea, given = {}) {
    const race = {
      name: `${idea.place} Run ${++this.namesGiven}`,
      ...this.freeDate(idea, given.precision),
      distance: idea.distance,
      course: idea.course,
      seconds: idea.pace && Math.round((idea.pace * metersOf(idea)) / 1000),
      isFavorite: idea.isFavorite,
      runner: pickFrom(this.runners, idea.runnerPick),
    }
    const { precision: _, ...rest } = given
    this.races.push(Object.assign(race, rest))
    return race
  }

  clearFilters() {
    this.filter = NO_FILTER
    this.search = ""
    this.pinched = null
  }

  /** A filter lets go of a runner, year or distance that the collection no longer has. */
  pruneFilter() {
    if (this.races.length === 0) return this.clearFilters()
    const { runners, year, distance } = this.filter
    this.filter = {
      ...this.filter,
      runners: runners.filter((runner) => this.runners.includes(runner)),
      year: this.races.some((race) => yearOf(race) === year) ? year : null,
      distance: this.races.some((race) => race.distance === distance) ? distance : null,
    }
    if (this.pinched?.under !== this.narrowing) this.pinched = null
  }

  get narrowing() {
    return JSON.stringify([this.filter, this.search])
  }

  /** From 0, for the largest tiles, to 3. */
  get step() {
    return this.pinched?.step ?? [6, 24, 60].filter((most) => this.shown.length > most).length
  }

  isBest(race) {
    const beats = (other) =>
      ["runner", "distance", "course"].every((key) => other[key] === race[key]) &&
      other.seconds &&
      (other.seconds < race.seconds || (other.seconds === race.seconds && other.date < race.date))
    return Boolean(race.seconds) && !this.races.some(beats)
  }

  /** The runners whom Bests and Stats are about. */
  get scope() {
    return this.runners.filter((runner) => this.filter.runners.length === 0 || this.filter.runners.includes(runner))
  }

  get shown() {
    const { year, distance, favorites, records } = this.filter
    const plain = (text) =>
      text
        .toLowerCase()
        .replace("ü", "u")
        .replace(/[’',]|\.(?!\d)/g, "")
    const month = (race) => dateText({ ...race, precision: race.precision === "YEAR" ? "YEAR" : "MONTH" }, "long")
    const hasWord = (race, word) =>
      plain([race.name, month(race), distanceName(race), race.course, race.runner].join(" ")).includes(word)
    return this.races
      .filter((race) => this.scope.includes(race.runner) && (!year || yearOf(race) === year))
      .filter(
        (race) => (!distance || race.distance === distance) && (!favorites || race.isFavorite) && (!records || this.isBest(race)),
      )
      .filter((race) =>
        plain(this.search)
          .split(" ")
          .every((word) => hasWord(race, word)),
      )
      .sort((one, other) => other.date.localeCompare(one.date))
  }

  get bests() {
    return this.scope.flatMap((runner) =>
      Object.keys(DISTANCES).flatMap((distance) =>
        COURSES.flatMap((course) =>
          this.races.filter(
            (race) => race.runner === runner && race.distance === distance && race.course === course && this.isBest(race),
          ),
        ),
      ),
    )
  }

  tileLabel(race) {
    const marks = [
      this.runners.length > 1 && race.runner,
      this.isBest(race) && "PR, personal record",
      race.isFavorite && "favorite",
    ]
    return [race.name, dateText(race, "long"), ...marks.filter(Boolean)].join(", ")
  }

  captionOf(label) {
    const race = this.races.find((other) => this.tileLabel(other) === label)
    return this.step > 1 ? null : race.name + (race.seconds ? clockText(race.seconds) : distanceName(race))
  }

  /** The wall's tiles, row by row. */
  get rows() {
    const { shown } = this
    const columns = 2 + this.step + (this.window === "tablet" ? 2 : 0)
    const rows = []
    for (const race of shown) {
      const row = rows.at(-1)
      if (row && row.length < columns && yearOf(row[0]) === yearOf(race)) row.push(race)
      else rows.push([race])
    }
    return rows.map((row) => row.map((race) => this.tileLabel(race)))
  }
}

/** A race in the fields of the app's records. */
export const recordOf = (race) => ({
  name: race.name,
  date: race.date,
  ...DISTANCES[race.distance],
  courseType: race.course.toUpperCase(),
  finishSeconds: race.seconds,
  isFavorite: race.isFavorite,
})
