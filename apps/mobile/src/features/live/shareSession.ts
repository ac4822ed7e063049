import { type EndpointInput, ROOM_RETENTION_MS, SIGNAL_TIMEOUT_MS } from "@tackwake/contracts";
import { createStore } from "zustand/vanilla";
import { Uplink } from "../../api/uplink";
import { messages } from "../../messages/catalogue";
import { UserFacingError } from "../../messages/errors";
import { ActiveStateSlot } from "../../storage/activeState";
import type { Upload } from "../../sync/uploads";
import type { FeatureContext } from "../featureContext";
import type { RecorderObserver } from "../record/recorder";
import { createTripPositionSource } from "../record/tripPositionSource";

/** The sailor is warned well before the viewers see "Signal lost". */
const DELIVERY_TIMEOUT_MS = SIGNAL_TIMEOUT_MS / 2;
/** Well inside the time for which the server keeps an ended share. */
const RESUME_TIMEOUT_MS = ROOM_RETENTION_MS / 2;

export interface ActiveShare {
  id: string;
  userId: string;
  tripId: string;
  trackId: number;
  code: string;
  ticket: string;
  /** Server time minus fix time. It is measured once, so that a resent fix keeps its time. */
  fixOffsetMs: number | null;
}

/** Shares the trip in progress, with or without a screen. */
export class ShareSession implements RecorderObserver {
  readonly state = createStore<{ share: ActiveShare | null }>(() => ({ share: null }));
  private readonly slot: ActiveStateSlot<ActiveShare>;
  private uplink: Uplink | null = null;
  /** The share that Stop ended, which "Keep recording" resumes. */
  private stopped: { share: ActiveShare; stoppedAt: number } | null = null;
  private disposers: (() => void)[] = [];

  constructor(private readonly context: FeatureContext) {
    this.slot = new ActiveStateSlot(context.database, "share");
    context.recorder.addObserver(this);
  }

  async onRestore(): Promise<void> {
    const share = await this.slot.readValue();
    if (!share || this.uplink) return;
    this.openUplink(share);
    // The app was killed between Stop and the end of the share. An interrupted trip stays shared until it is saved.
    const { recording, interrupted } = this.context.recorder.state.getState();
    const wasStopped = recording?.stoppedAt != null && !interrupted;
    if (recording?.tripId !== share.tripId || wasStopped) await this.stopSharing("tripStopped");
  }

  onFixesStored(): void {
    this.uplink?.notifyNewFixes();
  }

  onResume(): void {
    const { stopped } = this;
    this.stopped = null;
    if (stopped?.share.tripId !== this.context.recorder.getActiveTripId()) return;
    this.resumeSharing(stopped.share, stopped.stoppedAt).catch(() =>
      this.context.notices.setState({ message: messages.sharingEnded }),
    );
  }

  onStop(): Promise<void> {
    const { share } = this.state.getState();
    if (share) this.stopped = { share, stoppedAt: this.context.services.clock.now() };
    return this.stopSharing("tripStopped");
  }

  onSave(): Promise<void> {
    return this.stopSharing("tripStopped");
  }

  /** Also starts the recording if there is none. */
  async startSharing(): Promise<void> {
    const { recorder, account, services } = this.context;
    if (this.state.getState().share) return;
    if (!(await recorder.startRecording())) throw new UserFacingError(messages.locationDenied);
    const identity = { id: services.newId(), tripId: recorder.getActiveTripId()! };
    const userId = account.getUserId()!;
    const created = await account.getClient().callEndpoint("startShare", identity);
    await this.activateShare({ ...identity, ...created, userId, fixOffsetMs: null });
  }

  /** Stops sending at once. The server is told through the upload queue, so this also works offline. */
  async stopSharing(endReason: EndpointInput<"endShare">["endReason"]): Promise<void> {
    const { share } = this.state.getState();
    if (!share) return;
    const { uploads, connections } = this.context;
    const endedAt = connections.serverClock.getServerT();
    const backlog = {
      tripId: share.tripId,
      fromT: this.uplink?.completeUntilT ?? 0,
      toT: endedAt,
      offsetMs: share.fixOffsetMs ?? 0,
    };
    this.closeUplink();
    // Viewers of a stopped trip must see where it stopped. Turning sharing off sends no further position.
    const ending = { id: share.id, endReason, endedAt, track: endReason === "tripStopped" ? backlog : null };
    await uploads.addUpload(share.userId, "endShare", ending).catch(() => undefined);
    await this.slot.writeValue(null);
  }

  /** True if the server has acknowledged a recent position. */
  isDelivering(): boolean {
    const { connections } = this.context;
    const { share } = this.state.getState();
    if (!share || connections.getConnection(share.ticket).state.getState().status !== "connected")
      return false;
    return connections.serverClock.getServerT() - (this.uplink?.lastDeliveredT ?? 0) < DELIVERY_TIMEOUT_MS;
  }

  private async resumeSharing(share: ActiveShare, stoppedAt: number): Promise<void> {
    const { uploads, account, services } = this.context;
    if (services.clock.now() - stoppedAt > RESUME_TIMEOUT_MS)
      throw new UserFacingError(messages.sharingEnded);
    const isEnding = ({ type, payload }: Upload): boolean => type === "endShare" && payload.id === share.id;
    await uploads.flushUploads();
    if (uploads.state.getState().uploads.some(isEnding)) await uploads.removeUploads(isEnding);
    else await account.getClient().callEndpoint("startShare", { id: share.id, tripId: share.tripId });
    await this.activateShare(share);
  }

  private async activateShare(share: ActiveShare): Promise<void> {
    this.openUplink(share);
    await this.slot.writeValue(share);
    // Stop was tapped while the request was under way.
    if (this.context.recorder.getActiveTripId() !== share.tripId) await this.onStop();
  }

  private openUplink(share: ActiveShare): void {
    const { connections, database, notices } = this.context;
    const connection = connections.getConnection(share.ticket);
    this.state.setState({ share });
    const selection = { ...share, afterSeq: 0, getOffsetMs: () => this.getFixOffsetMs() };
    this.uplink = new Uplink(connection, createTripPositionSource(database, selection));
    this.disposers = [
      connection.state.subscribe(({ status, room }) => {
        const hasEnded = status === "connected" && room?.kind === "share" && room.session.state === "ended";
        if (status !== "notFound" && !hasEnded) return;
        this.closeUplink();
        notices.setState({ message: messages.sharingEnded });
        void this.slot.writeValue(null);
      }),
      connections.acquireConnection(share.ticket, { includePositions: false }),
    ];
  }

  private closeUplink(): void {
    this.uplink?.dispose();
    this.uplink = null;
    for (const dispose of this.disposers.splice(0)) dispose();
    this.state.setState({ share: null });
  }

  private getFixOffsetMs(): number | null {
    const { recorder, connections, account } = this.context;
    const { share } = this.state.getState();
    if (share?.userId !== account.getUserId()) return null;
    const fixOffsetMs =
      share.fixOffsetMs ?? recorder.measureFixOffsetMs(connections.serverClock.getServerT());
    if (fixOffsetMs !== share.fixOffsetMs) {
      this.state.setState({ share: { ...share, fixOffsetMs } });
      void this.slot.writeValue({ ...share, fixOffsetMs });
    }
    return fixOffsetMs;
  }
}
