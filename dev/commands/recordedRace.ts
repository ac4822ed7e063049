import { readFileSync } from "node:fs";
import { join } from "node:path";
import { courseGeometrySchema, latitudeSchema, longitudeSchema, timestampSchema } from "@tackwake/contracts";
import type { CourseGeometry, Fix } from "@tackwake/sailing";
import { parse as parseCsv } from "csv-parse/sync";
import { z } from "zod";

const gunSchema = z.object({ gun: z.iso.datetime({ offset: true }).transform(Date.parse) });
const numberText = z.string().min(1).transform(Number);
const rowsSchema = z.array(
  z.object({
    boat: z.string(),
    t: numberText.pipe(timestampSchema),
    lat: numberText.pipe(latitudeSchema),
    lon: numberText.pipe(longitudeSchema),
  }),
);

export interface RecordedRace {
  course: CourseGeometry;
  gunT: number;
  /** Each boat's fixes, in time order. */
  fixesByBoat: Map<string, Fix[]>;
}

/** Reads `course.json` and `fixes.csv` from `directory`. */
export function readRecordedRace(directory: string): RecordedRace {
  const readText = (name: string): string => new TextDecoder().decode(readFileSync(join(directory, name)));
  const courseFile: unknown = JSON.parse(readText("course.json"));
  const rows = rowsSchema.parse(
    parseCsv(readText("fixes.csv"), { columns: true, skip_empty_lines: true, trim: true }),
  );

  const fixesByBoat = new Map<string, Fix[]>();
  for (const { boat, ...position } of rows.sort((a, b) => a.t - b.t)) {
    if (!fixesByBoat.has(boat)) fixesByBoat.set(boat, []);
    fixesByBoat.get(boat)!.push({ ...position, speedKn: null, cogDeg: null, accuracyM: null });
  }
  return {
    course: courseGeometrySchema.parse(courseFile),
    gunT: gunSchema.parse(courseFile).gun,
    fixesByBoat,
  };
}
