import { isUsable, SECOND_MS } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Banner, type WayOut } from "../../design-system/Banner";
import { Pill } from "../../design-system/Pill";
import { useServices } from "../../platform/useServices";
import { useNow, useWhileSeen } from "../../platform/useWhileSeen";
import { canLocate } from "./gps";
import { type RecordWarning, recordWarning } from "./recordWarning";
import { useCurrentFix } from "./useCurrentFix";
import { useRecorder } from "./useRecorder";

export function GpsPill(): ReactElement {
  const allowed = useStore(useRecorder().gps.state, ({ access }) => canLocate(access));
  const fix = useCurrentFix();
  if (!fix) return <Pill label={allowed ? "Finding GPS…" : "No GPS"} />;
  const accuracy = fix.accuracyM === null ? "" : ` ±${Math.round(fix.accuracyM)} m`;
  return isUsable(fix) ? (
    <Pill label={`GPS${accuracy}`} />
  ) : (
    <Pill dot="warning" label={`Weak GPS${accuracy}`} />
  );
}

export function RecordBanner(): ReactElement | null {
  const { openSettings } = useServices().location;
  const recorder = useRecorder();
  const { recording, writeFailed } = useWhileSeen(recorder.state);
  const warning = recordWarning({
    gps: useWhileSeen(recorder.gps.state),
    sailing: recording?.stoppedAt === null,
    writeFailed,
    inBrowser: !openSettings,
    now: useNow(SECOND_MS),
  });
  if (!warning) return null;

  const cures: Record<NonNullable<RecordWarning["cure"]>, WayOut> = {
    ask: { label: "Allow", onPress: () => recorder.gps.requestAccess() },
    appSettings: { label: "Settings", onPress: () => openSettings?.("app") },
    locationSettings: { label: "Settings", onPress: () => openSettings?.("location") },
    restartGps: { label: "Retry", onPress: () => recorder.gps.restartUpdates() },
    retryWrite: { label: "Retry", onPress: () => recorder.recoverState() },
  };
  return <Banner floating message={warning.message} wayOut={warning.cure && cures[warning.cure]} />;
}
