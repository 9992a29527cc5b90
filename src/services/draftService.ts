import { deleteDrafts, deleteOrphanedDrafts, putDrafts, selectDrafts } from "@/database/draftTable"
import type { BibService, StoredBib } from "@/services/bibService"
import type { Device } from "@/services/device"
import type { DraftFiles } from "@/services/drafts/draftFiles"
import type { PhotoService } from "@/services/photoService"
import type { CollectionStorage } from "@/services/storage/storage"
import type { NewBibImage, RaceEntry, ShapedPhoto } from "@/types"
import type { Draft } from "@/utils/drafts/draft"

export type CutSource = Pick<Draft, "id" | "photo" | "shape">

export interface DraftService {
  /** What an earlier run left. `picked` is null where the picker's copy is gone, and copies that no draft needs are removed. */
  load: () => Promise<Draft[]>
  /** Stores the drafts as they now stand. Where that fails they stay in memory, and each later call tries them again. */
  put: (drafts: Draft[]) => Promise<void>
  discard: (drafts: Draft[]) => Promise<void>
  /**
   * This service owns the open draft's cut. The editor's Save asks for it, the form shows it and saving stores it, so it is
   * kept until another photo or shape is cut, or its draft ends.
   */
  cut: (draft: CutSource) => Promise<ShapedPhoto>
  /** Each of these two stores the bib and ends the draft in one transaction. */
  saveAsBib: (draft: Draft, entry: RaceEntry) => Promise<StoredBib>
  saveAsReplacement: (draft: Draft, raceId: string) => Promise<StoredBib>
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
  let kept: { draftId: string; madeOf: string; cut: ShapedPhoto } | undefined

  const end = async <T>(drafts: Draft[], job: () => Promise<T>): Promise<T> => {
    drafts.forEach(({ id }) => ended.add(id))
    try {
      const result = await job()
      for (const { id, photo } of drafts) {
        files.forget(photo)
        unwritten.delete(id)
        if (kept?.draftId === id) kept = undefined
      }
      photos.forget(drafts)
      return result
    } catch (error) {
      drafts.forEach(({ id }) => ended.delete(id))
      throw error
    }
  }

  const cut: DraftService["cut"] = async (draft) => {
    const madeOf = JSON.stringify([draft.photo?.fileName, draft.shape])
    if (kept?.madeOf !== madeOf) kept = { draftId: draft.id, madeOf, cut: await photos.cut(draft) }
    return kept.cut
  }

  const imageOf = async (draft: Draft): Promise<NewBibImage> =>
    draft.style ? { kind: "GENERATED", style: draft.style } : { kind: "PHOTO", photo: await cut(draft) }

  const save = async (draft: Draft, store: (image: NewBibImage) => Promise<StoredBib>): Promise<StoredBib> => {
    const image = await imageOf(draft)
    return end([draft], () => store(image))
  }

  return {
    load: () =>
      storage.change(async ({ sql }) => {
        await deleteOrphanedDrafts(sql)
        const stored = await selectDrafts(sql)
        const { has, keepOnly } = device.photoIntake
        // A copy that can't be removed must not hide the drafts.
        await keepOnly(stored.flatMap(({ picked }) => picked?.uri ?? [])).catch(() => undefined)
        return stored.map((draft) => (draft.picked && has(draft.picked.uri) ? draft : { ...draft, picked: null }))
      }),

    put: (drafts) => {
      for (const draft of drafts) unwritten.set(draft.id, draft)
      // Only a new photo can leave files to sweep.
      const bringsPhoto = [...unwritten.values()].some(({ photo }) => photo && files.isHeld(photo))
      return (bringsPhoto ? storage.change : storage.read)(async (collection) => {
        const newest = [...unwritten.values()].filter(({ id }) => !ended.has(id))
        for (const { photo } of newest) if (photo) await files.write(collection, photo)
        await putDrafts(collection.sql, newest)
        // A race may have gone while its draft waited for space.
        if (bringsPhoto) await deleteOrphanedDrafts(collection.sql)
        for (const draft of newest) {
          files.forget(draft.photo)
          if (unwritten.get(draft.id) === draft) unwritten.delete(draft.id)
        }
      })
    },

    // An untouched draft holds nothing that was written.
    discard: (drafts) =>
      end(drafts, () =>
        (drafts.some(({ isEdited }) => isEdited) ? storage.erase : storage.change)(({ sql }) =>
          deleteDrafts(
            sql,
            drafts.map(({ id }) => id),
          ),
        ),
      ),

    cut,
    saveAsBib: (draft, entry) => save(draft, (image) => bibs.add(entry, image, draft.id)),
    saveAsReplacement: (draft, raceId) => save(draft, (image) => bibs.replaceImage(raceId, image, draft.id)),
  }
}
