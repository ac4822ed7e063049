export * from "./gpxError";
export * from "./readGpx";
export * from "./writeGpx";
