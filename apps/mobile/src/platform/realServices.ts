import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { config } from "../config";
import { createHttpTransport } from "./backend/httpTransport";
import { SERVER_URL } from "./backend/serverUrl";
import { deviceClock } from "./clock/deviceClock";
import { createCrashReporter } from "./crashes/deviceCrashReporter";
import { createThisDevice } from "./device/thisDevice";
import { deviceFiles } from "./files/deviceFiles";
import { createDeviceLocation } from "./location/deviceLocation";
import { createDeviceNotifications } from "./notifications/deviceNotifications";
import { devicePhotoPicker } from "./photos/photoPicker";
import { secretStorage } from "./secrets/secretStorage";
import type { Services } from "./services";
import { createDeviceSound } from "./sound/deviceSound";
import { openSqlite } from "./sqlite/openSqlite";
import { deviceTextSharing } from "./text/textSharing";
import { identifyApp } from "./tiles/appIdentity";
import { createGoogleTiles } from "./tiles/googleTiles";
import { deviceWatchLink } from "./watch/deviceWatchLink";
import { createOpenMeteo } from "./wind/openMeteo";

export function createRealServices(): Services {
  return {
    clock: deviceClock,
    newId: randomUUID,
    device: createThisDevice(),
    location: createDeviceLocation(),
    wind: createOpenMeteo({ url: config.openMeteoUrl, key: config.openMeteoKey }),
    tiles: createGoogleTiles({ key: config.googleTilesKey, identifyApp }),
    files: deviceFiles,
    photos: devicePhotoPicker,
    text: deviceTextSharing,
    sound: createDeviceSound(),
    notifications: createDeviceNotifications(),
    watch: deviceWatchLink,
    backend: createHttpTransport(SERVER_URL, WebSocket),
    crashes: createCrashReporter(),
    keyValues: AsyncStorage,
    secrets: secretStorage,
    openSqlite,
  };
}
