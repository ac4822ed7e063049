import { randomUUID } from "node:crypto";
import { NetworkError } from "@tackwake/mobile/src/platform/backend/backendTransport";
import { HOUR_MS } from "@tackwake/sailing";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { createTimeInput, readLeaderboard } from "../support/apiSteps";
import { createConnectedPhone, signInPhone } from "../support/connectedPhone";
import { CLEAN_LAP, followPath, ONE_MARK_COURSE, toLatLon } from "../support/courses";
import { startTestServer } from "../support/testServer";

async function setUp() {
  const server = await startTestServer();
  const phone = await createConnectedPhone(server, "Anna");
  const anna = await server.signIn("Anna");
  const flushUploads = () => phone.app.uploads.flushUploads();
  return {
    server,
    phone,
    anna,
    async queueCourse(name, overrides = {}) {
      const course = { ...ONE_MARK_COURSE, id: randomUUID(), name, isPublic: true, ...overrides };
      await phone.app.uploads.addUpload(anna.userId, "saveCourse", course);
      return course;
    },
    async sailLap(course, speedMps, retention = "permanent") {
      await phone.app.soloCourse.selectCourse({ course, userId: anna.userId });
      phone.now += 60_000;
      return (await phone.recordTrip(followPath(CLEAN_LAP, { t: phone.now, speedMps }), retention)).trip;
    },
    async syncAndListCourses(client = anna) {
      await flushUploads();
      return (await client.callEndpoint("listCourses", { scope: "mine" })).courses.map(({ name }) => name);
    },
    syncAndReadLeaderboard: (course) => flushUploads().then(() => readLeaderboard(anna, course)),
  };
}

describe("the upload queue", () => {
  test("sends a course made and raced offline after a restart and a fresh sign-in", async () => {
    const { server, phone, queueCourse, sailLap, syncAndReadLeaderboard } = await setUp();
    phone.setOffline(true);
    const course = await queueCourse("Offline");
    await sailLap(course, 4);
    phone.app.account.discardRejectedToken(phone.app.account.getToken());
    await phone.flushPendingWork();
    phone.launchApp();
    phone.setOffline(false);
    await signInPhone(phone, server, "Anna");
    expect(await syncAndReadLeaderboard(course)).toEqual(["1 Anna 170"]);
  });

  test("sends nothing under another user", async () => {
    const { server, phone, queueCourse, syncAndListCourses } = await setUp();
    phone.setOffline(true);
    await queueCourse("Anna's");
    await signInPhone(phone, server, "Ben");
    phone.setOffline(false);
    expect(await syncAndListCourses(await server.signIn("Ben"))).toEqual([]);
    expect(phone.app.uploads.state.getState().uploads).toHaveLength(1);
  });

  test("reports a refused upload and sends the next", async () => {
    const { phone, queueCourse, syncAndListCourses } = await setUp();
    await queueCourse("Refused", { marks: [] });
    await queueCourse("Accepted");
    expect(await syncAndListCourses()).toEqual(["Accepted"]);
    expect(phone.app.notices.getState().message.title).toBe("The course “Refused” was not accepted.");
  });

  test("retries by itself, with back-off, while the device counts as online", async () => {
    vi.useFakeTimers({ toFake: ["performance"] });
    onTestFinished(() => void vi.useRealTimers());
    const { phone, anna, queueCourse } = await setUp();
    const { sendRequest } = phone.backend;
    const sendFailing = vi.fn(() => Promise.reject(new NetworkError("No internet")));
    phone.backend.sendRequest = (...parameters) =>
      performance.now() < 60_000 ? sendFailing() : sendRequest(...parameters);
    const { id } = await queueCourse("Late");
    for (let second = 0; second < 125; second++) {
      vi.advanceTimersByTime(1000);
      await phone.app.uploads.sendDueUploads();
    }
    expect(await anna.getErrorCode("getCourse", { id })).toBeNull();
    expect(sendFailing.mock.calls.length).toBeLessThan(9);
  });

  test("stores a course and a time once when each first reply is lost", async () => {
    const { phone, queueCourse, sailLap, syncAndListCourses, syncAndReadLeaderboard } = await setUp();
    const { sendRequest } = phone.backend;
    const answeredRequests = new Set();
    phone.backend.sendRequest = async (request, token) => {
      const response = await sendRequest(request, token);
      if (answeredRequests.has(request.method + request.path)) return response;
      answeredRequests.add(request.method + request.path);
      throw new NetworkError("The reply was lost");
    };
    const course = await queueCourse("Once");
    await sailLap(course, 4);
    for (let attempt = 0; attempt < 5; attempt++) await phone.app.uploads.flushUploads();
    expect([await syncAndListCourses(), await syncAndReadLeaderboard(course)]).toEqual([
      ["Once"],
      ["1 Anna 170"],
    ]);
  });

  test("keeps an upload that a captive portal answers with 200", async () => {
    const { phone, queueCourse } = await setUp();
    phone.backend.sendRequest = async () => ({ status: 200, body: "<html>Marina Wi-Fi</html>" });
    await queueCourse("Kept");
    await phone.app.uploads.flushUploads();
    expect(phone.app.uploads.state.getState().uploads.map(({ refusal }) => refusal)).toEqual([undefined]);
  });

  test("signs out on a 401 and keeps the upload", async () => {
    const { phone, queueCourse } = await setUp();
    await phone.app.account.getClient().callEndpoint("deleteSession", {});
    await queueCourse("Kept");
    await phone.app.uploads.flushUploads();
    expect(phone.app.account.getUserId()).toBeNull();
    expect(phone.app.uploads.state.getState().uploads.map(({ refusal }) => refusal)).toEqual([undefined]);
  });

  test("saves an edit as a copy if the course got a time meanwhile", async () => {
    const { anna, queueCourse, syncAndListCourses } = await setUp();
    const course = await anna.saveCourse({ name: "Original" });
    await anna.callEndpoint("submitTime", createTimeInput(course));
    await queueCourse("Moved", { id: course.id, marks: [{ ...toLatLon([0, 500]), rounding: "port" }] });
    expect((await syncAndListCourses()).sort()).toEqual(["Moved", "Original"]);
  });
});

describe("a trip's leaderboard time", () => {
  async function setUpTwoTimes(fastRetention) {
    const context = await setUp();
    const course = await context.queueCourse("Sausage");
    await context.sailLap(course, 4);
    const fastTrip = await context.sailLap(course, 5, fastRetention);
    expect(await context.syncAndReadLeaderboard(course)).toEqual(["1 Anna 136"]);
    return { ...context, course, fastTrip };
  }

  test("is replaced by the next best when the trip is deleted", async () => {
    const { phone, course, fastTrip, syncAndReadLeaderboard } = await setUpTwoTimes("permanent");
    await phone.app.tripRepository.deleteTrip(fastTrip.id);
    expect(await syncAndReadLeaderboard(course)).toEqual(["1 Anna 170"]);
  });

  test("is replaced by the next best when the trip expires", async () => {
    const { server, phone, course, syncAndReadLeaderboard } = await setUpTwoTimes("h48");
    await server.advanceClock(49 * HOUR_MS);
    await phone.app.tripRepository.deleteExpiredTrips();
    expect(await syncAndReadLeaderboard(course)).toEqual(["1 Anna 170"]);
  });

  test("expires on the server after the trip is changed to 48 h", async () => {
    const { server, phone, anna, course, fastTrip } = await setUpTwoTimes("permanent");
    await phone.app.tripRepository.setRetention(fastTrip.id, "h48");
    await phone.app.uploads.flushUploads();
    await server.advanceClock(49 * HOUR_MS);
    expect(await readLeaderboard(anna, course)).toEqual([]);
  });

  test("returns if the trip was made permanent offline before it expired", async () => {
    const { server, phone, course, fastTrip, syncAndReadLeaderboard } = await setUpTwoTimes("h48");
    phone.setOffline(true);
    await phone.app.tripRepository.setRetention(fastTrip.id, "permanent");
    await server.advanceClock(49 * HOUR_MS);
    phone.setOffline(false);
    expect(await syncAndReadLeaderboard(course)).toEqual(["1 Anna 136"]);
  });
});

test("a course that was opened once is available offline after a restart", async () => {
  const { phone, anna } = await setUp();
  const course = await anna.saveCourse();
  await phone.app.courseRepository.fetchResponse(anna.userId, "getCourse", { id: course.id });
  phone.setOffline(true);
  expect((await phone.launchApp().courseRepository.findCachedCourse(anna.userId, course.id)).body).toEqual(
    course,
  );
});

test("a sign-out while offline revokes the token later", async () => {
  const { phone } = await setUp();
  const client = phone.app.account.getClient();
  phone.setOffline(true);
  await phone.app.accountActions.signOut();
  phone.setOffline(false);
  await phone.app.accountActions.completeSignOuts();
  await expect(client.callEndpoint("getAccount", {})).rejects.toMatchObject({ code: "unauthorized" });
});
