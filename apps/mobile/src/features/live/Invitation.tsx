import type { ReactElement } from "react";
import QRCode from "react-native-qrcode-svg";
import { formatRoomLink, type RoomLink } from "../../api/links";
import { Button } from "../../design-system/Button";
import { formatCode } from "../../design-system/CodeField";
import { LIGHT } from "../../design-system/colours";
import { Figure } from "../../design-system/Figure";
import { Column } from "../../design-system/Stack";
import { radius, space } from "../../design-system/tokens";
import { useServices } from "../../platform/useServices";
import { useShareText } from "./useShareSession";

/** The code, the QR code and the link of a race or a shared trip. */
export function Invitation({ code, ...roomLink }: RoomLink & { code: string }): ReactElement {
  const shareText = useShareText();
  const url = formatRoomLink(useServices().backend.baseUrl, roomLink);
  const request = roomLink.kind === "race" ? "Join or watch our race" : "Follow my trip live";
  return (
    <Column gap={space.one}>
      <Figure
        size="hero"
        label="Code"
        reading={{ value: formatCode(code) }}
        style={{ alignItems: "center" }}
      />
      <Column
        accessible
        role="img"
        aria-label="QR code of the link"
        style={{ alignSelf: "center", borderRadius: radius.small, overflow: "hidden" }}
      >
        {/* Scanners need dark on light, whatever the theme. */}
        <QRCode
          value={url}
          size={190}
          quietZone={space.two}
          color={LIGHT.onSurface}
          backgroundColor={LIGHT.surface}
        />
      </Column>
      <Button
        look="primary"
        icon="share-outline"
        label="Share link"
        onPress={() => shareText(`${request} on Tackwake with code ${code}: ${url}`)}
      />
    </Column>
  );
}
