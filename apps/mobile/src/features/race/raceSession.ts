import type { HostDecision, RaceRoom } from "@tackwake/contracts";
import { SECOND_MS } from "@tackwake/sailing";
import { createStore } from "zustand/vanilla";
import { isPermanentFailure } from "../../api/apiClient";
import { Backoff } from "../../api/backoff";
import { messages } from "../../messages/catalogue";
import { getErrorMessage, UserFacingError } from "../../messages/errors";
import { createQueue } from "../../platform/queue";
import { ActiveStateSlot } from "../../storage/activeState";
import type { ArchivedRace } from "../../storage/races";
import type { Recording } from "../../storage/recording";
import type { SoloCourse } from "../courses/soloCourse";
import type { FeatureContext } from "../featureContext";
import type { RecorderObserver } from "../record/recorder";
import type { CountdownController } from "../timer/countdownController";
import { queueEntryCompletion, requestEntry } from "./entryRequests";
import { OwnRaceProgress } from "./ownRaceProgress";
import {
  findEntry,
  getSendingOffsetMs,
  getSendingUntilT,
  isHosting,
  type Participation,
} from "./participation";
import { getRaceAnnouncement, REMOVAL_ANNOUNCEMENT } from "./raceAnnouncements";
import { RaceArchive } from "./raceArchive";
import { RaceLink } from "./raceLink";

function toArchivedRace({ ticket, userId, boat, room }: Participation): ArchivedRace {
  return { ticket, userId, tripId: boat?.raceId === room.race.id ? boat.tripId : null, room };
}

/** The user's part in a live race, as host or sailor, with or without a screen. */
export class RaceSession implements RecorderObserver {
  readonly state = createStore<{ participation: Participation | null }>(() => ({ participation: null }));
  readonly archive: RaceArchive;
  readonly ownProgress: OwnRaceProgress;
  private readonly link: RaceLink;
  private readonly slot: ActiveStateSlot<{ participation: Participation; wallOffsetMs: number }>;
  private readonly enqueue = createQueue();
  private readonly joinBackoff = new Backoff(SECOND_MS, 10 * SECOND_MS);

  constructor(
    private readonly context: FeatureContext,
    private readonly countdown: CountdownController,
    private readonly soloCourse: SoloCourse,
  ) {
    this.archive = new RaceArchive(context);
    this.ownProgress = new OwnRaceProgress(context);
    this.slot = new ActiveStateSlot(context.database, "race");
    this.link = new RaceLink(context, {
      onConnectionChange: () => void this.syncWithServer(),
      getOffsetMs: () => getSendingOffsetMs(this.state.getState().participation, context.account.getUserId()),
      getUntilT: () => getSendingUntilT(this.state.getState().participation),
    });
    context.recorder.addObserver(this);
  }

  async onRestore(): Promise<void> {
    const saved = await this.slot.readValue();
    if (!saved) return;
    this.context.connections.serverClock.restoreWallOffset(saved.wallOffsetMs);
    this.applyParticipation(saved.participation);
  }

  onFixesStored(): void {
    this.link.notifyNewFixes();
    void this.syncWithServer();
  }

  /** The entry outlasts Stop, because spray may have tapped it. */
  async onStop(): Promise<void> {
    const { participation } = this.state.getState();
    const race = participation && toArchivedRace(participation);
    if (race?.tripId && race.room.race.state === "running") void this.archive.saveFleetTracks(race);
  }

  onSave({ stoppedAt }: Recording): Promise<void> {
    const { connections, services } = this.context;
    const leftAt = (stoppedAt ?? services.clock.now()) + connections.serverClock.getWallOffsetMs();
    return this.updateParticipation(async (current) => ({
      ...(await this.endEntry(current, leftAt)),
      boat: null,
    }));
  }

  /** With `previousRaceId` this is "Race again". Resolves with the room's ticket. */
  async hostRace(courseId: string, previousRaceId: string | null = null): Promise<string> {
    const { account, uploads, recorder, services } = this.context;
    const userId = account.getUserId()!;
    await recorder.recoverState();
    // The course may still be in the upload queue.
    await uploads.flushUploads();
    const input = { id: services.newId(), courseId, previousRaceId };
    const { ticket, room } = await account.getClient().callEndpoint("createRace", input);
    await this.enqueue(async () => {
      // In the same room, the socket brings the new race to the host as to everyone else.
      if (this.state.getState().participation?.ticket === ticket) return;
      await this.replaceParticipation({ ticket, userId, room, boat: null });
    });
    return ticket;
  }

  /** Starts the recording and the audio session at once, because neither can be started from a locked phone. */
  async joinRace(ticket: string, room: RaceRoom): Promise<void> {
    const { account, uploads, recorder, services } = this.context;
    const userId = account.getUserId()!;
    if (!(await recorder.startRecording())) throw new UserFacingError(messages.locationDenied);
    const tripId = recorder.getActiveTripId()!;
    // A queued retirement from this race must reach the server before the new entry.
    await uploads.flushUploads();
    await this.enqueue(async () => {
      const current = this.state.getState().participation;
      const boat = current?.ticket === ticket ? current.boat : null;
      await this.replaceParticipation(
        await requestEntry(this.context, { ticket, userId, room, boat }, tripId),
      );
    });
    await this.soloCourse.selectCourse(null);
    await services.notifications.requestPermission().catch(() => undefined);
  }

  /** The recording continues, and she is entered in the next race. */
  retireBoat(): Promise<void> {
    return this.updateParticipation((current) => this.endEntry(current, this.getServerT()));
  }

  /** Retires, and takes no part in later races. */
  leaveRace(): Promise<void> {
    return this.enqueue(() => this.replaceParticipation(null));
  }

  async submitDecision({ race }: RaceRoom, decision: HostDecision): Promise<RaceRoom> {
    const { account, uploads } = this.context;
    if (decision.type === "changeCourse") await uploads.flushUploads();
    const input = { id: race.id, decisionNumber: race.decisionNumber + 1, decision };
    return account.getClient().callEndpoint("submitDecision", input);
  }

  private getServerT(): number {
    return this.context.connections.serverClock.getServerT();
  }

  private syncWithServer(): Promise<void> {
    return this.updateParticipation(async (current) => {
      const { status, room } = this.link.getConnectionState()!;
      if (status === "notFound") return this.endEntry(current, null).then(() => null);
      if (status !== "connected" || room?.kind !== "race") return current;
      // A REST response can be ahead of the socket.
      const order =
        room.race.raceNumber - current.room.race.raceNumber ||
        room.race.decisionNumber - current.room.race.decisionNumber;
      const updated = room === current.room || order < 0 ? current : await this.applyRoom(current, room);
      return this.enterNextRace(this.measureOffset(updated));
    });
  }

  private measureOffset(current: Participation): Participation {
    if (current.boat?.fixOffsetMs !== null) return current;
    const fixOffsetMs = this.context.recorder.measureFixOffsetMs(this.getServerT());
    return fixOffsetMs === null ? current : { ...current, boat: { ...current.boat, fixOffsetMs } };
  }

  private async applyRoom(current: Participation, room: RaceRoom): Promise<Participation> {
    const { announcer, notices } = this.context;
    const { boat, userId } = current;
    if (!boat) return { ...current, room };
    const isSameRace = room.race.id === current.room.race.id;
    if (
      boat.isEntered &&
      isSameRace &&
      !findEntry(room, userId) &&
      room.race.decisionNumber > boat.joinedAtDecision
    ) {
      announcer.playAnnouncement(REMOVAL_ANNOUNCEMENT);
      notices.setState({ message: messages.removedFromRace });
      return { ...current, room, boat: null };
    }
    const announcement = getRaceAnnouncement(current.room, room, userId);
    if (announcement) announcer.playAnnouncement(announcement);

    const hasEnded =
      current.room.race.state !== "finished" && (!isSameRace || room.race.state === "finished");
    if (!hasEnded) return { ...current, room };
    const ended = await this.endEntry(isSameRace ? { ...current, room } : current, null);
    const race = toArchivedRace(ended);
    if (race.tripId) void this.archive.saveFleetTracks(race);
    return { ...ended, room };
  }

  /** "Race again" takes every boat that is still recording. */
  private async enterNextRace(current: Participation): Promise<Participation> {
    const { recorder, account, notices } = this.context;
    const { boat, room, userId } = current;
    const isNewRace = boat !== null && boat.raceId !== room.race.id && room.race.state !== "finished";
    if (!isNewRace || boat.tripId !== recorder.getActiveTripId()) return current;
    if (userId !== account.getUserId() || !this.joinBackoff.isDue()) return current;
    try {
      return await requestEntry(this.context, current, boat.tripId);
    } catch (error) {
      this.joinBackoff.recordFailure();
      if (!isPermanentFailure(error)) return current;
      notices.setState({ message: getErrorMessage(error) });
      return { ...current, boat: null };
    }
  }

  private async endEntry(current: Participation, retiredAt: number | null): Promise<Participation> {
    const { boat, room } = current;
    if (!boat?.isEntered) return current;
    const { finishT } = this.ownProgress.state.getState().progress;
    const isDelivered = await this.link.isTripDelivered(boat.tripId);
    await queueEntryCompletion(this.context, current, { room, retiredAt, finishT, isDelivered });
    return { ...current, boat: { ...boat, isEntered: false } };
  }

  private updateParticipation(
    update: (current: Participation) => Promise<Participation | null>,
  ): Promise<void> {
    return this.enqueue(async () => {
      const current = this.state.getState().participation;
      const updated = current && (await update(current));
      if (updated !== current) await this.saveParticipation(updated);
    });
  }

  private async replaceParticipation(participation: Participation | null): Promise<void> {
    const current = this.state.getState().participation;
    if (current && current.ticket !== participation?.ticket) await this.endEntry(current, this.getServerT());
    await this.saveParticipation(participation);
    void this.syncWithServer();
  }

  private async saveParticipation(updated: Participation | null): Promise<void> {
    const participation = updated && (updated.boat || isHosting(updated)) ? updated : null;
    this.applyParticipation(participation);
    const wallOffsetMs = this.context.connections.serverClock.getWallOffsetMs();
    await this.slot.writeValue(participation && { participation, wallOffsetMs });
    // On a full disk the race goes on, and the results are fetched again later.
    if (updated) await this.archive.saveRace(toArchivedRace(updated)).catch(() => undefined);
  }

  private applyParticipation(participation: Participation | null): void {
    this.state.setState({ participation });
    this.link.setParticipation(participation);
    this.link.notifyNewFixes();
    this.ownProgress.setParticipation(participation);
    void this.context.announcer.setDemand("race", Boolean(participation?.boat));

    const race =
      participation && (participation.boat?.isEntered || isHosting(participation))
        ? participation.room.race
        : null;
    this.countdown.setRaceGun(
      race?.gunT ? { lengthS: race.sequenceLengthS, remainingMs: race.gunT - this.getServerT() } : null,
    );
  }
}
