import { expect, test } from "./fixtures";

async function shareTrip(phone) {
  await phone.clickPanel("Anna");
  await phone.startRecording();
  await expect.poll(() => phone.readFigure("Distance")).toBeGreaterThan(0);
  await phone.tapControl("Share Live");
  await phone.tapControl("Start sharing");
  return phone.readInvitationCode();
}

async function openViewer(newPhone, sailor) {
  await shareTrip(sailor);
  await sailor.expectAccessible();
  const viewer = await newPhone({ url: await sailor.readInvitationLink() });
  await viewer.expectText(/^Live$/);
  return viewer;
}

test("acceptance 8: a second phone with the code sees the position within 5 s", async ({
  phone,
  newPhone,
}) => {
  const viewer = await newPhone();
  await viewer.enterLiveCode(await shareTrip(phone));
  await viewer.expectText(/54° 28\.\d{3}′ N\s+010° 15\.\d{3}′ E/, { timeout: 5000 });
  expect(await viewer.readFigure("Speed")).toBeGreaterThan(1);
  await viewer.expectAccessible();
});

test("acceptance 9: a wrong code says so", async ({ phone }) => {
  await phone.enterLiveCode("000000");
  await phone.expectText("No live trip with this code.");
  await phone.expectAccessible();
});

test("a sailor without coverage shows as signal lost, until it returns", async ({ phone, newPhone }) => {
  const viewer = await openViewer(newPhone, phone);
  await phone.tapControl("Close");
  await phone.clickPanel("Airplane mode", "+1 min");
  await viewer.expectText("Signal lost");
  await phone.expectText("Shared · not getting through");
  await phone.clickPanel("Airplane mode");
  await viewer.expectText(/^Live$/);
});

test("the viewer's own lost connection does not read as the sailor's", async ({ phone, newPhone }) => {
  const viewer = await openViewer(newPhone, phone);
  await viewer.clickPanel("Airplane mode", "+1 min");
  await viewer.expectText("Your own connection is down.");
  await expect(viewer.getText("Signal lost")).toBeHidden();
});

test("turning sharing off tells the viewer, and the trip goes on", async ({ phone, newPhone }) => {
  const viewer = await openViewer(newPhone, phone);
  await phone.tapControl("Stop sharing");
  await viewer.expectText("Sharing turned off");
  await expect(phone.getControl("Stop")).toBeVisible();
});

test("Stop tells the viewer when the sailor stopped", async ({ phone, newPhone }) => {
  const viewer = await openViewer(newPhone, phone);
  await phone.tapControl("Close");
  await phone.tapControl("Stop");
  await viewer.expectText(/Stopped by the sailor at \d\d:\d\d/);
});
