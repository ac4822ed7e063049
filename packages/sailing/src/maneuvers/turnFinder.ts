import { turnDeg } from "../geometry/angles";
import { SECOND_MS } from "../units";
import { SETTLED_MS, STEERAGE_KN, type Swing } from "./maneuver";
import type { Way } from "./steadyCourse";

const TURN_DEG = 70;
const TURN_WITHIN_MS = 20 * SECOND_MS;
/** Within this of the old or the new course, she is not turning. */
const ON_COURSE_DEG = 10;

/** Without wind, a manoeuvre is a large change of course in a short time. */
export class TurnFinder {
  readonly swings: Swing[] = [];
  /** The last few seconds under way, or everything since the start of a turn. */
  private ways: Way[] = [];
  /** Where the turn in progress last carried her noticeably further round. */
  private furthest: Way | null = null;

  push(way: Way): void {
    if (way.afterGap) {
      this.finish();
      this.ways = [];
    }
    if (way.speedKn < STEERAGE_KN) return;
    if (this.furthest && way.t - this.furthest.t > SETTLED_MS) this.finish();

    const { ways, furthest } = this;
    ways.push(way);
    if (!furthest) while (way.t - ways[0]!.t > TURN_WITHIN_MS) ways.shift();
    const neededDeg = furthest ? this.turnedDeg(furthest) + ON_COURSE_DEG : TURN_DEG;
    if (this.turnedDeg(way) >= neededDeg) this.furthest = way;
  }

  finish(): void {
    const { ways, furthest } = this;
    if (!furthest) return;
    const last = ways.at(-1)!;
    const totalDeg = this.turnedDeg(last);
    const timeAt = (deg: number): number => ways.find((way) => this.turnedDeg(way) >= deg)!.t;
    // A swerve that comes straight back is no manoeuvre.
    if (totalDeg >= TURN_DEG - ON_COURSE_DEG) {
      this.swings.push({
        type: "turn",
        t: Math.round(timeAt(totalDeg / 2)),
        fromT: timeAt(ON_COURSE_DEG),
        toT: timeAt(totalDeg - ON_COURSE_DEG),
        beforeDeg: ways[0]!.courseDeg,
        afterDeg: last.courseDeg,
      });
    }
    this.ways = [last];
    this.furthest = null;
  }

  private turnedDeg(way: Way): number {
    return Math.round(Math.abs(turnDeg(this.ways[0]!.courseDeg, way.courseDeg)));
  }
}
