import { type ReactElement, useState } from "react";
import type { Watching } from "../platform/pace";
import { Button } from "./Button";
import { Meter } from "./Meter";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { space } from "./tokens";

export interface Underway {
  share: number;
  cancel(): void;
}

/** Follows one piece of long work at a time. */
export function useProgress(): [
  Underway | null,
  <Result>(work: (watching: Watching) => Promise<Result>) => Promise<Result>,
] {
  const [underway, setUnderway] = useState<Underway | null>(null);
  function watch<Result>(work: (watching: Watching) => Promise<Result>): Promise<Result> {
    const controller = new AbortController();
    const cancel = (): void => controller.abort();
    const onProgress = (share: number): void => setUnderway({ share, cancel });
    return work({ signal: controller.signal, onProgress }).finally(() => setUnderway(null));
  }
  return [underway, watch];
}

export function Progress({ label, share, cancel }: Underway & { label: string }): ReactElement {
  const donePct = Math.round(share * 100);
  return (
    <Row gap={space.two}>
      <Column grow gap={space.one}>
        <Text variant="label">{`${label}… ${donePct} %`}</Text>
        <Meter role="progressbar" aria-label={label} aria-valuenow={donePct} share={share} />
      </Column>
      <Button label="Cancel" onPress={cancel} />
    </Row>
  );
}
