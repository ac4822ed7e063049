import { importGpx } from "@tackwake/mobile/src/features/trips/importGpx";
import { HOUR_MS } from "@tackwake/sailing";
import { Settings } from "luxon";
import { describe, expect, onTestFinished, test } from "vitest";
import { gpx, pickedFile, trk } from "../support/gpxText";
import { openNodeSqlite } from "../support/nodeSqlite";
import { analysed, NOON, ONE_TACK, sail } from "../support/sailing";
import { TestPhone } from "../support/testPhone";

const FIXES = sail(ONE_TACK);
const WHOLE_TRIP = {
  startedAt: NOON,
  durationS: 130,
  distanceM: expect.closeTo(analysed(FIXES).distanceM, 1),
};

/** Kills the app before each SQL statement of `runActivity` in turn, and calls `checkRelaunch` on a new process. */
async function killAtEveryStatement(runActivity, checkRelaunch) {
  for (let killIndex = 0, wasKilled = true; wasKilled; killIndex++) {
    const sql = openNodeSqlite();
    let statementCount = 0;
    wasKilled = await new Promise((resolve, reject) => {
      const guardMethod =
        (name) =>
        (...parameters) =>
          statementCount++ < killIndex ? sql[name](...parameters) : new Promise(() => resolve(true));
      const killableSql = {
        execAsync: guardMethod("execAsync"),
        runAsync: guardMethod("runAsync"),
        getAllAsync: guardMethod("getAllAsync"),
      };
      runActivity(new TestPhone(killableSql)).then(() => resolve(false), reject);
    });
    // SQLite discards an open transaction when its process dies.
    await sql.execAsync("ROLLBACK").catch(() => undefined);
    const phone = new TestPhone(sql);
    await phone.app.recorder.recoverState();
    await checkRelaunch(phone);
  }
}

const listTrips = (phone) => phone.app.tripRepository.listTrips(null, 10);

describe("a kill at any statement", () => {
  test("of migrating, recording or saving loses no fix that was stored", async () => {
    let storedCount;
    async function recordTrip(phone) {
      storedCount = 0;
      await phone.app.recorder.startRecording();
      for (; storedCount < 12; storedCount += 4)
        await phone.deliverFixes(FIXES.slice(storedCount, storedCount + 4), 4);
      await phone.stopAndSave();
    }
    await killAtEveryStatement(recordTrip, async (phone) => {
      await phone.app.recorder.stopRecording();
      await phone.app.recorder.saveRecording("permanent");
      const trips = await listTrips(phone);
      expect(trips.length).toBeLessThanOrEqual(1);
      expect(trips.length === 0 ? 0 : trips[0].durationS + 1).toBeGreaterThanOrEqual(storedCount);
    });
  });

  test("of an import leaves the whole trip or nothing", async () => {
    const importFile = ({ app }) => importGpx(app.services, app.tripRepository, pickedFile(gpx(trk(FIXES))));
    await killAtEveryStatement(importFile, async (phone) => {
      expect(await phone.countRows("trackPoints")).toBe((await listTrips(phone)).length * FIXES.length);
      await importFile(phone);
      expect(await listTrips(phone)).toMatchObject([WHOLE_TRIP]);
    });
  });
});

describe("during a trip", () => {
  test.each([
    [-HOUR_MS, "follow it"],
    [HOUR_MS, "follow it"],
    [-90_000, "follow it"],
    [-HOUR_MS, "keep GPS time"],
    [HOUR_MS, "keep GPS time"],
  ])(
    "a clock change of %i ms, with fixes that %s, does not change the trip",
    async (stepMs, fixBehaviour) => {
      const phone = new TestPhone();
      await phone.app.recorder.startRecording();
      await phone.deliverFixes(FIXES.slice(0, 100));
      phone.wallClockErrorMs = stepMs;
      for (const fix of FIXES.slice(100)) {
        phone.now = fix.t;
        await phone.app.recorder.gps.receiveFixes([
          { ...fix, t: fix.t + (fixBehaviour === "follow it" ? stepMs : 0) },
        ]);
      }
      expect((await phone.stopAndSave()).trip).toMatchObject(WHOLE_TRIP);
    },
  );

  test("a change of time zone does not change the trip", async () => {
    onTestFinished(() => void (Settings.defaultZone = "system"));
    const phone = new TestPhone();
    await phone.app.recorder.startRecording();
    await phone.deliverFixes(FIXES.slice(0, 60));
    Settings.defaultZone = "Pacific/Auckland";
    await phone.deliverFixes(FIXES.slice(60));
    expect((await phone.stopAndSave()).trip).toMatchObject(WHOLE_TRIP);
  });

  test("a disk that is full from the start loses nothing once there is space", async () => {
    const phone = new TestPhone();
    await phone.app.recorder.recoverState();
    await phone.sql.execAsync("PRAGMA query_only = ON");
    await phone.app.recorder.startRecording();
    await phone.deliverFixes(FIXES, 10);
    await phone.sql.execAsync("PRAGMA query_only = OFF");
    expect((await phone.stopAndSave()).trip).toMatchObject(WHOLE_TRIP);
  });
});
