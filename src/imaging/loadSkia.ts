/** On phones Skia is part of the app, and always ready. See the browser's twin. */
export const isSkiaLoaded = (): boolean => true

export const loadSkia = (): Promise<void> => Promise.resolve()
