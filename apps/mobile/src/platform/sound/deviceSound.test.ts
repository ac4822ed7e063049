import { beforeEach, expect, test, vi } from "vitest";
import { createDeviceSound } from "./deviceSound";

const calls = vi.hoisted(() => []);

vi.mock("./haptics", () => ({ playHaptic: vi.fn() }));
vi.mock("expo-speech", () => ({
  stop: async () => calls.push(["stop"]),
  speak: (...parameters) => calls.push(["speak", ...parameters]),
}));
vi.mock("expo-audio", () => ({
  setAudioModeAsync: async (mode) => calls.push(["setAudioMode", mode]),
  createAudioPlayer: (source) => ({
    addListener() {},
    play: () => calls.push(["play", source.split("/").at(-1)]),
  }),
}));

beforeEach(() => void calls.splice(0));

test("a session enables silent-mode and background audio, then starts the looped player", async () => {
  await createDeviceSound().startSession(() => undefined);
  expect(calls).toEqual([
    [
      "setAudioMode",
      { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: "mixWithOthers" },
    ],
    ["play", "silence.wav"],
  ]);
});

test("speech cuts off the previous utterance instead of queueing", async () => {
  createDeviceSound().speakGerman("Neun");
  await vi.waitFor(() => expect(calls).toEqual([["stop"], ["speak", "Neun", { language: "de" }]]));
});
