import { createStore, type StoreApi } from "zustand/vanilla";

/** The moment that the boat on the map shows. A store, so that scrubbing redraws only what moves. */
export type Cursor = StoreApi<{ t: number | null }>;

export function createCursor(): Cursor {
  return createStore<{ t: number | null }>(() => ({ t: null }));
}
