import type { ReactElement } from "react";
import { Placard } from "../../design-system/Placard";

export function CoursesScreen(): ReactElement {
  return (
    <Placard
      icon="flag-outline"
      title="Courses are not in this version."
      advice="Record your races as trips, and see what each tack cost."
    />
  );
}
