import { sail } from "../support/sailing";
import { expect, test } from "./fixtures";
import { Phone } from "./phone";

test.use({ entry: "production" });

test("the production app records from the browser's own geolocation, in one tab", async ({ newPhone }) => {
  const phone = await newPhone({ permissions: ["geolocation"], viewport: { width: 390, height: 844 } });
  const context = phone.page.context();
  await expect(phone.panel).toBeHidden();
  await phone.startRecording();
  await phone.expectText("Keep this tab in front.");
  for (const { lat, lon } of sail([{ s: 10, kn: 6, cog: 0 }])) {
    await context.setGeolocation({ latitude: lat, longitude: lon, accuracy: 5 });
    await phone.page.waitForTimeout(400);
  }
  await phone.stopAndSave();
  expect(await phone.readFigure("Distance")).toBeGreaterThan(20);

  const secondTab = new Phone(await context.newPage());
  await secondTab.page.goto(phone.page.url());
  await secondTab.expectText("Tackwake is open in another tab.");
});
