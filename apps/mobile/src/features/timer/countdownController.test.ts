import { getRemainingMs, HAPTIC_PATTERNS } from "@tackwake/sailing";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { FIVE_MINUTE_CUES } from "../../../../../test/support/countdown";
import { NOON, sail } from "../../../../../test/support/sailing";
import { TestPhone } from "../../../../../test/support/testPhone";
import { timeToTheSecond } from "../../format/times";

const GUN_T = NOON + 300_000;
const FIXES = sail([{ s: 360, kn: 5, cog: 45 }]);

// Intervals never fire in these tests, as on Android in the background.
beforeEach(() => void vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] }));
afterEach(() => void vi.useRealTimers());

async function armPhone(phone = new TestPhone()) {
  await phone.app.recorder.recoverState();
  await phone.app.countdown.armCountdown(300);
  return phone;
}

/** Delivers the audio session's status events, which do not line up with the seconds. */
async function runAudioTicks(phone, untilT) {
  while (phone.now < untilT) {
    phone.now += 107;
    phone.sound.onTick?.();
    phone.watch.engine.handleTick(phone.watch.now);
    await Promise.resolve();
  }
  await phone.flushPendingWork();
}

const getPhoneRemainingMs = (phone) =>
  getRemainingMs(phone.app.countdown.state.getState().countdown, phone.now);
const getRecording = (phone) => phone.app.recorder.state.getState().recording;

test("with frozen timers, each cue is played once and within 250 ms", async () => {
  const phone = await armPhone();
  await phone.setInFront(false);
  await runAudioTicks(phone, GUN_T + 5000);
  expect(phone.sound.texts).toEqual(FIVE_MINUTE_CUES.map(([, text]) => text));
  const delaysMs = phone.sound.audible.map(({ t }, index) => t - NOON - FIVE_MINUTE_CUES[index][0] * 1000);
  expect(delaysMs.filter((delayMs) => delayMs < 0 || delayMs > 250)).toEqual([]);
});

test("a phone that is locked before the gun records from the gun", async () => {
  const phone = await armPhone();
  await phone.setInFront(false);
  await phone.deliverFixes(FIXES);
  expect(phone.gpsModes.at(-1)).toBe("background");
  expect((await phone.stopAndSave()).trip).toMatchObject({ startedAt: GUN_T, durationS: 60 });
});

test("after 200 s without a tick it reads 1:40", async () => {
  const phone = await armPhone();
  phone.now += 200_000;
  expect(getPhoneRemainingMs(phone)).toBe(100_000);
});

test("a gun that is noticed a minute late still starts the trip at the gun", async () => {
  const phone = await armPhone();
  await phone.deliverFixes(FIXES, FIXES.length);
  expect((await phone.stopAndSave()).trip).toMatchObject({ startedAt: GUN_T, durationS: 60 });
});

test("a relaunch in the background leaves GPS running and records at the gun", async () => {
  const phone = await armPhone();
  phone.gpsModes = [];
  phone.launchApp({ inFront: false });
  await phone.deliverFixes(FIXES.slice(100), 5);
  expect(phone.gpsModes).toEqual([]);
  expect(getRecording(phone).startedAt).toBe(GUN_T);
});

test("a relaunch resumes the announcements", async () => {
  const phone = await armPhone();
  phone.now += 200_000;
  await phone.launchApp().recorder.recoverState();
  await phone.flushPendingWork();
  await runAudioTicks(phone, NOON + 280_000);
  expect(phone.sound.texts).toEqual(["Eine Minute", "Dreißig Sekunden"]);
});

test("a countdown during a recording leaves that trip running", async () => {
  const phone = new TestPhone();
  await phone.app.recorder.startRecording();
  const before = getRecording(phone);
  await runAudioTicks(await armPhone(phone), GUN_T);
  expect(getRecording(phone)).toEqual(before);
});

test("the notification follows a sync", async () => {
  const phone = await armPhone();
  phone.now += 40_000;
  phone.app.countdown.performAction("sync");
  await phone.flushPendingWork();
  expect(phone.notification).toBe(`Gun at ${timeToTheSecond(NOON + 280_000)}`);
});

test("cancelling releases GPS, audio and the notification", async () => {
  const phone = await armPhone();
  phone.app.countdown.performAction("cancel");
  await phone.flushPendingWork();
  expect([phone.gpsModes.at(-1), phone.sound.onTick, phone.notification]).toEqual(["off", null, null]);
});

test("a muted phone only buzzes", async () => {
  const phone = new TestPhone();
  await phone.flushPendingWork();
  phone.app.preferences.setState({ isMuted: true });
  await armPhone(phone);
  expect([phone.sound.texts, phone.sound.haptics]).toEqual([[], [HAPTIC_PATTERNS.minute]]);
});

describe("with a watch", () => {
  test("the watch's Sync moves the phone's gun", async () => {
    const phone = await armPhone();
    await runAudioTicks(phone, NOON + 40_000);
    phone.watch.engine.performAction("sync", phone.watch.now);
    await phone.flushPendingWork();
    expect(getPhoneRemainingMs(phone)).toBe(240_000);
  });

  test("the phone mirrors the watch's countdown without speaking or recording", async () => {
    const phone = new TestPhone();
    phone.watch.engine.armCountdown("watch", 300, phone.watch.now);
    await phone.flushPendingWork();
    await runAudioTicks(phone, GUN_T + 1000);
    expect(phone.sound.haptics.at(-1)).toEqual(HAPTIC_PATTERNS.gun);
    expect([phone.sound.texts, getRecording(phone)]).toEqual([[], null]);
  });
});

describe("before the launch's restore has finished", () => {
  async function performDuringRestore(action) {
    const phone = await armPhone();
    phone.now += 5000;
    const restore = phone.app.countdown.onRestore();
    phone.app.countdown.performAction(action);
    await restore;
    return phone;
  }

  test("a Sync is kept", async () => {
    expect(getPhoneRemainingMs(await performDuringRestore("sync"))).toBe(300_000);
  });

  test("a cancelled countdown stays cancelled", async () => {
    const phone = await performDuringRestore("cancel");
    expect(phone.app.countdown.state.getState().countdown).toBeNull();
  });
});
