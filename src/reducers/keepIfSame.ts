/** Keeps a small slice's identity while its content is the same, so that what is derived from it isn't worked out again. */
export const keepIfSame = <T>(kept: T, next: T): T => (JSON.stringify(kept) === JSON.stringify(next) ? kept : next)
