import { createBibService, type BibService } from "@/services/bibService"
import { createCollectionService, type CollectionService } from "@/services/collectionService"
import type { Device } from "@/services/device"
import { createDraftFiles } from "@/services/drafts/draftFiles"
import { createDraftService, type DraftService } from "@/services/draftService"
import { createExportService, type ExportService } from "@/services/exportService"
import { createImageService, type ImageService } from "@/services/imageService"
import { createImportService, type ImportService } from "@/services/importService"
import { createPhotoService, type PhotoService } from "@/services/photoService"
import { createRunnerService, type RunnerService } from "@/services/runnerService"
import { createSettingsService, type SettingsService } from "@/services/settingsService"
import { createSharingService, type SharingService } from "@/services/sharingService"
import { createStorage } from "@/services/storage/storage"

export interface Services {
  bibs: BibService
  collection: CollectionService
  drafts: DraftService
  exporter: ExportService
  images: ImageService
  importer: ImportService
  photos: PhotoService
  runners: RunnerService
  settings: SettingsService
  sharing: SharingService
}

export const createServices = (device: Device): Services => {
  const storage = createStorage(device)
  const bibs = createBibService(device, storage)
  const files = createDraftFiles(device, storage)
  const photos = createPhotoService(device, storage, files)
  return {
    bibs,
    collection: createCollectionService(storage),
    drafts: createDraftService(device, storage, { files, photos, bibs }),
    exporter: createExportService(device, storage),
    images: createImageService(device, storage),
    importer: createImportService(device, storage),
    photos,
    runners: createRunnerService(device, storage),
    settings: createSettingsService(storage),
    sharing: createSharingService(device, storage),
  }
}
