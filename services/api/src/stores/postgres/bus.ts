import pg from "pg";
import type { BusListener, BusMessage } from "../stores";
import type { SqlClient } from "./sqlClient";

const CHANNEL = "tackwake";
/** A NOTIFY payload must be under 8,000 bytes, and one position's JSON is at most 180. */
const MAX_POSITIONS_PER_PAYLOAD = 40;
const HEALTH_CHECK_INTERVAL_MS = 10_000;
const RECONNECT_DELAY_MS = 500;

function splitMessage(message: BusMessage): BusMessage[] {
  if (message.type !== "positions") return [message];
  const parts: BusMessage[] = [];
  for (let index = 0; index < message.positions.length; index += MAX_POSITIONS_PER_PAYLOAD) {
    parts.push({ ...message, positions: message.positions.slice(index, index + MAX_POSITIONS_PER_PAYLOAD) });
  }
  return parts;
}

export async function publishMessages(sql: SqlClient, messages: readonly BusMessage[]): Promise<void> {
  const payloads = messages.flatMap(splitMessage);
  if (payloads.length === 0) return;
  await sql.execute(
    `SELECT pg_notify('${CHANNEL}', payload::text) FROM json_array_elements($1) AS payload`,
    [JSON.stringify(payloads)],
    "publish_messages",
  );
}

/** Holds the dedicated LISTEN connection, and replaces it when it fails. */
export class NotificationListener {
  private client: pg.Client | null = null;
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly config: pg.ClientConfig,
    private readonly listener: BusListener,
  ) {}

  async connect(): Promise<void> {
    const client = new pg.Client({ ...this.config, query_timeout: HEALTH_CHECK_INTERVAL_MS });
    this.client = client;
    client.on("error", () => this.handleFailure(client));
    client.on("notification", ({ payload }) => this.listener.onMessage(JSON.parse(payload!)));
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
    } catch {
      return this.handleFailure(client);
    }
    this.listener.onConnectionChange(true);
    // An idle connection does not notice that the network is gone.
    this.timer = setInterval(
      () => void client.query("SELECT").catch(() => this.handleFailure(client)),
      HEALTH_CHECK_INTERVAL_MS,
    );
  }

  async close(): Promise<void> {
    const { client } = this;
    this.client = null;
    clearTimeout(this.timer);
    await client?.end();
  }

  private handleFailure(client: pg.Client): void {
    if (client !== this.client) return;
    void this.close();
    this.listener.onConnectionChange(false);
    this.timer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
