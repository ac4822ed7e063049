/** Long enough for a new setting to reach the server and every browser, so that all change rate together. */
export const RATE_CHANGE_DELAY_MS = 250;

/** At real time `realT` the clock reads `shownT`. It runs at `previousRate` before that, and at `rate` after. */
export interface ClockSetting {
  realT: number;
  shownT: number;
  previousRate: number;
  rate: number;
}

export const REAL_TIME: ClockSetting = { realT: 0, shownT: 0, previousRate: 1, rate: 1 };

export function readClock({ realT, shownT, previousRate, rate }: ClockSetting, atRealT = Date.now()): number {
  return Math.round(shownT + (atRealT - realT) * (atRealT < realT ? previousRate : rate));
}

export function changeRate(setting: ClockSetting, rate: number): ClockSetting {
  const realT = Date.now() + RATE_CHANGE_DELAY_MS;
  return { realT, shownT: readClock(setting, realT), previousRate: setting.rate, rate };
}

export function skipTime(setting: ClockSetting, skipMs: number): ClockSetting {
  return { ...setting, shownT: setting.shownT + skipMs };
}
