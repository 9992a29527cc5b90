import { PRESET_METERS } from "@/utils/race/distances"
import { seededRandom } from "@testing/seededRandom"

/** A 10K on the road, with whatever is given in place of its defaults. */
export const raceDetails = (given = {}) => {
  const distanceCategory = given.distanceCategory ?? (given.distanceMeters ? "CUSTOM" : "10K")
  return {
    name: "City 10K",
    date: "2023-04-02",
    datePrecision: "DAY",
    distanceCategory,
    distanceMeters: PRESET_METERS[distanceCategory],
    courseType: "ROAD",
    location: null,
    finishSeconds: null,
    placement: null,
    fieldSize: null,
    bibNumber: null,
    notes: null,
    resultsUrl: null,
    ...given,
  }
}

const PLACES = [
  "Riverside",
  "Harbour",
  "Old Town",
  "Quarry",
  "Foxhill",
  "Lakeside",
  "Northgate",
  "Saltmarsh",
  "Pine Ridge",
  "Castle Park",
]
const DISTANCES = [
  ["5K", { distanceCategory: "5K" }],
  ["10K", { distanceCategory: "10K" }],
  ["10K", { distanceCategory: "10K" }],
  ["Half", { distanceCategory: "HALF" }],
  ["Marathon", { distanceCategory: "MARATHON" }],
  ["10 Mile", { distanceMeters: 16093.44 }],
]

/** Invented races, spread evenly over the years that end with `lastYear`. */
export const inventRaces = ({ count, years = 25, lastYear = 2026, runners = ["Me"], seed = 1 }) => {
  const random = seededRandom(seed)
  const pick = (options) => options[Math.floor(random() * options.length)]
  const upTo = (most) => 1 + Math.floor(random() * most)
  return Array.from({ length: count }, (_, index) => {
    const [label, distance] = pick(DISTANCES)
    const place = pick(PLACES)
    const date = [lastYear - (index % years), upTo(12), upTo(28)].map((part) => String(part).padStart(2, "0")).join("-")
    const details = raceDetails({
      ...distance,
      name: `${place} ${label}`,
      date,
      location: place,
      bibNumber: String(upTo(pick([999, 9999, 49999]))),
    })
    return {
      ...details,
      courseType: random() < 0.8 ? "ROAD" : "TRAIL",
      finishSeconds: random() < 0.93 ? Math.round((details.distanceMeters / 1000) * (240 + random() * 150)) : null,
      runner: runners[index < runners.length ? index : upTo(runners.length) - 1],
      isFavorite: random() < 0.1,
      isTraced: random() < 0.14,
    }
  })
}
