import { formatWatchMessage, parseWatchMessage, type UnitPref } from "@tackwake/contracts";
import { type Clock, readInstant } from "@tackwake/mobile/src/platform/clock/clock";
import type { InboxFile, WatchLink } from "@tackwake/mobile/src/platform/watch/watchLink";
import { type CountdownEffect, CountdownEngine, type Fix, type Instant } from "@tackwake/sailing";
import { createStore } from "zustand/vanilla";
import { MAX_LOG_LENGTH } from "./simulatedOutput";

export function formatWatchTrip(tripId: string, fixes: readonly Fix[]): string {
  const formatField = (value: number | null, factor: number): string =>
    value === null ? "" : String(Math.round(value * factor));
  const lines = fixes.map(({ t, lat, lon, speedKn, cogDeg, accuracyM }) =>
    [
      t,
      formatField(lat, 1e7),
      formatField(lon, 1e7),
      formatField(speedKn, 10),
      formatField(cogDeg, 1),
      formatField(accuracyM, 10),
    ].join(),
  );
  return [`tackwake-trip,1,${tripId},${fixes[0]!.t}`, ...lines, ""].join("\n");
}

interface WatchState {
  isConnected: boolean;
  unitPref: UnitPref;
  cueLog: string[];
  /** Trip files by id, until the phone acknowledges them. */
  outbox: Record<string, string>;
}

/** A watch that runs the TypeScript countdown engine, together with the link to it. */
export class SimulatedWatch implements WatchLink {
  readonly state = createStore<WatchState>(() => ({
    isConnected: true,
    unitPref: "kn",
    cueLog: [],
    outbox: {},
  }));
  readonly engine = new CountdownEngine((effect) => this.handleEffect(effect));
  private readonly phoneInbox = new Set<InboxFile>();
  private messageListener: ((message: string) => void) | null = null;
  private tripListener: (() => void) | null = null;

  constructor(private readonly clock: Clock) {}

  get now(): Instant {
    return readInstant(this.clock);
  }

  sendTrip(tripId: string, text: string): void {
    this.state.setState(({ outbox }) => ({ outbox: { ...outbox, [tripId]: text } }));
    const file: InboxFile = {
      sizeBytes: text.length,
      readText: async () => text,
      deleteFile: () => this.phoneInbox.delete(file),
    };
    this.phoneInbox.add(file);
    this.tripListener?.();
  }

  sendMessage(text: string): void {
    // Delivery is asynchronous, as on a real link.
    if (this.state.getState().isConnected) queueMicrotask(() => this.receiveMessage(text));
  }

  async queueMessage(_: string, text: string): Promise<void> {
    this.receiveMessage(text);
  }

  async listInboxFiles(): Promise<InboxFile[]> {
    return [...this.phoneInbox];
  }

  addMessageListener(listener: (message: string) => void): void {
    this.messageListener = listener;
  }

  addTripListener(listener: () => void): void {
    this.tripListener = listener;
  }

  private receiveMessage(text: string): void {
    const message = parseWatchMessage(text)!;
    if (message.type === "units") return this.state.setState({ unitPref: message.unitPref });
    if (message.type !== "stored") return this.engine.handleMessage(message, this.now);
    const { [message.tripId]: acknowledged, ...outbox } = this.state.getState().outbox;
    if (acknowledged?.length === message.byteCount) this.state.setState({ outbox });
  }

  private handleEffect(effect: CountdownEffect): void {
    if (effect.type === "send") {
      if (this.state.getState().isConnected)
        queueMicrotask(() => this.messageListener?.(formatWatchMessage(effect.message)));
      return;
    }
    const line = effect.type === "cue" ? `[${effect.cue.haptic}] ${effect.cue.words}`.trim() : "[recording]";
    this.state.setState(({ cueLog }) => ({ cueLog: [...cueLog, line].slice(-MAX_LOG_LENGTH) }));
  }
}
