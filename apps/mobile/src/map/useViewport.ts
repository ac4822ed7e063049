import type { Bounds } from "@tackwake/sailing";
import { useMemo, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { SHEET_OVERLAP } from "../design-system/Sheet";
import { type Size, useSize } from "../design-system/useSize";
import { type Camera, cameraFitting, type Insets, WHOLE_SEA } from "./camera";

/** Clear of the credit, the scale bar, the legend and the sheet. */
const FIT_INSETS: Insets = { top: 24, right: 32, bottom: 68 + SHEET_OVERLAP, left: 32 };

export interface Viewport {
  size: Size;
  /** Where the map should be. Null while the sailor has moved it by hand. */
  aim: Camera | null;
  /** Where it is, or is about to be. */
  camera: Camera;
  dragged: boolean;
  resume(): void;
  onLayout(event: LayoutChangeEvent): void;
  onSettle(camera: Camera): void;
  onDrag(): void;
}

interface ViewportOptions {
  insets?: Partial<Insets>;
  /** A dragged map returns to its subject when this changes. */
  resumeOn?: unknown;
}

/** Keeps a map on its subject, a place or an area, until it is dragged. */
export function useViewport(
  subject: Camera | Bounds | null,
  { insets, resumeOn }: ViewportOptions = {},
): Viewport {
  const [size, onLayout] = useSize();
  const [settled, onSettle] = useState<Camera | null>(null);
  const [drag, setDrag] = useState<{ during: unknown } | null>(null);
  if (drag && drag.during !== resumeOn) setDrag(null);
  const dragged = drag !== null;

  const wanted =
    subject && "west" in subject ? cameraFitting(subject, size, { ...FIT_INSETS, ...insets }) : subject;
  const { lat, lon, zoom } = wanted ?? WHOLE_SEA;
  const free = dragged || !wanted;
  const aim = useMemo(() => (free ? null : { lat, lon, zoom }), [free, lat, lon, zoom]);
  return {
    size,
    aim,
    camera: aim ?? settled ?? WHOLE_SEA,
    dragged,
    resume: () => setDrag(null),
    onLayout,
    onSettle,
    onDrag: () => setDrag({ during: resumeOn }),
  };
}
