import { randomUUID } from "expo-crypto"
import { getLocales } from "expo-localization"
import { openDatabase } from "@/database/openDatabase"
import { loadFontFiles } from "@/files/bundledFonts"
import { disk } from "@/files/disk"
import { inbox } from "@/files/inbox"
import { createOutbox } from "@/files/outbox"
import { takeInPhoto } from "@/files/photoIntake"
import { createFonts, type Fonts } from "@/imaging/lettering"
import type { Device } from "@/services/device"
import { unitOfRegion } from "@/utils/distances"

export const createRealDevice = (): Device => {
  let fonts: Fonts | undefined
  return {
    disk,
    inbox,
    outboxes: { pages: createOutbox("outbox-pages"), backups: createOutbox("outbox-backups") },
    openDatabase,
    takeInPhoto,
    fonts: async () => (fonts ??= createFonts(await loadFontFiles())),
    regionUnit: () => unitOfRegion(getLocales()[0].regionCode),
    newId: randomUUID,
    now: () => new Date().toISOString(),
  }
}
