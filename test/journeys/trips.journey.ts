import { gpx, trk } from "../support/gpxText";
import { beat, ONE_TACK, sail } from "../support/sailing";
import { expect, test } from "./fixtures";

const LONG_AGO = { t: Date.parse("2024-06-15T12:00:00Z") };

test("acceptance 1: a fresh install has no trips, and prompts to record", async ({ phone }) => {
  await phone.openTab("Trips");
  await phone.expectText("No trips yet. Tap Record.");
  await phone.tapControl("Record");
  await expect(phone.getControl("Start")).toBeInViewport();
});

test("acceptance 10: a 48 h trip is gone after 49 h", async ({ phone }) => {
  await phone.recordTrip(sail(ONE_TACK), "48 h");
  await phone.tapControl("Back");
  await phone.openTab("Trips");
  await phone.clickPanel("+1 h");
  await phone.expectText("48 h · 47 h left");
  await phone.clickPanel("+49 h");
  await phone.expectText("No trips yet. Tap Record.");
});

test("acceptance 11: an export imports as a second trip of equal distance, once", async ({ phone }) => {
  await phone.recordTrip(sail(beat(3)));
  const distance = await phone.readFigure("Distance");
  const exported = await phone.downloadFile("Export GPX");
  await phone.tapControl("Back");

  await phone.importGpx(exported);
  await phone.expectText(/· Imported$/);
  expect(await phone.readFigure("Distance")).toBe(distance);
  await phone.tapControl("Back");
  await phone.importGpx(exported);
  await phone.expectText("Already imported.");
  await phone.tapControl("Back");
  await expect(phone.getControl(/^Rename/)).toHaveCount(2);
});

test("a bad file names its cause and stores nothing", async ({ phone }) => {
  await phone.importGpx(gpx(trk(sail(ONE_TACK))).slice(0, -300));
  await expect(phone.app.getByRole("alert")).toContainText("Not a valid GPX track.The file is cut off");
  await phone.expectText("No trips yet.");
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
  await expect(phone.getFigure("Max")).toContainText("27.0");
  await expect.poll(() => phone.readHeatColours("Map of the trip")).toEqual(["green", "red"]);
  await phone.dragWithin(phone.getControl("Speed chart", "slider"), [0.1, 0.5], [0.8, 0.5]);
  await phone.expectText(/14:13:\d\d · 27.0 kn · 090°/);

  await phone.chooseFromMenu("Trim");
  await phone.dragWithin(phone.getControl("Speed chart with trim handles", "img"), [0.99, 0.5], [0.55, 0.5]);
  await phone.tapControl("Save");
  await expect(phone.getFigure("Max")).toContainText("6.0");
  await expect.poll(() => phone.readHeatColours("Map of the trip")).toEqual(["green"]);

  await phone.chooseFromMenu("Trim");
  await phone.tapControl("Whole trip");
  await phone.tapControl("Save");
  await expect(phone.getFigure("Max")).toContainText("27.0");
});

test("turns become tacks when past wind arrives, and gybes when the sailor says so", async ({ phone }) => {
  await phone.clickPanel("Airplane mode");
  await phone.importGpx(gpx(trk(sail(beat(4), LONG_AGO))));
  await phone.expectText("4 turns keep");
  await phone.clickPanel("Airplane mode");
  await phone.expectText("4 tacks keep");
  await phone.expectText("Direction 000°, from your tacks");

  await phone.tapControl("Set wind");
  await phone.dragWithin(phone.getControl("Wind direction", "slider"), [0.9, 0.5], [0.5, 0.9]);
  await phone.tapControl("Save");
  await phone.expectText("4 gybes keep");
  await phone.expectText("Direction 180°, as you set it");
});

test("a trip is renamed, and deleted only after a question", async ({ phone }) => {
  const name = "<b>Kiel</b> & “Förde” ⛵";
  await phone.importGpx(gpx(trk(sail(ONE_TACK, LONG_AGO))));
  await phone.chooseFromMenu("Rename");
  await phone.getControl("Trip name", "textbox").fill(name);
  await phone.tapControl("Back");
  await phone.tapControl("Keep editing");
  await phone.tapControl("Save");
  await expect(phone.getControl(name, "heading")).toBeVisible();

  await phone.chooseFromMenu("Change retention");
  await phone.tapControl("48 h", "radio");
  await phone.tapControl("Save");
  await phone.expectText("choosing 48 h deletes it now");
  await phone.app.getByRole("alertdialog").getByRole("button", { name: "Cancel" }).click();

  await phone.chooseFromMenu("Delete");
  await phone.tapControl("Delete");
  await phone.expectText("No trips yet.");
});
