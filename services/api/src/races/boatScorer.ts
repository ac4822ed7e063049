import { type Position, toFix, TRACKING_GRACE_MS } from "@tackwake/contracts";
import {
  INITIAL_RACE_PROGRESS,
  type RaceProgress,
  RaceScorer,
  SECOND_MS,
  stepThrough,
  Track,
} from "@tackwake/sailing";
import { runInSlices } from "../runInSlices";
import type { ScoredProgress, StoredEntry, StoredRace } from "../stores/raceStore";
import type { Stores } from "../stores/stores";
import type { RaceData } from "./raceData";

/** The error that a phone's estimate of the server's time may have. */
export const CLOCK_TOLERANCE_MS = 10 * SECOND_MS;

export function createInitialProgress(gunVersion: number): ScoredProgress {
  return { ...INITIAL_RACE_PROGRESS, gunVersion, fixCount: 0, lastFixT: null };
}

/** Keeps the positions from joining until shortly after the boat leaves the race or the race ends. */
export function filterTrackedPositions(
  positions: readonly Position[],
  entry: StoredEntry,
  race: StoredRace,
  now: number,
): Position[] {
  const endT = Math.min(entry.trackedUntilT ?? Infinity, entry.finishT ?? Infinity, race.endedAt ?? Infinity);
  const untilT = Math.min(endT + TRACKING_GRACE_MS, now + CLOCK_TOLERANCE_MS);
  return positions.filter(({ t }) => t >= entry.trackedFromT && t <= untilT);
}

/** Scores one boat's positions against the current gun, if there is one. */
export class BoatScorer {
  readonly gunVersion: number;
  private fixCount = 0;
  private lastFixT: number | null = null;
  private readonly scorer: RaceScorer | null;
  private readonly track = new Track((point) => this.scorer?.addPoint(point));

  constructor({ race, course }: RaceData) {
    this.gunVersion = race.gunVersion;
    this.scorer = race.gunT === null ? null : new RaceScorer(course, race.gunT);
  }

  /** Its identity changes only when its value does. */
  get progress(): RaceProgress {
    return this.scorer?.progress ?? INITIAL_RACE_PROGRESS;
  }

  isInOrder({ t }: Position): boolean {
    return t > (this.lastFixT ?? -Infinity);
  }

  addPosition(position: Position): void {
    if (!this.isInOrder(position)) return;
    this.fixCount++;
    this.lastFixT = position.t;
    this.track.push(toFix(position));
  }

  getScoredProgress(): ScoredProgress {
    return {
      ...this.progress,
      gunVersion: this.gunVersion,
      fixCount: this.fixCount,
      lastFixT: this.lastFixT,
    };
  }
}

/** Scores the track's stored positions together with `extraPositions`. */
export async function loadBoatScorer(
  stores: Stores,
  data: RaceData,
  trackId: number,
  extraPositions: readonly Position[],
): Promise<BoatScorer> {
  const stored = await stores.tracks.listPositions([trackId], null, null);
  const positions = [...stored, ...extraPositions].sort((a, b) => a.t - b.t);
  const scorer = new BoatScorer(data);
  await runInSlices(stepThrough(positions, (position) => scorer.addPosition(position)));
  return scorer;
}
