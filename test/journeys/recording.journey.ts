import { ONE_TACK, sail } from "../support/sailing";
import { expect, test } from "./fixtures";

test("acceptance 2: a locked phone records 2 km unbroken", async ({ phone }) => {
  await phone.openTab("Profile");
  await phone.tap("km/h", "radio");
  await phone.openTab("Record");
  await phone.setRoute(sail([{ s: 324, kn: 12, cog: 20 }]));
  await phone.start();
  await phone.simulate("Locked");
  await phone.sailToTheEnd();
  await phone.simulate("Locked");
  await phone.stopAndSave();

  await expect(phone.figure("Distance")).toContainText("2.00 km");
  await expect(phone.figure("Max")).toContainText("22.2 km/h");
  const exported = String(await phone.download("Export GPX"));
  expect(exported.match(/<trkseg>/g)).toHaveLength(1);
  expect(exported.match(/<trkpt lat="54\.\d+" lon="10\.\d+">/g)).toHaveLength(325);
});

test("acceptance 3: 3, 9 and 17 kn are drawn blue, yellow and red", async ({ phone }) => {
  await phone.record(sail([3, 9, 17].map((kn) => ({ s: 60, kn, cog: 90 }))));
  await expect.poll(() => phone.heatColours("Map of the trip")).toEqual(["blue", "yellow", "red"]);
});

test("acceptance 4: a tack from 6 through 3 to 5 kn is listed with 50 %", async ({ phone }) => {
  await phone.record(sail(ONE_TACK));
  const maneuvers = phone.control(/^(Tack|Gybe|Turn) · /);
  await expect(maneuvers).toHaveText([/Tack · \d\d:\d\d50 %6\.0 → 3\.0 kn · TWA 45° to −45°\d+ m lost/]);

  await maneuvers.click();
  await phone.sees(/\d\d:\d\d:\d\d · 3\.\d kn/);
  await phone.tap("Show the whole trip");
});

test("acceptance 12: in airplane mode recording goes on, without wind or with the last", async ({
  phone,
}) => {
  await phone.simulate("Airplane mode", "×10");
  await phone.start();
  await expect.poll(() => phone.reading("Distance")).toBeGreaterThan(30);
  await phone.sees("No wind data");

  await phone.simulate("Airplane mode");
  await expect(phone.text("12 kn from N")).toHaveCSS("color", "rgb(11, 34, 57)");
  await phone.simulate("Airplane mode");
  await expect(phone.text("12 kn from N")).toHaveCSS("color", "rgb(74, 93, 112)");
  await phone.sees("Last known");
});

test("a header on the beat says to tack", async ({ phone }) => {
  await phone.setRoute(
    sail([
      { s: 120, kn: 6, cog: 45 },
      { s: 600, kn: 6, cog: 53 },
    ]),
  );
  await phone.start();
  await phone.simulate("×30");
  await phone.sees("Headed 8°");
});

test("a reload carries on with the same trip, and offers a stopped one for saving", async ({ phone }) => {
  await phone.setRoute(sail([{ s: 162, kn: 6, cog: 20 }]));
  await phone.start();
  await phone.sailToTheEnd();
  await expect(phone.figure("Distance")).toContainText("500 m");
  await phone.page.reload();
  await expect(phone.figure("Distance")).toContainText("500 m");

  await phone.tap("Stop");
  await phone.tap("Keep recording");
  await phone.tap("Stop");
  await expect(phone.panel).toContainText("Mode: screenOn");
  await phone.page.reload();
  await phone.sees("500 m in 2:42 min");
});

test("each thing that stops a recording has its words and its way out", async ({ phone }) => {
  for (const [fault, words, wayOut] of [
    ["Not asked", "needs your location", "Allow"],
    ["Denied", "Location access is off", "Settings"],
    ["Precise", "Turn on Precise Location", "Settings"],
    ["Switched on", "Location is switched off", "Settings"],
  ]) {
    await phone.simulate(fault);
    await phone.sees(words);
    await phone.tap(wayOut);
    await expect(phone.text(words)).toBeHidden();
  }

  await phone.simulate("While in use");
  await phone.start();
  await phone.sees("Recording works only while the screen is on.");
  await expect(phone.panel).toContainText("screen kept awake");

  await phone.simulate("Disk full");
  await phone.sees("Your track is not being saved.");
  await phone.simulate("Disk full", "Signal", "+10 min");
  await phone.sees("No GPS position for over a minute.");
});

test("the touch lock ignores taps, a dragged map keeps its tab, and the sheet swipes", async ({ phone }) => {
  await phone.start();
  await phone.tap("Lock the screen");
  await phone.control("Stop").click({ force: true });
  await phone.control("Hold to unlock").click({ delay: 1500 });
  await expect(phone.control("Hold to unlock")).toBeHidden();
  await expect(phone.control("Stop")).toBeVisible();

  await phone.drag(phone.control("Map of your track", "region"), [0.8, 0.6], [0.05, 0.6]);
  await phone.tap("Follow the boat");
  await phone.drag(phone.app, [0.9, 0.72], [0.1, 0.72]);
  await expect(phone.control("Trips", "tab")).toHaveAttribute("aria-selected", "true");
});
