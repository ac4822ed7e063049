import { randomUUID } from "node:crypto";
import { buildApp } from "@tackwake/api/src/app";
import { deleteExpiredData, sweepRaces } from "@tackwake/api/src/jobs";
import { openPostgresStorage } from "@tackwake/api/src/stores/postgres/postgresStorage";
import { onTestFinished, vi } from "vitest";
import { createMemoryStorage } from "../../dev/server/memory/memoryStorage";
import { signInSampleAccount } from "../../dev/server/sampleAccounts";
import { ScriptedClient } from "../../dev/server/scriptedClient";
import { ONE_MARK_COURSE } from "./courses";
import { createTestDatabase } from "./postgres";
import { NOON } from "./sailing";

export const STORAGE_KINDS = ["memory", "postgres"];
/** Tests run the delete job themselves. */
const JOB_INTERVALS = { tickMs: 60, sweepMs: 100, heartbeatMs: 60_000, deleteMs: 3_600_000 };

export function waitUntil(assertion) {
  return vi.waitFor(assertion, { timeout: 30_000, interval: 10 });
}

export async function openTestDatabase() {
  const database = await createTestDatabase();
  onTestFinished(database.dropDatabase);
  return database;
}

/** A user, or a guest, who calls the server directly. */
export class TestClient extends ScriptedClient {
  readonly events = [];

  constructor(
    serverUrl,
    readonly session = null,
  ) {
    super(serverUrl, session?.token ?? null);
    onTestFinished(() => this.closeClient());
  }

  get userId() {
    return this.session.user.id;
  }

  callEndpoint(name, input = {}) {
    return this.api.callEndpoint(name, input);
  }

  /** Resolves with the error code, or with null if the call succeeds. */
  getErrorCode(name, input = {}) {
    return this.callEndpoint(name, input).then(
      () => null,
      (error) => error.code ?? error,
    );
  }

  saveCourse(overrides = {}) {
    return this.callEndpoint("saveCourse", {
      ...ONE_MARK_COURSE,
      id: randomUUID(),
      name: "Test course",
      isPublic: true,
      ...overrides,
    });
  }

  /** Subscribes, and resolves with the connection's status once that is known. */
  async watchRoom(ticket, includePositions = true) {
    const connection = this.connectToRoom(ticket);
    connection.addEventListener((events) => this.events.push(...events));
    connection.setIncludePositions(includePositions);
    await vi.waitUntil(() => this.getStatus() !== "connecting", { timeout: 30_000, interval: 5 });
    return this.getStatus();
  }

  getStatus() {
    return this.connection.state.getState().status;
  }

  getEvents(type) {
    return this.events.filter((event) => event.type === type);
  }

  async sendFixes(fixes) {
    this.addFixes(fixes);
    await vi.waitUntil(() => this.isTrackDelivered(), { timeout: 30_000, interval: 5 });
  }
}

/** Starts the real server on loopback, with a clock that the test sets. It stops when the test ends. */
export async function startTestServer(
  storageKind = "memory",
  { database = null, clock = { t: NOON }, port = 0, ...options } = {},
) {
  if (storageKind === "postgres") database ??= await openTestDatabase();
  const storage = database ? await openPostgresStorage(database.url) : createMemoryStorage();
  const outbox = [];
  const logLines = [];
  const context = {
    storage,
    clock: { now: () => clock.t },
    mailer: { sendMail: async (mail) => void outbox.push(mail) },
    smsSender: null,
  };
  const logger = { stream: { write: (line) => logLines.push(line) } };
  const app = await buildApp(context, { jobIntervals: JOB_INTERVALS, logger, ...options });
  const url = await app.listen({ host: "127.0.0.1", port });
  async function stopServer() {
    const closing = app.close();
    app.server.closeAllConnections();
    await closing;
  }
  onTestFinished(stopServer);

  return {
    app,
    url,
    clock,
    context,
    storage,
    database,
    outbox,
    logLines,
    stopServer,
    createGuest: () => new TestClient(url),
    signIn: async (displayName) => new TestClient(url, await signInSampleAccount(context, displayName)),
    /** Moves the clock, and runs the jobs that depend on it. */
    async advanceClock(byMs) {
      clock.t += byMs;
      await sweepRaces(context, (error) => Promise.reject(error));
      await deleteExpiredData(context);
    },
  };
}
