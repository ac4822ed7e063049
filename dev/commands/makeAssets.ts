import { mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { drawPictures } from "../art/drawPictures";
import { SOUND_FILES } from "../art/sounds";
import { WATCH_CUE_TABLES } from "../art/watchCueTables";

drawPictures();
for (const [path, content] of Object.entries({ ...SOUND_FILES, ...WATCH_CUE_TABLES })) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}
