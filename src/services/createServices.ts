import { createBibService, type BibService } from "@/services/bibService"
import { createCollectionService, type CollectionService } from "@/services/collectionService"
import type { Device } from "@/services/device"
import { createExportService, type ExportService } from "@/services/exportService"
import { createImageService, type ImageService } from "@/services/imageService"
import { createImportService, type ImportService } from "@/services/importService"
import { createPhotoService, type PhotoService } from "@/services/photoService"
import { createRunnerService, type RunnerService } from "@/services/runnerService"
import { createSettingsService, type SettingsService } from "@/services/settingsService"
import { createSharingService, type SharingService } from "@/services/sharingService"
import { createVault } from "@/services/vault"

export interface Services {
  bibs: BibService
  collection: CollectionService
  exporter: ExportService
  images: ImageService
  importer: ImportService
  photos: PhotoService
  runners: RunnerService
  settings: SettingsService
  sharing: SharingService
}

export const createServices = (device: Device): Services => {
  const vault = createVault(device)
  return {
    bibs: createBibService(device, vault),
    collection: createCollectionService(vault),
    exporter: createExportService(device, vault),
    images: createImageService(device, vault),
    importer: createImportService(device, vault),
    photos: createPhotoService(device, vault),
    runners: createRunnerService(device, vault),
    settings: createSettingsService(vault),
    sharing: createSharingService(device, vault),
  }
}
