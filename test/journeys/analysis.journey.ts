import jpeg from "jpeg-js";
import { gpx, trk } from "../support/gpxText";
import { beat, NOON, sail } from "../support/sailing";
import { expect, test } from "./fixtures";

const LOCATION_TAG = "GPSLatitude 54.47";

/** A black 1200 × 1600 photo with a location in its Exif block. */
function createPhoto() {
  const exifBuffer = Buffer.from(`Exif\0\0${LOCATION_TAG}`);
  return jpeg.encode({ width: 1200, height: 1600, data: Buffer.alloc(1200 * 1600 * 4), exifBuffer }).data;
}

/** The top left corner of the image's bright area, as fractions of its size. */
function findBrightCorner({ data, width, height }) {
  const corner = { left: 1, top: 1 };
  for (let index = 0; index < width * height; index++) {
    if (data[4 * index] < 200) continue;
    corner.left = Math.min(corner.left, (index % width) / width);
    corner.top = Math.min(corner.top, Math.floor(index / width) / height);
  }
  return corner;
}

async function openSticker(phone) {
  await phone.importGpx(gpx(trk(sail(beat(4)))));
  await phone.chooseFromMenu("Share Sticker");
}

test("the exported image has the photo's proportions, no location, and the sticker where it was dragged", async ({
  phone,
}) => {
  const photoFile = createPhoto();
  await openSticker(phone);
  await phone.pickFile(() => phone.tapControl("Pick a photo"), photoFile, "photo.jpg", "image/jpeg");
  const sticker = phone.getControl("Sticker", "group");
  await phone.expectAccessible();
  await phone.dragWithin(sticker, [0.5, 0.8], [1.2, 2.8]);
  const stickerBox = await sticker.boundingBox();
  const photoBox = await phone.app.getByLabel("Your photo").boundingBox();

  const exported = await phone.downloadFile("Export");
  const image = jpeg.decode(exported);
  expect(image.width / image.height).toBeCloseTo(0.75, 2);
  expect([
    photoFile.includes(LOCATION_TAG),
    exported.includes(LOCATION_TAG),
    exported.includes("Exif"),
  ]).toEqual([true, false, false]);
  expect(stickerBox.y - photoBox.y).toBeGreaterThan(150);
  expect(findBrightCorner(image)).toEqual({
    left: expect.closeTo((stickerBox.x - photoBox.x) / photoBox.width, 1.7),
    top: expect.closeTo((stickerBox.y - photoBox.y) / photoBox.height, 1.7),
  });
});

test("denied photo access says where to allow it", async ({ phone }) => {
  await phone.clickPanel("Photos allowed");
  await openSticker(phone);
  await phone.tapControl("Pick a photo");
  await phone.expectText("Allow photos in Settings.");
});

test("two trips are compared side by side", async ({ phone }) => {
  await phone.importGpx(gpx(trk(sail([{ s: 600, kn: 9, cog: 90 }], { t: NOON - 86_400_000 }), "Reach")));
  await phone.expectText("No tacks");
  await phone.tapControl("Back");
  await phone.importGpx(gpx(trk(sail(beat(4)), "Beat")));
  await phone.expectText("4 tacks keep");
  await phone.chooseFromMenu("Compare");
  await phone.getText("Reach").click();
  await expect(phone.getFigure("Max speed")).toHaveAccessibleName("Max speed: 6.0 kn and 9.0 kn");
  await expect(phone.getFigure("Tacks")).toHaveAccessibleName("Tacks: 4 and 0");
  await expect.poll(() => phone.readHeatColours("Map of both trips")).toContain("orange");
  await phone.expectAccessible();
});

test("Trip Detail shows upwind speeds, the tacking angle and the polar plot", async ({ phone }) => {
  await phone.importGpx(gpx(trk(sail(beat(4)))));
  await phone.tapControl("Speed", "radio");
  await expect(phone.getFigure("Tacking angle")).toHaveAccessibleName(/: (89|90)°/);
  await expect(phone.getFigure("Best 10 s")).toHaveAccessibleName("Best 10 s: 6.0 kn");
  await expect(phone.app.getByRole("img", { name: /Polar plot/ })).toBeAttached();
});
