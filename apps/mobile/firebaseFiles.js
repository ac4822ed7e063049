const { existsSync } = require("node:fs");
const { join } = require("node:path");

function findFile(name) {
  return existsSync(join(__dirname, name)) ? `./${name}` : undefined;
}

/** Each platform's Firebase configuration, if it exists. Crashlytics is built in only where it does. */
exports.FIREBASE_FILES = {
  ios: findFile("GoogleService-Info.plist"),
  android: findFile("google-services.json"),
};
