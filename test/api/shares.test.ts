import { randomUUID } from "node:crypto";
import { HOUR_MS, MINUTE_MS } from "@tackwake/sailing";
import { describe, expect, test } from "vitest";
import { NOON, sail } from "../support/sailing";
import { startTestServer, STORAGE_KINDS, waitUntil } from "../support/testServer";

const PAST_MINUTE = sail([{ s: 59, kn: 6, cog: 45 }], { t: NOON - 59_000 });

describe.each(STORAGE_KINDS)("on %s storage", (storageKind) => {
  async function setUp() {
    const server = await startTestServer(storageKind);
    const anna = await server.signIn("Anna");
    const share = await anna.startShare();
    await anna.sendFixes(PAST_MINUTE);
    const endShare = () =>
      anna.callEndpoint("endShare", { id: share.id, endReason: "tripStopped", endedAt: NOON });
    return { server, anna, share, endShare, guest: server.createGuest() };
  }

  describe("a shared trip", () => {
    test("gives a guest with the code its whole track", async () => {
      const { share, guest } = await setUp();
      const { ticket } = await guest.callEndpoint("lookUpCode", { code: share.code });
      expect((await guest.callEndpoint("listPositions", { ticket })).positions.map(({ t }) => t)).toEqual(
        PAST_MINUTE.map(({ t }) => t),
      );
    });

    test("gives a new viewer the newest position in the snapshot", async () => {
      const { share, guest } = await setUp();
      await guest.watchRoom(share.ticket);
      await waitUntil(() =>
        expect(guest.getEvents("position").at(-1)).toMatchObject({ t: NOON, speedKn: 6, cogDeg: 45 }),
      );
    });

    test("does not tell viewers who is sailing", async () => {
      const { anna, share, guest } = await setUp();
      await guest.watchRoom(share.ticket);
      expect(JSON.stringify(guest.events)).not.toMatch(new RegExp(`Anna|${anna.userId}`));
    });

    test("tells viewers how it ended", async () => {
      const { share, guest, endShare } = await setUp();
      await guest.watchRoom(share.ticket);
      await endShare();
      await waitUntil(() =>
        expect(guest.getEvents("ended")).toMatchObject([
          { room: { session: { endReason: "tripStopped", endedAt: NOON } } },
        ]),
      );
    });

    test("started twice with one id has one code", async () => {
      const { anna, share } = await setUp();
      expect((await anna.callEndpoint("startShare", { id: share.id, tripId: anna.tripId })).code).toBe(
        share.code,
      );
    });

    test("cannot be taken over or ended by another user", async () => {
      const { server, share } = await setUp();
      const ben = await server.signIn("Ben");
      expect(await ben.getErrorCode("startShare", { id: share.id, tripId: randomUUID() })).toBe(
        "room_not_found",
      );
      expect(
        await ben.getErrorCode("endShare", { id: share.id, endReason: "tripStopped", endedAt: NOON }),
      ).toBe("room_not_found");
    });

    test("keeps its final track for 10 minutes", async () => {
      const { server, share, guest, endShare } = await setUp();
      await endShare();
      await server.advanceClock(10 * MINUTE_MS - 1);
      expect((await guest.callEndpoint("listPositions", { ticket: share.ticket })).positions).toHaveLength(
        60,
      );
    });

    test("loses its code, link and points after those 10 minutes", async () => {
      const { server, share, guest, endShare } = await setUp();
      const [{ trackId }] = await server.storage.shares.listShares("id", share.id);
      await endShare();
      await server.advanceClock(10 * MINUTE_MS);
      expect(await guest.getErrorCode("lookUpCode", { code: share.code })).toBe("room_not_found");
      expect(await guest.watchRoom(share.ticket)).toBe("notFound");
      expect(await server.storage.tracks.listLatestPositions([trackId])).toEqual([]);
    });

    test("whose sailor vanishes ends after 48 h, and its code then gives 404", async () => {
      const { server, share, guest } = await setUp();
      await server.advanceClock(48 * HOUR_MS);
      expect(await server.storage.shares.listShares("id", share.id)).toMatchObject([
        { endReason: "timedOut", lastPointAt: NOON },
      ]);
      await server.advanceClock(10 * MINUTE_MS);
      expect(await guest.getErrorCode("lookUpCode", { code: share.code })).toBe("room_not_found");
    });
  });

  describe("looking up codes", () => {
    async function guessWrongly(client, count) {
      for (let index = 0; index < count; index++)
        expect(await client.getErrorCode("lookUpCode", { code: "000000" })).toBe("room_not_found");
    }

    test("is refused for a minute after ten wrong ones, even with the right code", async () => {
      const { server, share, guest } = await setUp();
      await guessWrongly(guest, 10);
      expect(await guest.getErrorCode("lookUpCode", { code: share.code })).toBe("rate_limited");
      server.clock.t += MINUTE_MS;
      expect(await guest.getErrorCode("lookUpCode", { code: share.code })).toBeNull();
    });

    test("is refused after a hundred wrong ones in a day", async () => {
      const { server, share, guest } = await setUp();
      for (let minute = 0; minute < 10; minute++) {
        await guessWrongly(guest, 10);
        server.clock.t += MINUTE_MS;
      }
      expect(await guest.getErrorCode("lookUpCode", { code: share.code })).toBe("rate_limited");
    });

    test("does not count right codes", async () => {
      const { share, guest } = await setUp();
      const errorCodes = await Promise.all(
        Array.from({ length: 40 }, () => guest.getErrorCode("lookUpCode", { code: share.code })),
      );
      expect(errorCodes).toEqual(Array(40).fill(null));
    });
  });
});
