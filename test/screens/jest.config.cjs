const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  rootDir: `${__dirname}/../..`,
  roots: ["<rootDir>/test/screens"],
  testMatch: ["**/*.screens.tsx"],
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/screens/nativeModules.cjs"],
  transform: {
    "\\.m?[jt]sx?$": [
      "babel-jest",
      { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "jest", platform } },
    ],
  },
  transformIgnorePatterns: [
    "/node_modules/(?!.*(react-native|expo|navigation|@shopify|@exodus|html-encoding-sniffer))",
  ],
});

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 120_000 };
