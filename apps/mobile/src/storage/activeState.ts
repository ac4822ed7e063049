import type { Database } from "./database";

type StateName = "countdown" | "course" | "race" | "share";

/** Persists the state of one activity in progress, so that a relaunch or a background task resumes it. */
export class ActiveStateSlot<Value> {
  constructor(
    private readonly database: Database,
    private readonly name: StateName,
  ) {}

  async readValue(): Promise<Value | null> {
    const [row] = await this.database.read((sql) =>
      sql.getAllAsync<{ json: string }>("SELECT json FROM activeState WHERE name = ?", [this.name]),
    );
    return row ? JSON.parse(row.json) : null;
  }

  /** Never rejects: on a full disk the activity continues from memory, and the recorder shows the warning. */
  async writeValue(value: Value | null): Promise<void> {
    await this.database
      .write((sql) =>
        sql.runAsync("REPLACE INTO activeState VALUES (?, ?)", [this.name, JSON.stringify(value)]),
      )
      .catch(() => undefined);
  }
}
