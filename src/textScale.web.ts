const DEFAULT_FONT_SIZE = 16

export const TEXT_SCALE: number = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE
