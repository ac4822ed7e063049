import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import type { Work } from "@tackwake/sailing";

/** Runs `work` one step per event-loop turn, so that a long track does not delay live positions. */
export async function runInSlices<Result>(work: Work<Result>): Promise<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    await yieldToEventLoop();
  }
}
