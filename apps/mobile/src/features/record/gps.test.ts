import { expect, test } from "vitest";
import { openNodeSqlite } from "../../../../../test/support/nodeSqlite";
import { sail } from "../../../../../test/support/sailing";
import { TestPhone } from "../../../../../test/support/testPhone";
import { recordWarning } from "./recordWarning";

async function started(access = {}) {
  const phone = new TestPhone();
  Object.assign(phone.access, access);
  await phone.app.recorder.startRecording();
  return phone;
}

function warningOn({ app: { recorder }, now }: TestPhone) {
  const sailing = recorder.state.getState().recording !== null;
  const warning = recordWarning({
    gps: recorder.gps.state.getState(),
    sailing,
    writeFailed: false,
    inBrowser: false,
    now,
  });
  return warning && `${warning.message.title} ${warning.message.advice} [${warning.cure}]`;
}

test.each([
  [{ permission: "unasked" }, /needs your location.*\[ask\]/],
  [{ permission: "denied" }, /access is off.*\[appSettings\]/],
  [{ precise: false }, /Precise Location.*\[appSettings\]/],
  [{ switchedOn: false }, /switched off.*\[locationSettings\]/],
])("with %o no trip starts, and Record says why", async (access, words) => {
  const phone = await started(access);
  expect(await phone.countRows("trips")).toBe(0);
  expect(warningOn(phone)).toMatch(words);
});

test("with “always” it records in the background until Stop", async () => {
  const phone = await started();
  await phone.setInFront(false);
  expect([phone.gpsModes.at(-1), phone.awake, warningOn(phone)]).toEqual(["background", false, null]);
  await phone.app.recorder.stopRecording();
  expect(phone.gpsModes.at(-1)).toBe("off");
});

test("without “always” the screen stays awake and a banner says so, until it is granted", async () => {
  const phone = await started({ permission: "whileInUse" });
  expect([phone.gpsModes.at(-1), phone.awake]).toEqual(["screenOn", true]);
  expect(warningOn(phone)).toContain("only while the screen is on");

  await phone.setInFront(false);
  phone.access = { ...phone.access, permission: "always" };
  await phone.setInFront(true);
  expect([phone.gpsModes.at(-1), phone.awake, warningOn(phone)]).toEqual(["background", false, null]);
});

test("a receiver that is silent for a minute is reported, and started again on return to the front", async () => {
  const phone = await started();
  phone.now += 59_000;
  expect(warningOn(phone)).toBeNull();
  phone.now += 2000;
  expect(warningOn(phone)).toContain("No GPS position");

  phone.gpsModes.length = 0;
  await phone.setInFront(false);
  await phone.setInFront(true);
  expect(phone.gpsModes).toEqual(["background"]);
  await phone.deliverFixes(sail([{ s: 1, kn: 6, cog: 0 }], { t: phone.now }));
  expect(warningOn(phone)).toBeNull();
});

test("access is granted while the database is still opening", async () => {
  const phone = new TestPhone({ ...openNodeSqlite(), execAsync: () => new Promise(() => {}) });
  expect(await phone.app.recorder.gps.requestAccess()).toBe(true);
  expect(phone.gpsModes).toEqual([]);
});
