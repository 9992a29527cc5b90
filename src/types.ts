export const UNITS = ["KM", "MI"] as const
export const DISTANCE_CATEGORIES = ["5K", "10K", "HALF", "MARATHON", "CUSTOM"] as const
export const COURSE_TYPES = ["ROAD", "TRAIL", "TRACK", "CROSS_COUNTRY", "VIRTUAL"] as const
export const BIB_STYLES = ["CLASSIC", "NIGHT", "PAPER"] as const
export const DATE_PRECISIONS = ["DAY", "MONTH", "YEAR"] as const
export const SHAPE_MODES = ["CORNERS", "TRACE"] as const

export type Unit = (typeof UNITS)[number]
export type DistanceCategory = (typeof DISTANCE_CATEGORIES)[number]
export type CourseType = (typeof COURSE_TYPES)[number]
export type BibStyle = (typeof BIB_STYLES)[number]
export type DatePrecision = (typeof DATE_PRECISIONS)[number]
export type ShapeMode = (typeof SHAPE_MODES)[number]

export type Point = [x: number, y: number]

/** Clockwise from the top left, from 0 to 1 across the photo. A corner may lie a little outside it. */
export type Corners = [Point, Point, Point, Point]

export type Shape = { mode: "CORNERS"; corners: Corners } | { mode: "TRACE"; outline: Point[]; straightening?: Straightening }

/** What the shape editor hands over. The shape lies on the photo as it stands after its clockwise quarter turns. */
export interface ShapeChoice {
  quarterTurns: number
  shape: Shape
  /** Whether the cut's light is corrected. Absent means off. */
  isBrightened?: boolean
}

/** How a traced bib is made to hang straight. */
export interface Straightening {
  isOn: boolean
  /** The points that become the corners of an upright rectangle. */
  corners: Corners
}

export interface Size {
  width: number
  height: number
}

export interface Box extends Size {
  left: number
  top: number
}

export interface Runner {
  id: string
  name: string
  color: string
  createdAt: string
}

export interface Distance {
  distanceMeters: number
  distanceCategory: DistanceCategory
}

/** What a person says about a race. */
export interface RaceDetails extends Distance {
  name: string
  /** A calendar day, YYYY-MM-DD. It never passes through a time zone. */
  date: string
  /** A race known only by its month or year is stored on that period's first day. */
  datePrecision: DatePrecision
  location: string | null
  courseType: CourseType
  finishSeconds: number | null
  placement: number | null
  fieldSize: number | null
  bibNumber: string | null
  notes: string | null
  resultsUrl: string | null
}

export interface RaceEntry {
  details: RaceDetails
  /** Null only while there are no runners. */
  runnerId: string | null
  /** The unit that was chosen for a custom distance. */
  distanceUnit?: Unit
}

export interface Race extends RaceDetails {
  id: string
  runnerId: string
  isFavorite: boolean
  createdAt: string
  updatedAt: string
}

/** What it takes to show a bib. File names have no folder part. */
export interface BibFront extends Size {
  kind: "PHOTO" | "GENERATED"
  style: BibStyle | null
  /** Null for a generated bib, which is drawn from its race. */
  fileName: string | null
  originalFileName: string | null
  /** Null until it is made again. */
  thumbnailFileName: string | null
}

/** How a bib was cut from its original, as the database and backups hold it. */
export interface StoredShape {
  shapeMode: ShapeMode | null
  /** Always within the original. */
  corners: Corners | null
  /** Only where a corner lies outside the original. */
  trueCorners: Corners | null
  outline: Point[] | null
  straightening: Straightening | null
  isBrightened: boolean
  /** Where the original lay in the picture that the camera took, from 0 to 1. Null where it is the whole photo. */
  placeInFrame: Box | null
}

export interface BibImage extends BibFront, StoredShape {
  id: string
  raceId: string
}

/** A race as the screens hold it. */
export interface Bib extends Race {
  front: BibFront
}

export interface Settings {
  unit: Unit
  lastRunnerId: string | null
  /** The unit that was last chosen for a custom distance. */
  lastDistanceUnit: Unit | null
}

export interface WallFilter {
  runnerIds: string[]
  year: number | null
  distanceCategory: DistanceCategory | null
  favoritesOnly: boolean
  recordsOnly: boolean
}

export type ImageExtension = "jpg" | "png"

export interface EncodedImage extends Size {
  bytes: Uint8Array
  extension: ImageExtension
}

/** A photo that is upright, at most 2000 px long and free of metadata. */
export interface Photo extends EncodedImage {
  uri: string
}

export interface ShapedPhoto {
  /** Normalised to `original`. */
  shape: Shape
  isBrightened?: boolean
  placeInFrame: Box | null
  image: EncodedImage
  thumbnail: EncodedImage
  original: EncodedImage
}

/** The front of a bib that is about to be saved. */
export type NewBibImage = { kind: "PHOTO"; photo: ShapedPhoto } | { kind: "GENERATED"; style: BibStyle }
