import { z } from "zod"
import { BIB_STYLES, SHAPE_MODES, type BibImage, type Corners, type Point, type Race, type Runner } from "@/types"
import { idRule, orNull } from "@/utils/recordRules"

export const FORMAT = "bibwall-backup"
export const FORMAT_VERSION = 1
export const MANIFEST_PATH = "manifest.json"
export const IMAGE_FOLDER = "images/"

const MOST_OUTLINE_POINTS = 10_000

export interface Manifest {
  exportedAt: string
  runners: Runner[]
  races: Race[]
  images: BibImage[]
}

const fileNameRule = z.string().regex(/^(?!\.\.?$)[^/\\]+$/, "A file name can't be empty or have a folder part")

const isShare = (value: unknown): boolean => typeof value === "number" && value >= 0 && value <= 1

// One plain check for a whole list: a schema for each of an outline's points would be slow without a JIT.
const pointsRule = <Points extends Point[]>(fewest: number, most: number, error: string): z.ZodType<Points> =>
  z.custom<Points>(
    (points) =>
      Array.isArray(points) &&
      points.length >= fewest &&
      points.length <= most &&
      points.every((point) => Array.isArray(point) && point.length === 2 && isShare(point[0]) && isShare(point[1])),
    error,
  )

export const imageRule: z.ZodType<BibImage> = z
  .object({
    id: idRule,
    raceId: idRule,
    kind: z.enum(["PHOTO", "GENERATED"]),
    style: orNull(z.enum(BIB_STYLES)),
    width: z.int().positive(),
    height: z.int().positive(),
    fileName: orNull(fileNameRule),
    originalFileName: orNull(fileNameRule),
    thumbnailFileName: orNull(fileNameRule),
    shapeMode: orNull(z.enum(SHAPE_MODES)),
    corners: orNull(pointsRule<Corners>(4, 4, "The corners must be four points inside the photo")),
    outline: orNull(pointsRule(3, MOST_OUTLINE_POINTS, "The outline must be 3 to 10,000 points inside the photo")),
  })
  .refine(({ kind, fileName }) => kind !== "PHOTO" || fileName, { path: ["fileName"], error: "A photo needs a file name" })

/** The files that a bib brings. A generated one brings none, since it is drawn again. */
export const fileNamesOf = (image: BibImage | undefined): string[] =>
  image?.kind === "PHOTO" ? [image.fileName, image.originalFileName, image.thumbnailFileName].filter((name) => name !== null) : []

export const encodeJson = (value: unknown): Uint8Array => new TextEncoder().encode(JSON.stringify(value))

export const encodeManifest = (manifest: Manifest): Uint8Array =>
  encodeJson({ format: FORMAT, version: FORMAT_VERSION, ...manifest })
