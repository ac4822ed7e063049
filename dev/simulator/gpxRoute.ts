import type { PickedFile } from "@tackwake/mobile/src/platform/files/fileService";
import { analyseTrip, atOnce } from "@tackwake/sailing";
import { readGpx } from "@tackwake/sailing/gpx";
import type { World } from "./world";

/** Makes a file's first trip the route, and turns the breeze to suit its tacks. */
export async function sailGpx({ gpx, controls }: World, file: PickedFile): Promise<void> {
  const { fixes, points } = atOnce(readGpx(await file.read())).trips[0]!;
  const { breeze } = controls.getState();
  const dirDeg = atOnce(analyseTrip(points, { samples: [], sailorDeg: null })).windUsedDeg ?? breeze.dirDeg;
  gpx.setState({ name: file.name, fixes });
  controls.setState({
    route: "gpx",
    replayStartT: null,
    breeze: { ...breeze, dirDeg: Math.round(dirDeg) % 360 },
  });
}
