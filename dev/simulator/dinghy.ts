import {
  bearingDeg,
  clamp,
  compassDeg,
  deadReckon,
  type Fix,
  type LatLon,
  metresSailed,
  SECOND_MS,
  turnDeg,
  twaDeg,
} from "@tackwake/sailing";
import { seededRandom } from "./random";

export interface Breeze {
  dirDeg: number;
  speedKn: number;
}

export interface Pose extends LatLon {
  headingDeg: number;
  speedKn: number;
}

const CLOSE_HAULED_DEG = 44;
const DEEPEST_DEG = 145;
const TURN_DEG_PER_S = 12;
/** Boat speed as a share of the wind's, at every 15° of true wind angle. */
const POLAR = [0, 0.05, 0.25, 0.53, 0.66, 0.8, 0.98, 1.15, 1.12, 0.95, 0.78, 0.55, 0.45];

function polarShare(offWindDeg: number): number {
  const at = Math.min(offWindDeg / 15, POLAR.length - 1.001);
  const below = POLAR[Math.floor(at)]!;
  return below + (POLAR[Math.ceil(at)]! - below) * (at % 1);
}

/** The breeze with its shifts and gusts, the same for every boat at one time. */
function windAt(breeze: Breeze, t: number): Breeze {
  const wave = (periodS: number): number => Math.sin((2 * Math.PI * t) / (periodS * SECOND_MS));
  return {
    dirDeg: breeze.dirDeg + 9 * wave(170) + 2 * wave(47),
    speedKn: breeze.speedKn * (1 + 0.14 * wave(71) + 0.08 * wave(29)),
  };
}

/** A boat and her helm, who tacks and gybes to get where she is sent. */
export class Dinghy {
  private readonly random: () => number;
  private side = 1;
  private boardLeftS = 70;
  /** The receiver's error, which wanders rather than jumps. */
  private error = { eastM: 0, northM: 0 };

  constructor(
    public pose: Pose,
    seed: number,
    private readonly pace = 1,
  ) {
    this.random = seededRandom(seed);
    if (seed % 2 === 0) this.side = -1;
  }

  /** One second of sailing, and the fix at its end. `throttle` below 1 eases the sheets. */
  sailTowards(target: LatLon, breeze: Breeze, t: number, throttle = 1): Fix {
    const wind = windAt(breeze, t);
    const { pose } = this;
    const turn = clamp(
      turnDeg(pose.headingDeg, this.courseFor(target, wind)),
      -TURN_DEG_PER_S,
      TURN_DEG_PER_S,
    );
    const headingDeg = compassDeg(pose.headingDeg + turn + this.noise(1.5));
    const fullKn =
      wind.speedKn * polarShare(Math.abs(twaDeg(headingDeg, wind.dirDeg))) * this.pace * throttle;
    const speedKn = pose.speedKn * (1 - Math.abs(turn) / 250) + (fullKn - pose.speedKn) / 9;
    this.pose = { ...deadReckon(pose, headingDeg, metresSailed(speedKn, SECOND_MS)), headingDeg, speedKn };
    return this.fixAt(t);
  }

  private courseFor(target: LatLon, wind: Breeze): number {
    const directDeg = twaDeg(bearingDeg(this.pose, target), wind.dirDeg);
    const sailableDeg = clamp(Math.abs(directDeg), CLOSE_HAULED_DEG, DEEPEST_DEG);
    const laying = sailableDeg === Math.abs(directDeg);
    // She only changes tack towards the mark, which keeps her near the rhumb line.
    if ((--this.boardLeftS <= 0 || laying) && Math.sign(directDeg) === -this.side) {
      this.side = -this.side;
      this.boardLeftS = 90 + 60 * this.random();
    }
    return wind.dirDeg + this.side * sailableDeg;
  }

  private fixAt(t: number): Fix {
    const { pose, error } = this;
    this.error = {
      eastM: 0.95 * error.eastM + this.noise(0.4),
      northM: 0.95 * error.northM + this.noise(0.4),
    };
    return {
      t,
      ...deadReckon(deadReckon(pose, 90, error.eastM), 0, error.northM),
      speedKn: Math.abs(pose.speedKn + this.noise(0.1)),
      cogDeg: compassDeg(pose.headingDeg + this.noise(1)),
      accuracyM: 4 + this.noise(1),
    };
  }

  private noise(size: number): number {
    return (2 * this.random() - 1) * size;
  }
}
