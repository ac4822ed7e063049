import { mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { DARK, LIGHT } from "@tackwake/mobile/src/design-system/colours";
import { clamp } from "@tackwake/sailing";
import { PNG } from "pngjs";
import { arc, hull, type Shape, stroke } from "./shapes";

type Rgba = number[];
type Picture = (x: number, y: number, unitsPerPixel: number) => Rgba;

const ASSETS = "apps/mobile/assets";

function rgb(hex: string): number[] {
  return [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
}

function save(path: string, size: number, picture: Picture): void {
  const png = new PNG({ width: size, height: size });
  const unit = 100 / size;
  for (let pixel = 0; pixel < size * size; pixel++) {
    png.data.set(
      picture(((pixel % size) + 0.5) * unit, (Math.floor(pixel / size) + 0.5) * unit, unit).map(Math.round),
      pixel * 4,
    );
  }
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, PNG.sync.write(png));
}

/** A boat and the wake of her last two tacks. */
const MARK: [Shape, number[]][] = [
  [
    stroke(6.5, [
      [34, 83],
      [54, 68],
      [28, 55],
      [44, 43],
    ]),
    rgb(DARK.tertiary),
  ],
  [hull([63, 29], 36, 53), rgb(LIGHT.surface)],
];

function mark(scale: number, opaque: boolean): Picture {
  const navy = rgb(LIGHT.primary);
  return (x, y, unit) => {
    const distances = MARK.map(([shape]) => shape(50 + (x - 50) / scale, 50 + (y - 50) / scale) * scale);
    const nearest = Math.min(...distances);
    const ink = MARK[distances.indexOf(nearest)]![1];
    const cover = clamp(0.5 - nearest / unit, 0, 1);
    return opaque
      ? [...navy.map((ground, channel) => ground + (ink[channel]! - ground) * cover), 255]
      : [...ink, 255 * cover];
  };
}

/** MapLibre's distance fields have their edge at three quarters, and fall off over eight pixels. */
function distanceField(shape: Shape): Picture {
  return (x, y, unit) => [0, 0, 0, 255 * clamp(0.75 - shape(x, y) / unit / 8, 0, 1)];
}

/** A disc with a letter cut out of it. */
function roundel(letter: Shape): Picture {
  return distanceField((x, y) => Math.max(Math.hypot(x - 50, y - 50) - 38, -letter(x, y)));
}

// prettier-ignore
export function drawPictures(): void {
  save(`${ASSETS}/icon.png`, 1024, mark(0.95, true));
  save(`${ASSETS}/mark.png`, 1024, mark(0.62, false));
  save("apps/wearos/app/src/main/res/drawable-nodpi/launcher_foreground.png", 432, mark(0.62, false));
  save(`${ASSETS}/map/boat.png`, 64, distanceField(hull([50, 50], 74, 0)));
  save(`${ASSETS}/map/tack.png`, 48, roundel(stroke(8, [[36, 34], [64, 34]], [[50, 34], [50, 68]])));
  save(`${ASSETS}/map/gybe.png`, 48, roundel(stroke(8, [[53, 52], ...arc([50, 50], 17, 96, 400)])));
  save(`${ASSETS}/map/turn.png`, 48, roundel(
    stroke(7, [[34, 67], ...arc([48, 58], 14, 270, 360), [67, 44]], [[57, 33], [68, 44], [57, 55]]),
  ));
}
