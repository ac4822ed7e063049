import { type Position, RESULT_CORRECTION_WINDOW_MS, TRACKING_GRACE_MS } from "@tackwake/contracts";
import { DAY_MS, isCleanFinish, MINUTE_MS, SECOND_MS, type TimeSpan } from "@tackwake/sailing";
import { isPermanentFailure } from "../../api/apiClient";
import { Backoff } from "../../api/backoff";
import { downloadPositions } from "../../api/positionHistory";
import { createQueue } from "../../platform/queue";
import {
  type ArchivedRace,
  deleteFleetPositionsBefore,
  deleteRacesWithoutTrip,
  listRaces,
  readFleetTrack,
  saveRace,
} from "../../storage/races";
import { fleetPositions } from "../../storage/tripSeries";
import type { FeatureContext } from "../featureContext";
import { findEntry } from "./participation";

/** Queries under this key are refetched after every change to the archive. */
export const RACES_KEY = "races";

const REPLAY_RETENTION_MS = 2 * DAY_MS;
/** The longest that the server can hold a race, from its creation. */
const SERVER_RETENTION_MS = DAY_MS + RESULT_CORRECTION_WINDOW_MS;
/** Covers a phone clock that is wrong, since the span is in server time and the trip in fix time. */
const RUN_MARGIN_MS = 2 * MINUTE_MS + TRACKING_GRACE_MS;

/** The part of the trip that may be posted as a leaderboard time. It is empty without a clean, final result. */
function getEligibleSpan({ room, userId }: ArchivedRace): TimeSpan {
  const entry = findEntry(room, userId);
  if (room.race.state !== "finished" || !entry || !isCleanFinish(entry) || entry.isSetByHost)
    return { fromT: 0, toT: 0 };
  return { fromT: entry.startT! - RUN_MARGIN_MS, toT: entry.finishT + RUN_MARGIN_MS };
}

/** Keeps the results of the user's races, and the fleet's tracks for the replay. */
export class RaceArchive {
  private readonly enqueueDownload = createQueue();
  private readonly downloadBackoff = new Backoff(5 * SECOND_MS, 30 * SECOND_MS);
  private readonly pendingDownloads = new Map<string, ArchivedRace>();

  constructor(private readonly context: FeatureContext) {}

  listRaces(field: "id" | "tripId", value: string): Promise<ArchivedRace[]> {
    return this.context.database.read((sql) => listRaces(sql, field, value));
  }

  /** The user's races that the server may still hold. */
  listRecentRaces(userId: string): Promise<ArchivedRace[]> {
    const { database, services } = this.context;
    return database.read((sql) =>
      listRaces(sql, "userId", userId, services.clock.now() - SERVER_RETENTION_MS),
    );
  }

  async saveRace(race: ArchivedRace): Promise<void> {
    const { database, tripRepository, queries } = this.context;
    const { userId, room } = race;
    const [previous] = await this.listRaces("id", room.race.id);
    if (JSON.stringify(previous) === JSON.stringify(race)) return;
    const span = getEligibleSpan(race);
    if (previous?.tripId && span.toT !== getEligibleSpan(previous).toT) {
      await tripRepository.linkCourse({
        tripId: previous.tripId,
        userId,
        raceId: room.race.id,
        course: room.course,
        ...span,
      });
    }
    await database.write((sql) => saveRace(sql, race));
    void queries.invalidateQueries({ queryKey: [RACES_KEY] });
  }

  /** Fetches results that may have changed since the phone left the race. */
  async refreshRace(race: ArchivedRace): Promise<void> {
    const { account } = this.context;
    if (race.userId !== account.getUserId()) return;
    await this.saveRace({
      ...race,
      room: await account.getClient().callEndpoint("getRace", { id: race.room.race.id }),
    });
  }

  async refreshRecentRaces(): Promise<void> {
    const races = await this.listRecentRaces(this.context.account.getUserId() ?? "");
    for (const race of races) {
      await this.refreshRace(race).catch((error: unknown) => {
        // Once the server has deleted the race, the stored results stand.
        if (!isPermanentFailure(error)) throw error;
      });
    }
  }

  /** A download that fails for lack of a connection is repeated by `retryDueDownloads`. */
  saveFleetTracks(race: ArchivedRace): Promise<void> {
    this.pendingDownloads.set(race.room.race.id, race);
    return this.downloadPendingTracks();
  }

  /** Fixes call this too, because the server deletes the tracks long before a pocketed phone is opened. */
  async retryDueDownloads(): Promise<void> {
    if (this.pendingDownloads.size === 0 || !this.downloadBackoff.isDue()) return;
    this.downloadBackoff.recordFailure();
    await this.downloadPendingTracks();
  }

  private downloadPendingTracks(): Promise<void> {
    const { account, database } = this.context;
    return this.enqueueDownload(async () => {
      for (const [raceId, race] of this.pendingDownloads) {
        try {
          await downloadPositions(account.getClient(), { ticket: race.ticket, raceId }, (positions) =>
            database.write((sql) => fleetPositions.add(sql, race.tripId!, positions)),
          );
        } catch (error) {
          if (!isPermanentFailure(error)) continue;
        }
        if (this.pendingDownloads.get(raceId) === race) this.pendingDownloads.delete(raceId);
      }
    });
  }

  /** Returns each boat's stored positions by track id. Empty once the tracks have been deleted. */
  async readFleetTracks(race: ArchivedRace): Promise<Map<number, Position[]>> {
    await this.downloadPendingTracks();
    const tracks = await this.readStoredTracks(race);
    if (tracks.size > 0 || !race.tripId) return tracks;
    // The download has not been requested yet, or the app was killed before it finished.
    await this.saveFleetTracks(race);
    return this.readStoredTracks(race);
  }

  private async readStoredTracks({ tripId, room }: ArchivedRace): Promise<Map<number, Position[]>> {
    const tracks = new Map<number, Position[]>();
    for (const { trackId } of tripId ? room.entries : []) {
      const positions = await this.context.database.read((sql) => readFleetTrack(sql, tripId!, trackId));
      if (positions.length > 0) tracks.set(trackId, positions);
    }
    return tracks;
  }

  deleteExpiredData(): Promise<void> {
    const now = this.context.services.clock.now();
    return this.context.database.write(async (sql) => {
      await deleteFleetPositionsBefore(sql, now - REPLAY_RETENTION_MS);
      await deleteRacesWithoutTrip(sql, now - SERVER_RETENTION_MS);
    });
  }
}
