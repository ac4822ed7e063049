/**
 * Long work that pauses between small steps and says how far it is, from 0 to 1.
 * The app draws between the steps; a server or a command runs them at once.
 */
export type Work<Result> = Generator<number, Result, void>;

const ITEMS_PER_STEP = 500;

export function atOnce<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

export function* stepThrough<Item>(items: readonly Item[], visit: (item: Item) => void): Work<void> {
  for (let from = 0; from < items.length; from += ITEMS_PER_STEP) {
    items.slice(from, from + ITEMS_PER_STEP).forEach((item) => visit(item));
    yield from / items.length;
  }
}

/** Runs `work` as the stretch of a larger job that lies between two shares of it. */
export function* stage<Result>(from: number, to: number, work: Work<Result>): Work<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    yield from + (to - from) * step.value;
  }
}
