import { clamp } from "@tackwake/sailing";

/** A timer that fires later than this was waiting for a busy thread. */
const MAX_LATENESS_MS = 50;
const MAX_INTERVAL_MS = 2000;
const BACKOFF_FACTOR = 2;
const RECOVERY_FACTOR = 0.8;

/**
 * Calls `onFrame` every `intervalMs`, and less often while the device cannot keep up. Drawing shares
 * its thread with storing and sending fixes, which must not fall behind. Returns a function that stops it.
 */
export function startFrameTimer(intervalMs: number, onFrame: (elapsedMs: number) => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleFrame(delayMs: number): void {
    const scheduledMs = performance.now();
    timer = setTimeout(() => {
      const elapsedMs = performance.now() - scheduledMs;
      const factor = elapsedMs - delayMs > MAX_LATENESS_MS ? BACKOFF_FACTOR : RECOVERY_FACTOR;
      scheduleFrame(clamp(Math.round(delayMs * factor), intervalMs, MAX_INTERVAL_MS));
      // The cap keeps a replay from skipping the time that the app was suspended.
      onFrame(Math.min(elapsedMs, MAX_INTERVAL_MS));
    }, delayMs);
  }

  scheduleFrame(intervalMs);
  return () => clearTimeout(timer);
}
