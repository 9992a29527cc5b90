import type { Unit } from "@/types"
import { METERS_PER, UNIT_LABELS } from "@/utils/race/distances"

/** Nobody runs a race at a faster pace, sprints aside. */
export const FASTEST_RUN = 120

/** Seconds per km. */
export const paceOf = (seconds: number, meters: number): number => (seconds * 1000) / meters

const twoDigits = (value: number): string => String(value).padStart(2, "0")

/** "0:48:10". The hours never wrap. */
export const durationText = (seconds: number): string => {
  const rounded = Math.round(seconds)
  return `${Math.floor(rounded / 3600)}:${twoDigits(Math.floor(rounded / 60) % 60)}:${twoDigits(rounded % 60)}`
}

/** "4:49 /km". */
export const paceText = (seconds: number, meters: number, unit: Unit): string => {
  const perUnit = Math.round((seconds * METERS_PER[unit]) / meters)
  return `${Math.floor(perUnit / 60)}:${twoDigits(perUnit % 60)} /${UNIT_LABELS[unit]}`
}

/** "48 min 10 s". */
export const durationWords = (seconds: number): string =>
  durationText(seconds)
    .split(":")
    .flatMap((part, index) => (Number(part) ? [`${Number(part)} ${["h", "min", "s"][index]}`] : []))
    .join(" ")
