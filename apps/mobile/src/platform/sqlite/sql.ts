export type SqlValue = string | number | null;

/** The part of an expo-sqlite connection that the app uses. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

export const DATABASE_FILE = "tackwake.db";
