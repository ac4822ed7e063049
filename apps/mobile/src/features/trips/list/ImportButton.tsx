import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { Banner } from "../../../design-system/Banner";
import { Button } from "../../../design-system/Button";
import { Progress, useProgress } from "../../../design-system/Progress";
import { Column } from "../../../design-system/Stack";
import { space } from "../../../design-system/tokens";
import { type Message, messages } from "../../../messages/catalogue";
import { getErrorMessage } from "../../../messages/errors";
import { tell, tellFailure } from "../../../messages/tell";
import type { PickedFile } from "../../../platform/files/fileService";
import { Cancelled } from "../../../platform/pace";
import { useServices } from "../../../platform/useServices";
import { importGpx } from "../importGpx";
import { useTripRepository } from "../useTripRepository";

/** A file that another app has handed over. Each new object is imported once. */
export interface OpenedFile {
  uri: string;
}

export function ImportButton({ openedFile }: { openedFile?: OpenedFile }): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const tripRepository = useTripRepository();
  const [underway, watch] = useProgress();
  // It stays until dismissed, because the sailor may need the cause to mend the file.
  const [refusal, setRefusal] = useState<Message | null>(null);

  async function importFile(file: PickedFile | null): Promise<void> {
    if (!file) return;
    setRefusal(null);
    try {
      const { tripIds, added, skippedPoints } = await watch((watching) =>
        importGpx(services, tripRepository, file, watching),
      );
      tell(added > 0 ? messages.imported(added, skippedPoints) : messages.alreadyImported);
      if (tripIds.length === 1 && navigation.isFocused())
        navigation.navigate("Trip", { tripId: tripIds[0]! });
    } catch (error) {
      if (!(error instanceof Cancelled)) setRefusal(getErrorMessage(error));
    }
  }

  const importOpenedFile = useEffectEvent(
    ({ uri }: OpenedFile) => void services.files.openUri(uri).then(importFile, tellFailure),
  );
  useEffect(() => {
    if (openedFile) importOpenedFile(openedFile);
  }, [openedFile]);

  return (
    <Column gap={space.one}>
      {refusal && <Banner message={refusal} wayOut={{ label: "OK", onPress: () => setRefusal(null) }} />}
      {underway ? (
        <Progress label="Importing" {...underway} />
      ) : (
        <Button
          icon="download-outline"
          label="Import GPX"
          onPress={() => services.files.pick().then(importFile)}
        />
      )}
    </Column>
  );
}
