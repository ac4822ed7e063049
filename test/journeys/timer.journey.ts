import { DateTime } from "luxon";
import { FIVE_MINUTE_CUES } from "../support/countdown";
import { expect, test } from "./fixtures";

test("acceptance 5: a 5 minute timer speaks German and starts the trip at the gun", async ({
  phone,
  request,
  serverUrl,
}) => {
  // The recorder needs two batches of fixes to relate the receiver's time to the gun's.
  await phone.expectText("GPS ±");
  const firstSpeedText = await phone.getFigure("Speed").textContent();
  await expect(phone.getFigure("Speed")).not.toHaveText(firstSpeedText);

  const armedT = DateTime.now().plus({ minutes: 2 }).startOf("minute").toMillis();
  const holdClockAt = (elapsedS) =>
    request.post(`${serverUrl}/dev/setClock`, {
      data: [{ realT: 0, shownT: armedT + elapsedS * 1000, previousRate: 0, rate: 0 }],
    });
  await holdClockAt(0);
  await expect(phone.panel.getByRole("radio", { name: "Pause" })).toBeChecked();
  await phone.tapControl("Timer");
  await phone.tapControl("5 min", "radio");
  await phone.tapControl("Start countdown");
  await phone.expectAccessible();

  const spoken = [];
  for (const [elapsedS, words] of FIVE_MINUTE_CUES) {
    await holdClockAt(elapsedS);
    spoken.push(words);
    await expect(phone.getPanelSection("Spoken")).toHaveText(`Spoken${spoken.join(" · ")}`);
  }
  await expect(phone.getControl("Stop")).toBeVisible();
  await holdClockAt(330);
  await expect.poll(() => phone.readFigure("Distance")).toBeGreaterThan(10);
  await phone.expectAccessible();
  await phone.stopAndSave();
  const firstPointTime = /<trkpt.*?<time>(.*?)</s.exec(String(await phone.downloadFile("Export GPX")))[1];
  expect(Date.parse(firstPointTime)).toBe(armedT + 300_000);
});

test("a countdown shows on other screens, also after a reload", async ({ phone }) => {
  await phone.tapControl("Timer");
  await phone.tapControl("10 min", "radio");
  await phone.tapControl("Start countdown");
  await expect(phone.getPanelSection("Phone")).toContainText("Notification: Gun at");
  await phone.page.reload();
  await phone.openTab("Trips");
  await expect(phone.app.getByRole("button", { name: /9:\d\d to the start/ })).toBeVisible();
});

test("Sync acts at touch-down, once", async ({ phone }) => {
  await phone.tapControl("Timer");
  await phone.tapControl("Start countdown");
  await phone.getControl("Sync").hover();
  await phone.page.mouse.down();
  await expect(phone.getControl("Undo")).toBeEnabled();
  await phone.page.mouse.up();
  await expect(phone.getPanelSection("Spoken")).toHaveText("SpokenFünf Minuten · Fünf Minuten");
});

test("arming says when there is no German voice and no location permission", async ({ phone }) => {
  await phone.clickPanel("German voice", "Denied");
  await phone.tapControl("Timer");
  await phone.tapControl("Start countdown");
  await phone.expectText("This phone has no German voice.");
  await phone.expectText("Nothing will be recorded at the gun.");
});

test("a watch trip has its badge, and asks for its retention when first opened", async ({ phone }) => {
  await phone.clickPanel("Send a trip");
  await phone.openTab("Trips");
  await phone.app.getByRole("button", { name: /Watch/ }).click();
  await phone.expectText("Keep this trip?");
  await phone.tapControl("Save");
  await phone.expectText(/\d+ tacks keep/);
});
