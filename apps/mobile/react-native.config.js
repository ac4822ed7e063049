const { FIREBASE_FILES } = require("./firebaseFiles");

// A null platform turns autolinking off. Firebase's build steps fail without the configuration file.
const unconfigured = Object.keys(FIREBASE_FILES).filter((platform) => !FIREBASE_FILES[platform]);
const firebaseLinking = { platforms: Object.fromEntries(unconfigured.map((platform) => [platform, null])) };

module.exports = {
  dependencies: {
    "@react-native-firebase/app": firebaseLinking,
    "@react-native-firebase/crashlytics": firebaseLinking,
  },
};
