import { z } from "zod"
import { BIB_STYLES, type BibImage, type EncodedImage, type Race, type Runner } from "@/types"
import { idSchema, orNull } from "@/utils/race/recordSchemas"
import { storedShapeSchemas } from "@/utils/shape/storedShape"

export const FORMAT = "bibwall-backup"
export const FORMAT_VERSION = 1
export const MANIFEST_PATH = "manifest.json"
export const IMAGE_FOLDER = "images/"

export interface Manifest {
  exportedAt: string
  runners: Runner[]
  races: Race[]
  images: BibImage[]
}

/** A photo bib's files, as far as they are sound. */
export interface PhotoFiles {
  shaped: EncodedImage
  original: EncodedImage | null
  thumbnail: EncodedImage | null
  /** The shaped image was damaged, and this one is new from the original. */
  wasCutAgain: boolean
}

const fileNameSchema = z.string().regex(/^(?!\.\.?$)[^/\\]+$/, "A file name can't be empty or have a folder part")

export const imageSchema: z.ZodType<BibImage> = z
  .object({
    id: idSchema,
    raceId: idSchema,
    kind: z.enum(["PHOTO", "GENERATED"]),
    style: orNull(z.enum(BIB_STYLES)),
    width: z.int().positive(),
    height: z.int().positive(),
    fileName: orNull(fileNameSchema),
    originalFileName: orNull(fileNameSchema),
    thumbnailFileName: orNull(fileNameSchema),
    ...storedShapeSchemas,
  })
  .refine(({ kind, fileName }) => kind !== "PHOTO" || fileName, { path: ["fileName"], error: "A photo needs a file name" })

/** The files that a bib brings. A generated one brings none, since it is drawn again. */
export const fileNamesOf = (image: BibImage | undefined): string[] =>
  image?.kind === "PHOTO" ? [image.fileName, image.originalFileName, image.thumbnailFileName].filter((name) => name !== null) : []

export const encodeJson = (value: unknown): Uint8Array => new TextEncoder().encode(JSON.stringify(value))

export const encodeManifest = (manifest: Manifest): Uint8Array =>
  encodeJson({ format: FORMAT, version: FORMAT_VERSION, ...manifest })
