import type { Progress } from "@/backup/progress"
import type { ByteSource } from "@/backup/zipReader"
import type { EncodedImage } from "@/types"

/** A flat folder in the app's private storage. */
export interface Folder {
  write: (name: string, bytes: Uint8Array) => Promise<void>
  /** Null where there is no such file. */
  read: (name: string) => Promise<Uint8Array | null>
  /** Null where there is no such file. */
  size: (name: string) => Promise<number | null>
  /** Succeeds where there is no such file. */
  remove: (name: string) => Promise<void>
  list: () => Promise<string[]>
  /** The address that an image view can show: at once where it is known. */
  locate: (name: string) => string | Promise<string>
}

export interface Disk {
  /** Resolves when this is the only running copy of the app. */
  claim: () => Promise<void>
  /** Made where missing. */
  folder: (name: string) => Promise<Folder>
  freeBytes: () => Promise<number>
}

export interface OutgoingFile {
  name: string
  uri: string
}

export interface OutgoingWriter {
  write: (bytes: Uint8Array) => Promise<void>
  finish: () => Promise<OutgoingFile>
  /** Leaves nothing behind. */
  abandon: () => Promise<void>
}

export type ShareOutcome = "saved" | "unknown"

/** A corner of the cache for files on their way to the share sheet. */
export interface ShareFolder {
  create: (name: string) => Promise<OutgoingWriter>
  /** A phone's share sheet ends alike whether the person shares or cancels. */
  share: (files: OutgoingFile[], mimeType: string) => Promise<ShareOutcome>
  clear: () => Promise<void>
}

export interface ShareFolders {
  pages: ShareFolder
  backups: ShareFolder
}

/** Copies a file into a folder of the person's. It replaces nothing there, and leaves nothing if it fails. */
export type PickedFolder = (file: OutgoingFile, progress: Progress) => Promise<void>

/** The system's pickers, for a backup to import or a folder to save one in. */
export interface BackupPicker {
  /** Null where the person cancels. The file can be read until `clear`. */
  pick: () => Promise<ByteSource | null>
  /** For Android, whose share sheet may offer no way to save. Null where the person cancels. */
  pickFolder: () => Promise<PickedFolder | null>
  /** Removes the app's copies of picked files, never the files themselves. */
  clear: () => Promise<void>
}

/** A photo as the camera or the picker hands it over. */
export interface PhotoSource {
  uri: string
  fileName?: string | null
  fileSize?: number
  /** Clockwise turns that it needs beyond what its own orientation tag says. */
  quarterTurns?: number
}

/** Upright and free of metadata. The preview is the photo itself where that is small enough. */
export interface PreparedPhoto {
  full: EncodedImage
  preview: EncodedImage
}

export interface PhotoIntake {
  prepare: (source: PhotoSource) => Promise<PreparedPhoto>
  /** Removes the camera's or the picker's copy, which still carries its GPS position. Never the person's own file. */
  release: (source: PhotoSource) => void
  /** Whether the picker's copy is still there. */
  has: (uri: string) => boolean
  /** Removes the copies that an earlier run left, apart from these. */
  keepOnly: (uris: string[]) => Promise<void>
}
