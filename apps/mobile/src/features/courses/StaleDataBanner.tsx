import { MINUTE_MS } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { Banner } from "../../design-system/Banner";
import { ago } from "../../format/times";
import { messages } from "../../messages/catalogue";
import { useNow } from "../../platform/useWhileSeen";
import type { ServerData } from "./useCourses";

export function StaleDataBanner({ source }: { source: ServerData<unknown> }): ReactElement | null {
  const now = useNow(MINUTE_MS);
  if (source.staleSince === null) return null;
  return (
    <Banner
      message={messages.cachedData(ago(now - source.staleSince))}
      wayOut={{ label: "Retry", onPress: source.refetch }}
    />
  );
}
