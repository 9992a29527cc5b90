import type { Limits } from "@/backup/limits"
import { encodeJson, encodeManifest, type Manifest } from "@/backup/manifest"
import type { BibImage, Race } from "@/types"

export interface WeighedBib {
  race: Race
  image: BibImage
  /** What it adds to an archive's manifest, and to the archive in all. */
  manifestBytes: number
  totalBytes: number
}

export interface ArchivePlan {
  manifest: Manifest
  /** The archive will be no larger, unless a photo is cut again. */
  totalBytes: number
}

// Room for an entry's two headers with its name, and for a record's commas and its turning into a Classic one.
const ENTRY_OVERHEAD = 256
const RECORD_OVERHEAD = 32
// The rest is for damaged photos, whose new cuts are larger than the files that were weighed.
const FULL_FRACTION = 0.95

export const weighBib = (race: Race, image: BibImage, fileSizes: number[]): WeighedBib => {
  const manifestBytes = encodeJson([race, image]).length + RECORD_OVERHEAD
  return { race, image, manifestBytes, totalBytes: fileSizes.reduce((sum, size) => sum + size + ENTRY_OVERHEAD, manifestBytes) }
}

/** As few archives as keep the bibs in order and within the limits. Each has every runner, so each stands alone. */
export const splitCollection = (
  common: Pick<Manifest, "exportedAt" | "runners">,
  bibs: WeighedBib[],
  limits: Limits,
): ArchivePlan[] => {
  const commonBytes = encodeManifest({ ...common, races: [], images: [] }).length
  const emptyPlan = (): ArchivePlan & { manifestBytes: number } => ({
    manifest: { ...common, races: [], images: [] },
    manifestBytes: commonBytes,
    totalBytes: commonBytes + ENTRY_OVERHEAD,
  })

  let plan = emptyPlan()
  const plans = [plan]
  for (const { race, image, manifestBytes, totalBytes } of bibs) {
    const isFull =
      plan.manifest.races.length >= limits.races ||
      plan.manifestBytes + manifestBytes > limits.manifestBytes ||
      plan.totalBytes + totalBytes > limits.totalBytes * FULL_FRACTION
    if (isFull) {
      plan = emptyPlan()
      plans.push(plan)
    }
    plan.manifest.races.push(race)
    plan.manifest.images.push(image)
    plan.manifestBytes += manifestBytes
    plan.totalBytes += totalBytes
  }
  return plans
}
