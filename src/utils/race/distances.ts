import type { Distance, DistanceCategory, Unit } from "@/types"
import { decimalText } from "@/utils/numbers"

export const METERS_PER: Record<Unit, number> = { KM: 1000, MI: 1609.344 }
export const UNIT_LABELS: Record<Unit, string> = { KM: "km", MI: "mi" }
export const MOST_METERS = 500_000
export const PRESET_METERS = { "5K": 5000, "10K": 10000, HALF: 21097.5, MARATHON: 42195 } as const
export const PRESETS = Object.entries(PRESET_METERS).map(
  ([distanceCategory, distanceMeters]) => ({ distanceCategory, distanceMeters }) as Distance,
)

export const CATEGORY_LABELS: Record<DistanceCategory, string> = {
  "5K": "5K",
  "10K": "10K",
  HALF: "Half marathon",
  MARATHON: "Marathon",
  CUSTOM: "Custom",
}

const MILE_REGIONS = ["US", "GB", "LR", "MM"]

export const unitOfRegion = (regionCode: string | null): Unit => (MILE_REGIONS.includes(regionCode ?? "") ? "MI" : "KM")

/** "26.2 mi". */
export const distanceText = (meters: number, unit: Unit): string =>
  `${decimalText(meters / METERS_PER[unit])} ${UNIT_LABELS[unit]}`

/** A preset's name, or a custom distance's length. */
export const distanceName = ({ distanceCategory, distanceMeters }: Distance, unit: Unit): string =>
  distanceCategory === "CUSTOM" ? distanceText(distanceMeters, unit) : CATEGORY_LABELS[distanceCategory]

/** Races compare within a group: a preset, or the custom distances that round to the same 0.1 km. */
export const distanceGroup = ({ distanceCategory, distanceMeters }: Distance): string =>
  distanceCategory === "CUSTOM" ? `CUSTOM ${(Math.round(distanceMeters / 100) / 10).toFixed(1)} km` : distanceCategory

/** The number that a form shows for a distance, in the region's spelling. */
export const editableDistance = (meters: number, unit: Unit, maximumFractionDigits = 3, locale?: string): string =>
  (meters / METERS_PER[unit]).toLocaleString(locale, { maximumFractionDigits, useGrouping: false })
