import { selectImage } from "@/database/imageTable"
import type { OutgoingFile } from "@/files/contracts"
import { renderSharePage } from "@/imaging/sharePage"
import { soundPhoto } from "@/services/backup/soundPhoto"
import type { Device } from "@/services/device"
import type { CollectionStorage } from "@/services/storage/storage"
import type { Bib, EncodedImage, Unit } from "@/types"
import { createJobQueue } from "@/utils/jobQueue"
import { pageFileName, type SharePage } from "@/utils/images/sharePages"
import { wholeImage } from "@/utils/images/wholeImage"

/** Drawing rejects soon after its signal is aborted. */
export interface SharingService {
  drawPage: (page: SharePage, unit: Unit, signal: AbortSignal) => Promise<EncodedImage>
  /** Replaces the pages in the cache. Leaves none there if it fails. */
  writePages: (pages: SharePage[], unit: Unit, signal: AbortSignal, onPage: (page: SharePage) => void) => Promise<OutgoingFile[]>
  openShareSheet: (files: OutgoingFile[]) => Promise<unknown>
}

// React Native's AbortSignal has no throwIfAborted.
const stopIfAborted = (signal: AbortSignal): void => {
  if (signal.aborted) throw new Error("The page is no longer wanted.")
}

export const createSharingService = (device: Device, storage: CollectionStorage): SharingService => {
  const shareFolder = device.shareFolders.pages
  // Leftovers only take up room, so failing to clear them stops nothing.
  const clearOldPages = (): Promise<void> => shareFolder.clear().catch(() => undefined)

  const inTurn = createJobQueue()

  // Pages outlast their share sheet, since the app that gets them may read them later. They go at the next start or share.
  const clearing = clearOldPages()
  void inTurn(() => clearing)

  const draw = async (page: SharePage, unit: Unit, signal: AbortSignal): Promise<EncodedImage> => {
    stopIfAborted(signal)
    const readPhoto = async ({ id, front: { fileName } }: Bib): Promise<Uint8Array | null> => {
      // Skia draws on the JavaScript thread. Touches and progress get their turn between bibs.
      await new Promise((resolve) => setTimeout(resolve))
      stopIfAborted(signal)
      if (!fileName) return null
      return storage.read(async ({ sql, images }) => {
        const stored = wholeImage(await images.read(fileName))
        if (stored) return stored.bytes
        const image = await selectImage(sql, id)
        return (image && (await soundPhoto(image, images.read)))?.shaped.bytes ?? null
      })
    }
    return renderSharePage(page, { unit, readPhoto, fonts: await device.fonts() })
  }

  const write = async (name: string, { bytes }: EncodedImage): Promise<OutgoingFile> => {
    const writer = await shareFolder.create(name)
    try {
      await writer.write(bytes)
      return await writer.finish()
    } catch (error) {
      await writer.abandon().catch(() => undefined)
      throw error
    }
  }

  return {
    drawPage: (page, unit, signal) => inTurn(() => draw(page, unit, signal)),

    writePages: (pages, unit, signal, onPage) =>
      inTurn(async () => {
        await clearOldPages()
        try {
          const files: OutgoingFile[] = []
          for (const page of pages) {
            onPage(page)
            files.push(await write(pageFileName(page), await draw(page, unit, signal)))
          }
          stopIfAborted(signal)
          return files
        } catch (error) {
          await clearOldPages()
          throw error
        }
      }),

    openShareSheet: (files) => shareFolder.share(files, "image/jpeg"),
  }
}
