import type { StateStorage } from "zustand/middleware";
import type { Device } from "./device/device";
import type { FileService } from "./files/fileService";
import type { LocationService } from "./location/locationService";
import type { Sql } from "./sqlite/sql";
import type { TileService } from "./tiles/tileService";
import type { WindService } from "./wind/windService";

export interface Clock {
  now(): number;
}

/** Everything that the app needs from the world outside it. An entry point hands these in. */
export interface Services {
  clock: Clock;
  newId(): string;
  device: Device;
  location: LocationService;
  wind: WindService;
  tiles: TileService;
  files: FileService;
  keyValues: StateStorage;
  openSqlite(): Promise<Sql>;
}
