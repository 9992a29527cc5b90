import type { Race } from "@/types"

const descending = (one: string, other: string): number => (one < other ? 1 : one > other ? -1 : 0)

/** The wall's order. The database's index keeps the same one. */
export const newestFirst = (one: Race, other: Race): number =>
  descending(one.date, other.date) || descending(one.createdAt, other.createdAt) || descending(one.id, other.id)
