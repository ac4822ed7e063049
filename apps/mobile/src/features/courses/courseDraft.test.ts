import { expect, test } from "vitest";
import { ONE_MARK_COURSE, toLatLon } from "../../../../../test/support/courses";
import {
  addPoint,
  completeDraft,
  deletePoint,
  EMPTY_DRAFT,
  movePoint,
  repeatMark,
  toDraft,
} from "./courseDraft";

const WINDWARD = toLatLon([0, 300]);
const LEEWARD = toLatLon([0, 100]);
const ONE_MARK = toDraft(ONE_MARK_COURSE);
const TWO_LAPS = repeatMark(addPoint(ONE_MARK, "marks", "port", LEEWARD), 0);

const getMarkPositions = ({ marks }) => marks.map(({ points }) => points[0]);

test("a course survives the round trip through its draft", () => {
  expect(completeDraft(ONE_MARK)).toEqual({ geometry: ONE_MARK_COURSE });
});

test.each([
  [EMPTY_DRAFT, "The start line needs two points."],
  [addPoint(ONE_MARK, "marks", "gate", LEEWARD), "Gate 2 needs its second point."],
  [addPoint(ONE_MARK, "finish", "port", LEEWARD), "The finish line needs two points."],
])("incomplete draft %# names what is missing", (draft, error) => {
  expect(completeDraft(draft)).toEqual({ error });
});

test("a repeated mark moves in every lap", () => {
  const moved = toLatLon([50, 350]);
  expect(getMarkPositions(movePoint(TWO_LAPS, WINDWARD, moved))).toEqual([moved, LEEWARD, moved]);
});

test("deleting a repeated mark removes its last lap only", () => {
  expect(getMarkPositions(deletePoint(TWO_LAPS, WINDWARD))).toEqual([WINDWARD, LEEWARD]);
});
