import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { ConfigContext, ExpoConfig } from "expo/config";

/** The app's configuration under its own id, so that it installs beside the real app. Its watch is simulated. */
export default function createDevConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const json = readFileSync(join(projectRoot, "../apps/mobile/app.json"), "utf8");
  const app: ExpoConfig = JSON.parse(json.replaceAll('"./', '"../apps/mobile/')).expo;
  return {
    ...app,
    ios: { ...app.ios, bundleIdentifier: `${app.ios!.bundleIdentifier}.dev` },
    android: { ...app.android, package: `${app.android!.package}.dev` },
    plugins: app.plugins!.filter((plugin) => plugin !== "@bacons/apple-targets"),
  };
}
