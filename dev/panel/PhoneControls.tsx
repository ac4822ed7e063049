import type { ReactElement } from "react";
import { useStore } from "zustand";
import type { Controls } from "../simulator/world";
import { Chip, Choices, type PanelProps, Section } from "./parts";

type Switch = { [Name in keyof Controls]: Controls[Name] extends boolean ? Name : never }[keyof Controls];

export function PhoneControls({ simulator: { world } }: PanelProps): ReactElement {
  const controls = useStore(world.controls);
  const { gpsMode, awake } = useStore(world.observed);
  const toggle = (label: string, name: Switch): ReactElement => (
    <Chip
      role="switch"
      label={label}
      on={controls[name]}
      onPress={() => world.controls.setState({ [name]: !controls[name] })}
    />
  );
  return (
    <>
      <Section title="Phone">
        {toggle("Locked", "locked")}
        {toggle("Airplane mode", "offline")}
        {toggle("Disk full", "diskFull")}
      </Section>
      <Section title="Location permission">
        <Choices
          options={{
            Always: "always",
            "While in use": "whileInUse",
            "Not asked": "unasked",
            Denied: "denied",
          }}
          value={controls.permission}
          onChange={(permission) => world.controls.setState({ permission })}
        />
      </Section>
      <Section title="Receiver" note={`Mode: ${gpsMode}${awake ? ", screen kept awake" : ""}`}>
        {toggle("Switched on", "switchedOn")}
        {toggle("Precise", "precise")}
        {toggle("Signal", "gpsSignal")}
      </Section>
    </>
  );
}
