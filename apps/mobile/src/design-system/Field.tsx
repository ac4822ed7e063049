import type { ReactElement } from "react";
import { TextInput, type TextInputProps } from "react-native-paper";
import { Column } from "./Stack";
import { Text } from "./Text";
import { radius, space } from "./tokens";

interface FieldProps extends Omit<TextInputProps, "error" | "label"> {
  label: string;
  hint?: string;
  error?: string | null;
}

export function Field({ label, hint, error, ...input }: FieldProps): ReactElement {
  const note = error ?? hint;
  return (
    <Column gap={space.half}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={!!error}
        outlineStyle={{ borderRadius: radius.card - space.half }}
        {...input}
      />
      {note && (
        <Text variant="caption" aria-live="polite" colour={error ? "error" : "onSurfaceVariant"}>
          {note}
        </Text>
      )}
    </Column>
  );
}
