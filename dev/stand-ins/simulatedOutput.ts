import type { NotificationService } from "@tackwake/mobile/src/platform/notifications/notificationService";
import type { SoundService } from "@tackwake/mobile/src/platform/sound/soundService";
import type { World } from "../simulator/world";

export const MAX_LOG_LENGTH = 40;

/** Logs each word and sound for the panel, and also plays it. */
export function createLoggingSound({ observed, controls }: World, real: SoundService): SoundService {
  function logOutput(line: string): void {
    observed.setState(({ soundLog }) => ({ soundLog: [...soundLog, line].slice(-MAX_LOG_LENGTH) }));
  }
  return {
    ...real,
    playSound(name) {
      logOutput(`[${name}]`);
      real.playSound(name);
    },
    speakGerman(words) {
      logOutput(words);
      real.speakGerman(words);
    },
    hasGermanVoice: async () => controls.getState().hasGermanVoice,
  };
}

export function createPanelNotifications({ observed }: World): NotificationService {
  return {
    requestPermission: async () => undefined,
    showNotification: async ({ title }) => observed.setState({ notificationTitle: title }),
    dismissNotification: async () => observed.setState({ notificationTitle: null }),
  };
}
