import { randomUUID } from "node:crypto";
import { type Position, type RaceRoom, toPosition } from "@tackwake/contracts";
import { ApiClient } from "@tackwake/mobile/src/api/apiClient";
import { RoomConnection } from "@tackwake/mobile/src/api/roomConnection";
import { ServerClock } from "@tackwake/mobile/src/api/serverClock";
import { Uplink } from "@tackwake/mobile/src/api/uplink";
import type { BackendTransport } from "@tackwake/mobile/src/platform/backend/backendTransport";
import { createHttpTransport } from "@tackwake/mobile/src/platform/backend/httpTransport";
import type { Fix } from "@tackwake/sailing";
import { WebSocket as NodeWebSocket } from "ws";

export function createNodeTransport(serverUrl: string): BackendTransport {
  return createHttpTransport(serverUrl, NodeWebSocket as unknown as typeof WebSocket);
}

/** A client without screens or SQLite. It uses the app's own REST client, socket and uplink. */
export class ScriptedClient {
  readonly api: ApiClient;
  readonly tripId = randomUUID();
  connection: RoomConnection | null = null;
  private readonly backend: BackendTransport;
  private readonly positions: Position[] = [];
  private uplink: Uplink | null = null;

  constructor(
    serverUrl: string,
    private readonly token: string | null,
  ) {
    this.backend = createNodeTransport(serverUrl);
    this.api = new ApiClient(this.backend, token);
  }

  getRaceRoom(): RaceRoom | null {
    const room = this.connection?.state.getState().room;
    return room?.kind === "race" ? room : null;
  }

  isTrackDelivered(): boolean {
    return this.uplink?.ackedSeq === this.positions.length;
  }

  connectToRoom(ticket: string): RoomConnection {
    const clock = { now: Date.now, getUptimeMs: Date.now };
    const account = { getToken: () => this.token, discardRejectedToken: () => undefined };
    this.connection ??= new RoomConnection(
      { backend: this.backend, clock, account, serverClock: new ServerClock(clock) },
      ticket,
    );
    this.connection.connect();
    return this.connection;
  }

  async joinRace(ticket: string, raceId: string): Promise<void> {
    const input = { id: raceId, ticket, tripId: this.tripId, afterSeq: this.positions.length };
    this.startUplink(ticket, (await this.api.callEndpoint("joinRace", input)).trackId);
  }

  async startShare(): Promise<{ id: string; code: string; ticket: string }> {
    const id = randomUUID();
    const { code, ticket, trackId } = await this.api.callEndpoint("startShare", { id, tripId: this.tripId });
    this.startUplink(ticket, trackId);
    return { id, code, ticket };
  }

  addFixes(fixes: readonly Fix[]): void {
    for (const fix of fixes) this.positions.push(toPosition(fix));
    this.uplink?.notifyNewFixes();
  }

  closeClient(): void {
    this.uplink?.dispose();
    this.connection?.disconnect();
  }

  private startUplink(ticket: string, trackId: number): void {
    this.uplink?.dispose();
    this.uplink = new Uplink(this.connectToRoom(ticket), {
      trackId,
      tripId: this.tripId,
      getLastSeq: async () => this.positions.length,
      readPositions: async (afterSeq, lastSeq) => this.positions.slice(afterSeq, lastSeq),
    });
  }
}
