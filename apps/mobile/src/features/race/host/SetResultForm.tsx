import type { RaceEntry, RaceRoom } from "@tackwake/contracts";
import type { HostResult } from "@tackwake/sailing";
import { type ReactElement, useState } from "react";
import { useConnectionPool } from "../../../api/useRoom";
import { Button } from "../../../design-system/Button";
import { Field } from "../../../design-system/Field";
import { Section } from "../../../design-system/Section";
import { Segments } from "../../../design-system/Segments";
import { useValidatedField } from "../../../design-system/useValidatedField";
import { timeToTheSecond } from "../../../format/times";
import { createFinishTimeSchema } from "./finishTime";

const RESULT_OPTIONS = [
  { value: "finished", label: "Finished" },
  { value: "ocs", label: "OCS" },
  { value: "dsq", label: "DSQ" },
  { value: "retired", label: "Retired" },
] as const;

interface SetResultFormProps {
  room: RaceRoom;
  entry: RaceEntry;
  onSubmit(result: HostResult | null, finishT: number | null): Promise<void>;
}

export function SetResultForm({ room, entry, onSubmit }: SetResultFormProps): ReactElement {
  const { serverClock } = useConnectionPool();
  const [result, setResult] = useState<HostResult>("finished");
  const offeredT = entry.finishT ?? entry.lastFinishCrossingT;
  const finishTime = useValidatedField(
    (text) => createFinishTimeSchema(room.race.gunT!, serverClock.getServerT()).safeParse(text),
    offeredT === null ? "" : timeToTheSecond(offeredT),
  );

  async function submitResult(): Promise<void> {
    if (result !== "finished") return onSubmit(result, null);
    const finishT = finishTime.validateText();
    if (finishT !== null) await onSubmit(result, finishT);
  }

  return (
    <Section title="Set her result">
      <Segments label="Result" options={RESULT_OPTIONS} value={result} onChange={setResult} />
      {result === "finished" && (
        <Field
          label="Finish time"
          hint={
            offeredT === null
              ? "The time of day, like 18:42:07."
              : `GPS last saw her cross the line at ${timeToTheSecond(offeredT)}.`
          }
          keyboardType="numbers-and-punctuation"
          value={finishTime.text}
          error={finishTime.error}
          onChangeText={finishTime.setText}
        />
      )}
      <Button look="primary" label="Set result" onPress={submitResult} />
      {entry.isSetByHost && <Button label="Use her GPS result" onPress={() => onSubmit(null, null)} />}
    </Section>
  );
}
