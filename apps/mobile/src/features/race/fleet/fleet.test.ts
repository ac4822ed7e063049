import { distanceM } from "@tackwake/sailing";
import { expect, test } from "vitest";
import { followPath, toLatLon } from "../../../../../../test/support/courses";
import { KIEL, NOON } from "../../../../../../test/support/sailing";
import { createFinishTimeSchema } from "../host/finishTime";
import { getBoatPose, isSilent } from "./boatPose";
import { placeBoatLabels } from "./fleetDrawing";
import { addLivePositions } from "./liveFleet";

const POSITIONS = followPath([
  [0, 0],
  [0, 402],
]);

test("a boat is drawn between her two positions", () => {
  expect(distanceM(KIEL, getBoatPose(POSITIONS, NOON + 2250))).toBeCloseTo(9, 2);
});

test("a silent boat stays near her last position", () => {
  const pose = getBoatPose(POSITIONS, NOON + 200_000);
  expect([isSilent(pose), Math.round(distanceM(KIEL, pose))]).toEqual([true, 412]);
});

test("repeated and reversed events give one short trail in time order", () => {
  const tracks = new Map();
  const events = POSITIONS.map((position) => ({ type: "position", trackId: 1, ...position }));
  addLivePositions(tracks, [...events.toReversed(), ...events]);
  expect(tracks.get(1)).toEqual(events.slice(-41));
});

test("of 60 boats at one mark, the own boat and only a few others are named", () => {
  const boats = Array.from({ length: 60 }, (_, index) => ({
    ...toLatLon([(index % 8) * 8, index]),
    ageMs: 0,
    isOwn: index === 0,
    entry: { trackId: index, displayName: `Boat ${index}` },
  }));
  const labels = placeBoatLabels(boats, { ...KIEL, zoom: 15.5 }, { width: 390, height: 400 });
  expect(labels[0].text).toBe("You");
  expect(labels.length).toBeLessThanOrEqual(5);
});

test("a finish time after midnight belongs to the day after the gun", () => {
  const gunT = new Date(2027, 6, 14, 23, 30).getTime();
  expect(createFinishTimeSchema(gunT, gunT + 7_200_000).parse("0:10:05")).toBe(gunT + 2_405_000);
});
