import { randomUUID } from "node:crypto";
import { toPosition } from "@tackwake/contracts";
import { CLEAN_LAP, followPath } from "./courses";

export const ANNA_MAIL = { channel: "mail", address: "anna@example.org" };

export async function requestCode(server, recipient = ANNA_MAIL) {
  await server.createGuest().callEndpoint("requestSignInCode", { recipient });
  return /\d{6}/.exec(server.outbox.at(-1).text)[0];
}

/** The input of `submitTime` for one clean lap of the 680 m path. */
export function createTimeInput(course, speedMps = 4, overrides = {}) {
  const track = followPath(CLEAN_LAP, { speedMps }).map((fix) => toPosition(fix));
  return {
    id: course.id,
    tripId: randomUUID(),
    elapsedS: Math.round(680 / speedMps),
    expiresAt: null,
    track,
    ...overrides,
  };
}

export async function readLeaderboard(client, course) {
  const { rows } = await client.callEndpoint("getLeaderboard", { id: course.id });
  return rows.map(({ rank, displayName, elapsedS }) => `${rank} ${displayName} ${elapsedS}`);
}

/** Hosts a race on the one-mark course, and enters a boat for each of `sailorNames`. */
export async function openRace(server, sailorNames = [], courseOverrides = {}) {
  const host = await server.signIn("Host");
  const course = await host.saveCourse(courseOverrides);
  const { ticket, room } = await host.callEndpoint("createRace", { id: randomUUID(), courseId: course.id });
  const { id, code } = room.race;
  const sailors = [];
  for (const name of sailorNames) {
    sailors.push(await server.signIn(name));
    await sailors.at(-1).joinRace(ticket, id);
  }
  const readRoom = () => host.callEndpoint("getRace", { id });
  async function submitDecision(decision) {
    const decisionNumber = (await readRoom()).race.decisionNumber + 1;
    return host.callEndpoint("submitDecision", { id, decisionNumber, decision });
  }
  return {
    id,
    code,
    ticket,
    host,
    course,
    sailors,
    readRoom,
    submitDecision,
    /** Starts a sequence, moves the clock to the gun and returns its time. */
    async fireGun(settings = {}) {
      const { race } = await submitDecision({ type: "startSequence", sequenceLengthS: 300, ...settings });
      server.clock.t = race.gunT;
      return race.gunT;
    },
  };
}

/** A lap whose fixes begin 4 s before the gun. At 4 m/s it starts 1 s after the gun and finishes 171 s after it. */
export function createRaceLap(gunT, speedMps = 4) {
  return followPath(CLEAN_LAP, { t: gunT - 4000, speedMps });
}
