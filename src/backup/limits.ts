/** What one archive may hold. Export splits a collection to stay inside these, and import refuses what passes them. */
export const LIMITS = {
  /** With three files each, this also keeps an archive under zip's 65,535 entries. */
  races: 20_000,
  /** The last offset that a zip can state without Zip64, which jszip doesn't write. */
  totalBytes: 2 ** 32 - 1,
  manifestBytes: 64e6,
  imageBytes: 32e6,
  imagePixels: 16e6,
}

export type Limits = typeof LIMITS
