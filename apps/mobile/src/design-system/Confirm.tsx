import type { ReactElement } from "react";
import { Dialog, Portal } from "react-native-paper";
import { create } from "zustand";
import { Button } from "./Button";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { space } from "./tokens";

export interface Question {
  title: string;
  consequence: string;
  yes: string;
  no?: string;
}

const useAsked = create<{ asked: (Question & { answer(yes: boolean): void }) | null }>(() => ({
  asked: null,
}));

/** Only for what cannot be undone. */
export function confirm(question: Question): Promise<boolean> {
  useAsked.getState().asked?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useAsked.setState({ asked: null });
      resolve(yes);
    };
    useAsked.setState({ asked: { ...question, answer } });
  });
}

export function ConfirmDialog(): ReactElement | null {
  const { asked } = useAsked();
  if (!asked) return null;
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={() => asked.answer(false)}
        style={{ width: "88%", maxWidth: 400, alignSelf: "center" }}
      >
        <Column role="alertdialog" aria-label={asked.title} gap={space.two} style={{ margin: space.three }}>
          <Text variant="headline">{asked.title}</Text>
          <Text muted>{asked.consequence}</Text>
          <Row wrap>
            <Button grow look="plain" label={asked.no ?? "Cancel"} onPress={() => asked.answer(false)} />
            <Button grow look="danger" label={asked.yes} onPress={() => asked.answer(true)} />
          </Row>
        </Column>
      </Dialog>
    </Portal>
  );
}
