import { expect, test } from "vitest";
import { CLEAN_LAP, followPath, ONE_MARK_COURSE } from "../../../../../test/support/courses";
import { TestPhone } from "../../../../../test/support/testPhone";

const COURSE = { ...ONE_MARK_COURSE, id: "course", name: "Sausage", isPublic: false };
const LAP = followPath(CLEAN_LAP);

async function startSoloRace() {
  const phone = new TestPhone();
  await phone.app.soloCourse.selectCourse({ course: COURSE, userId: "anna" });
  await phone.app.recorder.startRecording();
  await phone.flushPendingWork();
  return phone;
}

async function deliverSingly(phone, fixes) {
  for (const fix of fixes) await phone.deliverFixes([fix]);
}

test("a clean lap is announced from start to finish", async () => {
  const phone = await startSoloRace();
  await deliverSingly(phone, LAP);
  expect(phone.sound.texts.map((text) => text.replace(/, \d+ Grad/, ""))).toEqual([
    "[confirm]",
    "Gestartet. Tonne 1 an Backbord, 300 Meter",
    "Tonne 1 an Backbord, 200 Meter",
    "Tonne 1 an Backbord, 50 Meter",
    "[confirm]",
    "Gerundet. Ziel, 280 Meter",
    "Ziel, 200 Meter",
    "Ziel, 50 Meter",
    "[confirm]",
    "Im Ziel",
  ]);
});

test("a missed mark has its own sound", async () => {
  const phone = await startSoloRace();
  await deliverSingly(
    phone,
    followPath([
      [-20, -20],
      [-20, 360],
    ]),
  );
  expect(phone.sound.texts.slice(-2)).toEqual(["[alert]", "Tonne 1 nicht gerundet"]);
});

test("the saved trip has the course and its time", async () => {
  const phone = await startSoloRace();
  await phone.deliverFixes(LAP, 10);
  expect((await phone.stopAndSave()).trip).toMatchObject({
    courseId: "course",
    courseTimeS: 170,
    ownerId: "anna",
  });
});

test("late and repeated batches give the same course time", async () => {
  const phone = await startSoloRace();
  for (const [from, to] of [
    [120, 200],
    [0, 60],
    [50, 130],
    [0, 60],
  ])
    await phone.deliverFixes(LAP.slice(from, to), 100);
  expect((await phone.stopAndSave()).trip.courseTimeS).toBe(170);
});

test("a relaunch keeps timing, and does not announce the start again", async () => {
  const phone = await startSoloRace();
  await phone.deliverFixes(LAP.slice(0, 165), 10);
  await phone.launchApp().recorder.recoverState();
  await deliverSingly(phone, LAP.slice(165));
  expect(phone.sound.texts).toEqual(["[confirm]", "Im Ziel"]);
});

test("a completed run stays with the trip when the course is deselected", async () => {
  const phone = await startSoloRace();
  await phone.deliverFixes(LAP, 10);
  await phone.app.soloCourse.selectCourse(null);
  expect((await phone.stopAndSave()).trip.courseTimeS).toBe(170);
});
