import type { Pool, PoolClient } from "pg";

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function toCamelCase(name: string): string {
  return name.replace(/_([a-z])/g, (_, letter: string) => letter.toUpperCase());
}

/** Returns `column = $n` for each key, numbering the parameters from `firstIndex`. */
function formatEqualities(fields: object, firstIndex: number): string[] {
  return Object.keys(fields).map((key, index) => `${toSnakeCase(key)} = $${firstIndex + index}`);
}

/** Runs SQL on the pool or in one transaction, and maps between snake_case columns and camelCase fields. */
export class SqlClient {
  constructor(private readonly connection: Pool | PoolClient) {}

  /** A `name` makes it a prepared statement, which each connection plans once. */
  async execute(text: string, values: unknown[] = [], name?: string): Promise<void> {
    await this.connection.query({ text, values, name });
  }

  async queryRows<Row>(text: string, values: unknown[]): Promise<Row[]> {
    const { fields, rows } = await this.connection.query({ text, values, rowMode: "array" });
    const keys = fields.map(({ name }) => toCamelCase(name));
    return rows.map((cells) => {
      const row: Record<string, unknown> = {};
      keys.forEach((key, index) => (row[key] = cells[index]));
      return row as Row;
    });
  }

  async queryRow<Row>(text: string, values: unknown[]): Promise<Row | null> {
    return (await this.queryRows<Row>(text, values))[0] ?? null;
  }

  /** In these three, `table` and the keys come from source code, never from a request. */
  insertRow(table: string, row: object, onConflict = ""): Promise<void> {
    const columns = Object.keys(row).map(toSnakeCase);
    const parameters = columns.map((_, index) => `$${index + 1}`);
    return this.execute(
      `INSERT INTO ${table} (${columns.join()}) VALUES (${parameters.join()}) ${onConflict}`,
      Object.values(row),
    );
  }

  upsertRow(table: string, keyColumn: string, row: object): Promise<void> {
    return this.insertRow(
      table,
      row,
      `ON CONFLICT (${keyColumn}) DO UPDATE SET ${formatEqualities(row, 1).join()}`,
    );
  }

  async updateRows(table: string, filter: object, changes: object): Promise<void> {
    const assignments = formatEqualities(changes, 1);
    if (assignments.length === 0) return;
    const conditions = formatEqualities(filter, assignments.length + 1);
    await this.execute(`UPDATE ${table} SET ${assignments.join()} WHERE ${conditions.join(" AND ")}`, [
      ...Object.values(changes),
      ...Object.values(filter),
    ]);
  }
}
