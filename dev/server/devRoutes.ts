import type { Session } from "@tackwake/contracts";
import type { FastifyInstance } from "fastify";
import type { StoreApi } from "zustand/vanilla";
import type { Breeze } from "../simulator/dinghy";
import type { ClockSetting } from "../stand-ins/devClock";

export interface DevServerState {
  clock: ClockSetting;
  /** The sign-in messages that would have been sent, newest first. */
  inbox: { to: string; text: string }[];
}

/** What the simulator panel can ask of the dev server. */
export interface DevCommands {
  setClock(setting: ClockSetting): void;
  signIn(displayName: string): Promise<Session>;
  publishSampleCourses(): Promise<unknown>;
  addFleet(ticket: string, breeze: Breeze): Promise<void>;
  hostRace(breeze: Breeze): Promise<string>;
  shareTrip(breeze: Breeze): Promise<string>;
}

export function registerDevRoutes(
  app: FastifyInstance,
  state: StoreApi<DevServerState>,
  commands: DevCommands,
): void {
  app.get("/dev/events", { websocket: true }, (socket) => {
    const sendState = (): void => socket.send(JSON.stringify(state.getState()));
    sendState();
    socket.on("close", state.subscribe(sendState));
  });
  for (const [name, runCommand] of Object.entries(commands)) {
    app.post<{ Body: unknown[] }>(`/dev/${name}`, async ({ body }) => ({
      result: await runCommand(...body),
    }));
  }
}
