export const COUNTDOWN_LENGTHS_S = [300, 360, 600] as const;
export type CountdownLengthS = (typeof COUNTDOWN_LENGTHS_S)[number];

/** Alternating vibration and pause durations in milliseconds, starting with a vibration. */
export const HAPTIC_PATTERNS = {
  minute: [450, 250, 450],
  halfMinute: [150, 350, 150, 350, 150],
  second: [120],
  gun: [2500],
  adjustment: [80, 120, 80],
} as const satisfies Record<string, readonly number[]>;

export type HapticKind = keyof typeof HAPTIC_PATTERNS;

export interface Cue {
  remainingS: number;
  /** German. Empty at the gun, where the horn plays instead. */
  words: string;
  haptic: HapticKind;
}

const NUMBER_WORDS = ["Zehn", "Neun", "Acht", "Sieben", "Sechs", "Fünf", "Vier", "Drei", "Zwei", "Eins"];

const MINUTE_CUES = NUMBER_WORDS.map((word, index): Cue => {
  const minutes = NUMBER_WORDS.length - index;
  const words = minutes === 1 ? "Eine Minute" : `${word} Minuten`;
  return { remainingS: minutes * 60, words, haptic: "minute" };
});

const SECOND_CUES = NUMBER_WORDS.map((words, index): Cue => ({
  remainingS: NUMBER_WORDS.length - index,
  words,
  haptic: "second",
}));

/** In descending `remainingS`. `npm run assets` generates the watches' copies from this table. */
export const CUES: readonly Cue[] = [
  ...MINUTE_CUES,
  { remainingS: 30, words: "Dreißig Sekunden", haptic: "halfMinute" },
  ...SECOND_CUES,
  { remainingS: 0, words: "", haptic: "gun" },
];

/** Announces an arbitrary remaining time: "Vier Minuten", "Drei Minuten 20" or "45 Sekunden". */
export function createAdjustmentCue(remainingS: number): Cue {
  const seconds = remainingS % 60;
  const minuteCue = MINUTE_CUES.find((cue) => cue.remainingS === remainingS - seconds);
  if (!minuteCue) {
    return {
      remainingS,
      words: seconds === 1 ? "Eine Sekunde" : `${seconds} Sekunden`,
      haptic: "adjustment",
    };
  }
  const words = seconds === 0 ? minuteCue.words : `${minuteCue.words} ${seconds}`;
  return { remainingS, words, haptic: "adjustment" };
}
