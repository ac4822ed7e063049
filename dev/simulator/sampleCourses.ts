import type { CourseGeometry } from "@tackwake/sailing";
import { offHome } from "./routes";

const START_AND_FINISH = {
  startA: offHome(-80, 60),
  startB: offHome(80, 60),
  finishA: offHome(-80, 60),
  finishB: offHome(80, 60),
};
const WINDWARD_MARK = { ...offHome(0, 600), rounding: "port" } as const;

/** Laid for the simulator's default northerly. */
export const SAMPLE_COURSES: Record<string, CourseGeometry> = {
  "Wednesday Triangle": {
    ...START_AND_FINISH,
    marks: [WINDWARD_MARK, { ...offHome(-320, 300), rounding: "port" }],
  },
  "Windward-leeward, two laps": {
    ...START_AND_FINISH,
    marks: [WINDWARD_MARK, { gate: [offHome(-30, 170), offHome(30, 170)] }, WINDWARD_MARK],
  },
  "Förde sprint": {
    startA: offHome(-300, -40),
    startB: offHome(-300, -200),
    finishA: offHome(500, -40),
    finishB: offHome(500, -200),
    marks: [],
  },
};
