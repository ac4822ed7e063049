import { useState } from "react";
import type { z } from "zod";

export interface ValidatedField<Value> {
  text: string;
  error: string | null;
  /** Also clears the error. */
  setText(text: string): void;
  setError(error: string): void;
  /** Returns the parsed value, or shows the schema's message and returns null. */
  validateText(): Value | null;
}

/** The state of one text field, validated by the schema that the server uses. */
export function useValidatedField<Value>(
  parseText: (text: string) => z.ZodSafeParseResult<Value>,
  initialText = "",
): ValidatedField<Value> {
  const [state, setState] = useState<{ text: string; error: string | null }>({
    text: initialText,
    error: null,
  });
  const setError = (error: string): void => setState(({ text }) => ({ text, error }));
  return {
    ...state,
    setText: (text) => setState({ text, error: null }),
    setError,
    validateText() {
      const result = parseText(state.text);
      if (!result.success) setError(result.error.issues[0]!.message);
      return result.success ? result.data : null;
    },
  };
}
