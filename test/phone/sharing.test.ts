import { expect, test } from "vitest";
import { createConnectedPhone } from "../support/connectedPhone";
import { NOON, sail } from "../support/sailing";
import { startTestServer, waitUntil } from "../support/testServer";

const FIXES = sail([{ s: 59, kn: 6, cog: 45 }]);

/** A phone that has recorded 20 fixes and then shared the trip. */
async function setUp({ clockErrorMs = 0 } = {}) {
  const server = await startTestServer();
  const phone = await createConnectedPhone(server, "Anna");
  const guest = server.createGuest();
  phone.wallClockErrorMs = clockErrorMs;

  async function deliverFixes(fromIndex, toIndex) {
    for (const fix of FIXES.slice(fromIndex, toIndex)) {
      phone.now = fix.t;
      await phone.app.recorder.gps.receiveFixes([{ ...fix, t: fix.t + clockErrorMs }]);
    }
  }
  async function startSharing() {
    await phone.app.shareSession.startSharing();
    return phone.app.shareSession.state.getState().share.ticket;
  }
  async function expectStoredFixes(ticket, count) {
    const readTimes = async () =>
      (await guest.callEndpoint("listPositions", { ticket })).positions.map(({ t }) => t);
    await waitUntil(async () => expect(await readTimes()).toEqual(FIXES.slice(0, count).map(({ t }) => t)));
  }

  await phone.app.recorder.startRecording();
  await deliverFixes(0, 20);
  const ticket = await startSharing();
  await expectStoredFixes(ticket, 20);
  return { server, phone, guest, ticket, deliverFixes, startSharing, expectStoredFixes };
}

test("sharing continues after a relaunch in the background", async () => {
  const { phone, ticket, deliverFixes, expectStoredFixes } = await setUp();
  phone.launchApp({ inFront: false });
  await deliverFixes(20, 40);
  await expectStoredFixes(ticket, 40);
});

test("after share, stop and share again, nothing more reaches the first code, even on a reconnect", async () => {
  const { phone, ticket, deliverFixes, startSharing, expectStoredFixes } = await setUp();
  await phone.app.shareSession.stopSharing("sharingStopped");
  const secondTicket = await startSharing();
  await deliverFixes(20, 30);
  phone.dropSockets();
  await deliverFixes(30, 40);
  await expectStoredFixes(secondTicket, 40);
  await expectStoredFixes(ticket, 20);
});

test("positions from a phone whose clock is 90 s slow carry the server's time", async () => {
  const { ticket, deliverFixes, expectStoredFixes } = await setUp({ clockErrorMs: -90_000 });
  await deliverFixes(20, 30);
  await expectStoredFixes(ticket, 30);
});

test("a Stop while offline reaches the viewers with its own time", async () => {
  const { phone, guest, ticket } = await setUp();
  phone.setOffline(true);
  await phone.app.recorder.stopRecording();
  phone.now += 3_600_000;
  phone.setOffline(false);
  await phone.app.uploads.flushUploads();
  await guest.watchRoom(ticket);
  await waitUntil(() =>
    expect(guest.connection.state.getState().room.session).toMatchObject({
      endReason: "tripStopped",
      endedAt: NOON + 19_000,
    }),
  );
});

test("the sailor is told when positions stop getting through", async () => {
  const { phone } = await setUp();
  await waitUntil(() => expect(phone.app.shareSession.isDelivering()).toBe(true));
  phone.now += 30_000;
  expect(phone.app.shareSession.isDelivering()).toBe(false);
});

test("a Stop while offline delivers the rest of the track", async () => {
  const { phone, ticket, deliverFixes, expectStoredFixes } = await setUp();
  phone.setOffline(true);
  await deliverFixes(20, 50);
  await phone.app.recorder.stopRecording();
  phone.setOffline(false);
  await expectStoredFixes(ticket, 50);
});

test.each([false, true])("Keep recording resumes the same share (offline: %s)", async (isOffline) => {
  const { phone, ticket, deliverFixes, expectStoredFixes } = await setUp();
  phone.setOffline(isOffline);
  await phone.app.recorder.stopRecording();
  await phone.app.recorder.resumeRecording();
  await waitUntil(() => expect(phone.app.shareSession.state.getState().share?.ticket).toBe(ticket));
  phone.setOffline(false);
  await deliverFixes(20, 40);
  await expectStoredFixes(ticket, 40);
});

test("a sign-out while offline still ends the share once there is a connection", async () => {
  const { phone, guest, ticket } = await setUp();
  await guest.watchRoom(ticket);
  phone.setOffline(true);
  await phone.app.accountActions.signOut();
  phone.setOffline(false);
  await waitUntil(() => expect(guest.getEvents("ended")).toHaveLength(1));
});
