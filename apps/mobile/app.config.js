const { withAndroidManifest, withEntitlementsPlist } = require("expo/config-plugins");
const { FIREBASE_FILES } = require("./firebaseFiles");

/** Runs at prebuild only, so that the web build, which talks to its own origin, needs no address. */
function requireServerUrl() {
  const pattern = process.env.APP_VARIANT === "development" ? /^https?:\/\/./ : /^https:\/\/./;
  if (pattern.test(process.env.EXPO_PUBLIC_API_URL ?? "")) return;
  throw new Error(
    "Set EXPO_PUBLIC_API_URL to the server's https:// address. APP_VARIANT=development allows http://.",
  );
}

function withBuildChecks(config) {
  const withAndroidCheck = withAndroidManifest(config, (mod) => {
    requireServerUrl();
    return mod;
  });
  return withEntitlementsPlist(withAndroidCheck, (mod) => {
    requireServerUrl();
    // expo-notifications adds this for push notifications, and the app only posts a local one.
    delete mod.modResults["aps-environment"];
    return mod;
  });
}

/** Adds to app.json what depends on the environment of the build. */
module.exports = function createAppConfig({ config }) {
  const { ios, android } = FIREBASE_FILES;
  const firebasePlugins = ["@react-native-firebase/app", "@react-native-firebase/crashlytics"];
  const buildProperties = {
    android: { usesCleartextTraffic: process.env.APP_VARIANT === "development" },
    // Firebase's Swift packages cannot be linked statically.
    ios: ios ? { useFrameworks: "dynamic" } : {},
  };
  return withBuildChecks({
    ...config,
    ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID, googleServicesFile: ios },
    android: { ...config.android, googleServicesFile: android },
    plugins: [
      ...config.plugins,
      ["expo-build-properties", buildProperties],
      ...(ios || android ? firebasePlugins : []),
    ],
    extra: { hasCrashlytics: { ios: Boolean(ios), android: Boolean(android) } },
  });
};
