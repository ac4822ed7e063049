import {
  ApiError,
  MAX_POSITIONS_PER_MESSAGE,
  type Position,
  type PositionMessage,
  TRACKING_GRACE_MS,
} from "@tackwake/contracts";
import { INITIAL_RACE_PROGRESS } from "@tackwake/sailing";
import type { ApiContext } from "../context";
import {
  type BoatScorer,
  CLOCK_TOLERANCE_MS,
  filterTrackedPositions,
  loadBoatScorer,
} from "../races/boatScorer";
import type { RaceData } from "../races/raceData";
import type { RoomData } from "../rooms/roomData";
import type { PositionBatch, StoredShare, StoredTrack } from "../stores/roomStore";
import type { PositionWriter } from "./positionWriter";

/** About three weeks at one fix a second. */
const MAX_POSITIONS_PER_TRACK = 2_000_000;
/** A race's viewers draw only a short trail, so the rest of a backlog is not relayed. */
const MAX_RELAYED_RACE_POSITIONS = 30;

export function isTrackOwner(
  data: RoomData,
  userId: string | null,
  { trackId, tripId }: PositionMessage,
): boolean {
  if (data.kind === "share") {
    return data.share.ownerId === userId && data.share.trackId === trackId && data.share.tripId === tripId;
  }
  const entry = data.entries.find((candidate) => candidate.trackId === trackId);
  return entry?.userId === userId && entry.tripId === tripId;
}

/** Validates, scores and stores the positions that one socket sends for one track. */
export class TrackReceiver {
  private track: StoredTrack | null = null;
  private scorer: BoatScorer | null = null;
  private savedProgress = INITIAL_RACE_PROGRESS;

  constructor(
    private readonly context: ApiContext,
    private readonly writer: PositionWriter,
    readonly trackId: number,
  ) {}

  /** Resolves with the sequence number to acknowledge. Calls must not overlap. */
  async receiveMessage(data: RoomData, message: PositionMessage): Promise<number> {
    const track = message.afterSeq === this.track?.ackedSeq ? this.track : await this.reloadTrack();
    if (track.positionCount >= MAX_POSITIONS_PER_TRACK) {
      throw new ApiError("rate_limited", `A track holds at most ${MAX_POSITIONS_PER_TRACK} positions`);
    }
    const isPreview = message.afterSeq > track.ackedSeq;
    const ackedSeq = isPreview ? track.ackedSeq : Math.max(track.ackedSeq, message.lastSeq);
    const positions = message.positions.sort((a, b) => a.t - b.t);
    const batch = { trackId: this.trackId, isPreview, ackedSeq, positions };

    if (data.kind === "race") await this.storeRaceBatch(data, batch);
    else await this.storeShareBatch(data.share, batch);
    this.track = { ackedSeq, positionCount: track.positionCount + positions.length };
    return ackedSeq;
  }

  private async reloadTrack(): Promise<StoredTrack> {
    const track = await this.context.storage.tracks.findTrack(this.trackId);
    if (!track) throw new ApiError("forbidden", "trackId no longer exists");
    // Another socket has stored positions that the scorer has not seen.
    if (track.ackedSeq !== this.track?.ackedSeq) this.scorer = null;
    return track;
  }

  private storeShareBatch({ roomId, endedAt }: StoredShare, batch: PositionBatch): Promise<void> {
    const untilT = endedAt ?? this.context.clock.now() + CLOCK_TOLERANCE_MS;
    const positions = batch.positions.filter(({ t }) => t <= untilT);
    return this.writer.writeBatch(roomId, { ...batch, positions }, MAX_POSITIONS_PER_MESSAGE);
  }

  private async storeRaceBatch(data: RaceData, batch: PositionBatch): Promise<void> {
    const { storage, clock } = this.context;
    const { race } = data;
    const entry = data.entries.find(({ trackId }) => trackId === this.trackId)!;
    const tracked = filterTrackedPositions(batch.positions, entry, race, clock.now());
    // Scoring comes first, because a backlog may contain the finish and what she sailed after it.
    const scorer = await this.scorePositions(data, batch.isPreview ? [] : tracked);
    const untilT = (scorer.progress.finishT ?? Infinity) + TRACKING_GRACE_MS;
    const positions = tracked.filter(({ t }) => t <= untilT);
    await this.writer.writeBatch(race.roomId, { ...batch, positions }, MAX_RELAYED_RACE_POSITIONS);

    // After the end, `lastFixT` decides whether the results are provisional, so every batch is saved.
    const isLateData = race.endedAt !== null && positions.length > 0;
    if (scorer.progress === this.savedProgress && !isLateData) return;
    await storage.races.saveProgress(entry, scorer.getScoredProgress());
    await storage.publishMessages([{ type: "roomChanged", roomId: race.roomId }]);
    this.savedProgress = scorer.progress;
  }

  private async scorePositions(data: RaceData, positions: readonly Position[]): Promise<BoatScorer> {
    const { scorer } = this;
    if (
      scorer?.gunVersion === data.race.gunVersion &&
      positions.every((position) => scorer.isInOrder(position))
    ) {
      for (const position of positions) scorer.addPosition(position);
      return scorer;
    }
    this.scorer = await loadBoatScorer(this.context.storage, data, this.trackId, positions);
    return this.scorer;
  }
}
