export * from "./accounts";
export * from "./primitives";
export * from "./watchMessages";
