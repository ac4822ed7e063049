import { randomUUID } from "node:crypto";
import {
  type BackendTransport,
  NetworkError,
  type Socket,
} from "@tackwake/mobile/src/platform/backend/backendTransport";
import type { OutgoingFile } from "@tackwake/mobile/src/platform/files/fileService";
import type { GpsMode, LocationAccess } from "@tackwake/mobile/src/platform/location/locationService";
import type { Services } from "@tackwake/mobile/src/platform/services";
import type { Sql } from "@tackwake/mobile/src/platform/sqlite/sql";
import { createRuntime, type Runtime } from "@tackwake/mobile/src/shell/runtime";
import type { Retention } from "@tackwake/mobile/src/storage/trips";
import type { Fix } from "@tackwake/sailing";
import { createStore } from "zustand/vanilla";
import { createSwitchableBackend } from "../../dev/stand-ins/simulatedBackend";
import { SimulatedWatch } from "../../dev/stand-ins/simulatedWatch";
import { openNodeSqlite } from "./nodeSqlite";
import { RecordingSound } from "./recordingSound";

const rejectAsOffline = () => Promise.reject(new NetworkError("offline"));
const NO_BACKEND: BackendTransport = {
  baseUrl: "https://tackwake.example",
  sendRequest: rejectAsOffline,
  openSocket: () => ({ send() {}, close() {} }),
};

function createKeyValues(): Services["keyValues"] {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

/** The app's runtime on a phone that a test controls. */
export class TestPhone {
  /** The true time. A test server and several phones can share one. */
  clock = { t: Date.parse("2027-07-14T12:00:00Z") };
  wallClockErrorMs = 0;
  access: LocationAccess = { permission: "always", precise: true, switchedOn: true };
  gpsModes: GpsMode[] = [];
  awake = false;
  shared: OutgoingFile[] = [];
  notification: string | null = null;
  reportedErrors: unknown[] = [];
  wind: Services["wind"] = { current: rejectAsOffline, past: rejectAsOffline };
  backend = NO_BACKEND;
  readonly watch = new SimulatedWatch({ now: () => this.now, getUptimeMs: () => this.now });
  sound!: RecordingSound;
  app!: Runtime;
  private isOffline = false;
  private readonly sockets = new Set<Socket>();
  private readonly keyValues = createKeyValues();
  private readonly secrets = createKeyValues();

  constructor(public sql: Sql = openNodeSqlite()) {
    this.launchApp();
  }

  get now() {
    return this.clock.t;
  }

  set now(t: number) {
    this.clock.t = t;
  }

  /** Starts a new process on the same storage, as after a kill. The previous one loses the network and the watch. */
  launchApp({ inFront = true } = {}) {
    const state = createStore(() => ({ inFront, online: true }));
    const sound = new RecordingSound(() => this.now);
    const isKilled = () => this.sound !== sound;
    this.sound = sound;
    this.dropSockets();
    this.app = createRuntime({
      clock: { now: () => this.now + this.wallClockErrorMs, getUptimeMs: () => (isKilled() ? 0 : this.now) },
      newId: randomUUID,
      device: { state, keepScreenAwake: (awake) => (this.awake = awake) },
      location: {
        access: async () => this.access,
        ask: async () => undefined,
        openSettings: async () => undefined,
        run: async (mode) => {
          if (mode === "background" && !state.getState().inFront) throw new Error("Android refuses this");
          this.gpsModes.push(mode);
        },
      },
      wind: this.wind,
      tiles: { basemap: async () => null },
      files: {
        pick: async () => null,
        openUri: rejectAsOffline,
        share: async (file) => void this.shared.push(file),
      },
      photos: { pickPhoto: async () => ({ uri: "file:///photo.jpg", width: 400, height: 300 }) },
      text: { shareText: async () => "shared", copyText: async () => undefined },
      sound,
      notifications: {
        requestPermission: async () => undefined,
        showNotification: async ({ title }) => void (this.notification = title),
        dismissNotification: async () => void (this.notification = null),
      },
      watch: this.watch,
      backend: createSwitchableBackend(this.createTrackedBackend(), () => this.isOffline || isKilled()),
      crashes: { reportError: (error) => this.reportedErrors.push(error) },
      keyValues: this.keyValues,
      secrets: this.secrets,
      openSqlite: async () => this.sql,
    });
    return this.app;
  }

  dropSockets() {
    for (const socket of this.sockets) socket.close();
    this.sockets.clear();
  }

  /** With `isNoticed` false the device still counts as online, as on Wi-Fi without internet. */
  setOffline(isOffline: boolean, { isNoticed = true } = {}) {
    this.isOffline = isOffline;
    if (isOffline) this.dropSockets();
    if (isNoticed) this.app.services.device.state.setState({ online: !isOffline });
  }

  setInFront(inFront: boolean) {
    this.app.services.device.state.setState({ inFront });
    return this.flushPendingWork();
  }

  /** Waits for local work that the runtime does not await. */
  async flushPendingWork() {
    await new Promise((resolve) => setTimeout(resolve));
    await this.app.recorder.live.addFixes([]);
  }

  /** Delivers fixes in batches, and moves the clock along with them. */
  async deliverFixes(fixes: Fix[], batchSize = 1) {
    for (let index = 0; index < fixes.length; index += batchSize) {
      const batch = fixes.slice(index, index + batchSize);
      this.now = Math.max(this.now, batch.at(-1)!.t);
      await this.app.recorder.gps.receiveFixes(batch);
    }
    await this.flushPendingWork();
  }

  async stopAndSave(retention: Retention = "permanent") {
    await this.app.recorder.stopRecording();
    const id = await this.app.recorder.saveRecording(retention);
    return (await this.app.tripRepository.findTripDetails(id!))!;
  }

  async recordTrip(fixes: Fix[], retention?: Retention) {
    await this.app.recorder.startRecording();
    await this.deliverFixes(fixes, 10);
    return this.stopAndSave(retention);
  }

  async countRows(table: string) {
    const [row] = await this.sql.getAllAsync<{ count: number }>(`SELECT count(*) AS count FROM ${table}`, []);
    return row!.count;
  }

  private createTrackedBackend(): BackendTransport {
    return {
      baseUrl: this.backend.baseUrl,
      sendRequest: (request, token) => this.backend.sendRequest(request, token),
      openSocket: (protocols, handlers) => {
        const socket = this.backend.openSocket(protocols, handlers);
        this.sockets.add(socket);
        return socket;
      },
    };
  }
}
