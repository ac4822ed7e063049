import { HOUR_MS } from "@tackwake/sailing";
import { describe, expect, test, vi } from "vitest";
import { gpx, pickedFile, trk } from "../../../../../test/support/gpxText";
import { NOON, ONE_TACK, sail, windFrom } from "../../../../../test/support/sailing";
import { TestPhone } from "../../../../../test/support/testPhone";
import { Cancelled } from "../../platform/pace";
import { startMaintenance } from "../../shell/maintenance";
import { exportGpx } from "./exportGpx";
import { importGpx } from "./importGpx";

const importOn = ({ app }: TestPhone, file, watching?) =>
  importGpx(app.services, app.tripRepository, file, watching);
const tripsOn = ({ app }: TestPhone) => app.tripRepository.listTrips(null, 99);

async function exported(phone: TestPhone, id: string) {
  const { services, tripRepository } = phone.app;
  await exportGpx(services, tripRepository, (await tripRepository.findTripDetails(id)).trip);
  return phone.shared.at(-1);
}

describe("retention", () => {
  test("a 48 h trip goes with its points, wind and manoeuvres when the app returns to the front", async () => {
    const phone = new TestPhone();
    phone.wind.current = async () => windFrom(0);
    const { trip } = await phone.recordTrip(sail(ONE_TACK), "h48");
    const rows = () =>
      Promise.all(
        ["trips", "trackPoints", "windSamples", "maneuvers"].map((table) => phone.countRows(table)),
      );

    phone.now = trip.endedAt + 48 * HOUR_MS - 1;
    const stop = startMaintenance(phone.app);
    await phone.setInFront(false);
    expect(await rows()).toEqual([1, 131, 1, 1]);
    phone.now++;
    await phone.setInFront(true);
    expect(await rows()).toEqual([0, 0, 0, 0]);
    stop();
  });

  test("a trip made permanent again stays", async () => {
    const phone = new TestPhone();
    const { trip } = await phone.recordTrip(sail(ONE_TACK), "h48");
    await phone.app.tripRepository.setRetention(trip.id, "permanent");
    phone.now += 49 * HOUR_MS;
    await phone.app.tripRepository.deleteExpiredTrips();
    expect(await tripsOn(phone)).toMatchObject([{ retention: "permanent", expiresAt: null }]);
  });
});

test("a trim takes the drive home out of figures and export, and can be undone", async () => {
  const phone = new TestPhone();
  const { tripRepository } = phone.app;
  const { trip } = await phone.recordTrip(
    sail([
      { s: 600, kn: 6, cog: 90 },
      { s: 300, kn: 27, cog: 90 },
    ]),
    "h48",
  );

  await tripRepository.applyCorrections(trip.id, { trimToT: NOON + 600_000 });
  expect(await tripsOn(phone)).toMatchObject([
    { maxSpeedKn: expect.closeTo(6), durationS: 600, expiresAt: trip.expiresAt },
  ]);
  expect((await exported(phone, trip.id)).content.match(/<trkpt/g)).toHaveLength(601);

  await tripRepository.applyCorrections(trip.id, { trimToT: null });
  expect(await tripsOn(phone)).toEqual([trip]);
});

describe("wind after the trip", () => {
  test("past wind turns a turn into a tack, and is fetched once", async () => {
    const phone = new TestPhone();
    const { tripRepository } = phone.app;
    const { trip } = await phone.recordTrip(sail(ONE_TACK));
    phone.wind.past = vi.fn(async () => [windFrom(0)]);
    await tripRepository.backfillWind(trip.id);
    await tripRepository.backfillWind(trip.id);
    expect(await tripRepository.findTripDetails(trip.id)).toMatchObject({
      trip: { windAvgKn: 12 },
      maneuvers: [{ type: "tack" }],
    });
    expect(phone.wind.past).toHaveBeenCalledOnce();
  });

  test("two corrections at once both hold", async () => {
    const phone = new TestPhone();
    const { tripRepository } = phone.app;
    const { trip } = await phone.recordTrip(sail(ONE_TACK));
    await Promise.all([
      tripRepository.applyCorrections(trip.id, { sailorWindDeg: 180 }),
      tripRepository.applyCorrections(trip.id, { trimFromT: NOON + 10_000 }),
    ]);
    expect(await tripRepository.findTripDetails(trip.id)).toMatchObject({
      trip: { durationS: 120 },
      maneuvers: [{ type: "gybe" }],
    });
  });
});

test("an analysis by an older analyser is redone", async () => {
  const phone = new TestPhone();
  const saved = await phone.recordTrip(sail(ONE_TACK));
  await phone.sql.execAsync("UPDATE trips SET analyserVersion = 0, distanceM = 1; DELETE FROM maneuvers");
  await phone.launchApp().tripRepository.updateOutdatedAnalyses();
  expect(await phone.app.tripRepository.findTripDetails(saved.trip.id)).toEqual(saved);
});

describe("import", () => {
  test("an own export is a new trip with the same figures, though the first fix came 40 s after Start", async () => {
    const phone = new TestPhone();
    const surf = [
      { s: 60, kn: 6, cog: 90 },
      { s: 5, kn: 14, cog: 90 },
      { s: 60, kn: 6, cog: 90 },
    ];
    const { trip } = await phone.recordTrip(sail(surf, { t: NOON + 40_000 }));
    const { tripIds } = await importOn(phone, pickedFile((await exported(phone, trip.id)).content));

    expect(tripIds).not.toContain(trip.id);
    expect((await phone.app.tripRepository.findTripDetails(tripIds[0])).trip).toMatchObject({
      source: "import",
      retention: "permanent",
      durationS: trip.durationS,
      distanceM: expect.closeTo(trip.distanceM, 1),
      avgSpeedKn: expect.closeTo(trip.avgSpeedKn),
      maxSpeedKn: expect.closeTo(14),
    });
  });

  test("the same track twice makes one trip, named after the first file", async () => {
    const phone = new TestPhone();
    const text = gpx(trk(sail(ONE_TACK)));
    const first = await importOn(phone, pickedFile(text, "Robert'); DROP TABLE trips;--.GPX"));
    expect(await importOn(phone, pickedFile(text.replaceAll("\n", "\r\n"), "copy.gpx"))).toEqual({
      ...first,
      added: 0,
    });
    expect(await tripsOn(phone)).toMatchObject([{ name: "Robert'); DROP TABLE trips;--" }]);
  });

  test("a cut-off file and a cancelled import store nothing", async () => {
    const phone = new TestPhone();
    const text = gpx(trk(sail(ONE_TACK)), trk(sail([{ s: 2000, kn: 6, cog: 0 }])));
    await expect(importOn(phone, pickedFile(text.slice(0, -500)))).rejects.toThrow("Not a valid GPX track.");

    const controller = new AbortController();
    const watching = { signal: controller.signal, onProgress: (share) => share > 0.7 && controller.abort() };
    await expect(importOn(phone, pickedFile(text), watching)).rejects.toThrow(Cancelled);
    expect([await phone.countRows("trips"), await phone.countRows("trackPoints")]).toEqual([0, 0]);
  });

  test("a file over 20 MB is refused unread", async () => {
    const file = { name: "big.gpx", sizeBytes: 20 * 1024 * 1024 + 1, read: vi.fn() };
    await expect(importOn(new TestPhone(), file)).rejects.toThrow("larger than 20 MB");
    expect(file.read).not.toHaveBeenCalled();
  });
});

test("a trip's name cannot steer where its file goes", async () => {
  const phone = new TestPhone();
  const { trip } = await phone.recordTrip(sail(ONE_TACK));
  await phone.app.tripRepository.renameTrip(trip.id, '../Kiel & <Förde>: "1"');
  expect((await exported(phone, trip.id)).name).toMatch(/^2027-07-1[45]-Kiel-Förde-1\.gpx$/);
});

test("the list pages through trips that began in the same second", async () => {
  const phone = new TestPhone();
  await importOn(phone, pickedFile(gpx(...[5, 6, 7].map((kn) => trk(sail([{ s: 9, kn, cog: 0 }]))))));
  const firstTwo = await phone.app.tripRepository.listTrips(null, 2);
  expect([...firstTwo, ...(await phone.app.tripRepository.listTrips(firstTwo[1], 2))]).toEqual(
    await tripsOn(phone),
  );
  expect(await phone.countRows("trips")).toBe(3);
});

test("a database from a newer release is left alone", async () => {
  const phone = new TestPhone();
  await phone.sql.execAsync("PRAGMA user_version = 999");
  await expect(tripsOn(phone)).rejects.toThrow("newer Tackwake");
});
