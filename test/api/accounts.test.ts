import { HOUR_MS, MINUTE_MS } from "@tackwake/sailing";
import { describe, expect, test } from "vitest";
import {
  ANNA_MAIL,
  createRaceLap,
  createTimeInput,
  openRace,
  readLeaderboard,
  requestCode,
} from "../support/apiSteps";
import { startTestServer, STORAGE_KINDS, TestClient, waitUntil } from "../support/testServer";

describe.each(STORAGE_KINDS)("on %s storage", (storageKind) => {
  const createSession = (server, code, recipient = ANNA_MAIL) =>
    server.createGuest().callEndpoint("createSession", { recipient, code });
  const getSessionError = (server, code) =>
    server.createGuest().getErrorCode("createSession", { recipient: ANNA_MAIL, code });

  describe("signing in", () => {
    test("gives a token that identifies the new user", async () => {
      const server = await startTestServer(storageKind);
      const session = await createSession(server, await requestCode(server));
      expect(session.isNewUser).toBe(true);
      expect(await new TestClient(server.url, session).callEndpoint("getAccount")).toEqual(session.user);
    });

    test("finds the same account however the address is typed", async () => {
      const server = await startTestServer(storageKind);
      const first = await createSession(server, await requestCode(server));
      const recipient = { channel: "mail", address: " Anna@Example.ORG " };
      expect(await createSession(server, await requestCode(server, recipient), recipient)).toMatchObject({
        user: first.user,
        isNewUser: false,
      });
    });

    test("accepts a code once", async () => {
      const server = await startTestServer(storageKind);
      const code = await requestCode(server);
      await createSession(server, code);
      expect(await getSessionError(server, code)).toBe("wrong_sign_in_code");
    });

    test("refuses a code after 10 minutes", async () => {
      const server = await startTestServer(storageKind);
      const code = await requestCode(server);
      server.clock.t += 10 * MINUTE_MS;
      expect(await getSessionError(server, code)).toBe("wrong_sign_in_code");
    });

    test.each([
      [4, null],
      [5, "wrong_sign_in_code"],
    ])("after %i wrong tries, the right code gives error %s", async (wrongCount, expectedError) => {
      const server = await startTestServer(storageKind);
      const code = await requestCode(server);
      for (let index = 0; index < wrongCount; index++) await getSessionError(server, "000000");
      expect(await getSessionError(server, code)).toBe(expectedError);
    });

    test("sends five codes an hour to one recipient", async () => {
      const server = await startTestServer(storageKind);
      for (let index = 0; index < 5; index++) await requestCode(server);
      await expect(requestCode(server)).rejects.toMatchObject({ code: "rate_limited" });
      server.clock.t += HOUR_MS;
      await requestCode(server);
      expect(server.outbox).toHaveLength(6);
    });

    test("refuses SMS when no gateway is configured", async () => {
      const guest = (await startTestServer(storageKind)).createGuest();
      expect(await guest.callEndpoint("getSignInOptions")).toEqual({ isSmsAvailable: false });
      expect(
        await guest.getErrorCode("requestSignInCode", {
          recipient: { channel: "sms", address: "+491701234567" },
        }),
      ).toBe("invalid_input");
    });

    test("sends an SMS to the normalised number", async () => {
      const server = await startTestServer(storageKind);
      server.context.smsSender = { sendSms: server.context.mailer.sendMail };
      await requestCode(server, { channel: "sms", address: "0049 (0) 170 123-4567" });
      expect(server.outbox).toMatchObject([{ to: "+491701234567" }]);
    });

    test("logs neither the address nor the code when delivery fails", async () => {
      const server = await startTestServer(storageKind);
      server.context.mailer.sendMail = (mail) =>
        Promise.reject(new Error(`Refused ${mail.to}: ${mail.text}`));
      await expect(requestCode(server)).rejects.toMatchObject({ code: "delivery_failed" });
      expect(server.logLines.join()).toContain("frames");
      expect(server.logLines.join()).not.toMatch(/anna@|Tackwake code/);
    });
  });

  test("signing out revokes the token", async () => {
    const anna = await (await startTestServer(storageKind)).signIn("Anna");
    await anna.callEndpoint("deleteSession");
    expect(await anna.getErrorCode("getAccount")).toBe("unauthorized");
  });

  test("signing out closes that token's socket", async () => {
    const { host, ticket } = await openRace(await startTestServer(storageKind));
    await host.watchRoom(ticket);
    await host.callEndpoint("deleteSession");
    await waitUntil(() => expect(host.getStatus()).toBe("unauthorized"));
  });

  test.each(["<b>O'Neil\"; --</b>", "⛵🌊".repeat(12)])(
    "the display name %s is stored as typed",
    async (displayName) => {
      const anna = await (await startTestServer(storageKind)).signIn("Anna");
      await anna.callEndpoint("updateAccount", { displayName });
      expect(await anna.callEndpoint("getAccount")).toMatchObject({ displayName });
    },
  );

  test.each([" A ", "x".repeat(25), "a\0b", "a\nb", "a\ud83db"])(
    "the display name %j is refused",
    async (displayName) => {
      const anna = await (await startTestServer(storageKind)).signIn("Anna");
      expect(await anna.getErrorCode("updateAccount", { displayName })).toBe("invalid_input");
    },
  );

  describe("deleting an account", () => {
    test("removes its token and private courses", async () => {
      const server = await startTestServer(storageKind);
      const anna = await server.signIn("Anna");
      const course = await anna.saveCourse({ isPublic: false });
      await anna.callEndpoint("deleteAccount");
      expect(await anna.getErrorCode("getAccount")).toBe("unauthorized");
      expect(await server.storage.courses.findCourse(course.id)).toBeNull();
    });

    test("keeps its public courses, ownerless, with the other sailors' times only", async () => {
      const server = await startTestServer(storageKind);
      const [anna, ben] = [await server.signIn("Anna"), await server.signIn("Ben")];
      const course = await anna.saveCourse();
      for (const sailor of [anna, ben]) await sailor.callEndpoint("submitTime", createTimeInput(course));
      await anna.callEndpoint("deleteAccount");
      expect(await ben.callEndpoint("getCourse", { id: course.id })).toMatchObject({
        ownerId: null,
        ownerName: null,
      });
      expect(await readLeaderboard(ben, course)).toEqual(["1 Ben 170"]);
    });

    test("removes its race entry and positions", async () => {
      const server = await startTestServer(storageKind);
      const race = await openRace(server, ["Anna"]);
      const [{ trackId }] = (await race.readRoom()).entries;
      await race.sailors[0].sendFixes(createRaceLap(await race.fireGun()).slice(0, 4));
      await race.sailors[0].callEndpoint("deleteAccount");
      expect((await race.readRoom()).entries).toEqual([]);
      expect(await server.storage.tracks.listPositions([trackId], null, null)).toEqual([]);
    });

    test("ends its shared trip for the viewers", async () => {
      const server = await startTestServer(storageKind);
      const [anna, viewer] = [await server.signIn("Anna"), server.createGuest()];
      await viewer.watchRoom((await anna.startShare()).ticket);
      await anna.callEndpoint("deleteAccount");
      await waitUntil(() => expect(viewer.getStatus()).toBe("notFound"));
    });
  });
});
