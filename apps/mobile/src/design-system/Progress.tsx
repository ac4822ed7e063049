import { type ReactElement, useState } from "react";
import { createStore, type StoreApi, useStore } from "zustand";
import type { Watching } from "../platform/pace";
import { Button } from "./Button";
import { Meter } from "./Meter";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { space } from "./tokens";

export interface Underway {
  /** A store, so that each step renders the bar and not the screen around it. */
  shareStore: StoreApi<number>;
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
    const task = { shareStore: createStore(() => 0), cancel: () => controller.abort() };
    const onProgress = (share: number): void => {
      task.shareStore.setState(share);
      setUnderway(task);
    };
    return work({ signal: controller.signal, onProgress }).finally(() => setUnderway(null));
  }
  return [underway, watch];
}

export function Progress({ label, shareStore, cancel }: Underway & { label: string }): ReactElement {
  const share = useStore(shareStore);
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
