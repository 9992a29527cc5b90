import { loadCollection } from "@/reducers/startupSlice"
import { createAppStore } from "@/store/createAppStore"
import { createTestDevice } from "@testing/device"
import { seedCollection } from "@testing/seeder"

/** The app's store on a device, once the collection has loaded. */
export const startOn = async (device) => {
  const store = createAppStore(device)
  await store.dispatch(loadCollection())
  // Lets the opening sweep finish, so that it never takes a failure meant for the test.
  await new Promise((resolve) => setTimeout(resolve))
  return { device, ...store }
}

/** See seedCollection for the plan. */
export const startWith = async (plan) => {
  const device = createTestDevice()
  await seedCollection(device, plan)
  return startOn(device)
}

export const restart = ({ storage }) => startOn(createTestDevice(storage))
