import { expect, test } from "vitest";
import { boundsInView, cameraFitting } from "./camera";

const size = { width: 400, height: 300 };
const none = { top: 0, right: 0, bottom: 0, left: 0 };

test("a fitted area fills the map's tighter side", () => {
  const view = boundsInView(
    cameraFitting({ west: 10, east: 10.01, south: 54, north: 54.1 }, size, none),
    size,
  );
  expect(view).toMatchObject({ south: expect.closeTo(54, 6), north: expect.closeTo(54.1, 6) });
});

test("an area across the date line is shown close up", () => {
  const { lon, zoom } = cameraFitting({ west: 179.999, east: 180.003, south: 0, north: 0 }, size, none);
  expect([lon, Math.floor(zoom)]).toEqual([expect.closeTo(-179.999, 6), 16]);
});

test("a single place is not zoomed into for ever", () => {
  expect(cameraFitting({ west: 10, east: 10, south: 54, north: 54 }, size, none).zoom).toBe(17);
});

test("insets as large as the map still leave the area 40 % of its height", () => {
  const bounds = { west: 10, east: 10, south: 0, north: 0.4 };
  const view = boundsInView(cameraFitting(bounds, size, { ...none, top: 150, bottom: 150 }), size);
  expect(view.north - view.south).toBeCloseTo(1, 3);
});
