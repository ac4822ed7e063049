import { distanceM } from "../geometry/earth";
import { knots } from "../units";
import { FASTEST_BOAT_KN, type Fix, GAP_MS, isUsable } from "./fix";

/** This many fixes must agree before a track begins. */
const OPENING_FIXES = 3;
/** This many that agree with each other overrule the last one kept. */
const OVERRULING_FIXES = 5;

/** `stepM` is null where the fix does not follow from the one before: at the start, and after a jump. */
type Keep = (fix: Fix, stepM: number | null) => void;

/** Drops inaccurate fixes, repeats and jumps, without ever locking onto a bad fix. */
export class FixFilter {
  private last: Fix | undefined;
  private newestT = -Infinity;
  /** The first fixes are held back, because the very first may be the wrong one. */
  private opening: Fix[] | null = [];
  /** The latest fixes, while they agree with each other but not with `last`. */
  private rivals: Fix[] = [];

  constructor(private readonly keep: Keep) {}

  push(fix: Fix): void {
    if (fix.t <= this.newestT || !isUsable(fix)) return;
    this.newestT = fix.t;

    const stepM = this.last ? distanceM(this.last, fix) : 0;
    const fromLastKn = this.last ? knots(stepM, fix.t - this.last.t) : 0;
    const rival = this.rivals.at(-1);
    const fromRivalKn = rival ? knots(distanceM(rival, fix), fix.t - rival.t) : Infinity;

    if (Math.min(fromLastKn, fromRivalKn) > FASTEST_BOAT_KN) this.rivals = [fix];
    else if (fromRivalKn < fromLastKn) this.backRivals(fix);
    else this.accept(fix, stepM);
  }

  /** Lets go of the fixes of a track too short to have begun. */
  finish(): void {
    if (this.opening) this.keepRun(this.opening);
  }

  private accept(fix: Fix, stepM: number): void {
    this.last = fix;
    this.rivals.length = 0;
    if (!this.opening) return this.keep(fix, stepM);

    this.opening.push(fix);
    if (this.opening.length < OPENING_FIXES) return;
    if (opensWithCachedFix(this.opening)) this.opening.shift();
    else this.keepRun(this.opening);
  }

  private backRivals(fix: Fix): void {
    const run = [...this.rivals, fix];
    this.rivals = run;
    if (run.length < (this.opening ? this.opening.length + 1 : OVERRULING_FIXES)) return;

    this.last = fix;
    this.rivals = [];
    if (run.length < OPENING_FIXES) this.opening = run;
    else this.keepRun(run);
  }

  private keepRun(run: Fix[]): void {
    this.opening = null;
    run.forEach((fix, index) => this.keep(fix, index === 0 ? null : distanceM(run[index - 1]!, fix)));
  }
}

/** A phone answers at once with where it last was, however long ago. Only receivers state an accuracy. */
function opensWithCachedFix([first, second, third]: Fix[]): boolean {
  return first!.accuracyM !== null && second!.t - first!.t > GAP_MS && third!.t - second!.t <= GAP_MS;
}
