import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";
import { Image, Linking, StyleSheet, View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { Banner } from "../../../design-system/Banner";
import { Button } from "../../../design-system/Button";
import { Placard } from "../../../design-system/Placard";
import { readingColumn, Screen, usePagePadding } from "../../../design-system/Screen";
import { Column, Row } from "../../../design-system/Stack";
import { space } from "../../../design-system/tokens";
import { useSize } from "../../../design-system/useSize";
import { messages } from "../../../messages/catalogue";
import type { Photo } from "../../../platform/photos/photoPicker";
import { useServices } from "../../../platform/useServices";
import type { Trip } from "../../../storage/trips";
import { fileNameFor } from "../exportGpx";
import { OpenedTrip } from "../OpenedTrip";
import { Sticker } from "./Sticker";

function StickerEditor({ trip }: { trip: Trip }): ReactElement {
  const { photos, files } = useServices();
  const padding = usePagePadding();
  const canvas = useRef<View>(null);
  const [area, onLayout] = useSize();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [isDenied, setIsDenied] = useState(false);

  async function pickPhoto(): Promise<void> {
    const result = await photos.pickPhoto();
    setIsDenied(result === "denied");
    if (typeof result === "object") setPhoto(result);
  }

  /** The image is rendered from the view, so none of the photo's metadata reaches it. */
  async function exportImage(): Promise<void> {
    const base64 = await captureRef(canvas, { format: "jpg", quality: 0.92, result: "base64" });
    const content = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    await files.share({
      name: fileNameFor(trip, "jpg"),
      mimeType: "image/jpeg",
      uti: "public.jpeg",
      content,
    });
  }

  const scale = photo ? Math.min(area.width / photo.width, area.height / photo.height) : 0;
  const canvasSize = photo && {
    width: Math.round(scale * photo.width),
    height: Math.round(scale * photo.height),
  };
  return (
    <Screen title="Share Sticker" subtitle={photo ? "Drag the sticker to where it looks best." : undefined}>
      <Column grow onLayout={onLayout}>
        {photo && canvasSize ? (
          <Column style={styles.centre}>
            <View ref={canvas} collapsable={false} style={canvasSize}>
              <Image accessible aria-label="Your photo" source={{ uri: photo.uri }} style={canvasSize} />
              <Sticker trip={trip} canvasSize={canvasSize} />
            </View>
          </Column>
        ) : (
          <Placard
            icon="image-outline"
            title="Pick a photo of the day."
            advice="Your top speed, distance, time and track go on it as a sticker."
          />
        )}
      </Column>
      <Column gap={space.one} style={[readingColumn, padding, { paddingTop: space.two }]}>
        {isDenied && (
          <Banner
            message={messages.photosDenied}
            wayOut={{ label: "Settings", onPress: () => Linking.openSettings() }}
          />
        )}
        <Row>
          <Button
            grow
            look={photo ? "tonal" : "primary"}
            icon="image-outline"
            label="Pick a photo"
            onPress={pickPhoto}
          />
          {photo && <Button grow look="primary" icon="share-outline" label="Export" onPress={exportImage} />}
        </Row>
      </Column>
    </Screen>
  );
}

export function StickerScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  return <OpenedTrip tripId={route.params.tripId}>{({ trip }) => <StickerEditor trip={trip} />}</OpenedTrip>;
}

const styles = StyleSheet.create({
  centre: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
