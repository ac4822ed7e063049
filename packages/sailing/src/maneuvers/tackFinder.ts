import { medianDeg, twaDeg } from "../geometry/angles";
import { SECOND_MS } from "../units";
import type { WindDirection } from "../wind/windDirection";
import { SETTLED_AT_EDGE_MS, SETTLED_MS, STEERAGE_KN, type Swing } from "./maneuver";
import type { Way } from "./steadyCourse";

/** Closer than this to head-to-wind or to dead downwind, she is on neither tack. */
const HEAD_TO_WIND_DEG = 10;
const DEAD_DOWNWIND_DEG = 175;
/** After longer than this between tacks she has been drifting, not turning. */
const SLOWEST_TURN_MS = 90 * SECOND_MS;

/** Unbroken time on one tack. */
interface Board {
  side: number;
  first: Way;
  firstTwaDeg: number;
  /** When she passed through the wind onto this tack. */
  flipT: number;
  /** The last few seconds. */
  ways: Way[];
  /** The swing that began it, until her new course is free of the turn's tail. */
  begunBy?: Swing;
}

/** Finds tacks and gybes: changes of tack with the boat settled on both sides. */
export class TackFinder {
  readonly swings: Swing[] = [];
  private board: Board | null = null;
  private settled: Board | null = null;
  /** Her last moment on the settled tack, which a wobble may put after that board's end. */
  private leftT = 0;
  private leftTwaDeg = 0;
  private startT: number | undefined;
  private lastT = 0;
  private lastTwaDeg = 0;
  private flipT = 0;

  constructor(private readonly windAt: WindDirection) {}

  push(way: Way): void {
    this.startT ??= way.t;
    if (way.afterGap) this.board = this.settled = null;

    const twa = twaDeg(way.courseDeg, this.windAt(way.t));
    if (twa < 0 !== this.lastTwaDeg < 0) this.flipT = (this.lastT + way.t) / 2;
    this.lastT = way.t;
    this.lastTwaDeg = twa;

    const side = sideOf(twa, way.speedKn);
    if (side !== this.board?.side) {
      this.board = side === 0 ? null : { side, first: way, firstTwaDeg: twa, flipT: this.flipT, ways: [] };
    }
    if (!this.board) return;

    const { ways, first } = this.board;
    ways.push(way);
    while (way.t - ways[0]!.t > 1.5 * SETTLED_MS) ways.shift();
    this.settleAfter(first.t === this.startT ? SETTLED_AT_EDGE_MS : SETTLED_MS);
    if (this.board.begunBy && way.t - first.t >= 2 * SETTLED_MS) {
      this.board.begunBy.afterDeg = courseOf(this.board);
      this.board.begunBy = undefined;
    }
    if (side === this.settled?.side) {
      this.leftT = way.t;
      this.leftTwaDeg = twa;
    }
  }

  finish(): void {
    this.settleAfter(SETTLED_AT_EDGE_MS);
  }

  private settleAfter(heldMs: number): void {
    const { board, settled } = this;
    if (!board || board === settled || this.lastT - board.first.t < heldMs) return;
    this.settled = board;
    if (!settled || settled.side === board.side) return;
    if (board.first.t - settled.ways.at(-1)!.t > SLOWEST_TURN_MS) return;

    board.begunBy = {
      // The shorter way round: a boat that stalls in a tack and drifts astern has not gybed.
      type: Math.abs(this.leftTwaDeg) + Math.abs(board.firstTwaDeg) < 180 ? "tack" : "gybe",
      t: Math.round(board.flipT),
      fromT: this.leftT,
      toT: board.first.t,
      beforeDeg: courseOf(settled),
      afterDeg: courseOf(board),
    };
    this.swings.push(board.begunBy);
  }
}

function sideOf(twa: number, speedKn: number): number {
  const offWindDeg = Math.abs(twa);
  const onATack = speedKn >= STEERAGE_KN && offWindDeg > HEAD_TO_WIND_DEG && offWindDeg < DEAD_DOWNWIND_DEG;
  return onATack ? Math.sign(twa) : 0;
}

function courseOf(board: Board): number {
  return medianDeg(board.ways.map((way) => way.courseDeg));
}
