import type { WindSample } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { Linking, Pressable } from "react-native";
import { Icon } from "../../design-system/Icon";
import { Row } from "../../design-system/Stack";
import { Text } from "../../design-system/Text";
import { space } from "../../design-system/tokens";
import { compassPoint } from "../../format/directions";
import { inWords } from "../../format/units";
import { useUnits } from "../../preferences/usePreferences";

export const OPEN_METEO_SITE = "https://open-meteo.com/";

interface WindLineProps {
  wind: Pick<WindSample, "speedKn" | "gustKn" | "dirDeg"> | null;
  /** What to say when there is none. */
  absent?: string;
  age?: string;
  stale?: boolean;
}

export function WindLine({ wind, absent = "No wind data", age, stale }: WindLineProps): ReactElement {
  const units = useUnits();
  if (!wind) return <Text muted>{absent}</Text>;
  const ink = stale ? "onSurfaceVariant" : "onSurface";
  return (
    <Row wrap spread gap={0} style={{ columnGap: space.one }}>
      <Row gap={space.half}>
        <Icon name="arrow-down" size={18} colour={ink} turnedDeg={wind.dirDeg} />
        <Text colour={ink}>
          <Text variant={stale ? "body" : "strong"} colour={ink}>
            {`${inWords(units.speed(wind.speedKn, 0))} from ${compassPoint(wind.dirDeg)}`}
          </Text>
          {wind.gustKn !== null && ` gusts ${units.speed(wind.gustKn, 0).value}`}
        </Text>
      </Row>
      <Pressable role="link" hitSlop={space.oneAndHalf} onPress={() => void Linking.openURL(OPEN_METEO_SITE)}>
        <Text variant="small" muted>
          {[stale && "Last known", "Open-Meteo", age].filter(Boolean).join(" · ")}
        </Text>
      </Pressable>
    </Row>
  );
}
