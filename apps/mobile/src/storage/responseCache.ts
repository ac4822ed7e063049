import type { Database } from "./database";

export interface CachedResponse<Body> {
  body: Body;
  fetchedAt: number;
}

/** The server's last answers, per user, for use offline. */
export class ResponseCache {
  constructor(private readonly database: Database) {}

  async readResponse<Body>(userId: string, key: string): Promise<CachedResponse<Body> | null> {
    const [row] = await this.database.read((sql) =>
      sql.getAllAsync<{ json: string; fetchedAt: number }>(
        "SELECT json, fetchedAt FROM responseCache WHERE userId = ? AND key = ?",
        [userId, key],
      ),
    );
    return row ? { body: JSON.parse(row.json), fetchedAt: row.fetchedAt } : null;
  }

  /** Never rejects, because the response is still usable without its cached copy. */
  async writeResponse(
    userId: string,
    key: string,
    { body, fetchedAt }: CachedResponse<unknown>,
  ): Promise<void> {
    const values = [userId, key, JSON.stringify(body), fetchedAt];
    await this.database
      .write((sql) => sql.runAsync("REPLACE INTO responseCache VALUES (?, ?, ?, ?)", values))
      .catch(() => undefined);
  }

  async deleteResponses(userId: string): Promise<void> {
    await this.database.write((sql) => sql.runAsync("DELETE FROM responseCache WHERE userId = ?", [userId]));
  }
}
