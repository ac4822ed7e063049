import { importGpx } from "@tackwake/mobile/src/features/trips/importGpx";
import type { Runtime } from "@tackwake/mobile/src/shell/runtime";
import { atOnce, buildTrack, DAY_MS, HOUR_MS, MINUTE_MS } from "@tackwake/sailing";
import { writeGpx } from "@tackwake/sailing/gpx";
import type { Breeze } from "./dinghy";
import { CASTING_OFF, DaySail } from "./routes";

const SAMPLES = [
  { name: "Wednesday evening race", daysAgo: 1, minutes: 15, strength: 1 },
  { name: "Training in a blow", daysAgo: 4, minutes: 45, strength: 1.3 },
  { name: "Sunday drift", daysAgo: 11, minutes: 70, strength: 0.5 },
];

export async function loadSampleTrips({ services, tripRepository }: Runtime, breeze: Breeze): Promise<void> {
  const today = Math.floor(services.clock.now() / DAY_MS) * DAY_MS;
  for (const { name, daysAgo, minutes, strength } of SAMPLES) {
    const startT = today - daysAgo * DAY_MS + 16 * HOUR_MS;
    const sail = new DaySail(() => ({ ...breeze, speedKn: breeze.speedKn * strength }), CASTING_OFF, daysAgo);
    const points = atOnce(buildTrack(sail.fixesBetween(startT, startT + minutes * MINUTE_MS)));
    const bytes = new TextEncoder().encode(atOnce(writeGpx(name, points)));
    await importGpx(services, tripRepository, { name, sizeBytes: bytes.length, read: async () => bytes });
  }
}
