import { deleteDrafts, deleteOrphanedDrafts, putDrafts, putLastPick, selectDrafts, selectLastPick } from "@/database/draftTable"
import type { BibService, StoredBib } from "@/services/bibService"
import type { Device } from "@/services/device"
import type { DraftFiles } from "@/services/drafts/draftFiles"
import type { PhotoService } from "@/services/photoService"
import type { CollectionStorage } from "@/services/storage/storage"
import type { NewBibImage, RaceEntry } from "@/types"
import { isUnprepared, type Draft, type PhotoPurpose } from "@/utils/drafts/draft"

export interface DraftService {
  /** What an earlier run left. `unprepared` are the picked photos that it never got to, which are dropped. */
  load: () => Promise<{ drafts: Draft[]; unprepared: Draft[]; lastPick: PhotoPurpose }>
  /** Stores the drafts as they now stand. Where that fails they stay in memory, and each later call tries them again. */
  put: (drafts: Draft[]) => Promise<void>
  discard: (drafts: Draft[]) => Promise<void>
  /** Each of these two stores the bib and ends the draft in one transaction. */
  saveAsBib: (draft: Draft, entry: RaceEntry) => Promise<StoredBib>
  saveAsReplacement: (draft: Draft, raceId: string) => Promise<StoredBib>
  notePick: (purpose: PhotoPurpose) => Promise<void>
}

export const createDraftService = (
  device: Device,
  storage: CollectionStorage,
  { files, photos, bibs }: { files: DraftFiles; photos: PhotoService; bibs: BibService },
): DraftService => {
  // Only a draft's newest state is written, however many keys were typed while the storage was busy.
  const unwritten = new Map<string, Draft>()
  // A write that is still in the queue must not bring back a draft that has been saved or discarded.
  const ended = new Set<string>()

  const end = async <T>(drafts: Draft[], job: () => Promise<T>): Promise<T> => {
    drafts.forEach(({ id }) => ended.add(id))
    try {
      const result = await job()
      for (const { id, photo } of drafts) {
        files.forget(photo)
        unwritten.delete(id)
      }
      photos.forget(drafts)
      return result
    } catch (error) {
      drafts.forEach(({ id }) => ended.delete(id))
      throw error
    }
  }

  const imageOf = async (draft: Draft): Promise<NewBibImage> =>
    draft.style ? { kind: "GENERATED", style: draft.style } : { kind: "PHOTO", photo: await photos.cut(draft) }

  const save = async (draft: Draft, store: (image: NewBibImage) => Promise<StoredBib>): Promise<StoredBib> => {
    const image = await imageOf(draft)
    return end([draft], () => store(image))
  }

  return {
    load: () =>
      storage.change(async ({ sql }) => {
        device.photoIntake.clear()
        await deleteOrphanedDrafts(sql)
        const stored = await selectDrafts(sql)
        const unprepared = stored.filter(isUnprepared)
        await deleteDrafts(
          sql,
          unprepared.map(({ id }) => id),
        )
        return { drafts: stored.filter((draft) => !isUnprepared(draft)), unprepared, lastPick: (await selectLastPick(sql)) ?? {} }
      }),

    put: (drafts) => {
      for (const draft of drafts) unwritten.set(draft.id, draft)
      return storage.change(async (collection) => {
        const newest = [...unwritten.values()].filter(({ id }) => !ended.has(id))
        for (const { photo } of newest) if (photo) await files.write(collection, photo)
        await putDrafts(collection.sql, newest)
        for (const draft of newest) {
          files.forget(draft.photo)
          if (unwritten.get(draft.id) === draft) unwritten.delete(draft.id)
        }
      })
    },

    discard: (drafts) =>
      end(drafts, () =>
        storage.change(({ sql }) =>
          deleteDrafts(
            sql,
            drafts.map(({ id }) => id),
          ),
        ),
      ),

    saveAsBib: (draft, entry) => save(draft, (image) => bibs.add(entry, image, draft.id)),
    saveAsReplacement: (draft, raceId) => save(draft, (image) => bibs.replaceImage(raceId, image, draft.id)),

    // Without it, an interrupted pick only starts a new bib. That is no reason to hold up the picker.
    notePick: (purpose) => storage.change(({ sql }) => putLastPick(sql, purpose)).catch(() => undefined),
  }
}
