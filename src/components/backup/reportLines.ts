import type { ImportReport } from "@/reducers/backupSlice"
import type { Race } from "@/types"
import { countText, wholeText } from "@/utils/numbers"
import { yearOf } from "@/utils/race/days"
import { isolated } from "@/utils/textDirection"

type Rescue = ImportReport["rescued"][number]["rescue"]

const RESCUE_HEADINGS: Record<Rescue, string> = {
  classic: "Without a photo, so now a Classic bib",
  keptOwn: "Kept the photo on this device",
  cutAgain: "Cut again from the original photo",
  withoutOriginal: "The bib is fine, but its original photo is lost",
}

const MOST_NAMES = 200

const listed = (heading: string, names: string[]): string | false => {
  const more = names.length > MOST_NAMES ? [`and ${wholeText(names.length - MOST_NAMES)} more`] : []
  return names.length > 0 && [`${heading}:`, ...names.slice(0, MOST_NAMES).map((name) => `• ${name}`), ...more].join("\n")
}

const raceText = ({ name, date }: Race): string => `${isolated(name)}, ${yearOf(date)}`

const bibsAndRunners = (bibs: number, runners: number): string =>
  [(bibs > 0 || runners === 0) && countText(bibs, "bib"), runners > 0 && countText(runners, "runner")]
    .filter(Boolean)
    .join(" and ")

/** What an import did, a paragraph for each thing. */
export const reportLines = ({
  addedBibs,
  addedRunners,
  skippedBibs,
  skippedRunners,
  renamed,
  rescued,
  skippedDamaged,
}: ImportReport): string[] =>
  [
    `Added ${bibsAndRunners(addedBibs, addedRunners)}.`,
    skippedBibs + skippedRunners > 0 && `Skipped ${bibsAndRunners(skippedBibs, skippedRunners)} already on this device.`,
    listed(
      "Renamed, since the name was taken",
      renamed.map(({ from, to }) => `${isolated(from)} is now ${isolated(to)}`),
    ),
    ...Object.entries(RESCUE_HEADINGS).map(([kind, heading]) =>
      listed(
        heading,
        rescued.filter(({ rescue }) => rescue === kind).map(({ race }) => raceText(race)),
      ),
    ),
    rescued.some(({ rescue }) => rescue === "classic") &&
      "If another backup has such a photo, delete that bib and merge the other backup.",
    listed("Damaged in the backup, and left as they are on this device", skippedDamaged.map(raceText)),
  ].filter((line) => line !== false)
