import { configureStore, type Store, type ThunkDispatch, type UnknownAction } from "@reduxjs/toolkit"
import rootReducer, { type RootState } from "@/reducers/rootReducer"
import { createServices, type Services } from "@/services/createServices"
import type { Device } from "@/services/device"

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>
export type AppStore = Store<RootState> & { dispatch: AppDispatch }

/** The same store for the app and the tests. Only the device differs. */
export const createAppStore = (device: Device): AppStore =>
  configureStore({
    reducer: rootReducer,
    // The development checks would walk thousands of bibs, and the draft's bytes, on every action.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: createServices(device) }, immutableCheck: false, serializableCheck: false }),
    devTools: false,
  })
