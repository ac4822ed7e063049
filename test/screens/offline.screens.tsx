import { act } from "@testing-library/react-native";
import { Linking } from "react-native";
import { gpx, pickedFile, trk } from "../support/gpxText";
import { beat, NOON, ONE_TACK, sail, windFrom } from "../support/sailing";
import { TestPhone } from "../support/testPhone";
import { expectText, getMapSources, layOutScreen, mountApp, tapControl } from "./mount";

test("the timer runs, and shows as a pill on other screens", async () => {
  await mountApp(new TestPhone());
  await tapControl("Timer");
  await tapControl("Start countdown");
  await layOutScreen();
  await expectText("5:00");
  await tapControl("Back");
  await expectText("to the start");
});

test("the polar plot, the comparison and the sticker render", async () => {
  const phone = new TestPhone();
  phone.wind.current = async () => windFrom(0, phone.now);
  await phone.recordTrip(sail(ONE_TACK));
  await phone.recordTrip(sail(beat(3), { t: NOON + 86_400_000 }));
  await mountApp(phone);
  await tapControl("Trips", "tab");
  await tapControl(/^Thu 15 July/);
  await tapControl("Speed", "radio");
  await expectText("Tacking angle");

  await tapControl("More");
  await tapControl("Compare", "menuitem");
  await tapControl(/^Wed 14 July/);
  await expectText("Tack retention");
  expect(Object.keys(await getMapSources("Map of both trips"))).toEqual(["graticule", "trip-0", "trip-1"]);

  await tapControl("Back");
  await tapControl("More");
  await tapControl("Share Sticker", "menuitem");
  await tapControl("Pick a photo");
  await expectText("Export");
});

test("a GPX file that another app opens is imported", async () => {
  jest.mocked(Linking.addEventListener).mockClear();
  const phone = new TestPhone();
  phone.app.services.files.openUri = async () => pickedFile(gpx(trk(sail(ONE_TACK), "From mail")));
  await mountApp(phone);
  for (const [, handleUrl] of jest.mocked(Linking.addEventListener).mock.calls) {
    await act(async () => handleUrl({ url: "content://mail/attachments/7" }));
  }
  await expectText("From mail");
});

test("an error in a screen is reported, offers a way back and leaves the recording running", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => undefined);
  const phone = new TestPhone();
  phone.app.tripRepository.listTrips = async () => [{ id: "corrupt" }];
  await mountApp(phone);
  await tapControl("Start");
  await tapControl("Trips", "tab");
  await expectText("This screen ran into a problem.");
  await tapControl("Go back");
  await act(() => phone.deliverFixes(sail(ONE_TACK), 50));
  expect([phone.reportedErrors.length > 0, await phone.countRows("trackPoints")]).toEqual([true, 131]);
  consoleError.mockRestore();
});
