import { loadCollection } from "@/reducers/startupSlice"
import { createRealDevice } from "@/services/realDevice"
import { createAppStore } from "@/store/createAppStore"

const appStore = createAppStore(createRealDevice())

// Before the first render, so that the database opens while the fonts load.
void appStore.dispatch(loadCollection())

export default appStore
