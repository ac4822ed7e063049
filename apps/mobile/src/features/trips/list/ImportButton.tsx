import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { Banner } from "../../../design-system/Banner";
import { Button } from "../../../design-system/Button";
import { Progress, useProgress } from "../../../design-system/Progress";
import { Column } from "../../../design-system/Stack";
import { space } from "../../../design-system/tokens";
import { type Message, messages } from "../../../messages/catalogue";
import { messageFor } from "../../../messages/problem";
import { tell } from "../../../messages/tell";
import { Cancelled } from "../../../platform/pace";
import { useServices } from "../../../platform/useServices";
import { importGpx } from "../importGpx";
import { useLogbook } from "../useLogbook";

export function ImportButton(): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const logbook = useLogbook();
  const [underway, watch] = useProgress();
  // It stays until dismissed, because the sailor may need the cause to mend the file.
  const [refusal, setRefusal] = useState<Message | null>(null);

  async function pickAndImport(): Promise<void> {
    const file = await services.files.pick();
    if (!file) return;
    setRefusal(null);
    try {
      const { tripIds, added, skippedPoints } = await watch((watching) =>
        importGpx(services, logbook, file, watching),
      );
      tell(added > 0 ? messages.imported(added, skippedPoints) : messages.alreadyImported);
      if (tripIds.length === 1 && navigation.isFocused())
        navigation.navigate("Trip", { tripId: tripIds[0]! });
    } catch (error) {
      if (!(error instanceof Cancelled)) setRefusal(messageFor(error));
    }
  }

  return (
    <Column gap={space.one}>
      {refusal && <Banner message={refusal} wayOut={{ label: "OK", onPress: () => setRefusal(null) }} />}
      {underway ? (
        <Progress label="Importing" {...underway} />
      ) : (
        <Button icon="download-outline" label="Import GPX" onPress={pickAndImport} />
      )}
    </Column>
  );
}
