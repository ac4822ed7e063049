import { randomUUID } from "node:crypto";
import type { OutgoingFile } from "@tackwake/mobile/src/platform/files/fileService";
import type { GpsMode, LocationAccess } from "@tackwake/mobile/src/platform/location/locationService";
import type { Services } from "@tackwake/mobile/src/platform/services";
import { createRuntime, type Runtime } from "@tackwake/mobile/src/shell/runtime";
import type { Retention } from "@tackwake/mobile/src/storage/trips";
import type { Fix } from "@tackwake/sailing";
import { createStore } from "zustand/vanilla";
import { openNodeSqlite } from "./nodeSqlite";

const offline = () => Promise.reject(new Error("offline"));

/** The app's runtime on a phone that a test controls. */
export class TestPhone {
  now = Date.parse("2027-07-14T12:00:00Z");
  access: LocationAccess = { permission: "always", precise: true, switchedOn: true };
  gpsModes: GpsMode[] = [];
  awake = false;
  shared: OutgoingFile[] = [];
  wind: Services["wind"] = { current: offline, past: offline };
  keyValues = new Map<string, string>();
  app!: Runtime;

  constructor(public sql = openNodeSqlite()) {
    this.launch();
  }

  /** A new process on the same storage, as after a kill. */
  launch({ inFront = true } = {}) {
    const state = createStore(() => ({ inFront, online: true }));
    this.app = createRuntime({
      clock: { now: () => this.now },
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
      files: { pick: async () => null, share: async (file) => void this.shared.push(file) },
      keyValues: {
        getItem: async (key) => this.keyValues.get(key) ?? null,
        setItem: async (key, value) => this.keyValues.set(key, value),
        removeItem: async (key) => this.keyValues.delete(key),
      },
      openSqlite: async () => this.sql,
    });
    return this.app;
  }

  setInFront(inFront: boolean) {
    this.app.services.device.state.setState({ inFront });
    return this.settle();
  }

  /** Lets work that nobody awaits run to its end. */
  async settle() {
    await new Promise((resolve) => setTimeout(resolve));
    await this.app.recorder.live.add([]);
  }

  /** Delivers fixes as they happen, a few at a time. */
  async sail(fixes: Fix[], perBatch = 1) {
    for (let from = 0; from < fixes.length; from += perBatch) {
      const batch = fixes.slice(from, from + perBatch);
      this.now = Math.max(this.now, batch.at(-1)!.t);
      await this.app.recorder.gps.receive(batch);
    }
    await this.settle();
  }

  async stopAndSave(retention: Retention = "permanent") {
    await this.app.recorder.stop();
    const id = await this.app.recorder.save(retention);
    return (await this.app.logbook.entry(id!))!;
  }

  async record(fixes: Fix[], retention?: Retention) {
    await this.app.recorder.start();
    await this.sail(fixes, 10);
    return this.stopAndSave(retention);
  }

  async count(table: string) {
    const [row] = await this.sql.getAllAsync<{ count: number }>(`SELECT count(*) AS count FROM ${table}`, []);
    return row!.count;
  }
}
