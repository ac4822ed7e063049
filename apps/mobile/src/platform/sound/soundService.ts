export type SoundName = "horn" | "confirm" | "alert";

export interface SoundService {
  /**
   * Keeps audio working with the screen locked and in silent mode. It must be called in the foreground.
   * `onTick` fires about every 100 ms from a native clock, which runs while Android freezes JS timers.
   */
  startSession(onTick: () => void): Promise<void>;
  /** Restarts a session that a phone call or lost headphones have paused. */
  resumeSession(): void;
  stopSession(): void;
  playSound(name: SoundName): void;
  /** Cuts off any speech in progress. */
  speakGerman(words: string): void;
  hasGermanVoice(): Promise<boolean>;
  /** `patternMs` alternates vibration and pause durations, starting with a vibration. */
  playHaptic(patternMs: readonly number[]): void;
}
