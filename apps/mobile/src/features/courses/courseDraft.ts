import {
  type CourseGeometry,
  findCourseError,
  getMarkPoints,
  getMidpoint,
  isGate,
  isSamePosition,
  isStartLineReused,
  type LatLon,
  type Mark,
  type Rounding,
} from "@tackwake/sailing";

export type MarkKind = Rounding | "gate";
export type EditorStep = "start" | "marks" | "finish";

export interface DraftMark {
  kind: MarkKind;
  /** One point, or up to two for a gate. */
  points: LatLon[];
}

/** A course that may be incomplete. Each line has up to two points. */
export interface CourseDraft {
  start: LatLon[];
  marks: DraftMark[];
  /** Ignored while `isStartReused`. */
  finish: LatLon[];
  isStartReused: boolean;
}

export const EMPTY_DRAFT: CourseDraft = { start: [], marks: [], finish: [], isStartReused: true };

export function toDraft(course: CourseGeometry): CourseDraft {
  const isStartReused = isStartLineReused(course);
  return {
    start: [course.startA, course.startB],
    marks: course.marks.map((mark) => ({
      kind: isGate(mark) ? "gate" : mark.rounding,
      points: getMarkPoints(mark),
    })),
    finish: isStartReused ? [] : [course.finishA, course.finishB],
    isStartReused,
  };
}

export function isOpenGate(mark: DraftMark | undefined): mark is DraftMark {
  return mark?.kind === "gate" && mark.points.length < 2;
}

/** Returns the course, or the first defect as text for the user. */
export function completeDraft(draft: CourseDraft): { geometry: CourseGeometry } | { error: string } {
  const [startA, startB] = draft.start;
  const [finishA, finishB] = draft.isStartReused ? draft.start : draft.finish;
  if (!startA || !startB) return { error: "The start line needs two points." };
  const openGateIndex = draft.marks.findIndex(isOpenGate);
  if (openGateIndex >= 0) return { error: `Gate ${openGateIndex + 1} needs its second point.` };
  if (!finishA || !finishB) return { error: "The finish line needs two points." };

  const marks = draft.marks.map(({ kind, points }): Mark =>
    kind === "gate" ? { gate: [points[0]!, points[1]!] } : { ...points[0]!, rounding: kind },
  );
  const geometry = { startA, startB, finishA, finishB, marks };
  const error = findCourseError(geometry);
  return error ? { error } : { geometry };
}

export function getDraftPoints({ start, marks, finish, isStartReused }: CourseDraft): LatLon[] {
  return [...start, ...marks.flatMap(({ points }) => points), ...(isStartReused ? [] : finish)];
}

export function getCentre(points: readonly LatLon[]): LatLon {
  return getMidpoint(points[0]!, points.at(-1)!);
}

export function getDraftWaypoints({ start, marks, finish, isStartReused }: CourseDraft): LatLon[] {
  const groups = [start, ...marks.map(({ points }) => points), isStartReused ? start : finish];
  return groups.filter((points) => points.length > 0).map(getCentre);
}

/** Returns `draft` itself if the step's line is already complete. */
export function addPoint(
  draft: CourseDraft,
  step: EditorStep,
  kind: MarkKind,
  { lat, lon }: LatLon,
): CourseDraft {
  const point = { lat, lon };
  if (step === "marks") {
    const lastMark = draft.marks.at(-1);
    const marks = isOpenGate(lastMark)
      ? [...draft.marks.slice(0, -1), { ...lastMark, points: [...lastMark.points, point] }]
      : [...draft.marks, { kind, points: [point] }];
    return { ...draft, marks };
  }
  if (step === "finish" && draft.isStartReused) return { ...draft, finish: [point], isStartReused: false };
  return draft[step].length < 2 ? { ...draft, [step]: [...draft[step], point] } : draft;
}

/** A repeated mark moves in every lap. */
export function movePoint(draft: CourseDraft, from: LatLon, { lat, lon }: LatLon): CourseDraft {
  const replacePoint = (points: LatLon[]): LatLon[] =>
    points.map((point) => (isSamePosition(point, from) ? { lat, lon } : point));
  return {
    ...draft,
    start: replacePoint(draft.start),
    marks: draft.marks.map((mark) => ({ ...mark, points: replacePoint(mark.points) })),
    finish: replacePoint(draft.finish),
  };
}

/** The index of the last mark at `position`, or −1. */
export function findMarkIndex({ marks }: CourseDraft, position: LatLon): number {
  return marks.findLastIndex(({ points }) => points.some((point) => isSamePosition(point, position)));
}

/** Of a repeated mark, only the last lap is deleted. */
export function deletePoint(draft: CourseDraft, position: LatLon): CourseDraft {
  const markIndex = findMarkIndex(draft, position);
  if (markIndex >= 0) return { ...draft, marks: draft.marks.filter((_, index) => index !== markIndex) };
  const isKept = (point: LatLon): boolean => !isSamePosition(point, position);
  return { ...draft, start: draft.start.filter(isKept), finish: draft.finish.filter(isKept) };
}

export function repeatMark(draft: CourseDraft, markIndex: number): CourseDraft {
  return { ...draft, marks: [...draft.marks, draft.marks[markIndex]!] };
}

export function setRounding(draft: CourseDraft, markIndex: number, kind: Rounding): CourseDraft {
  return {
    ...draft,
    marks: draft.marks.map((mark, index) => (index === markIndex ? { ...mark, kind } : mark)),
  };
}
