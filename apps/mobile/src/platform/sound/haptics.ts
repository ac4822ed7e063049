import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { AppState, Platform, Vibration } from "react-native";

/** iOS vibrates for this fixed duration only. */
const IOS_VIBRATION_MS = 400;

function playIosPulse(durationMs: number): void {
  // The haptic engine gives crisp short pulses, but only in the foreground.
  if (durationMs < IOS_VIBRATION_MS && AppState.currentState === "active") {
    impactAsync(ImpactFeedbackStyle.Heavy).catch(() => undefined);
    return;
  }
  const repeatCount = Math.max(1, Math.round(durationMs / IOS_VIBRATION_MS));
  for (let index = 0; index < repeatCount; index++)
    setTimeout(() => Vibration.vibrate(), index * IOS_VIBRATION_MS);
}

export function playHaptic(patternMs: readonly number[]): void {
  // Android plays the pattern natively, because JS timers stop in the background. It begins with a pause there.
  if (Platform.OS === "android") return Vibration.vibrate([0, ...patternMs]);
  if (Platform.OS === "web") return Vibration.vibrate([...patternMs]);
  let delayMs = 0;
  patternMs.forEach((durationMs, index) => {
    if (index % 2 === 0) setTimeout(() => playIosPulse(durationMs), delayMs);
    delayMs += durationMs;
  });
}
