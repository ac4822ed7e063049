import { boundsOf, DAY_MS, HOUR_MS, MINUTE_MS } from "@tackwake/sailing";
import { describe, expect, test, vi } from "vitest";
import { seededRandom } from "../../../../../dev/simulator/random";
import { beat, NOON, ONE_TACK, sail, windFrom } from "../../../../../test/support/sailing";
import { TestPhone } from "../../../../../test/support/testPhone";
import { trackPoints } from "../../storage/tripSeries";
import { exportGpx } from "../trips/exportGpx";
import { isStale } from "./windWatch";

const mile = sail([{ s: 600, kn: 6, cog: 90 }]);

async function underWay(fixes = []) {
  const phone = new TestPhone();
  phone.wind.current = vi.fn(async () => windFrom(0, phone.now));
  await phone.app.recorder.startRecording();
  await phone.deliverFixes(fixes);
  return phone;
}

test("late, shuffled and repeated batches give the same trip as a live feed", async () => {
  const fixes = sail(beat(6));
  const live = await underWay(fixes);
  const random = seededRandom(3);
  const bursts = await underWay();
  await bursts.deliverFixes(
    [...fixes, ...fixes.slice(100, 200)]
      .map((fix) => [random(), fix])
      .sort((a, b) => a[0] - b[0])
      .map(([, fix]) => fix),
    40,
  );

  expect(bursts.app.recorder.live.state.getState()).toEqual(live.app.recorder.live.state.getState());
  const [expected, saved] = [await live.stopAndSave(), await bursts.stopAndSave()];
  expect(saved.maneuvers).toHaveLength(6);
  expect(saved).toEqual({ ...expected, trip: { ...expected.trip, id: saved.trip.id } });
});

test("fixes are numbered in order of arrival, with no holes for repeats", async () => {
  const phone = await underWay([mile[2], mile[0], mile[2], mile[1]]);
  expect(await phone.sql.getAllAsync("SELECT seq FROM trackPoints ORDER BY t", [])).toEqual([
    { seq: 2 },
    { seq: 3 },
    { seq: 1 },
  ]);
});

test("a double tap on Start makes one trip, and one with no track is not kept", async () => {
  const phone = new TestPhone();
  await Promise.all([phone.app.recorder.startRecording(), phone.app.recorder.startRecording()]);
  expect(await phone.countRows("trips")).toBe(1);
  await phone.app.recorder.stopRecording();
  expect(await phone.app.recorder.saveRecording("permanent")).toBeNull();
  expect(await phone.countRows("trips")).toBe(0);
});

test("Start takes effect while the database is busy", async () => {
  const phone = new TestPhone();
  const { recorder, database } = phone.app;
  await recorder.recoverState();
  void database.read(() => new Promise(() => undefined));

  void recorder.startRecording();
  await vi.waitFor(() => expect(phone.gpsModes.at(-1)).toBe("background"));
  expect(recorder.getActiveTripId()).not.toBeNull();
});

test("Keep recording resumes the same trip, without what was sailed while stopped", async () => {
  const phone = await underWay(mile.slice(0, 200));
  await phone.app.recorder.stopRecording();
  await phone.deliverFixes(mile.slice(200, 210));
  await phone.app.recorder.resumeRecording();
  await phone.deliverFixes(mile.slice(210));
  expect((await phone.stopAndSave()).trip.distanceM).toBeCloseTo(1852, 0);
  expect(await phone.countRows("trackPoints")).toBe(591);
});

test("a receiver 1024 weeks behind still gives today's trip, which is not deleted at once", async () => {
  const phone = await underWay(mile.map((fix) => ({ ...fix, t: fix.t - 7168 * DAY_MS })));
  const { trip } = await phone.stopAndSave("h48");
  await phone.app.tripRepository.deleteExpiredTrips();
  expect(trip).toMatchObject({ startedAt: NOON, durationS: 600 });
  expect(await phone.countRows("trips")).toBe(1);
});

test("a clock change before the trip does not move its start", async () => {
  const phone = new TestPhone();
  await phone.deliverFixes(mile.slice(0, 5));
  phone.wallClockErrorMs = 90_000;
  await phone.app.recorder.startRecording();
  await phone.deliverFixes(mile.slice(5, 10));
  expect(phone.app.recorder.state.getState().recording.startedAt).toBe(NOON + 94_000);
  expect(await phone.countRows("trackPoints")).toBe(5);
});

describe("after a kill", () => {
  test("the same trip carries on, across the date line too", async () => {
    const fixes = sail([{ s: 72, kn: 6, cog: 90 }], { from: { lat: 0, lon: 179.999 } });
    const phone = await underWay(fixes.slice(0, 50));
    phone.launchApp();
    await phone.deliverFixes(fixes.slice(50));
    expect(phone.app.recorder.live.state.getState().distanceM).toBeCloseTo(222, 0);

    const points = await phone.app.tripRepository.getTrack((await phone.stopAndSave()).trip.id);
    const { west, east } = boundsOf(points);
    expect([points.length, east - west]).toEqual([73, expect.closeTo(0.002, 4)]);
  });

  test("a launch in the background neither stops nor restarts the task, however long it was away", async () => {
    const phone = await underWay(mile.slice(0, 50));
    phone.gpsModes.length = 0;
    phone.launchApp({ inFront: false });
    await phone.deliverFixes(mile.slice(50).map((fix) => ({ ...fix, t: fix.t + HOUR_MS })));
    expect(await phone.countRows("trackPoints")).toBe(601);
    expect(phone.gpsModes).toEqual([]);
  });

  test("a stopped trip is offered for saving again", async () => {
    const phone = await underWay(mile);
    await phone.app.recorder.stopRecording();
    await phone.launchApp().recorder.recoverState();
    expect(phone.app.recorder.state.getState().recording.stoppedAt).toBe(phone.now);
  });

  test("a trip of 200,000 points that ended in a flat battery is offered, saved and exported", async () => {
    const phone = await underWay();
    const { tripId } = phone.app.recorder.state.getState().recording;
    await trackPoints.add(phone.sql, tripId, sail([{ s: 199_999, kn: 6, cog: 270 }]));
    phone.now += 3 * DAY_MS;

    const { recorder, services, tripRepository } = phone.launchApp();
    await recorder.recoverState();
    expect(recorder.state.getState()).toMatchObject({ restored: true, interrupted: true });
    expect(recorder.live.state.getState().distanceM, "the launch does not wait for the track").toBe(0);

    const { trip } = await phone.stopAndSave();
    await exportGpx(services, tripRepository, trip);
    expect(phone.shared[0].content.match(/<trkpt/g)).toHaveLength(200_000);
  });
});

test("a full disk is reported at once, and nothing is lost when space returns", async () => {
  const phone = await underWay(mile.slice(0, 10));
  const { recorder } = phone.app;
  await phone.sql.execAsync("PRAGMA max_page_count = 1");
  await phone.deliverFixes(mile.slice(10), 50);
  expect(recorder.state.getState().writeFailed).toBe(true);
  expect(recorder.live.state.getState().distanceM, "only what is stored is shown").toBeLessThan(300);

  await recorder.stopRecording();
  await expect(recorder.saveRecording("permanent")).rejects.toThrow("disk is full");
  await phone.sql.execAsync("PRAGMA max_page_count = 100000");
  await recorder.recoverState();
  expect(recorder.state.getState().writeFailed).toBe(false);
  expect((await phone.stopAndSave()).trip.distanceM).toBeCloseTo(1852, 0);
});

describe("wind", () => {
  test("the newest sample is shown again after a kill", async () => {
    const phone = await underWay(sail([{ s: 700, kn: 6, cog: 90 }]));
    const { recorder } = phone.launchApp();
    await recorder.recoverState();
    expect(recorder.wind.state.getState().sample).toEqual(windFrom(0, NOON + 10 * MINUTE_MS));
  });

  test("is fetched every ten minutes, and stored", async () => {
    const phone = await underWay(sail([{ s: 1500, kn: 6, cog: 90 }]));
    expect(phone.wind.current).toHaveBeenCalledTimes(3);
    expect(await phone.countRows("windSamples")).toBe(3);
  });

  test("that is refused leaves the last value, stale, and is asked for again in a minute", async () => {
    const fixes = sail([{ s: 700, kn: 6, cog: 90 }]);
    const phone = await underWay(fixes.slice(0, 10));
    const report = () => phone.app.recorder.wind.state.getState();
    phone.wind.current.mockRejectedValueOnce(new Error("429"));
    await phone.deliverFixes(fixes.slice(10, 610));
    expect([report().sample.t, isStale(report(), phone.now)]).toEqual([NOON, true]);
    await phone.deliverFixes(fixes.slice(610));
    expect([report().sample.t, isStale(report(), phone.now)]).toEqual([NOON + 11 * MINUTE_MS, false]);
  });

  test("that never answers holds nothing up", async () => {
    const phone = new TestPhone();
    phone.wind.current = () => new Promise(() => undefined);
    expect((await phone.recordTrip(sail(ONE_TACK))).maneuvers).toMatchObject([{ type: "turn" }]);
  });
});
