import { act } from "@testing-library/react-native";
import { ONE_TACK, sail, windFrom } from "../support/sailing";
import { TestPhone } from "../support/testPhone";
import { getMapSources, mountApp, expectText, tapControl } from "./mount";

test("a trip is recorded, saved, analysed and listed", async () => {
  const phone = new TestPhone();
  phone.wind.current = async () => windFrom(0);
  await mountApp(phone);
  await tapControl("Start");
  await act(() => phone.deliverFixes(sail(ONE_TACK), 20));
  await expectText("12 kn from N");
  expect((await getMapSources("Map of your track")).boat).toMatchObject([{ properties: { cogDeg: 315 } }]);

  await tapControl("Stop");
  await tapControl("Save");
  await expectText("1 tack keeps");
  expect((await getMapSources("Map of the trip")).maneuvers).toMatchObject([
    { properties: { type: "tack" } },
  ]);
  await tapControl("Set wind");
  await expectText("Wind direction");
  for (const [choice, words] of [
    ["Trim", "Whole trip"],
    ["Change retention", "Keep this trip?"],
    ["Rename", "Rename trip"],
  ]) {
    await tapControl("More");
    await tapControl(choice, "menuitem");
    await expectText(words);
  }

  await tapControl("Back");
  await tapControl("Back");
  await tapControl("Trips", "tab");
  await expectText("Wed 14 July");
  await tapControl("Profile", "tab");
  await expectText("Distances are in nautical miles.");
});
