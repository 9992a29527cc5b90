export const openAppSettings = async (): Promise<string | undefined> =>
  "A page can't open the browser's settings. Use the icon beside the address to allow access, then try again."
