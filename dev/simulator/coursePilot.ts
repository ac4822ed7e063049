import {
  bearingDeg,
  clamp,
  compassDeg,
  type CourseGeometry,
  createStartLine,
  deadReckon,
  distanceM,
  type Fix,
  getWaypoints,
  interpolatePosition,
  isGate,
  type LatLon,
  metresSailed,
  SECOND_MS,
  turnDeg,
  twaDeg,
} from "@tackwake/sailing";
import { type Breeze, Dinghy, type Pose } from "./dinghy";
import { seededRandom } from "./random";
import { everySecond, type Route } from "./routes";

const MARK_CLEARANCE_M = 14;
/** A wide approach lets a boat that is headed on the layline still pass outside the mark. */
const APPROACH_CLEARANCE_M = 28;
const LINE_RUN_M = 40;
const ARRIVAL_RADIUS_M = 9;
/** Within this distance of a target the boat slows down, and moves on once she stops getting closer. */
const MANOEUVRE_RADIUS_M = 30;
const HOLD_DISTANCE_M = 70;
const LINE_UP_MS = 120 * SECOND_MS;
const FINAL_APPROACH_MS = 40 * SECOND_MS;
/** From further away the boat is moved to the start area, instead of sailing there. */
const MAX_SAIL_TO_START_M = 1500;

export interface PilotOptions {
  seed: number;
  /** Boat speed as a factor of the polar. */
  speedFactor?: number;
  /** Crosses the line this long before the gun. */
  earlyStartMs?: number;
  skipsMarks?: boolean;
}

/** The direction across the line from `endA` to `endB` that is nearer to `travelDeg`. */
function getCrossingDeg(endA: LatLon, endB: LatLon, travelDeg: number): number {
  const normalDeg = bearingDeg(endA, endB) + 90;
  return Math.abs(turnDeg(normalDeg, travelDeg)) < 90 ? normalDeg : normalDeg + 180;
}

/** The points to steer for, from the first mark to beyond the finish. */
function planTargets(course: CourseGeometry, skipsMarks: boolean): LatLon[] {
  const waypoints = getWaypoints(course);
  const getLegDeg = (index: number): number => bearingDeg(waypoints[index]!, waypoints[index + 1]!);
  function planCrossing(endA: LatLon, endB: LatLon, legIndex: number): LatLon[] {
    const crossingDeg = getCrossingDeg(endA, endB, getLegDeg(legIndex));
    return [-LINE_RUN_M, 0, LINE_RUN_M].map((runM) =>
      deadReckon(waypoints[legIndex + 1]!, crossingDeg, runM),
    );
  }

  const markTargets = course.marks.flatMap((mark, index) => {
    if (isGate(mark)) return planCrossing(...mark.gate, index);
    const side = mark.rounding === "port" ? 1 : -1;
    const sweepDeg = compassDeg(side * (getLegDeg(index) - getLegDeg(index + 1)));
    const getTarget = (sweepFraction: number, clearanceM: number): LatLon =>
      deadReckon(mark, getLegDeg(index) + side * (90 - sweepFraction * sweepDeg), clearanceM);
    if (sweepDeg > 270) return [getTarget(0, MARK_CLEARANCE_M)];
    return [
      getTarget(0, APPROACH_CLEARANCE_M),
      getTarget(0.5, MARK_CLEARANCE_M),
      getTarget(1, MARK_CLEARANCE_M),
    ];
  });
  const shortcut = interpolatePosition(waypoints[0]!, waypoints[1]!, 0.3);
  return [
    ...(skipsMarks ? [shortcut] : markTargets),
    ...planCrossing(course.finishA, course.finishB, course.marks.length),
  ];
}

/** Steers a dinghy through a timed start and round a course. */
export class CoursePilot implements Route {
  private readonly boat: Dinghy;
  private readonly linePoint: LatLon;
  private readonly approachDeg: number;
  private readonly holdPoint: LatLon;
  private gunT: number | null = null;
  private isWaitingToStart = false;
  private targets: LatLon[] = [];
  private closestM = Infinity;

  constructor(
    private readonly course: CourseGeometry,
    private readonly getBreeze: () => Breeze,
    private readonly options: PilotOptions,
    currentPose?: Pose,
  ) {
    const { startA, startB } = course;
    const [start, firstTarget] = getWaypoints(course);
    const crossingDeg = getCrossingDeg(startA, startB, bearingDeg(start!, firstTarget!));
    const isUpwindStart = Math.abs(twaDeg(crossingDeg, getBreeze().dirDeg)) < 30;
    this.approachDeg = isUpwindStart ? getBreeze().dirDeg - 50 : crossingDeg;
    this.linePoint = interpolatePosition(startA, startB, 0.2 + 0.6 * seededRandom(options.seed)());
    this.holdPoint = deadReckon(this.linePoint, this.approachDeg, -HOLD_DISTANCE_M);
    const isNearStart = currentPose && distanceM(currentPose, this.holdPoint) < MAX_SAIL_TO_START_M;
    const pose = isNearStart ? currentPose : { ...this.holdPoint, headingDeg: this.approachDeg, speedKn: 3 };
    this.boat = new Dinghy(pose, options.seed, options.speedFactor);
  }

  get pose(): Pose {
    return this.boat.pose;
  }

  /** Null keeps the boat behind the line. */
  setGun(gunT: number | null): void {
    if (gunT === this.gunT) return;
    this.gunT = gunT;
    this.isWaitingToStart = gunT !== null;
    this.targets = [];
  }

  startSoloRun(): void {
    this.targets = [this.holdPoint, this.linePoint, ...this.planRun()];
  }

  fixesBetween(fromT: number, toT: number): Fix[] {
    return everySecond(fromT, toT).map((t) => {
      const remainingMs = this.isWaitingToStart
        ? this.gunT! - (this.options.earlyStartMs ?? 0) - t
        : Infinity;
      const { target, throttle } =
        remainingMs < LINE_UP_MS ? this.steerForStart(remainingMs) : this.steerForTarget();
      return this.boat.sailTowards(target, this.getBreeze(), t, throttle);
    });
  }

  private planRun(): LatLon[] {
    return [
      deadReckon(this.linePoint, this.approachDeg, LINE_RUN_M),
      ...planTargets(this.course, this.options.skipsMarks ?? false),
    ];
  }

  private steerForStart(remainingMs: number): { target: LatLon; throttle: number } {
    const { pose } = this.boat;
    if (remainingMs > FINAL_APPROACH_MS) {
      return { target: this.holdPoint, throttle: clamp((distanceM(pose, this.holdPoint) - 15) / 120, 0, 1) };
    }
    if (createStartLine(this.course).getDistanceAheadM(pose) > 0) {
      this.isWaitingToStart = false;
      this.targets = this.planRun();
    }
    const isEarly = metresSailed(pose.speedKn, remainingMs) > distanceM(pose, this.linePoint) - 5;
    return {
      target: deadReckon(this.linePoint, this.approachDeg, LINE_RUN_M / 4),
      throttle: isEarly ? 0 : 1,
    };
  }

  private steerForTarget(): { target: LatLon; throttle: number } {
    if (this.targets.length === 0) {
      // Before the start and after the finish she reaches up and down behind the line.
      const lineDeg = bearingDeg(this.course.startA, this.course.startB);
      const centre = deadReckon(this.holdPoint, this.approachDeg, -HOLD_DISTANCE_M);
      this.targets = [-HOLD_DISTANCE_M, HOLD_DISTANCE_M].map((runM) => deadReckon(centre, lineDeg, runM));
    }
    const target = this.targets[0]!;
    const rangeM = distanceM(this.boat.pose, target);
    const hasPassed = this.closestM < MANOEUVRE_RADIUS_M && rangeM > this.closestM + 2;
    this.closestM = Math.min(this.closestM, rangeM);
    if (rangeM < ARRIVAL_RADIUS_M || hasPassed) {
      this.targets.shift();
      this.closestM = Infinity;
    }
    const isTooFastToTurn = rangeM < 2 * MANOEUVRE_RADIUS_M && this.boat.pose.speedKn > 6;
    return { target, throttle: isTooFastToTurn ? 0.3 : 1 };
  }
}
