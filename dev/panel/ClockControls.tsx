import { day, timeToTheSecond } from "@tackwake/mobile/src/format/times";
import { HOUR_MS, MINUTE_MS } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { adjusted, REAL_TIME } from "../stand-ins/devClock";
import { Chip, Choices, type PanelProps, Section, useSimulatedTime } from "./parts";

const SKIPS_MS = { "+10 min": 10 * MINUTE_MS, "+1 h": HOUR_MS, "+49 h": 49 * HOUR_MS };

export function ClockControls({ simulator }: PanelProps): ReactElement {
  const { clock } = simulator.world;
  const setting = useStore(clock);
  const now = useSimulatedTime(simulator);
  return (
    <>
      <Section title="Playback">
        <Choices
          options={{ Pause: 0, "×1": 1, "×5": 5, "×10": 10, "×30": 30, "×100": 100 }}
          value={setting.rate}
          onChange={(rate: number) => clock.setState(adjusted(setting, { rate }))}
        />
      </Section>
      <Section title="Clock" note={`${day(now, now)}, ${timeToTheSecond(now)}`}>
        {Object.entries(SKIPS_MS).map(([label, skipMs]) => (
          <Chip key={label} label={label} onPress={() => clock.setState(adjusted(setting, { skipMs }))} />
        ))}
        <Chip label="Real time" onPress={() => clock.setState(REAL_TIME)} />
      </Section>
    </>
  );
}
