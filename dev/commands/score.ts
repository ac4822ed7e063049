import { parseArgs } from "node:util";
import { getBoatResult, getFinishPlace, NO_DECLARATIONS, scoreFixes } from "@tackwake/sailing";
import { printAsJson, userPath } from "./command";
import { readRecordedRace } from "./recordedRace";

printAsJson(() => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new Error("Usage: npm run score -- DIRECTORY");
  const { course, gunT, fixesByBoat } = readRecordedRace(userPath(positionals[0]!));

  const results = [...fixesByBoat].map(([boat, fixes]) => {
    const progress = scoreFixes(course, gunT, fixes);
    return { boat, ...progress, ...getBoatResult({ ...progress, ...NO_DECLARATIONS }, Infinity) };
  });
  return results
    .map((result) => ({ ...result, place: getFinishPlace(result, results) }))
    .sort((a, b) => (a.place ?? results.length + 1) - (b.place ?? results.length + 1));
});
