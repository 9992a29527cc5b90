import { randomUUID } from "expo-crypto"
import { getLocales } from "expo-localization"
import { openDatabase } from "@/database/openDatabase"
import { loadFontFiles } from "@/files/bundledFonts"
import { disk } from "@/files/disk"
import { backupPicker } from "@/files/backupPicker"
import { createShareFolder } from "@/files/shareFiles"
import { photoIntake } from "@/files/photoIntake"
import { createFonts, type Fonts } from "@/imaging/lettering"
import type { Device } from "@/services/device"
import { unitOfRegion } from "@/utils/race/distances"

export const createRealDevice = (): Device => {
  let fonts: Fonts | undefined
  return {
    disk,
    backupPicker,
    shareFolders: { pages: createShareFolder("outbox-pages"), backups: createShareFolder("outbox-backups") },
    openDatabase,
    photoIntake,
    fonts: async () => (fonts ??= createFonts(await loadFontFiles())),
    regionUnit: () => unitOfRegion(getLocales()[0].regionCode),
    newId: randomUUID,
    now: () => new Date().toISOString(),
  }
}
