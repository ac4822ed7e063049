import type { Work } from "@tackwake/sailing";
import type { Device } from "./device/device";

/** Longer than a frame, because each pause costs one on a phone, and short enough to feel instant. */
const BUSY_MS = 30;

export class Cancelled extends Error {}

export interface Watching {
  onProgress?(share: number): void;
  signal?: AbortSignal;
}

export function report({ onProgress, signal }: Watching, share: number): void {
  if (signal?.aborted) throw new Cancelled();
  onProgress?.(share);
}

/** Runs long work without freezing the screen. */
export async function pace<Result>(
  device: Device,
  work: Work<Result>,
  watching: Watching = {},
): Promise<Result> {
  let pauseAt = performance.now() + BUSY_MS;
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    // In the background there is nothing to draw, and timers may not fire.
    if (performance.now() < pauseAt || !device.state.getState().inFront) continue;
    report(watching, step.value);
    await new Promise((resume) => setTimeout(resume, 0));
    pauseAt = performance.now() + BUSY_MS;
  }
}
