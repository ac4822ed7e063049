import { Text } from "@tackwake/mobile/src/design-system/Text";
import { space } from "@tackwake/mobile/src/design-system/tokens";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { loadSampleTrips } from "../simulator/sampleTrips";
import { ClockControls } from "./ClockControls";
import { Chip, type PanelProps, Section } from "./parts";
import { PhoneControls } from "./PhoneControls";
import { RouteControls, WindControls } from "./SailingControls";
import { AccountControls, ScriptControls } from "./ServerControls";
import { WatchControls } from "./WatchControls";

export function Panel(props: PanelProps): ReactElement {
  const { simulator, runtime } = props;
  return (
    <ScrollView
      role="complementary"
      aria-label="Simulator"
      contentContainerStyle={{ padding: space.two, gap: space.two }}
    >
      <Text variant="title">Simulator</Text>
      <RouteControls {...props} />
      <ClockControls {...props} />
      <AccountControls {...props} />
      <ScriptControls {...props} />
      <Section title="Samples">
        <Chip
          label="Load sample trips"
          onPress={() => loadSampleTrips(runtime, simulator.world.controls.getState().breeze)}
        />
        <Chip
          label="Publish sample courses"
          onPress={() =>
            simulator.world.server
              .runCommand("publishSampleCourses")
              .then(() => runtime.queries.invalidateQueries())
          }
        />
      </Section>
      <WindControls {...props} />
      <WatchControls {...props} />
      <PhoneControls {...props} />
    </ScrollView>
  );
}
