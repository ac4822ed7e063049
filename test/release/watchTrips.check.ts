import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { TestPhone } from "../support/testPhone";

// `npm run test:watchos` and `npm run test:wearos` write these files: 120 fixes, 3.336 m apart.
describe.each(["watchos", "wearos"])("a trip written by the %s core", (platform) => {
  const text = readFileSync(`.cache/watch-trips/${platform}.trip`, "utf8");

  async function importText(content) {
    const phone = new TestPhone();
    phone.watch.sendTrip("0b9f6a3e-58f1-4c0d-9d55-2f6c1b7e4a10", content);
    await phone.app.watchSync.importInbox();
    return phone.app.tripRepository.listTrips(null, 10);
  }

  test("imports whole", async () => {
    expect(await importText(text)).toMatchObject([
      {
        source: "watch",
        startedAt: 1815566400000,
        durationS: 119,
        distanceM: expect.closeTo(397, 0),
        maxSpeedKn: 6.5,
      },
    ]);
  });

  test("imports without its torn last line", async () => {
    expect(await importText(text.slice(0, -9))).toMatchObject([{ durationS: 118 }]);
  });
});
