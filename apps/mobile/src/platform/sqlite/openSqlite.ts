import { openDatabaseAsync } from "expo-sqlite";
import { DATABASE_FILE, type Sql } from "./sql";

export function openSqlite(): Promise<Sql> {
  return openDatabaseAsync(DATABASE_FILE);
}
