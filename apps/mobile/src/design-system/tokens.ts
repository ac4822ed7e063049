import type { TextStyle } from "react-native";

export const space = { half: 4, one: 8, oneAndHalf: 12, two: 16, three: 24, four: 32 } as const;
export const radius = { small: 8, card: 16, sheet: 24, round: 999 } as const;
/** `underSail` is for wet fingers on a moving boat. */
export const touch = { least: 48, underSail: 56 } as const;
/** Lists and forms stay readable on a tablet. */
export const READING_WIDTH = 640;

export const FONT = {
  title: "Lexend_600SemiBold",
  text: "Inter_400Regular",
  strong: "Inter_600SemiBold",
  figure: "SpaceGrotesk_700Bold",
} as const;

const figure: TextStyle = { fontFamily: FONT.figure, fontVariant: ["tabular-nums"] };

export const TYPE = {
  hero: { ...figure, fontSize: 64, lineHeight: 68, letterSpacing: -2 },
  figure: { ...figure, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  smallFigure: { ...figure, fontSize: 17, lineHeight: 22 },
  headline: { fontFamily: FONT.title, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: FONT.title, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: FONT.title, fontSize: 15, lineHeight: 20 },
  strong: { fontFamily: FONT.strong, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT.text, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT.strong, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT.text, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONT.text, fontSize: 11, lineHeight: 14 },
  overline: { ...figure, fontSize: 11, lineHeight: 16, letterSpacing: 0.8, textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;
