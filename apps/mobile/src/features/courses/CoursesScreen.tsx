import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "../../design-system/Button";
import { readingColumn, usePagePadding } from "../../design-system/Screen";
import { Column } from "../../design-system/Stack";
import { space } from "../../design-system/tokens";
import { SignInGate } from "../profile/SignInGate";
import { CourseBrowser } from "./list/CourseBrowser";

export function CoursesScreen(): ReactElement {
  const navigation = useNavigation();
  const padding = usePagePadding();
  return (
    <SignInGate purpose="build and race courses">
      {(user) => (
        <Column grow style={readingColumn}>
          <CourseBrowser user={user} onSelect={({ id }) => navigation.navigate("Course", { courseId: id })} />
          <Column style={[padding, { paddingTop: space.one }]}>
            <Button
              look="primary"
              icon="add"
              label="New course"
              onPress={() => navigation.navigate("CourseEditor", {})}
            />
          </Column>
        </Column>
      )}
    </SignInGate>
  );
}
