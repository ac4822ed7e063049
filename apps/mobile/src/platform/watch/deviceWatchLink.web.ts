import type { WatchLink } from "./watchLink";

/** A browser cannot reach a watch. */
export const deviceWatchLink: WatchLink | null = null;
