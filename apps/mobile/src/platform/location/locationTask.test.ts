import { defineTask } from "expo-task-manager";
import { expect, test, vi } from "vitest";
import { sail } from "../../../../../test/support/sailing";
import { TestPhone } from "../../../../../test/support/testPhone";
import { exportGpx } from "../../features/trips/exportGpx";
import { defineLocationTask } from "./locationTask";

vi.mock("expo-task-manager", () => ({ defineTask: vi.fn() }));

test("acceptance 2: the background task alone records 2 km unbroken, from an iPhone that knows no speed", async () => {
  const phone = new TestPhone();
  await phone.app.recorder.startRecording();

  defineLocationTask(phone.launchApp({ inFront: false }).recorder.gps.receiveFixes);
  const [[, task]] = vi.mocked(defineTask).mock.calls;
  const locations = sail([{ s: 648, kn: 6, cog: 90 }]).map(({ t, lat, lon }) => ({
    timestamp: t + 0.25,
    coords: { latitude: lat, longitude: lon, accuracy: 5, speed: -1, heading: -1 },
  }));
  await task({ data: null, error: { message: "kCLErrorLocationUnknown" } });
  // The system does not wait for one call to end before the next.
  await Promise.all(locations.map((location) => task({ data: { locations: [location] } })));
  expect(await phone.countRows("trackPoints WHERE speedKn IS NULL AND cogDeg IS NULL")).toBe(649);

  const { tripRepository, services } = phone.launchApp();
  const { trip } = await phone.stopAndSave();
  expect(trip).toMatchObject({ distanceM: expect.closeTo(2000, 0), maxSpeedKn: expect.closeTo(6) });
  expect((await tripRepository.getTrack(trip.id)).filter(({ afterGap }) => afterGap)).toEqual([]);
  await exportGpx(services, tripRepository, trip);
  expect(phone.shared[0].content).not.toContain(">-");
});
