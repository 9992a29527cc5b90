import type { Distance, Unit } from "@/types"
import { distanceGroup, distanceName, distanceText } from "@/utils/race/distances"

/** Names each of the distances. Groups are 0.1 km wide, so in miles two can look alike, and then say "5.0 mi (8.1 km)". */
export const groupNamer = (distances: Distance[], unit: Unit): ((distance: Distance) => string) => {
  const firstGroups = new Map<string, string>()
  const alike = new Set<string>()
  for (const distance of distances) {
    const [name, group] = [distanceName(distance, unit), distanceGroup(distance)]
    if (!firstGroups.has(name)) firstGroups.set(name, group)
    else if (firstGroups.get(name) !== group) alike.add(name)
  }
  return (distance) => {
    const name = distanceName(distance, unit)
    return alike.has(name) ? `${name} (${distanceText(distance.distanceMeters, "KM")})` : name
  }
}
