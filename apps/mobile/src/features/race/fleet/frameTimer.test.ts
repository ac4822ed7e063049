import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { startFrameTimer } from "./frameTimer";

let blockedMs;

beforeEach(() => {
  blockedMs = 0;
  vi.useFakeTimers();
  vi.spyOn(performance, "now").mockImplementation(() => Date.now() + blockedMs);
});

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

/** Fires one frame for each lateness, and returns the delays that they were scheduled with. */
function runFrames(...latenessesMs) {
  return latenessesMs.map((latenessMs) => {
    const startMs = Date.now();
    blockedMs += latenessMs;
    vi.advanceTimersToNextTimer();
    return Date.now() - startMs;
  });
}

test("ordinary timer jitter keeps the interval", () => {
  startFrameTimer(200, vi.fn());
  expect(runFrames(0, 17, 34, 0)).toEqual([200, 200, 200, 200]);
});

test("late frames double the interval, up to two seconds", () => {
  startFrameTimer(200, vi.fn());
  expect(runFrames(90, 90, 90, 90, 90, 90)).toEqual([200, 400, 800, 1600, 2000, 2000]);
});

test("the interval recovers when frames are on time again", () => {
  startFrameTimer(200, vi.fn());
  expect(runFrames(90, 0, 0, 0, 0, 0)).toEqual([200, 400, 320, 256, 205, 200]);
});

test("a frame gets the elapsed time, with a suspension counted as two seconds", () => {
  const onFrame = vi.fn();
  startFrameTimer(100, onFrame);
  runFrames(15, 60_000);
  expect(onFrame.mock.calls).toEqual([[115], [2000]]);
});

test("a timer stopped during a frame does not fire again", () => {
  const onFrame = vi.fn(() => stopTimer());
  const stopTimer = startFrameTimer(200, onFrame);
  vi.advanceTimersByTime(5000);
  expect(onFrame).toHaveBeenCalledTimes(1);
});
