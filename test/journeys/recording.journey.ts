import { ONE_TACK, sail } from "../support/sailing";
import { expect, test } from "./fixtures";

test("acceptance 2: a locked phone records 2 km unbroken", async ({ phone }) => {
  await phone.openTab("Profile");
  await phone.tapControl("km/h", "radio");
  await phone.openTab("Record");
  await phone.setRoute(sail([{ s: 324, kn: 12, cog: 20 }]));
  await phone.startRecording();
  await phone.clickPanel("Locked");
  await phone.playRouteToEnd();
  await phone.clickPanel("Locked");
  await phone.stopAndSave();

  await expect(phone.getFigure("Distance")).toContainText("2.00 km");
  await expect(phone.getFigure("Max")).toContainText("22.2 km/h");
  const exported = String(await phone.downloadFile("Export GPX"));
  expect(exported.match(/<trkseg>/g)).toHaveLength(1);
  expect(exported.match(/<trkpt lat="54\.\d+" lon="10\.\d+">/g)).toHaveLength(325);
});

test("acceptance 3: 3, 9 and 17 kn are drawn blue, yellow and red", async ({ phone }) => {
  await phone.recordTrip(sail([3, 9, 17].map((kn) => ({ s: 60, kn, cog: 90 }))));
  await expect.poll(() => phone.readHeatColours("Map of the trip")).toEqual(["blue", "yellow", "red"]);
});

test("acceptance 4: a tack from 6 through 3 to 5 kn is listed with 50 %", async ({ phone }) => {
  await phone.recordTrip(sail(ONE_TACK));
  const maneuvers = phone.getControl(/^(Tack|Gybe|Turn) · /);
  await expect(maneuvers).toHaveText([/Tack · \d\d:\d\d50 %6\.0 → 3\.0 kn · TWA 45° to −45°\d+ m lost/]);

  await maneuvers.click();
  await phone.expectText(/\d\d:\d\d:\d\d · 3\.\d kn/);
  await phone.tapControl("Show the whole trip");
});

test("acceptance 12: in airplane mode recording goes on, without wind or with the last", async ({
  phone,
}) => {
  await phone.clickPanel("Airplane mode", "×10");
  await phone.startRecording();
  await expect.poll(() => phone.readFigure("Distance")).toBeGreaterThan(30);
  await phone.expectText("No wind data");

  await phone.clickPanel("Airplane mode");
  await expect(phone.getText("12 kn from N")).toHaveCSS("color", "rgb(11, 34, 57)");
  await phone.clickPanel("Airplane mode");
  await expect(phone.getText("12 kn from N")).toHaveCSS("color", "rgb(74, 93, 112)");
  await phone.expectText("Last known");
});

test("a header on the beat says to tack", async ({ phone }) => {
  await phone.setRoute(
    sail([
      { s: 135, kn: 6, cog: 45 },
      { s: 60, kn: 6, cog: 53 },
    ]),
  );
  // A header shows for about a minute, which a running fast clock can pass between two checks.
  await phone.clickPanel("Pause");
  await phone.startRecording();
  await expect(phone.panel).not.toContainText("waits for Start");
  await phone.clickPanel("+1 min", "+1 min", "+1 min");
  await phone.expectText("Headed 8°");
  await phone.expectText("Tack now");
});

test("a reload carries on with the same trip, and offers a stopped one for saving", async ({ phone }) => {
  await phone.setRoute(sail([{ s: 162, kn: 6, cog: 20 }]));
  await phone.startRecording();
  await phone.playRouteToEnd();
  await expect(phone.getFigure("Distance")).toContainText("500 m");
  await phone.page.reload();
  await expect(phone.getFigure("Distance")).toContainText("500 m");

  await phone.tapControl("Stop");
  await expect(phone.panel).toContainText("Mode: screenOn");
  await phone.tapControl("Keep recording");
  await expect(phone.panel).toContainText("Mode: background");
  await phone.tapControl("Stop");
  await expect(phone.panel).toContainText("Mode: screenOn");
  await phone.page.reload();
  await phone.expectText("500 m in 2:42 min");
});

test("each thing that stops a recording has its words and its way out", async ({ phone }) => {
  for (const [fault, words, wayOut] of [
    ["Not asked", "needs your location", "Allow"],
    ["Denied", "Location access is off", "Settings"],
    ["Precise", "Turn on Precise Location", "Settings"],
    ["Switched on", "Location is switched off", "Settings"],
  ]) {
    await phone.clickPanel(fault);
    await phone.expectText(words);
    await phone.tapControl(wayOut);
    await expect(phone.getText(words)).toBeHidden();
  }

  await phone.clickPanel("While in use");
  await phone.startRecording();
  await phone.expectText("Recording works only while the screen is on.");
  await expect(phone.panel).toContainText("screen kept awake");

  await phone.clickPanel("Disk full");
  await phone.expectText("Your track is not being saved.");
  await phone.clickPanel("Disk full", "Signal", "+10 min");
  await phone.expectText("No GPS position for over a minute.");
});

test("the touch lock ignores taps, a dragged map keeps its tab, and the sheet swipes", async ({ phone }) => {
  await phone.startRecording();
  await phone.tapControl("Lock the screen");
  await phone.getControl("Stop").click({ force: true });
  await phone.getControl("Hold to unlock").click({ delay: 1500 });
  await expect(phone.getControl("Hold to unlock")).toBeHidden();
  await expect(phone.getControl("Stop")).toBeVisible();

  await phone.dragWithin(phone.getControl("Map of your track", "region"), [0.8, 0.6], [0.05, 0.6]);
  await phone.tapControl("Follow the boat");
  await phone.dragWithin(phone.app, [0.9, 0.72], [0.1, 0.72]);
  await expect(phone.getControl("Trips", "tab")).toHaveAttribute("aria-selected", "true");
});
