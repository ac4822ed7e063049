/** At real time `realT` the clock read `shownT`, and it has run at `rate` since. */
export interface ClockSetting {
  realT: number;
  shownT: number;
  rate: number;
}

export const REAL_TIME: ClockSetting = { realT: 0, shownT: 0, rate: 1 };

export function timeOn({ realT, shownT, rate }: ClockSetting): number {
  return Math.round(shownT + (Date.now() - realT) * rate);
}

export function adjusted(setting: ClockSetting, { rate = setting.rate, skipMs = 0 }): ClockSetting {
  return { realT: Date.now(), shownT: timeOn(setting) + skipMs, rate };
}
