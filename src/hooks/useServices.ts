import { createContext, use } from "react"
import type { Services } from "@/services/createServices"

export const ServicesContext = createContext<Services | null>(null)

/** For work that reads and changes no state, such as finding or drawing an image. Other work goes through a thunk. */
export const useServices = (): Services => {
  const services = use(ServicesContext)
  if (!services) throw new Error("useServices needs AppProviders above it.")
  return services
}
