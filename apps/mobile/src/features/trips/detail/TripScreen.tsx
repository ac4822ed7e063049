import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { TimeSpan, TrackPoint } from "@tackwake/sailing";
import { type ReactElement, useState } from "react";
import { RoundButton } from "../../../design-system/Button";
import { type MenuChoice, MoreMenu } from "../../../design-system/MoreMenu";
import { Failed } from "../../../design-system/Placard";
import { Progress, useProgress } from "../../../design-system/Progress";
import { Screen } from "../../../design-system/Screen";
import { Column } from "../../../design-system/Stack";
import { space } from "../../../design-system/tokens";
import { useServices } from "../../../platform/useServices";
import type { Trip } from "../../../storage/trips";
import { exportGpx } from "../exportGpx";
import type { TripDetails } from "../tripRepository";
import { OpenedTrip } from "../OpenedTrip";
import { countedSpan } from "../tripAnalysis";
import { tripName, tripTimes } from "../tripName";
import { useTripRepository, useTrack } from "../useTripRepository";
import { AnalysisSheet } from "./AnalysisSheet";
import { createCursor } from "./cursor";
import { RetentionSheet } from "./RetentionSheet";
import { TrimSheet } from "./TrimSheet";
import { TripChart } from "./TripChart";
import { useDeleteTrip } from "./useDeleteTrip";
import { WindSheet } from "./WindSheet";

const SOURCES: Record<Trip["source"], string> = { phone: "Phone", watch: "Watch", import: "Imported" };
const NOT_READ_YET: TrackPoint[] = [];

export function TripScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  const { tripId } = route.params;
  return (
    <OpenedTrip tripId={tripId}>{(details) => <TripDetail key={tripId} details={details} />}</OpenedTrip>
  );
}

function TripDetail({ details }: { details: TripDetails }): ReactElement {
  const { trip, maneuvers } = details;
  const navigation = useNavigation();
  const services = useServices();
  const tripRepository = useTripRepository();
  const deleteTrip = useDeleteTrip(details);
  const { data: points = NOT_READ_YET, error, refetch } = useTrack(trip.id);
  const [cursor] = useState(createCursor);
  const [sheet, setSheet] = useState<"analysis" | "trim" | "wind" | "retention">(
    trip.isRetentionPending ? "retention" : "analysis",
  );
  const [trimPreview, setTrimPreview] = useState<TimeSpan | null>(null);
  const [chosenT, setChosenT] = useState<number | null>(null);
  const [exporting, watch] = useProgress();
  const chosen = (sheet === "analysis" && maneuvers.find(({ t }) => t === chosenT)) || null;

  function showSheet(shown: typeof sheet): void {
    setSheet(shown);
    setTrimPreview(null);
    cursor.setState({ t: null });
  }

  const closeSheet = (): void => showSheet("analysis");
  const exportTrip = (): Promise<void> =>
    watch((watching) => exportGpx(services, tripRepository, trip, watching));
  const choices: MenuChoice[] = [
    {
      label: "Share Sticker",
      icon: "image-outline",
      onPress: () => navigation.navigate("Sticker", { tripId: trip.id }),
    },
    {
      label: "Compare",
      icon: "git-compare-outline",
      onPress: () => navigation.navigate("Compare", { tripId: trip.id }),
    },
    {
      label: "Rename",
      icon: "create-outline",
      onPress: () => navigation.navigate("RenameTrip", { tripId: trip.id }),
    },
    { label: "Trim", icon: "cut-outline", disabled: points.length === 0, onPress: () => showSheet("trim") },
    { label: "Change retention", icon: "hourglass-outline", onPress: () => showSheet("retention") },
    { label: "Delete", icon: "trash-outline", onPress: () => deleteTrip() },
  ];
  const now = services.clock.now();

  return (
    <Screen
      title={tripName(trip, now)}
      subtitle={`${tripTimes(trip, now)} · ${SOURCES[trip.source]}`}
      actions={
        <>
          <RoundButton icon="share-outline" label="Export GPX" onPress={exportTrip} />
          <MoreMenu choices={choices} />
        </>
      }
    >
      {exporting && (
        <Column style={{ padding: space.two }}>
          <Progress label="Exporting" {...exporting} />
        </Column>
      )}
      {error ? (
        <Failed error={error} retry={refetch} />
      ) : (
        <TripChart
          points={points}
          counted={trimPreview ?? countedSpan(trip)}
          maneuvers={maneuvers}
          chosen={chosen}
          onShowAll={() => setChosenT(null)}
          cursor={cursor}
        />
      )}
      {sheet === "analysis" && (
        <AnalysisSheet
          {...details}
          points={points}
          cursor={cursor}
          chosen={chosen}
          onChoose={({ t }) => setChosenT(t)}
          onSetWind={() => showSheet("wind")}
        />
      )}
      {sheet === "trim" && (
        <TrimSheet
          trip={trip}
          points={points}
          cursor={cursor}
          onPreview={setTrimPreview}
          onClose={closeSheet}
        />
      )}
      {sheet === "wind" && <WindSheet trip={trip} onClose={closeSheet} />}
      {sheet === "retention" && <RetentionSheet details={details} onClose={closeSheet} />}
    </Screen>
  );
}
