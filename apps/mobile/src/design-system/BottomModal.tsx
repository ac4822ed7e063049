import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { RoundButton } from "./Button";
import { readingColumn } from "./Screen";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { radius, space } from "./tokens";
import { useColours } from "./useColours";

interface BottomModalProps {
  /** Without it the modal has no header and no padding, as a menu needs. */
  title?: string;
  onClose(): void;
  children: ReactNode;
}

/** Opens at the bottom, within reach of one thumb. Its children render outside the navigator's context. */
export function BottomModal({ title, onClose, children }: BottomModalProps): ReactElement {
  const { surface, outlineVariant } = useColours();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Column grow>
          <Modal
            visible
            onDismiss={onClose}
            overlayAccessibilityLabel="Dismiss"
            style={styles.backdrop}
            contentContainerStyle={[
              styles.panel,
              readingColumn,
              { backgroundColor: surface, borderColor: outlineVariant },
            ]}
          >
            <Column role="dialog" aria-label={title ?? "Menu"} style={styles.dialog}>
              {title && (
                <Row spread style={styles.header}>
                  <Text variant="headline" role="heading" numberOfLines={2}>
                    {title}
                  </Text>
                  <RoundButton icon="close" label="Close" onPress={onClose} />
                </Row>
              )}
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={title ? styles.content : null}
              >
                {children}
              </ScrollView>
            </Column>
          </Modal>
        </Column>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { justifyContent: "flex-end", padding: space.one },
  panel: { borderRadius: radius.sheet, borderWidth: 1, paddingVertical: space.one, maxHeight: "100%" },
  dialog: { flexShrink: 1 },
  header: { paddingLeft: space.two, paddingRight: space.one },
  content: { paddingHorizontal: space.two, paddingVertical: space.one, gap: space.two },
});
