import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { ConfigContext, ExpoConfig } from "expo/config";

/** The app's own configuration, with its paths seen from here. */
export default function devConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const app = readFileSync(join(projectRoot, "../apps/mobile/app.json"), "utf8");
  return JSON.parse(app.replaceAll('"./', '"../apps/mobile/')).expo;
}
