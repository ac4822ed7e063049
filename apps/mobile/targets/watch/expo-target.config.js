/** @type {import("@bacons/apple-targets/app.plugin").Config} */
module.exports = {
  type: "watch",
  name: "TackwakeWatch",
  displayName: "Tackwake",
  bundleIdentifier: ".watchkitapp",
  deploymentTarget: "10.0",
  icon: "../../assets/icon.png",
  frameworks: ["AppIntents", "AVFoundation", "CoreLocation", "HealthKit", "WatchConnectivity"],
  entitlements: { "com.apple.developer.healthkit": true },
};
