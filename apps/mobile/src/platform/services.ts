import type { StateStorage } from "zustand/middleware";
import type { BackendTransport } from "./backend/backendTransport";
import type { Clock } from "./clock/clock";
import type { CrashReporter } from "./crashes/crashReporter";
import type { Device } from "./device/device";
import type { FileService } from "./files/fileService";
import type { LocationService } from "./location/locationService";
import type { NotificationService } from "./notifications/notificationService";
import type { PhotoPicker } from "./photos/photoPicker";
import type { SoundService } from "./sound/soundService";
import type { Sql } from "./sqlite/sql";
import type { TextSharing } from "./text/textSharing";
import type { TileService } from "./tiles/tileService";
import type { WatchLink } from "./watch/watchLink";
import type { WindService } from "./wind/windService";

/** The app's external dependencies. An entry point passes them to `createRuntime`. */
export interface Services {
  clock: Clock;
  newId(): string;
  device: Device;
  location: LocationService;
  wind: WindService;
  tiles: TileService;
  files: FileService;
  photos: PhotoPicker;
  text: TextSharing;
  sound: SoundService;
  notifications: NotificationService;
  /** Null in a browser. */
  watch: WatchLink | null;
  backend: BackendTransport;
  crashes: CrashReporter;
  keyValues: StateStorage;
  secrets: StateStorage;
  openSqlite(): Promise<Sql>;
}
