import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { config } from "../config";
import { createThisDevice } from "./device/thisDevice";
import { deviceFiles } from "./files/deviceFiles";
import { createDeviceLocation } from "./location/deviceLocation";
import type { Services } from "./services";
import { openSqlite } from "./sqlite/openSqlite";
import { identifyApp } from "./tiles/appIdentity";
import { createGoogleTiles } from "./tiles/googleTiles";
import { createOpenMeteo } from "./wind/openMeteo";

export function createRealServices(): Services {
  return {
    clock: Date,
    newId: randomUUID,
    device: createThisDevice(),
    location: createDeviceLocation(),
    wind: createOpenMeteo({ url: config.openMeteoUrl, key: config.openMeteoKey }),
    tiles: createGoogleTiles({ key: config.googleTilesKey, identifyApp }),
    files: deviceFiles,
    keyValues: AsyncStorage,
    openSqlite,
  };
}
