import { type Position, type ServerEvent, toFix, type TrackPosition } from "@tackwake/contracts";
import { type Fix, stepThrough } from "@tackwake/sailing";
import { createStore } from "zustand/vanilla";
import type { ApiClient } from "../../api/apiClient";
import { downloadPositions } from "../../api/positionHistory";
import type { Device } from "../../platform/device/device";
import { pace } from "../../platform/pace";
import { createQueue } from "../../platform/queue";
import { LiveAnalysis, type LiveFigures } from "../record/liveTrip";

/** Builds a viewer's copy of a shared trip from its history and its live positions, in any order. */
export class SharedTrack {
  private analysis = new LiveAnalysis();
  /** `newest` is set before the filter has passed enough positions for `figures`. */
  readonly state = createStore<{ figures: LiveFigures; newest: Position | null }>(() => ({
    figures: this.analysis.figures,
    newest: null,
  }));
  private readonly fixesByT = new Map<number, Fix>();
  private readonly enqueue = createQueue();
  private pendingFixes: Fix[] = [];
  private historyCursor: TrackPosition | null = null;

  constructor(
    private readonly device: Device,
    private readonly ticket: string,
  ) {}

  handleEvents(events: readonly ServerEvent[]): Promise<void> {
    return this.addPositions(events.filter((event) => event.type === "position"));
  }

  /** Continues from the previous call, so it also fills what a lost connection has missed. */
  downloadHistory(client: ApiClient): Promise<void> {
    return downloadPositions(client, { ticket: this.ticket, after: this.historyCursor }, (positions) => {
      this.historyCursor = positions.at(-1) ?? this.historyCursor;
      return this.addPositions(positions);
    });
  }

  private addPositions(positions: readonly Position[]): Promise<void> {
    let { newest } = this.state.getState();
    for (const position of positions) {
      if (this.fixesByT.has(position.t)) continue;
      const fix = toFix(position);
      this.fixesByT.set(fix.t, fix);
      this.pendingFixes.push(fix);
      if (!newest || position.t > newest.t) newest = position;
    }
    if (newest !== this.state.getState().newest) this.state.setState({ newest });
    return this.enqueue(() => this.analysePendingFixes());
  }

  private async analysePendingFixes(): Promise<void> {
    let fixes = this.pendingFixes.splice(0);
    if (fixes.length === 0) return;
    if (fixes.some(({ t }) => t < this.analysis.newestT)) {
      fixes = [...this.fixesByT.values()];
      this.analysis = new LiveAnalysis();
    }
    fixes.sort((a, b) => a.t - b.t);
    await pace(
      this.device,
      stepThrough(fixes, (fix) => this.analysis.addFix(fix)),
    );
    this.state.setState({ figures: this.analysis.figures });
  }
}
