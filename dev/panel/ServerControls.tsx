import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { Chip, type PanelProps, Section } from "./parts";

const SAMPLE_NAMES = ["Anna", "Ben", "Clara"];

export function AccountControls({ simulator, runtime }: PanelProps): ReactElement {
  const { server } = simulator.world;
  const { inbox } = useStore(server.state);
  const signedInName = useStore(runtime.account.state, ({ session }) => session?.user.displayName);
  return (
    <>
      <Section title="Sign in as">
        {SAMPLE_NAMES.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            on={name === signedInName}
            onPress={async () => runtime.account.setSession(await server.runCommand("signIn", name))}
          />
        ))}
      </Section>
      <Section
        title="Inbox"
        note={
          inbox.map(({ to, text }) => `${to}: ${text.split(".")[0]}`).join("\n") ||
          "Sign-in codes arrive here."
        }
      />
    </>
  );
}

export function ScriptControls({ simulator, runtime }: PanelProps): ReactElement {
  const { server, controls } = simulator.world;
  const breeze = useStore(controls, (state) => state.breeze);
  const ticket = useStore(runtime.raceSession.state, ({ participation }) => participation?.ticket);
  const [note, setNote] = useState<string>();

  async function hostRace(): Promise<void> {
    const code = await server.runCommand("hostRace", breeze);
    setNote(`Enter ${code} on the Live tab. The sequence starts when you join.`);
  }

  async function shareTrip(): Promise<void> {
    setNote(`Enter ${await server.runCommand("shareTrip", breeze)} on the Live tab.`);
  }

  return (
    <Section title="Other sailors" note={note}>
      {ticket ? (
        <Chip label="Add 12 boats to my race" onPress={() => server.runCommand("addFleet", ticket, breeze)} />
      ) : null}
      <Chip label="Start a race to join" onPress={hostRace} />
      <Chip label="Share a trip" onPress={shareTrip} />
    </Section>
  );
}
