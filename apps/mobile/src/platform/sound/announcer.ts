import { createQueue } from "../queue";
import type { SoundName, SoundService } from "./soundService";

export interface Announcement {
  hapticPatternMs?: readonly number[];
  sound?: SoundName;
  words?: string;
}

export const CONFIRMATION = { sound: "confirm", hapticPatternMs: [600] } satisfies Announcement;
export const ALERT = {
  sound: "alert",
  hapticPatternMs: [400, 150, 400, 150, 400, 150, 400],
} satisfies Announcement;

type AudioConsumer = "countdown" | "course" | "race";

/** Plays announcements, and keeps the audio session open while any feature needs it. */
export class Announcer {
  private readonly consumers = new Set<AudioConsumer>();
  private readonly enqueue = createQueue();
  private isSessionOpen = false;

  constructor(
    private readonly sound: SoundService,
    private readonly isMuted: () => boolean,
    private readonly onTick: () => void,
  ) {}

  setDemand(consumer: AudioConsumer, isRequired: boolean): Promise<void> {
    if (isRequired) this.consumers.add(consumer);
    else this.consumers.delete(consumer);
    return this.updateSession();
  }

  /** Also retries a session that failed to start or was interrupted. */
  updateSession(): Promise<void> {
    return this.enqueue(async () => {
      const isRequired = this.consumers.size > 0;
      if (isRequired && this.isSessionOpen) this.sound.resumeSession();
      else if (isRequired) await this.sound.startSession(this.onTick);
      else if (this.isSessionOpen) this.sound.stopSession();
      this.isSessionOpen = isRequired;
    }).catch(() => undefined);
  }

  playAnnouncement({ hapticPatternMs, sound, words }: Announcement): void {
    if (hapticPatternMs) this.sound.playHaptic(hapticPatternMs);
    if (this.isMuted()) return;
    if (sound) this.sound.playSound(sound);
    if (words) this.sound.speakGerman(words);
  }
}
