import { configureStore, type Store, type ThunkDispatch, type UnknownAction } from "@reduxjs/toolkit"
import rootReducer, { type RootState } from "@/reducers/rootReducer"
import { createServices, type Services } from "@/services/createServices"
import type { Device } from "@/services/device"

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>
export type AppStore = Store<RootState> & { dispatch: AppDispatch; services: Services }

/** The same store for the app and the tests. Only the device differs. */
export const createAppStore = (device: Device): AppStore => {
  const services = createServices(device)
  const store = configureStore({
    reducer: rootReducer,
    // The development checks would walk thousands of bibs on every action.
    middleware: (defaults) => defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }),
    devTools: false,
  })
  return { ...store, services }
}
