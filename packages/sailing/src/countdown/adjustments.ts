import { MINUTE_MS, SECOND_MS } from "../units";

/** At or below this remaining time, rounding to the nearest minute could fire the gun. */
const SYNC_CUTOFF_MS = 30 * SECOND_MS;
const UNDO_WINDOW_MS = 10 * SECOND_MS;
const MIN_REMAINING_AFTER_ADJUSTMENT_MS = 5 * SECOND_MS;

export const COUNTDOWN_ACTIONS = ["sync", "minusMinute", "undo", "cancel"] as const;
export type CountdownAction = (typeof COUNTDOWN_ACTIONS)[number];

/** A "locked" countdown runs to a race's shared gun and accepts no action. */
export const COUNTDOWN_STATUSES = ["running", "locked", "cancelled"] as const;

/** Every `…AtMs` is measured from the moment of arming, so it means the same on phone and watch. */
export interface Schedule {
  status: (typeof COUNTDOWN_STATUSES)[number];
  gunAtMs: number;
  /** The value that "undo" restores, until `undoExpiresAtMs`. Both are 0 when there is nothing to undo. */
  undoGunAtMs: number;
  undoExpiresAtMs: number;
}

/** Returns the schedule after `action` at time `atMs`, or null if the action is not allowed then. */
export function applyAction(schedule: Schedule, action: CountdownAction, atMs: number): Schedule | null {
  const remainingMs = schedule.gunAtMs - atMs;
  if (schedule.status !== "running" || remainingMs <= 0) return null;
  switch (action) {
    case "cancel":
      return { ...schedule, status: "cancelled" };
    case "minusMinute":
      return moveGun(schedule, schedule.gunAtMs - MINUTE_MS, atMs);
    case "sync":
      if (remainingMs <= SYNC_CUTOFF_MS) return null;
      return moveGun(schedule, atMs + Math.round(remainingMs / MINUTE_MS) * MINUTE_MS, atMs);
    case "undo": {
      if (atMs >= schedule.undoExpiresAtMs) return null;
      const restored = moveGun(schedule, schedule.undoGunAtMs, atMs);
      return restored && { ...restored, undoGunAtMs: 0, undoExpiresAtMs: 0 };
    }
  }
}

function moveGun(schedule: Schedule, gunAtMs: number, atMs: number): Schedule | null {
  if (gunAtMs - atMs < MIN_REMAINING_AFTER_ADJUSTMENT_MS) return null;
  // Spray taps repeatedly, so undo restores the gun from before the first of consecutive adjustments.
  const undoGunAtMs = atMs < schedule.undoExpiresAtMs ? schedule.undoGunAtMs : schedule.gunAtMs;
  return { status: schedule.status, gunAtMs, undoGunAtMs, undoExpiresAtMs: atMs + UNDO_WINDOW_MS };
}
