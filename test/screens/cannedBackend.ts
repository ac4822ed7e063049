import { buildRequest, endpoints } from "@tackwake/contracts";
import { NetworkError } from "@tackwake/mobile/src/platform/backend/backendTransport";
import { CLEAN_LAP, followPath, ONE_MARK_COURSE } from "../support/courses";
import { NOON } from "../support/sailing";

const ID = "0b9f6a3e-58f1-4c0d-9d55-2f6c1b7e4a10";
const TICKET = "t".repeat(43);
const USER = { id: ID, displayName: "Anna", unitPref: "kn", createdAt: NOON };
const COURSE = {
  ...ONE_MARK_COURSE,
  id: ID,
  name: "Sausage",
  isPublic: true,
  ownerId: ID,
  ownerName: "Anna",
  createdAt: NOON,
  isGeometryLocked: false,
};
const POSITIONS = followPath(CLEAN_LAP, { t: NOON - 180_000 })
  .slice(0, 181)
  .map((fix) => ({ ...fix, trackId: 1 }));

export const SESSION = { token: "s".repeat(43), user: USER };
export const SHARE_ROOM = {
  kind: "share",
  session: { code: "482913", state: "active", lastPointAt: NOON, endedAt: null, endReason: null },
};

export function createRaceRoom(raceChanges = {}, entryChanges = {}) {
  const race = {
    ...{ id: ID, courseId: ID, hostId: ID, hostName: "Anna", code: "482913", createdAt: NOON, raceNumber: 1 },
    ...{ state: "open", decisionNumber: 0, signal: null, gunT: null, endedAt: null },
    ...{ sequenceLengthS: 300, finishWindowMin: 30, timeLimitMin: 180 },
  };
  const entry = {
    ...{ raceId: ID, userId: ID, displayName: "Anna", trackId: 1, status: "joined", reason: null },
    ...{ startT: null, finishT: null, nextMark: 0, roundingTimes: [], lastFinishCrossingT: null },
    ...{ isEstimated: false, isSetByHost: false, isAwaitingData: false },
  };
  return {
    kind: "race",
    course: COURSE,
    race: { ...race, ...raceChanges },
    entries: [{ ...entry, ...entryChanges }],
  };
}

/** Gives fixed answers, which is enough to render each screen. The real server is tested elsewhere. */
export class CannedBackend {
  readonly baseUrl = "https://tackwake.example";
  private handlers = null;

  constructor(private room) {}

  pushRoom(room) {
    this.room = room;
    this.handlers.onMessage(
      JSON.stringify([
        { type: "state", room },
        { type: "position", ...POSITIONS.at(-1) },
      ]),
    );
  }

  async sendRequest({ method, path }) {
    const row = { rank: 1, userId: ID, displayName: "Anna", elapsedS: 170, achievedAt: NOON };
    const bodies = {
      getSignInOptions: { isSmsAvailable: true },
      requestSignInCode: {},
      createSession: { ...SESSION, isNewUser: true },
      listCourses: { courses: [COURSE], hasNextPage: false },
      getCourse: COURSE,
      getLeaderboard: { rows: [row], ownRow: row, hasNextPage: false },
      lookUpCode: { kind: this.room.kind, ticket: TICKET },
      joinRace: { trackId: 1, trackedFromT: NOON, room: this.room },
      getRace: this.room,
      startShare: { code: "482913", ticket: TICKET, trackId: 1 },
      listPositions: { positions: POSITIONS, next: null },
    };
    const id = /[\da-f-]{36}/.exec(path)?.[0];
    const name = Object.keys(bodies).find(
      (key) => endpoints[key].method === method && buildRequest(key, { id }).path === path,
    );
    if (!name) throw new NetworkError(`No canned answer for ${method} ${path}`);
    return { status: 200, body: bodies[name] };
  }

  openSocket(_, handlers) {
    this.handlers = handlers;
    setTimeout(handlers.onOpen);
    return { send: (text) => text.includes("subscribe") && this.pushRoom(this.room), close() {} };
  }
}
