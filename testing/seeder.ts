import { putRunners } from "@/database/runnerTable"
import { createServices } from "@/services/createServices"
import { createStorage } from "@/services/storage/storage"
import theme from "@/theme"
import { inventBibImage } from "@testing/bibImages"
import { inventRaces, raceDetails } from "@testing/races"
import { seededRandom } from "@testing/seededRandom"

/**
 * Fills a device through the real services. The plan is `{ count, years, lastYear, runners, seed }` for invented races,
 * or `{ races }`, each with any of a race's fields and `runner` (a name), `isFavorite`, `isTraced` or `style`.
 */
export const seedCollection = async (device, plan) => {
  const races = plan.races ?? inventRaces(plan)
  const colors = Object.values(theme.runnerColors)
  const runners = [...new Set(races.map(({ runner = "Me" }) => runner))].map((name, index) => ({
    id: device.newId(),
    name,
    color: colors[index % colors.length],
    createdAt: device.now(),
  }))
  await createStorage(device).change(({ sql }) => putRunners(sql, runners))

  const services = createServices(device)
  const random = seededRandom(plan.seed ?? 1)
  for (const { runner = "Me", isFavorite, isTraced, style, ...given } of races) {
    const details = raceDetails(given)
    const newImage = style ? { kind: "GENERATED", style } : inventBibImage({ ...details, isTraced }, random)
    const { bib } = await services.bibs.add({ details, runnerId: runners.find(({ name }) => name === runner).id }, newImage)
    if (isFavorite) await services.bibs.setFavorite(bib.id, true)
  }
  return services
}
