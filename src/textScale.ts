/** Phones enlarge text themselves; the browser's twin follows its font size setting. */
export const TEXT_SCALE: number = 1
