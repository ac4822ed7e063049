import type { ReactElement } from "react";
import { Button } from "../../../design-system/Button";
import { Segments } from "../../../design-system/Segments";
import { Row } from "../../../design-system/Stack";
import { Text } from "../../../design-system/Text";
import { touch } from "../../../design-system/tokens";
import { findMarkIndex, isOpenGate, repeatMark, setRounding } from "../courseDraft";
import type { CourseEditor } from "./useCourseEditor";

const STEPS = [
  { value: "start", label: "Start line" },
  { value: "marks", label: "Marks" },
  { value: "finish", label: "Finish" },
] as const;
const ROUNDINGS = [
  { value: "port", label: "Port" },
  { value: "starboard", label: "Starboard" },
] as const;
const MARK_KINDS = [...ROUNDINGS, { value: "gate", label: "Gate" }] as const;
const FINISH_KINDS = [
  { value: true, label: "Reuse start" },
  { value: false, label: "Own line" },
];

export function getEditorHint({ draft, step, markKind, selected }: CourseEditor): string {
  if (selected) return "Tap the map to move it";
  if (step === "marks") {
    if (isOpenGate(draft.marks.at(-1))) return "Tap the gate's other side";
    return `Tap to place ${markKind === "gate" ? "gate" : "mark"} ${draft.marks.length + 1}`;
  }
  if (step === "finish" && draft.isStartReused) return "The start line is also the finish";
  return (
    [`Tap one end of the ${step} line`, "Tap its other end"][draft[step].length] ?? "Tap an end to move it"
  );
}

function SelectionTools({ editor }: { editor: CourseEditor }): ReactElement {
  const { draft, selected, commitDraft } = editor;
  const markIndex = findMarkIndex(draft, selected!);
  const mark = draft.marks[markIndex];
  return (
    <>
      <Row>
        {mark && (
          <Button
            grow
            icon="repeat"
            label="Round again"
            onPress={() => commitDraft(repeatMark(draft, markIndex))}
          />
        )}
        <Button grow icon="trash-outline" label="Delete" onPress={editor.deleteSelected} />
      </Row>
      {mark && mark.kind !== "gate" ? (
        <Segments
          label={`Side of mark ${markIndex + 1}`}
          options={ROUNDINGS}
          value={mark.kind}
          onChange={(rounding) => commitDraft(setRounding(draft, markIndex, rounding))}
        />
      ) : (
        <Button label="Leave it there" onPress={() => editor.toggleSelection(selected!)} />
      )}
    </>
  );
}

/** Always two rows high, so that the map does not move between taps. */
export function EditorTools({ editor }: { editor: CourseEditor }): ReactElement {
  const { draft, step } = editor;
  if (editor.selected) return <SelectionTools editor={editor} />;
  return (
    <>
      <Segments label="Part of the course" options={STEPS} value={step} onChange={editor.setStep} />
      {step === "start" && (
        <Row style={{ minHeight: touch.underSail }}>
          <Text variant="caption" muted>
            Lay the line across the way to the first mark. Timing starts when you cross it.
          </Text>
        </Row>
      )}
      {step === "marks" && (
        <Segments
          label="Next mark"
          options={MARK_KINDS}
          value={editor.markKind}
          onChange={editor.setMarkKind}
        />
      )}
      {step === "finish" && (
        <Segments
          label="Finish line"
          options={FINISH_KINDS}
          value={draft.isStartReused}
          onChange={(isStartReused) => editor.commitDraft({ ...draft, isStartReused })}
        />
      )}
    </>
  );
}
