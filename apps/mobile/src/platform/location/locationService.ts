import type { Fix } from "@tackwake/sailing";

export interface LocationAccess {
  permission: "unasked" | "denied" | "whileInUse" | "always";
  precise: boolean;
  switchedOn: boolean;
}

export type GpsMode = "off" | "screenOn" | "background";

export type ReceiveFixes = (fixes: Fix[]) => Promise<void>;

export interface LocationService {
  access(): Promise<LocationAccess>;
  /** Shows the system's questions, as far as it still will. */
  ask(): Promise<void>;
  /** Null in a browser, which has neither settings to open nor a background mode. */
  openSettings: ((page: "app" | "location") => Promise<void>) | null;
  /** In background mode, fixes arrive through the location task instead of `receive`. */
  run(mode: GpsMode, receive: ReceiveFixes): Promise<void>;
}
