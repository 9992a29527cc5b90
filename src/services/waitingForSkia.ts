import { isSkiaLoaded, loadSkia } from "@/imaging/loadSkia"
import type { Services } from "@/services/createServices"

// What the wall needs in order to start, and the file picker, which has to open within a tap. None of them draws.
const NEVER_WAITING = ["collection.load", "drafts.load", "images.locate", "importer.pick"]

type Call = (...values: unknown[]) => unknown

const afterSkia =
  (call: Call): Call =>
  (...values) =>
    isSkiaLoaded() ? call(...values) : loadSkia().then(() => call(...values))

const mapValues = <Value>(object: object, change: (value: Value, key: string) => unknown): object =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]))

/** Any call of a service may draw, so one that comes before Skia has loaded waits for it. */
export const waitingForSkia = (services: Services): Services =>
  mapValues(services, (service: object, serviceName) =>
    mapValues(service, (call: Call, name) => (NEVER_WAITING.includes(`${serviceName}.${name}`) ? call : afterSkia(call))),
  ) as Services
