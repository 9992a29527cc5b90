/** Once expo-sqlite's worker has failed to start, it stays broken until the page is loaded again. */
export const useRetryStartup = (): (() => void) => () => location.reload()
