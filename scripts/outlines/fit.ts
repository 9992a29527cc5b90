// Usage: node scripts/run.mjs scripts/outlines/fit.ts [SCENES]
// Fits the edge finder's networks to rendered scenes, and writes src/imaging/outline/networks.json.
import { writeFileSync } from "node:fs"
import { decodeImage, withSkia } from "@/imaging/canvas"
import { runAtOnce } from "@/imaging/detect/stages"
import type { Candidate } from "@/imaging/outline/candidates"
import { directionBetween, distanceToSegment, reversed, simplify, type Curve } from "@/imaging/outline/curves"
import { NETWORKS, probe, searchEdge, type Probe, type SearchKind } from "@/imaging/outline/edgeSearch"
import { REACHES, sizeOfBib } from "@/imaging/outline/findOutline"
import { FINE_REACH } from "@/imaging/outline/finishEdge"
import { standoutOval, surveyPhoto, type Overview } from "@/imaging/outline/overview"
import { pyramidOf } from "@/imaging/outline/pyramid"
import { joined } from "@/imaging/outline/stretches"
import type { Point } from "@/types"
import { pointBetween, scalePoint } from "@/utils/shape/geometry"
import { heartAt, middleOf, unsteadyFinger } from "@testing/outlines/fingers"
import { randomFrom, type Random } from "@testing/scenes/random"
import { cornersIn } from "@/imaging/detectCorners"
import { fitNetwork, type Example } from "./descent"
import { cachedScene, retouched } from "./scenes"

const SCENES = Number(process.argv[2] ?? 750)
const RAYS_PER_GUIDE = 70
/** A candidate this many cells from the true outline is on it. */
const TOLERANCE = 1.4

interface Lesson {
  overview: Overview
  random: Random
  /** From 0 to 1. */
  outline: Point[]
  corners: () => Point[] | null
}

type Guide = [curve: Curve, reach: number]

const loop = ({ overview }: Lesson, points: Point[]): Curve => ({
  points: points.map((point) => scalePoint(point, overview)),
  isClosed: true,
})
const scaled = (points: Point[], factor: number): Point[] => {
  const middle = middleOf(points)
  return points.map((point) => pointBetween(middle, point, factor))
}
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

const guessGuides = (lesson: Lesson, reach: number, guesses: (Point[] | null)[]): Guide[] =>
  guesses.flatMap((points): Guide[] => (points ? [[{ points, isClosed: true }, reach * sizeOfBib(points)]] : []))

const GUIDES: Record<SearchKind, (lesson: Lesson) => Guide[]> = {
  wide: (lesson) => {
    const { overview, outline, random, corners } = lesson
    const rough = () => loop(lesson, scaled(unsteadyFinger(outline, overview, random, 0.015), random.between(0.7, 1.25))).points
    return guessGuides(lesson, REACHES.wide, [corners(), standoutOval(overview), rough(), rough()])
  },
  near: (lesson) => {
    const { overview, outline, random, corners } = lesson
    const [finger, reach] = fingerGuide(lesson)
    const size = sizeOfBib(finger.points) / Math.max(overview.width, overview.height)
    const astray = random.pick([
      () => heartAt(middleOf(outline), size * random.between(0.2, 0.5), overview),
      () => scaled(outline, random.between(0.45, 0.85)),
      () => scaled(outline, random.between(1.15, 1.6)),
    ])()
    const stroke = partOf(finger, random)
    return [
      fingerGuide(lesson),
      fingerGuide(lesson),
      fingerGuide(lesson, astray),
      [random.chance(0.3) ? reversed(stroke) : stroke, reach],
      ...guessGuides(lesson, REACHES.near, [corners()]),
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

const examplesOf = (seed: number, kind: SearchKind): Example[] =>
  withSkia((hold) => {
    const { photo, outline } = cachedScene(seed)
    const random = randomFrom(seed + kind.charCodeAt(0) * 1e5)
    const image = decodeImage(photo.bytes, hold)
    const overview = runAtOnce(surveyPhoto(retouched(runAtOnce(pyramidOf(image, hold)), random)))
    const corners = () => runAtOnce(cornersIn(image))?.map((corner) => scalePoint(corner, overview)) ?? null
    const lesson = { overview, random, outline, corners }
    const truth = simplify(loop(lesson, outline), 0.1)
    return GUIDES[kind](lesson).flatMap(([guide, reach]) => {
      const found = runAtOnce(probe(overview, guide, kind, reach))
      return found.candidates
        .filter((onRay) => onRay.length > 0 && random.chance(RAYS_PER_GUIDE / found.candidates.length))
        .map((onRay) => ({
          features: Float32Array.from(onRay.flatMap(found.describe)),
          candidates: onRay.length,
          answer: answerOf(onRay, found, truth),
        }))
    })
  })

// The fine search learns from what the near one gives it.
for (const kind of (process.argv[3]?.split(",") ?? ["near", "wide", "fine"]) as SearchKind[]) {
  const examples = Array.from({ length: SCENES }, (_, seed) => examplesOf(seed, kind)).flat()
  console.log(`${kind}: ${examples.length} rays`, examples.filter((e) => e.answer < 0).length, process.uptime())
  NETWORKS[kind] = fitNetwork(examples)
  writeFileSync("src/imaging/outline/networks.json", `${JSON.stringify(NETWORKS)}\n`)
}
