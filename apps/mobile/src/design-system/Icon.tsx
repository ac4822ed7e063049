import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactElement } from "react";
import type { ColourRole } from "./colours";
import { useColours } from "./useColours";

export type IconName = keyof typeof Ionicons.glyphMap;

/** Hidden from screen readers: the control around an icon carries the label. */
export function Glyph(props: ComponentProps<typeof Ionicons>): ReactElement {
  return <Ionicons aria-hidden {...props} />;
}

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourRole;
  turnedDeg?: number;
}

export function Icon({ name, size = 20, colour = "onSurface", turnedDeg = 0 }: IconProps): ReactElement {
  return (
    <Glyph
      name={name}
      size={size}
      color={useColours()[colour]}
      style={{ transform: [{ rotate: `${turnedDeg}deg` }] }}
    />
  );
}
