import type { BibStyle } from "@/types"

export const STYLE_LABELS: Record<BibStyle, string> = { CLASSIC: "Classic", NIGHT: "Night", PAPER: "Paper" }
