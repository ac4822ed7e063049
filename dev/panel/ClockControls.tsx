import { day, timeToTheSecond } from "@tackwake/mobile/src/format/times";
import { HOUR_MS, MINUTE_MS } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { changeRate, skipTime } from "../stand-ins/devClock";
import { Chip, Choices, type PanelProps, Section, useSimulatedTime } from "./parts";

const SKIPS_MS = { "+1 min": MINUTE_MS, "+10 min": 10 * MINUTE_MS, "+1 h": HOUR_MS, "+49 h": 49 * HOUR_MS };

export function ClockControls({ simulator }: PanelProps): ReactElement {
  const { server } = simulator.world;
  const { clock } = useStore(server.state);
  const now = useSimulatedTime(simulator);
  return (
    <>
      <Section title="Playback">
        <Choices
          options={{ Pause: 0, "×1": 1, "×5": 5, "×10": 10, "×30": 30, "×100": 100 }}
          value={clock.rate}
          onChange={(rate: number) => server.setClock(changeRate(clock, rate))}
        />
      </Section>
      <Section title="Clock" note={`${day(now, now)}, ${timeToTheSecond(now)}`}>
        {Object.entries(SKIPS_MS).map(([label, skipMs]) => (
          <Chip key={label} label={label} onPress={() => server.setClock(skipTime(clock, skipMs))} />
        ))}
      </Section>
    </>
  );
}
