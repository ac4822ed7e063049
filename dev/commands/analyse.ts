import { readFileSync, statSync } from "node:fs";
import { parseArgs } from "node:util";
import { analyseTrip, atOnce, type WindSample } from "@tackwake/sailing";
import { checkGpxSize, readGpx } from "@tackwake/sailing/gpx";
import { z } from "zod";
import { printAsJson, userPath } from "./command";

const windFile = z.array(
  z.object({
    t: z.iso.datetime({ offset: true }).transform(Date.parse),
    dirDeg: z.number(),
    speedKn: z.number(),
    gustKn: z.number().nullable().default(null),
    source: z.string().default("file"),
  }),
);

function readWind(path: string): WindSample[] {
  return windFile.parse(JSON.parse(readFileSync(path, "utf8"))).sort((a, b) => a.t - b.t);
}

printAsJson(() => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { wind: { type: "string" } },
  });
  if (positionals.length !== 1) throw new Error("Usage: npm run analyse -- FILE.gpx [--wind WIND.json]");
  const path = userPath(positionals[0]!);
  const samples = values.wind ? readWind(userPath(values.wind)) : [];

  checkGpxSize(statSync(path).size);
  return atOnce(readGpx(readFileSync(path))).trips.map(({ name, points }) => {
    const { maneuvers, ...statistics } = atOnce(analyseTrip(points, { samples, sailorDeg: null }));
    return {
      name,
      startedAt: new Date(points[0]!.t),
      points: points.length,
      ...statistics,
      manoeuvres: maneuvers.map((maneuver) => ({ ...maneuver, t: new Date(maneuver.t) })),
    };
  });
});
