import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Page } from "../../design-system/Screen";
import { Segments } from "../../design-system/Segments";
import { Column } from "../../design-system/Stack";
import { Text } from "../../design-system/Text";
import { space } from "../../design-system/tokens";
import { usePreferences } from "../../preferences/usePreferences";

const UNIT_OPTIONS = [
  { value: "kn", label: "Knots" },
  { value: "kmh", label: "km/h" },
] as const;

export function ProfileScreen(): ReactElement {
  const preferences = usePreferences();
  const { unitPref } = useStore(preferences);
  return (
    <Page>
      <Column gap={space.one} style={{ paddingTop: space.one }}>
        <Text variant="title" role="heading">
          Units
        </Text>
        <Segments
          label="Units"
          options={UNIT_OPTIONS}
          value={unitPref}
          onChange={(chosen) => preferences.setState({ unitPref: chosen })}
        />
        <Text variant="caption" muted>
          {unitPref === "kn" ? "Distances are in nautical miles." : "Distances are in kilometres."}
        </Text>
      </Column>
    </Page>
  );
}
