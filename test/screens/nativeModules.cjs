/* global jest */
const { NativeModules } = require("react-native");

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// MapLibre ships no mock. With its native modules answering, its real components render.
const answering = () => new Proxy({}, { get: () => () => ({ remove() {} }) });
for (const name of "Camera GeoJSONSource Images Location Log MapView Network Offline StaticMap TransformRequest VectorSource".split(
  " ",
)) {
  NativeModules[`MLRN${name}Module`] = answering();
}

// A phone has no Buffer. With Node's in scope, the library takes Expo's UTF-8-only TextDecoder for Node's.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require("@exodus/bytes/encoding-lite.js");
globalThis.Buffer = nodeBuffer;
