import { ApiError, type LiveSession, ROOM_RETENTION_MS } from "@tackwake/contracts";
import { clamp, HOUR_MS } from "@tackwake/sailing";
import type { ApiContext, Handler } from "../context";
import { consumeQuota } from "../rateLimits";
import type { StoredShare } from "../stores/roomStore";
import type { Stores } from "../stores/stores";
import { isRoomOpen, openRoom } from "./roomCodes";

const SHARE_TIMEOUT_MS = 48 * HOUR_MS;

async function getOwnShare(stores: Stores, id: string, userId: string): Promise<StoredShare> {
  const [share] = await stores.shares.listShares("id", id);
  if (share?.ownerId !== userId)
    throw new ApiError("room_not_found", "The user has no shared trip with this id");
  return share;
}

/** `endedAt` is when the sailor stopped, which may be long before `now` if the phone was offline. */
async function closeShare(
  stores: Stores,
  { id, roomId }: StoredShare,
  ending: Pick<LiveSession, "endReason" | "endedAt">,
  now: number,
): Promise<void> {
  await stores.shares.updateShare(id, { state: "ended", ...ending });
  await stores.rooms.setClosingTime(roomId, now + ROOM_RETENTION_MS);
  await stores.publishMessages([{ type: "roomChanged", roomId }]);
}

export const startShare: Handler<"startShare"> = ({ storage }, { input, user, now }) =>
  storage.runExclusive(input.id, async (stores) => {
    if ((await stores.shares.listShares("id", input.id)).length === 0) {
      await consumeQuota(stores, { limit: "roomsPerUser", subject: user.id }, now);
      await stores.shares.insertShare({
        ...input,
        ...(await openRoom(stores, "share")),
        ownerId: user.id,
        state: "active",
        createdAt: now,
        lastPointAt: null,
        endedAt: null,
        endReason: null,
      });
      await stores.tracks.insertTrack({ liveSessionId: input.id }, 0);
    }
    const { code, trackId, roomId, endReason } = await getOwnShare(stores, input.id, user.id);
    const room = await stores.rooms.findRoom("id", roomId);
    // "Keep recording" after a Stop, which spray may have tapped, resumes the share for its viewers.
    if (endReason === "tripStopped" && isRoomOpen(room!, now)) {
      await stores.shares.updateShare(input.id, { state: "active", endedAt: null, endReason: null });
      await stores.rooms.setClosingTime(roomId, null);
      await stores.publishMessages([{ type: "roomChanged", roomId }]);
    }
    return { code, trackId, ticket: room!.ticket };
  });

export const endShare: Handler<"endShare"> = ({ storage }, { input, user, now }) =>
  storage.runExclusive(input.id, async (stores) => {
    const share = await getOwnShare(stores, input.id, user.id);
    const ending = { endReason: input.endReason, endedAt: clamp(input.endedAt, share.createdAt, now) };
    if (share.state === "ended") return {};
    const { trackId, roomId } = share;
    const positions = input.track.filter(({ t }) => t <= ending.endedAt).sort((a, b) => a.t - b.t);
    await stores.tracks.appendBatches([{ trackId, positions, isPreview: false, ackedSeq: 0 }]);
    const newest = positions.slice(-1).map((position) => ({ trackId, ...position }));
    await stores.publishMessages([{ type: "positions", roomId, positions: newest }]);
    await closeShare(stores, share, ending, now);
    return {};
  });

export async function endSilentShares({ storage, clock }: ApiContext): Promise<void> {
  const now = clock.now();
  for (const share of await storage.shares.listSharesSilentSince(now - SHARE_TIMEOUT_MS)) {
    const ending = { endReason: "timedOut", endedAt: now } as const;
    await storage.runExclusive(share.id, (stores) => closeShare(stores, share, ending, now));
  }
}
