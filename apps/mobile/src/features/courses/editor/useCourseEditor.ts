import { isSamePosition, type LatLon } from "@tackwake/sailing";
import { useState } from "react";
import {
  addPoint,
  type CourseDraft,
  deletePoint,
  type EditorStep,
  type MarkKind,
  movePoint,
} from "../courseDraft";

export interface CourseEditor {
  draft: CourseDraft;
  step: EditorStep;
  /** The kind of the next mark. */
  markKind: MarkKind;
  selected: LatLon | null;
  canUndo: boolean;
  setStep(step: EditorStep): void;
  setMarkKind(kind: MarkKind): void;
  /** Selecting the selected point clears the selection. */
  toggleSelection(point: LatLon): void;
  /** Moves the selected point to `position`, or adds a point there. */
  placePoint(position: LatLon): void;
  deleteSelected(): void;
  commitDraft(draft: CourseDraft): void;
  undoChange(): void;
}

export function useCourseEditor(initialDraft: CourseDraft): CourseEditor {
  const [history, setHistory] = useState([initialDraft]);
  const [chosenStep, setStep] = useState<EditorStep>("marks");
  const [markKind, setMarkKind] = useState<MarkKind>("port");
  const [selected, setSelected] = useState<LatLon | null>(null);
  const draft = history.at(-1)!;
  const step = draft.start.length < 2 ? "start" : chosenStep;

  function commitDraft(changed: CourseDraft): void {
    if (changed !== draft) setHistory([...history, changed]);
    setSelected(null);
  }

  return {
    draft,
    step,
    markKind,
    selected,
    canUndo: history.length > 1,
    setStep,
    setMarkKind,
    commitDraft,
    toggleSelection: (point) => setSelected(selected && isSamePosition(selected, point) ? null : point),
    placePoint: (position) =>
      commitDraft(
        selected ? movePoint(draft, selected, position) : addPoint(draft, step, markKind, position),
      ),
    deleteSelected: () => commitDraft(selected ? deletePoint(draft, selected) : draft),
    undoChange() {
      setHistory(history.slice(0, Math.max(1, history.length - 1)));
      setSelected(null);
    },
  };
}
