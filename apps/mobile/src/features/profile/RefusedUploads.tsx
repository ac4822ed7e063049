import type { ReactElement } from "react";
import { Banner } from "../../design-system/Banner";
import { Button } from "../../design-system/Button";
import { Column, Row } from "../../design-system/Stack";
import { space } from "../../design-system/tokens";
import { getRefusalMessage } from "../../sync/refusalMessage";
import { useUploadQueue, useUploads } from "../../sync/useUploads";

/** Shows the oldest upload that the server refused, until the user retries or discards it. */
export function RefusedUploads(): ReactElement | null {
  const queue = useUploadQueue();
  const upload = useUploads().find(({ refusal }) => refusal);
  if (!upload) return null;
  return (
    <Column gap={space.half}>
      <Banner message={getRefusalMessage(upload)} />
      <Row>
        <Button
          grow
          compact
          label="Discard"
          onPress={() => queue.removeUploads(({ id }) => id === upload.id)}
        />
        <Button grow compact label="Send again" onPress={() => queue.retryUpload(upload.id)} />
      </Row>
    </Column>
  );
}
