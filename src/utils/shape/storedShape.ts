import { z } from "zod"
import { SHAPE_MODES, type Box, type Corners, type Point, type Shape, type StoredShape } from "@/types"
import { orNull } from "@/utils/race/recordSchemas"

const MOST_OUTLINE_POINTS = 10_000

const isFraction = (value: unknown): boolean => typeof value === "number" && value >= 0 && value <= 1

// One plain check for a whole list: a schema for each of an outline's points would be slow without a JIT.
const pointsSchema = <Points extends Point[]>(fewest: number, most: number, error: string): z.ZodType<Points> =>
  z.custom<Points>(
    (points) =>
      Array.isArray(points) &&
      points.length >= fewest &&
      points.length <= most &&
      points.every((point) => Array.isArray(point) && point.length === 2 && isFraction(point[0]) && isFraction(point[1])),
    error,
  )

const pointSchema = z.tuple([z.number(), z.number()])
const cornersSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema])

export const storedShapeSchemas = {
  shapeMode: orNull(z.enum(SHAPE_MODES)),
  corners: orNull(pointsSchema<Corners>(4, 4, "The corners must be four points inside the photo")),
  trueCorners: orNull(cornersSchema),
  outline: orNull(pointsSchema(3, MOST_OUTLINE_POINTS, "The outline must be 3 to 10,000 points inside the photo")),
  straightening: orNull(z.object({ isOn: z.boolean(), corners: cornersSchema })),
  placeInFrame: orNull(z.object({ left: z.number(), top: z.number(), width: z.number(), height: z.number() })),
}

export const NO_SHAPE: StoredShape = {
  shapeMode: null,
  corners: null,
  trueCorners: null,
  outline: null,
  straightening: null,
  placeInFrame: null,
}

export const toStoredShape = (shape: Shape, placeInFrame: Box | null): StoredShape => ({
  ...NO_SHAPE,
  shapeMode: shape.mode,
  corners: shape.mode === "CORNERS" ? shape.corners : null,
  outline: shape.mode === "TRACE" ? shape.outline : null,
  placeInFrame,
})

export const fromStoredShape = ({ shapeMode, corners, outline }: StoredShape): Shape | null => {
  if (shapeMode === "CORNERS" && corners) return { mode: "CORNERS", corners }
  return shapeMode === "TRACE" && outline ? { mode: "TRACE", outline } : null
}
