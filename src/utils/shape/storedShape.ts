import { z } from "zod"
import { SHAPE_MODES, type Corners, type Point, type Shape, type ShapeChoice, type ShapedPhoto, type StoredShape } from "@/types"
import { orNull } from "@/utils/race/recordSchemas"
import { clampToPhoto, isOnPhoto } from "@/utils/shape/geometry"

const MOST_OUTLINE_POINTS = 10_000
/** Corners that straighten a small outline can lie well outside an original that was cropped around it. */
const FURTHEST_OUTSIDE = 2
const SMALLEST_PART = 0.01
/** A part of a screenshot can be larger than the picture in it. */
const LARGEST_PART = 6

// One plain check for a whole list: a schema for each of an outline's points would be slow without a JIT.
const pointsSchema = <Points extends Point[]>(fewest: number, most: number, margin: number, error: string): z.ZodType<Points> => {
  const isInRange = (value: unknown): boolean => typeof value === "number" && value >= -margin && value <= 1 + margin
  return z.custom<Points>(
    (points) =>
      Array.isArray(points) &&
      points.length >= fewest &&
      points.length <= most &&
      points.every((point) => Array.isArray(point) && point.length === 2 && isInRange(point[0]) && isInRange(point[1])),
    error,
  )
}

const nearbyCornersSchema = pointsSchema<Corners>(4, 4, FURTHEST_OUTSIDE, "The corners must be four points in or near the photo")

const offsetSchema = z.number().min(-LARGEST_PART).max(LARGEST_PART)
const extentSchema = z.number().min(SMALLEST_PART).max(LARGEST_PART)
const placeSchema = z.object({ left: offsetSchema, top: offsetSchema, width: extentSchema, height: extentSchema })

export const storedShapeSchemas = {
  shapeMode: orNull(z.enum(SHAPE_MODES)),
  corners: orNull(pointsSchema<Corners>(4, 4, 0, "The corners must be four points inside the photo")),
  trueCorners: orNull(nearbyCornersSchema),
  outline: orNull(pointsSchema(3, MOST_OUTLINE_POINTS, 0, "The outline must be 3 to 10,000 points inside the photo")),
  straightening: orNull(z.object({ isOn: z.boolean(), corners: nearbyCornersSchema })),
  isBrightened: z.boolean().nullish().transform(Boolean),
  placeInFrame: orNull(placeSchema),
}

export const NO_SHAPE: StoredShape = {
  shapeMode: null,
  corners: null,
  trueCorners: null,
  outline: null,
  straightening: null,
  isBrightened: false,
  placeInFrame: null,
}

/** A straightening that a backup would refuse is left out, and the editor works one out again. */
export const toStoredShape = ({ shape, isBrightened = false, placeInFrame }: ShapedPhoto): StoredShape => ({
  ...NO_SHAPE,
  shapeMode: shape.mode,
  isBrightened,
  placeInFrame,
  ...(shape.mode === "CORNERS"
    ? { corners: shape.corners.map(clampToPhoto) as Corners, trueCorners: shape.corners.every(isOnPhoto) ? null : shape.corners }
    : { outline: shape.outline, straightening: storedShapeSchemas.straightening.safeParse(shape.straightening).data ?? null }),
})

const shapeOf = ({ shapeMode, corners, trueCorners, outline, straightening }: StoredShape): Shape | null => {
  if (shapeMode === "CORNERS" && corners) return { mode: "CORNERS", corners: trueCorners ?? corners }
  return shapeMode === "TRACE" && outline ? { mode: "TRACE", outline, ...(straightening && { straightening }) } : null
}

export const fromStoredShape = (stored: StoredShape): ShapeChoice | null => {
  const shape = shapeOf(stored)
  return shape && { quarterTurns: 0, shape, isBrightened: stored.isBrightened }
}
