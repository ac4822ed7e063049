import { expect, test } from "vitest";
import { NOON, sail } from "../../../../../test/support/sailing";
import { TestPhone } from "../../../../../test/support/testPhone";
import { APP_LINK_BASE, formatRoomLink, parseRoomLink } from "../../api/links";
import { formatCoordinates } from "../../format/coordinates";
import { timeOfDay } from "../../format/times";
import { SharedTrack } from "./sharedTrack";
import { getViewerWarning } from "./viewerStatus";

function getWarning({ ageMs = 0, endReason = null, connectionStatus = "connected" }) {
  const session = { endReason, endedAt: endReason && NOON };
  return getViewerWarning({ session, connectionStatus, newestT: NOON, serverT: NOON + ageMs });
}

test("a position under 60 s old is live", () => {
  expect(getWarning({ ageMs: 59_999 })).toBeNull();
});

test("a position 60 s old is a lost signal, with its time", () => {
  expect(getWarning({ ageMs: 60_000 })).toMatchObject({
    title: "Signal lost",
    advice: `No position since ${timeOfDay(NOON)}`,
  });
});

test.each([
  [{ endReason: "tripStopped" }, `Stopped by the sailor at ${timeOfDay(NOON)}`],
  [{ endReason: "sharingStopped" }, "Sharing turned off"],
  [{ endReason: "timedOut", ageMs: 48 * 3_600_000 }, "Signal lost"],
  [{ connectionStatus: "disconnected", ageMs: 90_000 }, "Your own connection is down."],
  [{ connectionStatus: "notFound" }, "This trip is no longer shared."],
])("%j reads %s", (situation, expectedTitle) => {
  expect(getWarning(situation).title).toBe(expectedTitle);
});

test("a backlog that arrives after the newest position gives the whole track", async () => {
  const events = sail([{ s: 300, kn: 6, cog: 45 }]).map((fix) => ({ type: "position", trackId: 1, ...fix }));
  const track = new SharedTrack(new TestPhone().app.services.device, "ticket");
  for (const batch of [events.slice(-1), events.slice(0, 200), events.slice(150)])
    await track.handleEvents(batch);
  expect(track.state.getState().figures).toMatchObject({
    distanceM: expect.closeTo(926, 0),
    boat: { t: NOON + 300_000 },
  });
});

test.each([
  [{ lat: 54.47, lon: 10.26 }, ["54° 28.200′ N", "010° 15.600′ E"]],
  [{ lat: -8.9999999, lon: -179.05 }, ["09° 00.000′ S", "179° 03.000′ W"]],
])("%j is read out in degrees and minutes", (position, expected) => {
  expect(formatCoordinates(position)).toEqual(expected);
});

test.each(["https://club.example", APP_LINK_BASE])(
  "a link on %s parses, also with a messenger's query",
  (baseUrl) => {
    const link = { kind: "race", ticket: "a-b_C" };
    expect(parseRoomLink(`${formatRoomLink(baseUrl, link)}?utm=chat`)).toEqual(link);
  },
);
