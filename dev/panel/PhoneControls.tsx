import type { ReactElement } from "react";
import { useStore } from "zustand";
import type { Controls } from "../simulator/world";
import { Chip, Choices, type PanelProps, Section } from "./parts";

type Switch = { [Name in keyof Controls]: Controls[Name] extends boolean ? Name : never }[keyof Controls];

export function PhoneControls({ simulator: { world } }: PanelProps): ReactElement {
  const controls = useStore(world.controls);
  const { gpsMode, awake, soundLog, notificationTitle } = useStore(world.observed);
  const renderSwitch = (label: string, name: Switch): ReactElement => (
    <Chip
      role="switch"
      label={label}
      on={controls[name]}
      onPress={() => world.controls.setState({ [name]: !controls[name] })}
    />
  );
  return (
    <>
      <Section title="Spoken" note={soundLog.join(" · ") || "Nothing yet."} />
      <Section title="Phone" note={notificationTitle ? `Notification: ${notificationTitle}` : undefined}>
        {renderSwitch("Locked", "locked")}
        {renderSwitch("Airplane mode", "offline")}
        {renderSwitch("Disk full", "diskFull")}
        {renderSwitch("Clock 90 s fast", "isClockWrong")}
        {renderSwitch("German voice", "hasGermanVoice")}
        {renderSwitch("Photos allowed", "allowsPhotos")}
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
        {renderSwitch("Switched on", "switchedOn")}
        {renderSwitch("Precise", "precise")}
        {renderSwitch("Signal", "gpsSignal")}
      </Section>
    </>
  );
}
