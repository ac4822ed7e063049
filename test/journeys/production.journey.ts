import { openPostgresStorage } from "@tackwake/api/src/stores/postgres/postgresStorage";
import { signInSampleAccount } from "../../dev/server/sampleAccounts";
import { ScriptedClient } from "../../dev/server/scriptedClient";
import { sail } from "../support/sailing";
import { expect, test } from "./fixtures";
import { Phone } from "./phone";

test.use({ entry: "production" });

test("the built server, on an empty database, serves an app that records from the browser's geolocation", async ({
  newPhone,
}) => {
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
});

test("a second tab says that the app is already open", async ({ phone }) => {
  await expect(phone.getControl("Start")).toBeEnabled();
  const secondTab = new Phone(await phone.page.context().newPage());
  await secondTab.page.goto(phone.page.url());
  await secondTab.expectText("Tackwake is open in another tab.");
});

test("a viewer's link opens on the built server, in a tab without SQLite", async ({
  phone,
  serverUrl,
  database,
}) => {
  const storage = await openPostgresStorage(database.url);
  const sailor = new ScriptedClient(
    serverUrl,
    (await signInSampleAccount({ storage, clock: Date }, "Anna")).token,
  );
  await storage.close();
  const { ticket } = await sailor.startShare();
  sailor.addFixes(sail([{ s: 60, kn: 6, cog: 0 }], { t: Date.now() - 60_000 }));

  await expect(phone.getControl("Start")).toBeEnabled();
  const viewer = new Phone(await phone.page.context().newPage());
  await viewer.page.goto(`${serverUrl}/live/${ticket}`);
  await viewer.expectText("54° 28.300′ N");
  sailor.closeClient();
});

test("the built server has no dev routes", async ({ request, serverUrl }) => {
  expect((await request.post(`${serverUrl}/dev/signIn`, { data: ["Anna"] })).status()).toBe(404);
});
