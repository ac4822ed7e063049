import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Menu, Modal, Portal } from "react-native-paper";
import { tellFailure } from "../messages/tell";
import { RoundButton } from "./Button";
import type { IconName } from "./Icon";
import { readingColumn } from "./Screen";
import { Column } from "./Stack";
import { radius, space, touch, TYPE } from "./tokens";
import { useColours } from "./useColours";

export interface MenuChoice {
  label: string;
  icon: IconName;
  onPress(): unknown;
  disabled?: boolean;
}

/** Its choices open at the bottom, within reach of one thumb. */
export function MoreMenu({ choices }: { choices: readonly MenuChoice[] }): ReactElement {
  const [open, setOpen] = useState(false);
  const backgroundColor = useColours().surfaceVariant;

  function choose({ onPress }: MenuChoice): void {
    setOpen(false);
    Promise.resolve(onPress()).catch(tellFailure);
  }

  return (
    <>
      <RoundButton icon="ellipsis-vertical" label="More" onPress={() => setOpen(true)} />
      {open && (
        <Portal>
          <Modal
            visible
            onDismiss={() => setOpen(false)}
            overlayAccessibilityLabel="Close the menu"
            style={styles.place}
            contentContainerStyle={[styles.menu, readingColumn, { backgroundColor }]}
          >
            <Column role="menu">
              {choices.map((choice) => (
                <Menu.Item
                  key={choice.label}
                  title={choice.label}
                  leadingIcon={choice.icon}
                  disabled={choice.disabled}
                  onPress={() => choose(choice)}
                  style={styles.choice}
                  titleStyle={TYPE.strong}
                />
              ))}
            </Column>
          </Modal>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  place: { justifyContent: "flex-end", padding: space.one },
  menu: { borderRadius: radius.sheet, paddingVertical: space.one },
  choice: { height: touch.underSail, maxWidth: "100%" },
});
