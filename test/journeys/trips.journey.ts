import { gpx, trk } from "../support/gpxText";
import { beat, ONE_TACK, sail } from "../support/sailing";
import { expect, test } from "./fixtures";

const LONG_AGO = { t: Date.parse("2024-06-15T12:00:00Z") };

test("acceptance 1: a fresh install has no trips, and prompts to record", async ({ phone }) => {
  await phone.openTab("Trips");
  await phone.sees("No trips yet. Tap Record.");
  await phone.tap("Record");
  await expect(phone.control("Start")).toBeInViewport();
});

test("acceptance 10: a 48 h trip is gone after 49 h", async ({ phone }) => {
  await phone.record(sail(ONE_TACK), "48 h");
  await phone.tap("Back");
  await phone.openTab("Trips");
  await phone.simulate("+1 h");
  await phone.sees("48 h · 47 h left");
  await phone.simulate("+49 h");
  await phone.sees("No trips yet. Tap Record.");
});

test("acceptance 11: an export imports as a second trip of equal distance, once", async ({ phone }) => {
  await phone.record(sail(beat(3)));
  const distance = await phone.reading("Distance");
  const exported = await phone.download("Export GPX");
  await phone.tap("Back");

  await phone.importGpx(exported);
  await phone.sees(/· Imported$/);
  expect(await phone.reading("Distance")).toBe(distance);
  await phone.tap("Back");
  await phone.importGpx(exported);
  await phone.sees("Already imported.");
  await phone.tap("Back");
  await expect(phone.control(/^Rename/)).toHaveCount(2);
});

test("a bad file names its cause and stores nothing", async ({ phone }) => {
  await phone.importGpx(gpx(trk(sail(ONE_TACK))).slice(0, -300));
  await expect(phone.app.getByRole("alert")).toContainText("Not a valid GPX track.The file is cut off");
  await phone.sees("No trips yet.");
});

test("the drive home is found by scrubbing, trimmed off and brought back", async ({ phone }) => {
  await phone.importGpx(
    gpx(
      trk(
        sail(
          [
            { s: 600, kn: 6, cog: 90 },
            { s: 400, kn: 27, cog: 90 },
          ],
          LONG_AGO,
        ),
      ),
    ),
  );
  await expect(phone.figure("Max")).toContainText("27.0");
  await expect.poll(() => phone.heatColours("Map of the trip")).toEqual(["green", "red"]);
  await phone.drag(phone.control("Speed chart", "slider"), [0.1, 0.5], [0.8, 0.5]);
  await phone.sees(/14:13:\d\d · 27.0 kn · 090°/);

  await phone.chooseFromMenu("Trim");
  await phone.drag(phone.control("Speed chart with trim handles", "img"), [0.99, 0.5], [0.55, 0.5]);
  await phone.tap("Save");
  await expect(phone.figure("Max")).toContainText("6.0");
  await expect.poll(() => phone.heatColours("Map of the trip")).toEqual(["green"]);

  await phone.chooseFromMenu("Trim");
  await phone.tap("Whole trip");
  await phone.tap("Save");
  await expect(phone.figure("Max")).toContainText("27.0");
});

test("turns become tacks when past wind arrives, and gybes when the sailor says so", async ({ phone }) => {
  await phone.simulate("Airplane mode");
  await phone.importGpx(gpx(trk(sail(beat(4), LONG_AGO))));
  await phone.sees("4 turns keep");
  await phone.simulate("Airplane mode");
  await phone.sees("4 tacks keep");
  await phone.sees("Direction 000°, from your tacks");

  await phone.tap("Set wind");
  await phone.drag(phone.control("Wind direction", "slider"), [0.9, 0.5], [0.5, 0.9]);
  await phone.tap("Save");
  await phone.sees("4 gybes keep");
  await phone.sees("Direction 180°, as you set it");
});

test("a trip is renamed, and deleted only after a question", async ({ phone }) => {
  const name = "<b>Kiel</b> & “Förde” ⛵";
  await phone.importGpx(gpx(trk(sail(ONE_TACK, LONG_AGO))));
  await phone.chooseFromMenu("Rename");
  await phone.control("Trip name", "textbox").fill(name);
  await phone.tap("Back");
  await phone.tap("Keep editing");
  await phone.tap("Save");
  await expect(phone.control(name, "heading")).toBeVisible();

  await phone.chooseFromMenu("Change retention");
  await phone.tap("48 h", "radio");
  await phone.tap("Save");
  await phone.sees("choosing 48 h deletes it now");
  await phone.app.getByRole("alertdialog").getByRole("button", { name: "Cancel" }).click();

  await phone.chooseFromMenu("Delete");
  await phone.tap("Delete");
  await phone.sees("No trips yet.");
});
