import type { ReactElement } from "react";
import { Field } from "./Field";
import { FONT } from "./tokens";

const CODE_LENGTH = 6;

/** Finds the code in a pasted message, or keeps the digits typed so far. */
export function extractCode(text: string): string {
  const pastedCode = /(?:^|\s)(\d{3})[\s-]?(\d{3})(?!\w)/.exec(text);
  return pastedCode ? pastedCode[1]! + pastedCode[2]! : text.replace(/\D/g, "").slice(0, CODE_LENGTH);
}

export function formatCode(code: string): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}

interface CodeFieldProps {
  label: string;
  value: string;
  hint?: string;
  error: string | null;
  /** Focuses the field and lets the system fill in a code from a message. */
  isOneTimeCode?: boolean;
  onChange(code: string): void;
  onSubmit(): void;
}

export function CodeField({ isOneTimeCode, onChange, onSubmit, ...field }: CodeFieldProps): ReactElement {
  return (
    <Field
      {...field}
      autoFocus={isOneTimeCode}
      autoComplete={isOneTimeCode ? "one-time-code" : "off"}
      inputMode="numeric"
      returnKeyType="done"
      contentStyle={{ fontFamily: FONT.figure, fontSize: 28, letterSpacing: 8 }}
      onChangeText={(text) => onChange(extractCode(text))}
      onSubmitEditing={onSubmit}
    />
  );
}
