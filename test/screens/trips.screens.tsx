import { act } from "@testing-library/react-native";
import { ONE_TACK, sail, windFrom } from "../support/sailing";
import { TestPhone } from "../support/testPhone";
import { drawnOn, mount, sees, tap } from "./mount";

test("a trip is recorded, saved, analysed and listed", async () => {
  const phone = new TestPhone();
  phone.wind.current = async () => windFrom(0);
  await mount(phone);
  await tap("Start");
  await act(() => phone.sail(sail(ONE_TACK), 20));
  await sees("12 kn from N");
  expect((await drawnOn("Map of your track")).boat).toMatchObject([{ properties: { cogDeg: 315 } }]);

  await tap("Stop");
  await tap("Save");
  await sees("1 tack keeps");
  expect((await drawnOn("Map of the trip")).maneuvers).toMatchObject([{ properties: { type: "tack" } }]);
  await tap("Set wind");
  await sees("Wind direction");
  for (const [choice, words] of [
    ["Trim", "Whole trip"],
    ["Change retention", "Keep this trip?"],
    ["Rename", "Rename trip"],
  ]) {
    await tap("More");
    await tap(choice, "menuitem");
    await sees(words);
  }

  await tap("Back");
  await tap("Back");
  await tap("Trips", "tab");
  await sees("Wed 14 July");
  await tap("Profile", "tab");
  await sees("Distances are in nautical miles.");
});
