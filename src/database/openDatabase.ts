import { openDatabaseAsync } from "expo-sqlite"
import type { Sql } from "@/database/connection"

export const openDatabase = (shelfName: string): Promise<Sql> => openDatabaseAsync(`${shelfName}.db`)
