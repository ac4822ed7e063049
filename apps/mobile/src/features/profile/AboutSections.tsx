import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Linking } from "react-native";
import { Button } from "../../design-system/Button";
import { Section } from "../../design-system/Section";
import { Column, Row } from "../../design-system/Stack";
import { Text } from "../../design-system/Text";
import { OPEN_METEO_SITE } from "../trips/WindLine";

const DATA_FLOWS = {
  "Your trips":
    "They stay on this device, and in an iPhone's own backup. A watch hands its trips to the phone; Wear OS may relay them through Google.",
  "Live sharing and races":
    "Your positions go to our server, and on to whoever holds the code. The server deletes them 10 minutes after the end. The other sailors' phones keep a race's tracks for 48 hours.",
  "Your account":
    "We keep your display name, courses and best times, and only a hash of your address. The track that proves a time is checked and thrown away.",
  "Wind, map and Nearby":
    "Open-Meteo gets your position to about a kilometre, and so does our server when you tap Nearby. Google sees which map area you look at.",
  "Crash reports":
    "Firebase Crashlytics gets where in the app it happened, the phone model and an installation id. It gets no position, code or account.",
};

export function AboutSections(): ReactElement {
  return (
    <>
      <Section title="What leaves this device">
        {Object.entries(DATA_FLOWS).map(([topic, description]) => (
          <Column key={topic}>
            <Text variant="label">{topic}</Text>
            <Text variant="caption" muted>
              {description}
            </Text>
          </Column>
        ))}
      </Section>
      <Section title={`Tackwake ${Constants.expoConfig?.version ?? ""}`}>
        <Text variant="caption" muted>
          Weather data by Open-Meteo.com, under CC BY 4.0. Map tiles by Google Maps, drawn with MapLibre.
        </Text>
        <Row wrap>
          <Button
            grow
            compact
            icon="open-outline"
            label="Open-Meteo"
            onPress={() => Linking.openURL(OPEN_METEO_SITE)}
          />
          <Button
            grow
            compact
            icon="open-outline"
            label="Google Maps terms"
            onPress={() => Linking.openURL("https://maps.google.com/help/terms_maps/")}
          />
          <Button
            grow
            compact
            icon="open-outline"
            label="Google privacy policy"
            onPress={() => Linking.openURL("https://policies.google.com/privacy")}
          />
        </Row>
      </Section>
    </>
  );
}
