import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { Course } from "@tackwake/contracts";
import { type ReactElement, useState } from "react";
import { Button } from "../../../design-system/Button";
import { Loading } from "../../../design-system/Placard";
import { readingColumn, Screen, usePagePadding } from "../../../design-system/Screen";
import { Column } from "../../../design-system/Stack";
import { space } from "../../../design-system/tokens";
import { tellFailure } from "../../../messages/tell";
import { CourseBrowser } from "../../courses/list/CourseBrowser";
import { SignInGate } from "../../profile/SignInGate";
import { useSetRaceCourse } from "../useRaceSession";

/** Lets the host pick the course for the open race, or for the next one. The code and the fleet stay. */
export function RaceCourseScreen({
  route,
}: StaticScreenProps<{ ticket: string; course: Course }>): ReactElement {
  const { ticket, course } = route.params;
  const navigation = useNavigation();
  const padding = usePagePadding();
  const setRaceCourse = useSetRaceCourse();
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function selectCourse({ id }: Course): Promise<void> {
    setIsSubmitting(true);
    await setRaceCourse(ticket, id).catch(tellFailure);
    setIsSubmitting(false);
  }

  return (
    <Screen title="Choose the course" subtitle="The code and the fleet stay the same.">
      <SignInGate purpose="run the race">
        {(user) => (
          <Column grow style={readingColumn}>
            {isSubmitting ? (
              <Loading label="Telling the fleet" />
            ) : (
              <CourseBrowser user={user} onSelect={(chosen) => void selectCourse(chosen)} />
            )}
            <Column style={[padding, { paddingTop: space.one }]}>
              <Button
                icon="move"
                label="Move the current marks"
                onPress={() =>
                  navigation.navigate("CourseEditor", { course, isCopy: true, raceTicket: ticket })
                }
              />
            </Column>
          </Column>
        )}
      </SignInGate>
    </Screen>
  );
}
