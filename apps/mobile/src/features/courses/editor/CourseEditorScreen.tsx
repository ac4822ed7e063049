import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type Course, courseNameSchema } from "@tackwake/contracts";
import { type CourseGeometry, getPathLengthM, isSameGeometry } from "@tackwake/sailing";
import { type ReactElement, useState } from "react";
import { useAccount } from "../../../api/useAccount";
import { Banner } from "../../../design-system/Banner";
import { Button } from "../../../design-system/Button";
import { Field } from "../../../design-system/Field";
import { Page, Screen } from "../../../design-system/Screen";
import { FixedSheet } from "../../../design-system/Sheet";
import { Column, Row } from "../../../design-system/Stack";
import { SwitchRow } from "../../../design-system/SwitchRow";
import { space } from "../../../design-system/tokens";
import { useLeaveGuard } from "../../../design-system/useLeaveGuard";
import { useValidatedField } from "../../../design-system/useValidatedField";
import { inWords } from "../../../format/units";
import { counted, messages } from "../../../messages/catalogue";
import { tell } from "../../../messages/tell";
import { useServices } from "../../../platform/useServices";
import { useUnits } from "../../../preferences/usePreferences";
import { useUploadQueue } from "../../../sync/useUploads";
import { useSetRaceCourse } from "../../race/useRaceSession";
import { completeDraft, type CourseDraft, EMPTY_DRAFT, getDraftWaypoints, toDraft } from "../courseDraft";
import { EditorChart } from "./EditorChart";
import { EditorTools } from "./EditorTools";
import { useCourseEditor } from "./useCourseEditor";

export type CourseEditorParams = {
  /** The course to start from. */
  course?: Course;
  isCopy?: boolean;
  /** Opens on the name instead of the map. */
  isRenaming?: boolean;
  /** The room whose race switches to the saved course. */
  raceTicket?: string;
};

export function CourseEditorScreen({ route }: StaticScreenProps<CourseEditorParams>): ReactElement {
  const { course, isCopy, isRenaming = false, raceTicket } = route.params;
  const navigation = useNavigation();
  const services = useServices();
  const account = useAccount();
  const uploads = useUploadQueue();
  const units = useUnits();
  const setRaceCourse = useSetRaceCourse();
  // Fixed on opening, so that neither an expired session nor a second tap on Save loses or doubles the course.
  const [{ userId, newCourseId }] = useState(() => ({
    userId: account.getUserId()!,
    newCourseId: services.newId(),
  }));

  const editor = useCourseEditor(course ? toDraft(course) : EMPTY_DRAFT);
  const name = useValidatedField(courseNameSchema.safeParse, course?.name);
  const [isPublic, setIsPublic] = useState(Boolean(course?.isPublic && !isCopy));
  const [isNaming, setIsNaming] = useState(isRenaming);
  const [checkedDraft, setCheckedDraft] = useState<CourseDraft | null>(null);
  const markSaved = useLeaveGuard(editor.canUndo || name.text !== (course?.name ?? ""));

  const { draft } = editor;
  const result = completeDraft(draft);
  const isForcedCopy =
    !isCopy &&
    !!course?.isGeometryLocked &&
    !("geometry" in result && isSameGeometry(course, result.geometry));

  async function saveCourse(geometry: CourseGeometry): Promise<void> {
    const validName = name.validateText();
    if (validName === null) return;
    const id = !course || isCopy || isForcedCopy ? newCourseId : course.id;
    await uploads.addUpload(userId, "saveCourse", { ...geometry, id, name: validName, isPublic });
    markSaved();
    if (raceTicket) return setRaceCourse(raceTicket, id);
    if (isForcedCopy) tell(messages.courseSavedAsCopy);
    navigation.dispatch(StackActions.popTo("Course", { courseId: id }));
  }

  function finishDrawing(): void {
    setCheckedDraft(draft);
    setIsNaming("geometry" in result);
  }

  const length = inWords(units.distance(getPathLengthM(getDraftWaypoints(draft))));
  return (
    <Screen
      title={course && !isCopy ? "Edit course" : "New course"}
      subtitle={`${length} · ${counted(draft.marks.length, "mark")}`}
    >
      <EditorChart
        editor={editor}
        isEditable={!isNaming}
        banners={
          "error" in result && checkedDraft === draft ? (
            <Banner floating message={messages.courseInvalid(result.error)} />
          ) : (
            isForcedCopy && <Banner floating message={messages.courseLocked} />
          )
        }
      />
      <FixedSheet>
        <Page>
          {isNaming && "geometry" in result ? (
            <>
              <Field
                autoFocus
                label="Course name"
                returnKeyType="done"
                value={name.text}
                error={name.error}
                onChangeText={name.setText}
              />
              <SwitchRow
                label="Public"
                description="Other sailors can find it and race it."
                value={isPublic}
                onChange={setIsPublic}
              />
              <Row>
                <Button grow label="Back to the map" onPress={() => setIsNaming(false)} />
                <Button grow look="primary" label="Save" onPress={() => saveCourse(result.geometry)} />
              </Row>
            </>
          ) : (
            <Column gap={space.one}>
              <EditorTools editor={editor} />
              <Button look="primary" label="Name and save" onPress={finishDrawing} />
            </Column>
          )}
        </Page>
      </FixedSheet>
    </Screen>
  );
}
