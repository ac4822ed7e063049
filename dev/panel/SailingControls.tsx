import { bearing } from "@tackwake/mobile/src/format/directions";
import { compassDeg } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { sailGpx } from "../simulator/gpxRoute";
import type { Controls } from "../simulator/world";
import { Chip, Choices, type PanelProps, Section, useSimulatedTime } from "./parts";

export function RouteControls({ simulator }: PanelProps): ReactElement {
  const { world, services } = simulator;
  const { route, replayStartT, skipsMarks } = useStore(world.controls);
  const { name, fixes } = useStore(world.gpx);
  const now = useSimulatedTime(simulator);

  async function choose(chosen: Controls["route"]): Promise<void> {
    if (chosen !== "gpx") return world.controls.setState({ route: chosen });
    const file = await services.files.pick();
    if (file) await sailGpx(world, file);
  }

  function replayNote(): string {
    if (replayStartT === null) return "waits for Start";
    const share = (now - replayStartT) / (fixes.at(-1)!.t - fixes[0]!.t);
    return share < 1 ? `is ${Math.max(0, Math.floor(share * 100))} % sailed` : "is sailed to its end";
  }

  return (
    <Section
      title="Route"
      note={route === "gpx" && fixes.length > 0 ? `${name} ${replayNote()}.` : undefined}
    >
      <Choices
        options={{
          "Selected course": "course",
          "Day sail": "sail",
          "GPX file…": "gpx",
          "Real GPS": "device",
        }}
        value={route}
        onChange={choose}
      />
      {route === "course" && (
        <Chip
          role="switch"
          label="Skip the marks"
          on={skipsMarks}
          onPress={() => world.controls.setState({ skipsMarks: !skipsMarks })}
        />
      )}
    </Section>
  );
}

export function WindControls({ simulator: { world } }: PanelProps): ReactElement {
  const { breeze, windService } = useStore(world.controls);
  const change = (byDeg: number, byKn: number): void =>
    world.controls.setState({
      breeze: { dirDeg: compassDeg(breeze.dirDeg + byDeg), speedKn: Math.max(2, breeze.speedKn + byKn) },
    });
  const refuses = windService === "refuses";
  return (
    <Section title="Wind" note={`${bearing(breeze.dirDeg)} at ${breeze.speedKn} knots`}>
      <Chip label="Back 15°" onPress={() => change(-15, 0)} />
      <Chip label="Veer 15°" onPress={() => change(15, 0)} />
      <Chip label="Less" onPress={() => change(0, -2)} />
      <Chip label="Fresher" onPress={() => change(0, 2)} />
      <Chip
        role="switch"
        label="Service down"
        on={refuses}
        onPress={() => world.controls.setState({ windService: refuses ? "answers" : "refuses" })}
      />
    </Section>
  );
}
