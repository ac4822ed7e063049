import { act, fireEvent, screen } from "@testing-library/react-native";
import { NOON } from "../support/sailing";
import { TestPhone } from "../support/testPhone";
import { CannedBackend, createRaceRoom, SESSION, SHARE_ROOM } from "./cannedBackend";
import { expectText, getMapSources, mountApp, tapControl } from "./mount";

async function mountOnline(room, session = SESSION) {
  const phone = new TestPhone();
  phone.backend = new CannedBackend(room);
  await phone.app.account.loadSession();
  if (session) await phone.app.account.setSession(session);
  await mountApp(phone);
  return phone;
}

async function openCode() {
  await tapControl("Live", "tab");
  fireEvent.changeText(
    await screen.findByLabelText("Six-digit code"),
    "Use code 482 913: https://tackwake.example",
  );
  await tapControl("Open");
}

test("the sign-in screens lead to the display name", async () => {
  await mountOnline(SHARE_ROOM, null);
  await tapControl("Courses", "tab");
  await tapControl("Sign in");
  fireEvent.changeText(await screen.findByLabelText("Email address"), "anna@example.org");
  await tapControl("Send code");
  fireEvent.changeText(await screen.findByLabelText("Sign-in code"), "123456");
  await tapControl("Continue");
  await expectText("Welcome aboard");
});

test("the course screens render", async () => {
  await mountOnline(SHARE_ROOM);
  await tapControl("Courses", "tab");
  await tapControl(/Sausage/);
  await expectText("Race Solo");
  expect((await getMapSources("Map of the course")).course).toContainEqual(
    expect.objectContaining({ properties: expect.objectContaining({ part: "zone" }) }),
  );
  await tapControl("All times");
  await expectText("Anna (you)");
  await tapControl("Back");
  await tapControl("More");
  await tapControl("Edit", "menuitem");
  await getMapSources("Map of the new course");
  await act(async () =>
    fireEvent(screen.getByTestId("map"), "press", { nativeEvent: { lngLat: [10.25, 54.472] } }),
  );
  await expectText(/2 marks/);
});

test("the race screens render in every phase", async () => {
  const phone = await mountOnline(createRaceRoom());
  const pushRoom = (...changes) => act(async () => phone.backend.pushRoom(createRaceRoom(...changes)));
  await openCode();
  await tapControl("Join the race");
  expect((await getMapSources("Map of the race")).fleet).toHaveLength(1);
  await tapControl("More");
  await tapControl("Change course", "menuitem");
  await expectText("Move the current marks");
  await tapControl("Back");

  await pushRoom({ state: "running", gunT: NOON + 237_000 });
  await expectText("3:57");
  await pushRoom({ state: "running", gunT: NOON - 176_000 }, { status: "started" });
  await expectText("Leader");
  await pushRoom(
    { state: "finished", gunT: NOON - 176_000, endedAt: NOON },
    { status: "finished", startT: NOON - 175_000, finishT: NOON - 5000 },
  );
  await tapControl("Replay");
  await expectText("Play");
  await tapControl("Back");
  await tapControl("Back");
  await tapControl(/Place 1 of 1 in 2:51/);
  await expectText("Share results");
});

test("Share Live shows the code", async () => {
  await mountOnline(SHARE_ROOM);
  await tapControl("Share Live");
  await tapControl("Start sharing");
  await expectText("482 913");
});

test("the live viewer draws the boat", async () => {
  await mountOnline(SHARE_ROOM, null);
  await openCode();
  await expectText("Last position");
  expect((await getMapSources("Map of the shared trip")).boat).toHaveLength(1);
});
