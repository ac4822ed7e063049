import { atOnce, MAX_WATCH_TRIP_BYTES, readWatchTrip } from "@tackwake/sailing";
import fc from "fast-check";
import { expect, test } from "vitest";
import { formatWatchTrip } from "../../../../../dev/stand-ins/simulatedWatch";
import { NOON, ONE_TACK, sail, windFrom } from "../../../../../test/support/sailing";
import { TestPhone } from "../../../../../test/support/testPhone";
import { messages } from "../../messages/catalogue";
import { importWatchTrip } from "./importWatchTrip";

const TRIP_ID = "0b9f6a3e-58f1-4c0d-9d55-2f6c1b7e4a10";
const TRIP_FILE = formatWatchTrip(TRIP_ID, sail(ONE_TACK));

async function sendFile(text = TRIP_FILE, phone = new TestPhone()) {
  phone.watch.sendTrip(TRIP_ID, text);
  await phone.app.watchSync.importInbox();
  await phone.flushPendingWork();
  return phone;
}

const listTrips = (phone) => phone.app.tripRepository.listTrips(null, 10);
const getOutboxIds = (phone) => Object.keys(phone.watch.state.getState().outbox);

test("a trip is stored as a permanent watch trip that awaits its retention", async () => {
  expect(await listTrips(await sendFile())).toMatchObject([
    {
      id: TRIP_ID,
      source: "watch",
      startedAt: NOON,
      durationS: 130,
      retention: "permanent",
      isRetentionPending: 1,
    },
  ]);
});

test("a stored trip is acknowledged", async () => {
  expect(getOutboxIds(await sendFile())).toEqual([]);
});

test("a trip is analysed with past wind", async () => {
  const phone = new TestPhone();
  phone.wind.past = async () => [windFrom(0)];
  await sendFile(TRIP_FILE, phone);
  expect((await phone.app.tripRepository.findTripDetails(TRIP_ID)).maneuvers).toMatchObject([
    { type: "tack" },
  ]);
});

test("a resend makes no copy", async () => {
  expect(await listTrips(await sendFile(TRIP_FILE, await sendFile()))).toHaveLength(1);
});

test("a resend of a deleted trip is acknowledged and does not revive it", async () => {
  const phone = await sendFile();
  await phone.app.tripRepository.deleteTrip(TRIP_ID);
  await sendFile(TRIP_FILE, phone);
  expect([await listTrips(phone), getOutboxIds(phone)]).toEqual([[], []]);
});

test("the whole file completes a trip that arrived cut off", async () => {
  const phone = await sendFile(TRIP_FILE.slice(0, 2000));
  expect(await listTrips(await sendFile(TRIP_FILE, phone))).toMatchObject([{ durationS: 130 }]);
});

test("a trip that cannot be stored is not acknowledged, and is imported later", async () => {
  const phone = new TestPhone();
  await listTrips(phone);
  await phone.sql.execAsync("PRAGMA query_only = ON");
  expect(getOutboxIds(await sendFile(TRIP_FILE, phone))).toEqual([TRIP_ID]);
  await phone.sql.execAsync("PRAGMA query_only = OFF");
  await phone.app.watchSync.importInbox();
  expect(await listTrips(phone)).toHaveLength(1);
});

test("a file of a newer version stays on the watch, and the sailor is told", async () => {
  const phone = await sendFile(TRIP_FILE.replace(",1,", ",2,"));
  expect([getOutboxIds(phone), phone.app.notices.getState().message]).toEqual([
    [TRIP_ID],
    messages.watchTripNewer,
  ]);
});

test("a file past the size limit is refused unread", async () => {
  const file = { sizeBytes: MAX_WATCH_TRIP_BYTES + 1, readText: () => expect.unreachable(), deleteFile() {} };
  await expect(importWatchTrip(new TestPhone().app, file)).rejects.toMatchObject({ reason: "tooLarge" });
});

test("a file cut at any byte gives exactly its complete lines", () => {
  const { fixes } = atOnce(readWatchTrip(TRIP_FILE));
  fc.assert(
    fc.property(fc.integer({ min: TRIP_FILE.indexOf("\n") + 1, max: TRIP_FILE.length }), (length) => {
      const text = TRIP_FILE.slice(0, length);
      expect(atOnce(readWatchTrip(text)).fixes).toEqual(fixes.slice(0, text.split("\n").length - 2));
    }),
  );
});

test("damage after the header loses only the damaged lines", async () => {
  const damage = fc.oneof(fc.string({ unit: "binary" }), fc.stringMatching(/^[\d,\n-]{1,8}$/));
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: TRIP_FILE.indexOf("\n") + 1, max: TRIP_FILE.length }),
      damage,
      async (index, text) => {
        const phone = await sendFile(TRIP_FILE.slice(0, index) + text + TRIP_FILE.slice(index + text.length));
        expect(await phone.countRows("trackPoints")).toBeGreaterThanOrEqual(131 - 2);
      },
    ),
  );
});

test("the watch gets the phone's units", async () => {
  const phone = new TestPhone();
  await phone.flushPendingWork();
  phone.app.preferences.setState({ unitPref: "kmh" });
  expect(phone.watch.state.getState().unitPref).toBe("kmh");
});
