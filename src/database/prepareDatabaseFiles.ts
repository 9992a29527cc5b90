/** Phones need nothing here. See the browser's twin. */
export const prepareDatabaseFiles = async (): Promise<void> => undefined
