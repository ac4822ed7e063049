import type { EndpointInput, TrackPosition } from "@tackwake/contracts";
import type { ApiClient } from "./apiClient";

/** Calls `onPage` with each page of a room's stored positions, from `query.after` to the end. */
export async function downloadPositions(
  client: ApiClient,
  query: EndpointInput<"listPositions">,
  onPage: (positions: TrackPosition[]) => unknown,
): Promise<void> {
  let { after } = query;
  do {
    const page = await client.callEndpoint("listPositions", { ...query, after });
    await onPage(page.positions);
    after = page.next;
  } while (after);
}
