import type { BackdropName } from "./backdrops"
import type { Framing } from "./views"

/** One kind of photo. Each number is how often that thing is in it. */
export interface Kind extends Partial<Framing> {
  subject?: "bib" | "page" | "close" | "crop" | "flatbed" | "nothing"
  backdrops?: BackdropName[]
  shirt?: number
  worn?: number
  bandOfSameColor?: number
  kit?: number
  medal?: number
  /** A medal lies anywhere on the bib, with its ribbon in a heap. */
  isDraped?: boolean
  paper?: number
  hand?: number
  pens?: number
  hasJoints?: boolean
  bicycle?: number
  dieCut?: number
  wideMargins?: number
}

const OUTDOORS: BackdropName[] = ["room", "room", "jumble"]

const kinds = {
  table: { medal: 0.1, kit: 0.2, hand: 0.05 },
  shirt: { shirt: 1, kit: 0.85, medal: 0.2, bandOfSameColor: 0.15, coverage: [0.05, 0.4] },
  sameColorBand: {
    shirt: 0.8,
    kit: 0.6,
    medal: 0.1,
    bandOfSameColor: 1,
    backdrops: ["cloth", "wood", "plain"],
    coverage: [0.08, 0.5],
  },
  medal: { medal: 1, shirt: 0.3, kit: 0.3 },
  cutOff: { overhang: [0.002, 0.11], coverage: [0.25, 0.95], shirt: 0.35, kit: 0.3, medal: 0.35 },
  paper: { paper: 1, medal: 0.25, kit: 0.2 },
  bed: { backdrops: ["bed", "bed", "pale"], medal: 0.25, kit: 0.3 },
  handlebar: { bicycle: 1, bend: 110, backdrops: OUTDOORS, coverage: [0.08, 0.45] },
  worn: { shirt: 1, worn: 1, bend: 50, liftDepth: 45, medal: 0.2, backdrops: OUTDOORS, coverage: [0.05, 0.35] },
  held: { hand: 1, liftDepth: 70, backdrops: [...OUTDOORS, "desk"] },
  dieCut: { dieCut: 1, medal: 0.1 },
  crop: { subject: "crop", medal: 0.08, backdrops: ["blank", "blank", "wood", "dark", "cloth"] },
  page: {
    subject: "page",
    hand: 0.15,
    paper: 0.12,
    coverage: [0.04, 0.65],
    backdrops: ["pale", "pale", "wood", "plain", "desk", "desk", "desk", "dark", "room", "print", "tiles"],
  },
  desk: { subject: "page", paper: 0.4, kit: 0.6, pens: 0.8, coverage: [0.05, 0.25], backdrops: ["whiteDesk"] },
  nothing: { subject: "nothing", shirt: 0.3, kit: 0.5, medal: 0.2 },
  flatbed: { subject: "flatbed", backdrops: ["blank"] },
  marginedScan: { subject: "crop", wideMargins: 1, backdrops: ["blank"] },
  draped: { isDraped: true, medal: 0.15, shirt: 0.15, hand: 0.15, wideMargins: 0.15, overhang: [-1, 0.08], coverage: [0.2, 0.9] },
  close: { subject: "close", wideMargins: 0.15, medal: 0.3, hand: 0.05 },
  joints: { hasJoints: true, medal: 0.5, wideMargins: 0.15, backdrops: ["tiles", "tiles", "pale", "slats", "speckled"] },
} satisfies Record<string, Kind>

export type KindName = keyof typeof kinds

export const KINDS: Record<KindName, Kind> = kinds
export const KIND_NAMES = Object.keys(KINDS) as KindName[]
