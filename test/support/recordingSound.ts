import type { SoundName, SoundService } from "@tackwake/mobile/src/platform/sound/soundService";

/** Records what the sailor would hear and feel. As on iOS, nothing is audible without an audio session. */
export class RecordingSound implements SoundService {
  readonly audible: { t: number; text: string }[] = [];
  readonly haptics: (readonly number[])[] = [];
  /** The audio session's native tick. Null without a session. */
  onTick: (() => void) | null = null;

  constructor(private readonly getTime: () => number) {}

  get texts() {
    return this.audible.map(({ text }) => text);
  }

  async startSession(onTick: () => void) {
    this.onTick = onTick;
  }

  resumeSession() {}

  stopSession() {
    this.onTick = null;
  }

  playSound(name: SoundName) {
    this.speakGerman(`[${name}]`);
  }

  speakGerman(text: string) {
    if (this.onTick) this.audible.push({ t: this.getTime(), text });
  }

  async hasGermanVoice() {
    return true;
  }

  playHaptic(patternMs: readonly number[]) {
    this.haptics.push(patternMs);
  }
}
