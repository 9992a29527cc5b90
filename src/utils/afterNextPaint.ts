/** For work that holds up the thread: what has been rendered so far is drawn first. */
export const afterNextPaint = (): Promise<void> => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)))
