import { useNavigation } from "@react-navigation/native";
import { SECOND_MS } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { Banner } from "../../../design-system/Banner";
import { Pill } from "../../../design-system/Pill";
import { stopwatch, timeToTheSecond } from "../../../format/times";
import { messages } from "../../../messages/catalogue";
import { useWhileSeen } from "../../../platform/useWhileSeen";
import { RecordBanner } from "../../record/RecordStatus";
import { useRecorder } from "../../record/useRecorder";
import { useRaceSession } from "../useRaceSession";
import type { RaceView } from "./raceView";

export function PhasePill({ view: { phase, room, serverT } }: { view: RaceView }): ReactElement {
  const { gunT } = room.race;
  if (phase === "racing")
    return <Pill dot="success" label={`Racing ${stopwatch((serverT - gunT!) / SECOND_MS)}`} />;
  if (phase === "sequence") return <Pill dot="tertiary" label={`Gun at ${timeToTheSecond(gunT!)}`} />;
  return <Pill label={phase === "lobby" ? "Before the start" : "Race over"} />;
}

function SailorBanners(): ReactElement {
  const navigation = useNavigation();
  const { recording } = useWhileSeen(useRecorder().state);
  const { progress } = useWhileSeen(useRaceSession().ownProgress.state);
  const openRecord = {
    label: "Open",
    onPress: () => navigation.navigate("Tabs", { screen: "Record" }, { pop: true }),
  };
  return (
    <>
      {progress.isOverEarly && progress.roundingTimes.length === 0 && (
        <Banner floating message={messages.overEarly} />
      )}
      {progress.isMarkMissed && (
        <Banner floating message={messages.markNotRounded(progress.roundingTimes.length + 1)} />
      )}
      {recording?.stoppedAt != null && (
        <Banner floating message={messages.stoppedWhileRacing} wayOut={openRecord} />
      )}
      <RecordBanner />
    </>
  );
}

export function RaceBanners({ view: { boat, connectionStatus } }: { view: RaceView }): ReactElement {
  return (
    <>
      {boat?.isEntered && <SailorBanners />}
      {connectionStatus === "disconnected" && (
        <Banner floating message={boat?.isEntered ? messages.racingOffline : messages.viewerOffline} />
      )}
    </>
  );
}
