import { useNavigation } from "@react-navigation/native";
import { getElapsedS, getGuidance, isCompletedRun } from "@tackwake/sailing";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { Banner } from "../../design-system/Banner";
import { BottomModal } from "../../design-system/BottomModal";
import { Button, RoundButton } from "../../design-system/Button";
import { Figure } from "../../design-system/Figure";
import { Column } from "../../design-system/Stack";
import { space } from "../../design-system/tokens";
import { stopwatch } from "../../format/times";
import { NO_READING } from "../../format/units";
import { messages } from "../../messages/catalogue";
import { useWhileSeen } from "../../platform/useWhileSeen";
import { useCurrentFix } from "../record/useCurrentFix";
import { useRecorder } from "../record/useRecorder";
import { GuidancePanel } from "./GuidancePanel";
import { useSoloCourse } from "./useCourses";

export function SoloGuidance(): ReactElement | null {
  const { selection, progress } = useStore(useSoloCourse().state);
  const { boat } = useWhileSeen(useRecorder().live.state);
  const fix = useCurrentFix();
  if (!selection) return null;
  const { startT } = progress;
  const untilT = progress.finishT ?? boat?.t;
  const courseTime =
    startT !== null && untilT ? { value: stopwatch(getElapsedS({ startT, finishT: untilT })) } : NO_READING;
  return (
    <GuidancePanel guidance={fix && getGuidance(selection.course, progress, boat ?? fix)}>
      <Figure label="Course time" reading={courseTime} />
    </GuidancePanel>
  );
}

export function SoloCourseBanner(): ReactElement | null {
  const { progress } = useStore(useSoloCourse().state);
  if (isCompletedRun(progress))
    return <Banner floating message={messages.runFinished(stopwatch(getElapsedS(progress)))} />;
  return progress.isMarkMissed ? (
    <Banner floating message={messages.markNotRounded(progress.roundingTimes.length + 1)} />
  ) : null;
}

export function SoloCourseButton(): ReactElement {
  const navigation = useNavigation();
  const soloCourse = useSoloCourse();
  const selection = useStore(soloCourse.state, (state) => state.selection);
  const [isOpen, setIsOpen] = useState(false);

  function openCourses(): void {
    setIsOpen(false);
    navigation.navigate("Tabs", { screen: "Courses" });
  }

  return (
    <>
      <RoundButton
        floating
        icon={selection ? "flag" : "flag-outline"}
        label="Course"
        active={selection !== null}
        onPress={selection ? () => setIsOpen(true) : openCourses}
      />
      {isOpen && selection && (
        <BottomModal title={selection.course.name} onClose={() => setIsOpen(false)}>
          <Column gap={space.one}>
            <Button
              label="Sail without a course"
              onPress={() => soloCourse.selectCourse(null).then(() => setIsOpen(false))}
            />
            <Button label="Choose another course" onPress={openCourses} />
          </Column>
        </BottomModal>
      )}
    </>
  );
}
