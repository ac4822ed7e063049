import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import * as Speech from "expo-speech";
import alert from "../../../assets/sounds/alert.wav";
import confirm from "../../../assets/sounds/confirm.wav";
import horn from "../../../assets/sounds/horn.wav";
import silence from "../../../assets/sounds/silence.wav";
import { playHaptic } from "./haptics";
import type { SoundName, SoundService } from "./soundService";

const TICK_INTERVAL_MS = 100;
/** A browser without voices never answers. */
const VOICE_QUERY_TIMEOUT_MS = 3000;

type Players = Record<SoundName | "silence", AudioPlayer>;

function createPlayers(onTick: () => void): Players {
  const options = { keepAudioSessionActive: true };
  // Looped silence keeps the audio session open, without which iOS mutes speech. Its status events are the ticks.
  const silencePlayer = createAudioPlayer(silence, { ...options, updateInterval: TICK_INTERVAL_MS });
  silencePlayer.loop = true;
  silencePlayer.addListener("playbackStatusUpdate", onTick);
  return {
    silence: silencePlayer,
    horn: createAudioPlayer(horn, options),
    confirm: createAudioPlayer(confirm, options),
    alert: createAudioPlayer(alert, options),
  };
}

async function hasGermanVoice(): Promise<boolean> {
  const timeout = new Promise<[]>((resolve) => setTimeout(() => resolve([]), VOICE_QUERY_TIMEOUT_MS));
  const voices = await Promise.race([Speech.getAvailableVoicesAsync().catch(() => []), timeout]);
  return voices.some(({ language }) => /^deu?([-_]|$)/i.test(language));
}

async function speakGerman(words: string): Promise<void> {
  // Utterances queue otherwise. Android reads the whole tag as a language code, so "de-DE" would fail there.
  await Speech.stop();
  Speech.speak(words, { language: "de" });
}

async function playFromStart(player: AudioPlayer): Promise<void> {
  if (player.currentTime > 0) await player.seekTo(0, 0, 0);
  player.play();
}

export function createDeviceSound(): SoundService {
  let players: Players | null = null;
  let tickListener: (() => void) | null = null;
  return {
    async startSession(onTick) {
      // Omitted fields are reset, and the native default for silent mode is false.
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: "mixWithOthers",
      });
      tickListener = onTick;
      players ??= createPlayers(() => tickListener?.());
      players.silence.play();
    },

    resumeSession() {
      if (tickListener && players && !players.silence.playing) players.silence.play();
    },

    stopSession() {
      tickListener = null;
      players?.silence.pause();
    },

    // A sound that fails must not stop the countdown, whose haptic still plays.
    playSound(name) {
      if (players) playFromStart(players[name]).catch(() => undefined);
    },
    speakGerman: (words) => void speakGerman(words).catch(() => undefined),
    hasGermanVoice,
    playHaptic,
  };
}
