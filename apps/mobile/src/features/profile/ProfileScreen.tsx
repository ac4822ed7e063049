import type { UnitPref } from "@tackwake/contracts";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useAccount } from "../../api/useAccount";
import { Page } from "../../design-system/Screen";
import { Section } from "../../design-system/Section";
import { Segments } from "../../design-system/Segments";
import { SwitchRow } from "../../design-system/SwitchRow";
import { Text } from "../../design-system/Text";
import { usePreferences } from "../../preferences/usePreferences";
import { AboutSections } from "./AboutSections";
import { AccountSection } from "./AccountSection";

const UNIT_OPTIONS = [
  { value: "kn", label: "Knots" },
  { value: "kmh", label: "km/h" },
] as const;

export function ProfileScreen(): ReactElement {
  const account = useAccount();
  const preferences = usePreferences();
  const { unitPref, isMuted } = useStore(preferences);

  function changeUnits(chosen: UnitPref): void {
    preferences.setState({ unitPref: chosen });
    // The account's copy only presets other devices, so a failure needs no message.
    if (account.getUserId()) account.updateProfile({ unitPref: chosen }).catch(() => undefined);
  }

  return (
    <Page>
      <AccountSection />
      <Section title="Units">
        <Segments label="Units" options={UNIT_OPTIONS} value={unitPref} onChange={changeUnits} />
        <Text variant="caption" muted>
          {unitPref === "kn" ? "Distances are in nautical miles." : "Distances are in kilometres."}
        </Text>
      </Section>
      <SwitchRow
        label="Voice and horn"
        description="For the countdown, marks and race signals. The phone buzzes either way."
        value={!isMuted}
        onChange={(isAudible) => preferences.setState({ isMuted: !isAudible })}
      />
      <AboutSections />
    </Page>
  );
}
