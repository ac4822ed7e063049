import { expect, test } from "vitest";
import { beat, sail, trackOf } from "../../../../../test/support/sailing";
import { LiveTrack } from "./liveTrack";

test("the parts join up, and the older ones seldom change", () => {
  const points = trackOf(sail(beat(110)));
  const track = new LiveTrack();
  const versions = { pastHours: new Set(), thisHour: new Set() };
  for (const point of points) {
    track.push(point);
    versions.pastHours.add(track.parts.pastHours);
    versions.thisHour.add(track.parts.thisHour);
  }
  expect([points.length, versions.pastHours.size, versions.thisHour.size]).toEqual([7761, 3, 130]);

  const runs = Object.values(track.parts).flat();
  runs.slice(1).forEach((run, index) => expect(run.line[0]).toEqual(runs[index].line.at(-1)));
  expect(runs.at(-1).line.at(-1)).toEqual([points.at(-1).lon, points.at(-1).lat]);
});
