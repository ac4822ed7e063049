import { clamp } from "@tackwake/sailing";
import wavefile from "wavefile";

const SAMPLE_RATE_HZ = 16_000;
const FADE_S = 0.015;

/** An empty `frequenciesHz` is a pause. */
interface Note {
  frequenciesHz: number[];
  durationS: number;
}

/** Adds `harmonicCount` harmonics to each frequency, because a phone speaker barely reproduces low tones. */
function synthesizeNote({ frequenciesHz, durationS }: Note, harmonicCount: number): number[] {
  return Array.from({ length: durationS * SAMPLE_RATE_HZ }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    let amplitude = 0;
    for (const frequencyHz of frequenciesHz) {
      for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
        amplitude += Math.sin(2 * Math.PI * frequencyHz * harmonic * timeS) / harmonic;
      }
    }
    const envelope = clamp(Math.min(timeS, durationS - timeS) / FADE_S, 0, 1);
    return Math.round(Math.tanh(1.5 * amplitude) * envelope * 32_000);
  });
}

function encodeWav(notes: Note[], harmonicCount: number): Uint8Array {
  const wav = new wavefile.WaveFile();
  const samples = notes.flatMap((note) => synthesizeNote(note, harmonicCount));
  wav.fromScratch(1, SAMPLE_RATE_HZ, "16", samples);
  return wav.toBuffer();
}

const HORN = encodeWav([{ frequenciesHz: [415, 523], durationS: 2 }], 10);
const LOW_NOTE = { frequenciesHz: [311], durationS: 0.3 };
const PAUSE = { frequenciesHz: [], durationS: 0.1 };
const RISING_NOTES = [880, 1109, 1319].map((frequencyHz) => ({
  frequenciesHz: [frequencyHz],
  durationS: 0.15,
}));

/** WAV bytes by path from the repository root. */
export const SOUND_FILES: Record<string, Uint8Array> = {
  "apps/mobile/assets/sounds/horn.wav": HORN,
  "apps/mobile/assets/sounds/confirm.wav": encodeWav(RISING_NOTES, 2),
  "apps/mobile/assets/sounds/alert.wav": encodeWav([LOW_NOTE, PAUSE, LOW_NOTE, PAUSE, LOW_NOTE], 8),
  "apps/mobile/assets/sounds/silence.wav": encodeWav([{ frequenciesHz: [], durationS: 10 }], 1),
  "apps/mobile/targets/watch/horn.wav": HORN,
  "apps/wearos/app/src/main/res/raw/horn.wav": HORN,
};
