import { createStore } from "zustand/vanilla";
import type { DevCommands, DevServerState } from "../server/devRoutes";
import { type ClockSetting, RATE_CHANGE_DELAY_MS, REAL_TIME } from "../stand-ins/devClock";

const RECONNECT_DELAY_MS = 2000;

/** The simulator's own channel to the dev server. The simulated phone's airplane mode does not affect it. */
export class DevServerClient {
  readonly state = createStore<DevServerState>(() => ({ clock: REAL_TIME, inbox: [] }));
  /** Resolves once the shared clock is known, or the server has proved unreachable. */
  readonly ready: Promise<void>;

  constructor(private readonly baseUrl: string) {
    this.ready = new Promise((resolve) => this.openSocket(resolve));
  }

  async runCommand<Name extends keyof DevCommands>(
    name: Name,
    ...input: Parameters<DevCommands[Name]>
  ): Promise<Awaited<ReturnType<DevCommands[Name]>>> {
    const response = await fetch(`${this.baseUrl}/dev/${name}`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(input),
    });
    if (!response.ok) throw new Error(`The dev command ${name} failed with status ${response.status}`);
    return (await response.json()).result;
  }

  async setClock(clock: ClockSetting): Promise<void> {
    this.state.setState({ clock });
    await this.runCommand("setClock", clock);
    await new Promise((resolve) => setTimeout(resolve, RATE_CHANGE_DELAY_MS));
  }

  private openSocket(onReady: () => void): void {
    const socket = new WebSocket(`${this.baseUrl.replace(/^http/, "ws")}/dev/events`);
    socket.onmessage = ({ data }) => {
      this.state.setState(JSON.parse(data));
      onReady();
    };
    socket.onclose = () => {
      onReady();
      setTimeout(() => this.openSocket(onReady), RECONNECT_DELAY_MS);
    };
  }
}
