import { useKeepAwake } from "expo-keep-awake"

/** Keeps the screen on while it is mounted. Once that times out, iOS suspends the app and Android stops its timers. */
const KeepAwake = (): null => {
  // Letting go fails where the system refused the lock or has ended it already.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return null
}

export default KeepAwake
