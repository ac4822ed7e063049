import { type Bounds, boundsOf, type LatLon } from "@tackwake/sailing";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { useStore } from "zustand";
import { RoundButton } from "../../../design-system/Button";
import { Pill } from "../../../design-system/Pill";
import { useColours } from "../../../design-system/useColours";
import type { Camera } from "../../../map/camera";
import { Chart } from "../../../map/Chart";
import { findTapped } from "../../../map/findTapped";
import { useViewport } from "../../../map/useViewport";
import { useGpsWhileOpen } from "../../record/useCurrentFix";
import { useLocateBoat } from "../../record/useLocateBoat";
import { useRecorder } from "../../record/useRecorder";
import { getDraftPoints } from "../courseDraft";
import { drawDraft } from "../courseDrawing";
import { getEditorHint } from "./EditorTools";
import type { CourseEditor } from "./useCourseEditor";

const INITIAL_ZOOM = 14;

interface EditorChartProps {
  editor: CourseEditor;
  isEditable: boolean;
  banners: ReactNode;
}

export function EditorChart({ editor, isEditable, banners }: EditorChartProps): ReactElement {
  const { draft, selected } = editor;
  const colours = useColours();
  const locateBoat = useLocateBoat();
  useGpsWhileOpen();

  // The camera is set once, from the course or the first fix, and then stays where the sailor puts it.
  const [subject, setSubject] = useState<Camera | Bounds | null>(
    draft.start.length > 0 ? boundsOf(getDraftPoints(draft)) : null,
  );
  const firstFix = useStore(useRecorder().gps.state, ({ fix }) => (subject ? null : fix));
  if (firstFix) setSubject({ lat: firstFix.lat, lon: firstFix.lon, zoom: INITIAL_ZOOM });
  const viewport = useViewport(subject, { insets: { top: 72, right: 72 } });
  const { overlay, labels } = useMemo(() => drawDraft(draft, selected, colours), [draft, selected, colours]);

  function handleTap(position: LatLon): void {
    const tappedPoint = findTapped(getDraftPoints(draft), position, viewport.camera);
    if (tappedPoint) editor.toggleSelection(tappedPoint);
    else editor.placePoint(position);
  }

  return (
    <Chart
      label="Map of the new course"
      viewport={viewport}
      overlays={[overlay]}
      labels={labels}
      onTap={isEditable ? handleTap : undefined}
      pills={isEditable && <Pill label={getEditorHint(editor)} />}
      banners={banners}
      buttons={
        isEditable && (
          <>
            <RoundButton
              floating
              icon="arrow-undo"
              label="Undo"
              disabled={!editor.canUndo}
              onPress={editor.undoChange}
            />
            <RoundButton
              floating
              icon="boat-outline"
              label="Place at my position"
              onPress={async () => editor.placePoint(await locateBoat())}
            />
          </>
        )
      }
    />
  );
}
