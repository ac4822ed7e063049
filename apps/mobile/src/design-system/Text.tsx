import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColourRole } from "./colours";
import { TYPE } from "./tokens";
import { useColours } from "./useColours";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  colour?: ColourRole;
  muted?: boolean;
  centred?: boolean;
}

export function Text({ variant = "body", muted, colour, centred, style, ...props }: TextProps): ReactElement {
  const color = useColours()[colour ?? (muted ? "onSurfaceVariant" : "onSurface")];
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "hero" ? 1.1 : 1.6}
      style={[TYPE[variant], { color, flexShrink: 1 }, centred && { textAlign: "center" }, style]}
      {...props}
    />
  );
}
