import { createContext, use } from "react"
import type { Services } from "@/services/createServices"

/** Work that changes no state, in the store or in the storage. Other work goes through a thunk. */
interface ViewServices {
  images: Pick<Services["images"], "locate" | "drawGenerated">
  photos: Pick<Services["photos"], "open">
  sharing: Pick<Services["sharing"], "drawPage">
}

export const ServicesContext = createContext<ViewServices | null>(null)

export const useServices = (): ViewServices => {
  const services = use(ServicesContext)
  if (!services) throw new Error("useServices needs AppProviders above it.")
  return services
}
