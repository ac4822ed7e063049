import type {
  RoomStore,
  ShareRecord,
  ShareStore,
  StoredShare,
  TrackStore,
} from "@tackwake/api/src/stores/roomStore";
import { isAtOrBefore, type Tables } from "./tables";

export function createRoomStore(tables: Tables): RoomStore {
  const { rooms } = tables;
  return {
    insertRoom: async (room) => rooms.insertRow({ ...room, code: null }),
    findRoom: async (field, value) => rooms.findRow({ [field]: value }),
    setClosingTime: async (id, closesAt) => rooms.updateRows({ id }, { closesAt }),

    async claimCode(id, code) {
      if (rooms.findRow({ code })) return false;
      rooms.updateRows({ id }, { code });
      return true;
    },

    releaseCodesClosedBefore: async (t) =>
      rooms.updateRows(({ closesAt }) => isAtOrBefore(closesAt, t), { code: null }),

    async deleteRoomsClosedBefore(kind, t) {
      rooms.deleteRows((room) => room.kind === kind && isAtOrBefore(room.closesAt, t));
      tables.deleteOrphans();
    },
  };
}

export function createShareStore({ shares, tracks }: Tables): ShareStore {
  const toStoredShare = (share: ShareRecord): StoredShare => ({
    ...share,
    trackId: tracks.findRow({ parentId: share.id })!.id,
  });
  return {
    insertShare: async (share) => shares.insertRow(share),
    updateShare: async (id, changes) => shares.updateRows({ id }, changes),
    listShares: async (field, value) => shares.listRows({ [field]: value }).map(toStoredShare),

    listSharesSilentSince: async (t) =>
      shares
        .listRows(
          ({ state, lastPointAt, createdAt }) =>
            state === "active" && Math.max(lastPointAt ?? 0, createdAt) <= t,
        )
        .map(toStoredShare),
  };
}

export function createTrackStore({ tracks, races, shares }: Tables): TrackStore {
  let lastTrackId = 0;
  const listTracks = (trackIds: readonly number[]): ReturnType<typeof tracks.listRows> =>
    tracks.listRows(({ id }) => trackIds.includes(id));

  return {
    async insertTrack(parent, ackedSeq) {
      const id = ++lastTrackId;
      const parentId = "raceId" in parent ? parent.raceId : parent.liveSessionId;
      tracks.insertRow({ id, parentId, ackedSeq, positionCount: 0, positionsByT: new Map(), latest: null });
      return id;
    },

    findTrack: async (id) => tracks.findRow({ id }),
    resetAckedSeq: async (id, ackedSeq) => tracks.updateRows({ id }, { ackedSeq }),
    deleteTrack: async (id) => tracks.deleteRows({ id }),

    deleteTracksOfRacesEndedBefore: async (t) =>
      tracks.deleteRows(({ parentId }) => isAtOrBefore(races.findRow({ id: parentId })?.endedAt ?? null, t)),

    async appendBatches(batches) {
      for (const { trackId: id, positions, isPreview, ackedSeq } of batches) {
        const track = tracks.findRow({ id });
        if (!track) continue;
        let { latest } = track;
        for (const position of positions) {
          if (!isPreview && !track.positionsByT.has(position.t)) track.positionsByT.set(position.t, position);
          if (!latest || position.t > latest.t) latest = position;
        }
        const positionCount = track.positionCount + positions.length;
        tracks.updateRows({ id }, { latest, positionCount, ackedSeq: Math.max(track.ackedSeq, ackedSeq) });
        shares.updateRows({ id: track.parentId }, { lastPointAt: latest?.t ?? null });
      }
    },

    listLatestPositions: async (trackIds) =>
      listTracks(trackIds).flatMap(({ id, latest }) => (latest ? { trackId: id, ...latest } : [])),

    listPositions: async (trackIds, after, limit) =>
      listTracks(trackIds)
        .flatMap(({ id, positionsByT }) =>
          [...positionsByT.values()].map((position) => ({ trackId: id, ...position })),
        )
        .filter(({ trackId, t }) => !after || (trackId - after.trackId || t - after.t) > 0)
        .sort((a, b) => a.trackId - b.trackId || a.t - b.t)
        .slice(0, limit ?? undefined),
  };
}
