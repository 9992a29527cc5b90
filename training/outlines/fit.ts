// Usage: node scripts/run.mjs training/outlines/fit.ts [PHOTO_FOLDER [SCENES]]
// Fits the edge finder's networks to rendered scenes, and writes src/imaging/outline/networks.json.
import { writeFileSync } from "node:fs"
import { decodeImage, withSkia } from "@/imaging/canvas"
import { colorDistance } from "@/imaging/outline/band"
import type { Candidate } from "@/imaging/outline/candidates"
import { directionBetween, reversed, scaled, simplify, sizeOfBib } from "@/imaging/outline/curves"
import { NETWORKS, probe, searchEdge, shortlist, type Probe, type SearchKind } from "@/imaging/outline/edgeSearch"
import { REACHES } from "@/imaging/outline/findOutline"
import { FINE_REACH } from "@/imaging/outline/finishEdge"
import { standoutOval, surveyPhoto, type Overview } from "@/imaging/outline/overview"
import { pyramidOf } from "@/imaging/outline/pyramid"
import { bestRoute } from "@/imaging/outline/route"
import { joined } from "@/imaging/outline/stretches"
import type { Point } from "@/types"
import {
  areaOf,
  boundsOf,
  distanceBetween,
  distanceToSegment,
  fromBox,
  meanOf,
  pointBetween,
  scalePoint,
} from "@/utils/shape/geometry"
import type { Curve } from "@/utils/shape/smoothing"
import { runAtOnce } from "@testing/runAtOnce"
import { heartAt, unsteadyFinger } from "@training/outlines/fingers"
import { readPhotos } from "@training/scenes/photos"
import { randomFrom, type Random } from "@training/scenes/random"
import { fitNetwork, type Example } from "./descent"
import { cachedScene, retouched } from "./scenes"

const [folder, count = 800] = process.argv.slice(2)
const SCENES = Number(count)
const photos = folder ? readPhotos(folder) : []
const RAYS_PER_GUIDE = 90
/** A candidate this many cells from the true outline is on it. */
const TOLERANCE = 1.4

const UNIT_SQUARE: Point[] = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
]

interface Lesson {
  overview: Overview
  random: Random
  /** From 0 to 1. */
  outline: Point[]
}

type Guide = [curve: Curve, reach: number]

const loop = ({ overview }: Lesson, points: Point[]): Curve => ({
  points: points.map((point) => scalePoint(point, overview)),
  isClosed: true,
})
const partOf = ({ points }: Curve, random: Random): Curve => {
  const first = Math.floor(random.between(0, points.length))
  return {
    points: [...points, ...points].slice(first, first + Math.ceil(points.length * random.between(0.15, 0.6))),
    isClosed: false,
  }
}

const fingerGuide = (lesson: Lesson, outline = lesson.outline): Guide => {
  const { overview, random } = lesson
  const curve = loop(lesson, unsteadyFinger(outline, overview, random, random.pick([0.002, 0.006, 0.009, 0.013])))
  return [curve, sizeOfBib(loop(lesson, lesson.outline).points) * random.between(0.08, 0.19)]
}

/** What a corner detector might give: the smallest rectangle round the bib with its corners a little off, or the bib itself. */
const quadAround = (lesson: Lesson): Point[] => {
  const { overview, outline, random } = lesson
  const { points } = loop(lesson, outline)
  const turned = (shape: Point[], angle: number): Point[] =>
    shape.map(([x, y]) => [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)])
  const [box] = Array.from({ length: 45 }, (_, step) => {
    const bounds = boundsOf(turned(points, (step * Math.PI) / 90))
    return turned(
      UNIT_SQUARE.map((corner) => fromBox(corner, bounds)),
      (-step * Math.PI) / 90,
    )
  }).sort((a, b) => areaOf(a) - areaOf(b))
  const nearest = box.map((corner) =>
    points.reduce((best, point) => (distanceBetween(point, corner) < distanceBetween(best, corner) ? point : best)),
  )
  const error = overview.width * random.pick([0.002, 0.006, 0.02])
  return (areaOf(nearest) > 0.93 * areaOf(points) ? nearest : box).map(([x, y]) => [
    x + random.around(error),
    y + random.around(error),
  ])
}

/** What a corner detector gives when it takes a band for the surface: a side or two lie well inside the bib. */
const croppedQuad = (lesson: Lesson): Point[] => {
  const { random } = lesson
  const quad = quadAround(lesson)
  random.repeat(1, 2, () => {
    const [side, depth] = [random.pick([0, 1, 2, 3]), random.between(0.06, 0.3)]
    quad[side] = pointBetween(quad[side], quad[(side + 3) % 4], depth)
    quad[(side + 1) % 4] = pointBetween(quad[(side + 1) % 4], quad[(side + 2) % 4], depth)
  })
  return quad
}

/** A guess moved onto the boldest lines nearby, which are the print's own where it lies inside the bib. */
const onBoldLines = ({ overview }: Lesson, points: Point[]): Point[] => {
  const { band, spacing, candidates } = runAtOnce(
    probe(overview, { points, isClosed: true }, "near", REACHES.near * sizeOfBib(points)),
  )
  for (const candidate of candidates.flat()) {
    const at = candidate.ray * band.cells + candidate.cell
    const contrast = colorDistance(band, at - 1, at + 1)
    candidate.probability = contrast / (contrast + 80)
  }
  const route = runAtOnce(bestRoute(candidates, true, spacing, 4))
  return route.length > 20 ? route.map(({ point }) => point) : points
}

const guessGuides = (reach: number, guesses: (Point[] | null)[]): Guide[] =>
  guesses.flatMap((points): Guide[] => (points ? [[{ points, isClosed: true }, reach * sizeOfBib(points)]] : []))

const GUIDES: Record<SearchKind, (lesson: Lesson) => Guide[]> = {
  wide: (lesson) => {
    const { overview, outline, random } = lesson
    const rough = () => loop(lesson, scaled(unsteadyFinger(outline, overview, random, 0.015), random.between(0.7, 1.25))).points
    return guessGuides(REACHES.wide, [
      quadAround(lesson),
      standoutOval(overview),
      rough(),
      croppedQuad(lesson),
      onBoldLines(lesson, croppedQuad(lesson)),
    ])
  },
  near: (lesson) => {
    const { overview, outline, random } = lesson
    const [finger, reach] = fingerGuide(lesson)
    const size = sizeOfBib(finger.points) / Math.max(overview.width, overview.height)
    const astray = random.pick([
      () => scaled(outline, random.between(0.6, 0.9)),
      () => scaled(outline, random.between(0.45, 0.85)),
      () => scaled(outline, random.between(1.15, 1.6)),
    ])()
    const stroke = partOf(finger, random)
    return [
      fingerGuide(lesson),
      fingerGuide(lesson),
      fingerGuide(lesson, astray),
      fingerGuide(lesson, heartAt(meanOf(outline), size * random.between(0.2, 0.45), overview)),
      [random.chance(0.3) ? reversed(stroke) : stroke, reach],
      ...guessGuides(REACHES.near, [quadAround(lesson), onBoldLines(lesson, croppedQuad(lesson))]),
    ]
  },
  fine: (lesson) =>
    [fingerGuide(lesson), fingerGuide(lesson), fingerGuide(lesson)].map(([finger, reach], index) => {
      const found = joined(runAtOnce(searchEdge(lesson.overview, finger, "near", reach)))
      return [index === 0 ? partOf(found, lesson.random) : found, FINE_REACH * reach]
    }),
}

/** The candidate nearest to a part of the outline that the ray leaves the bib through. */
const answerOf = (onRay: Candidate[], { band }: Probe, truth: Point[]): number => {
  const { middle, outward } = band.rays[onRay[0].ray]
  const distances = onRay.map(() => Infinity)
  truth.forEach((from, index) => {
    const to = truth[(index + 1) % truth.length]
    const [x, y] = directionBetween(from, to)
    if (y * outward[0] - x * outward[1] < -0.1 || distanceToSegment(middle, from, to) > (band.cells * band.step) / 2) return
    onRay.forEach(
      ({ point }, candidate) => (distances[candidate] = Math.min(distances[candidate], distanceToSegment(point, from, to))),
    )
  })
  const least = Math.min(...distances)
  return least < TOLERANCE * band.step ? distances.indexOf(least) : -1
}

type Stage = "shortlist" | "choice"

const examplesOf = (lesson: Lesson, kind: SearchKind, stage: Stage): Example[] => {
  const truth = simplify(loop(lesson, lesson.outline), 0.1)
  return GUIDES[kind](lesson).flatMap(([guide, reach]) => {
    const probed = runAtOnce(probe(lesson.overview, guide, kind, reach))
    const rays = stage === "choice" ? runAtOnce(shortlist(probed, kind)) : probed.candidates
    return rays
      .filter((onRay) => onRay.length > 0 && lesson.random.chance(RAYS_PER_GUIDE / rays.length))
      .map((onRay) => ({
        features: Int8Array.from(onRay.flatMap(({ features }) => features)),
        candidates: onRay.length,
        answer: answerOf(onRay, probed, truth),
      }))
  })
}

const lessonOf = (seed: number): Lesson =>
  withSkia((hold) => {
    const { photo, outline } = cachedScene(seed, photos)
    const random = randomFrom(-seed)
    const pyramid = retouched(runAtOnce(pyramidOf(decodeImage(photo.bytes, hold), hold)), random)
    return { overview: runAtOnce(surveyPhoto(pyramid)), random, outline }
  })

const fit = (kinds: SearchKind[], stage: Stage, scenes: number, hiddenUnits: number[], steps: number): void => {
  const examples = kinds.map((): Example[] => [])
  for (let seed = 0; seed < scenes; seed++) {
    const lesson = lessonOf(seed)
    kinds.forEach((kind, index) => examples[index].push(...examplesOf(lesson, kind, stage)))
  }
  kinds.forEach((kind, index) => {
    console.log(`Fitting the ${kind} ${stage} to ${examples[index].length} rays`)
    NETWORKS[kind][stage] = fitNetwork(examples[index], hiddenUnits, steps)
  })
}

// Each network learns from what the ones before it give.
fit(["wide", "near"], "shortlist", SCENES / 3, [8], 12_000)
fit(["wide", "near"], "choice", SCENES, [32, 16], 70_000)
fit(["fine"], "shortlist", SCENES / 8, [4], 4000)
fit(["fine"], "choice", SCENES / 3, [12], 16_000)
writeFileSync("src/imaging/outline/networks.json", `${JSON.stringify(NETWORKS)}\n`)
