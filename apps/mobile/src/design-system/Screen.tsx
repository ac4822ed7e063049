import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RoundButton } from "./Button";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { READING_WIDTH, space } from "./tokens";

interface ScreenProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** A screen above the tabs, with a way back. */
export function Screen({ title, subtitle, actions, children }: ScreenProps): ReactElement {
  const navigation = useNavigation();
  // A link can open a screen with nothing beneath it.
  const goBack = (): void =>
    navigation.canGoBack() ? navigation.goBack() : navigation.reset({ routes: [{ name: "Tabs" }] });
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: useSafeAreaInsets().top }}>
      <Row gap={0} style={styles.header}>
        <RoundButton icon="arrow-back" label="Back" onPress={goBack} />
        <Column grow style={styles.titles}>
          <Text variant="title" role="heading" numberOfLines={1}>
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" muted numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Column>
        {actions}
      </Row>
      {children}
    </KeyboardAvoidingView>
  );
}

/** The padding of anything that scrolls, clear of the home bar. */
export function usePagePadding(): ViewStyle {
  return { paddingHorizontal: space.two, paddingBottom: space.two + useSafeAreaInsets().bottom };
}

export const readingColumn: ViewStyle = { width: "100%", maxWidth: READING_WIDTH, alignSelf: "center" };

export function Page({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // A browser scrolls only a focusable region by keyboard.
      tabIndex={Platform.OS === "web" ? 0 : undefined}
      contentContainerStyle={[styles.page, readingColumn, usePagePadding()]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: space.half },
  titles: { padding: space.half },
  page: { gap: space.two, paddingTop: space.one },
});
