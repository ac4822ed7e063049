import type { ReactElement } from "react";
import { Placard } from "../../design-system/Placard";

export function LiveScreen(): ReactElement {
  return (
    <Placard
      icon="radio-outline"
      title="Live tracking is not in this version."
      advice="To show someone a trip, open it and export it as GPX."
    />
  );
}
