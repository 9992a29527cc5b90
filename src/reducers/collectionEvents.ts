import { createAction, isAnyOf } from "@reduxjs/toolkit"
import type { StoredBib } from "@/services/bibService"
import type { Collection, Overview } from "@/services/collectionService"
import type { Bib } from "@/types"

// The database is the source of truth. These say what it holds after a commit, and each slice takes its part.
export const collectionLoaded = createAction<Collection>("collection/loaded")
export const bibStored = createAction<StoredBib>("collection/bibStored")
export const bibRemoved = createAction<Overview & { raceId: string }>("collection/bibRemoved")
export const runnerStored = createAction<Overview>("collection/runnerStored")

/** A change to one bib that can't affect anything else. */
export const bibUpdated = createAction<Bib>("collection/bibUpdated")

export const carriesOverview = isAnyOf(collectionLoaded, bibStored, bibRemoved, runnerStored)
