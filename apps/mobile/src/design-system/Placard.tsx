import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { getErrorMessage } from "../messages/errors";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Card, Column } from "./Stack";
import { Text } from "./Text";
import { radius, space } from "./tokens";

interface PlacardProps {
  icon: IconName;
  title: string;
  advice?: string;
  children?: ReactNode;
}

/** Fills a screen that has nothing to show, and says what to do next. */
export function Placard({ icon, title, advice, children }: PlacardProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.placard}>
      <Card style={styles.roundel}>
        <Icon name={icon} size={40} colour="tertiary" />
      </Card>
      <Text variant="title" role="heading" centred>
        {title}
      </Text>
      {advice && (
        <Text muted centred style={styles.narrow}>
          {advice}
        </Text>
      )}
      <Column gap={space.one} style={styles.narrow}>
        {children}
      </Column>
    </ScrollView>
  );
}

export function Loading({ label }: { label: string }): ReactElement {
  return (
    <Column style={styles.placard}>
      <ActivityIndicator aria-label={label} />
      <Text muted>{label}</Text>
    </Column>
  );
}

export function Failed({ error, retry }: { error: unknown; retry(): unknown }): ReactElement {
  return (
    <Placard icon="alert-circle-outline" {...getErrorMessage(error)}>
      <Button look="primary" label="Try again" onPress={retry} />
    </Placard>
  );
}

const styles = StyleSheet.create({
  placard: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.two,
    padding: space.three,
  },
  roundel: {
    borderRadius: radius.round,
    width: 88,
    height: 88,
    alignItems: "center",
    justifyContent: "center",
  },
  narrow: { width: "100%", maxWidth: 300 },
});
