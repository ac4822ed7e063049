/** Blue, green, yellow, orange, red: one for each speed band, in light and dark alike. */
export const HEAT_COLOURS = ["#1E6BE6", "#12A150", "#F5C400", "#F57A00", "#E02B2B"] as const;

/** Distinct from each other, and visible on the sea in both themes. */
export const FLEET_COLOURS = [
  "#7C5CFF",
  "#009E9E",
  "#E66F00",
  "#6B8E23",
  "#2F80ED",
  "#E0457B",
  "#B8860B",
  "#1FA463",
  "#A855C7",
  "#E5484D",
  "#3D8FB0",
  "#B06A4A",
] as const;
export const COMPARISON_COLOURS = ["#2F80ED", "#F57A00"] as const;

export const LIGHT = {
  surface: "#FFFFFF",
  surfaceVariant: "#EDF2F6",
  onSurface: "#0B2239",
  onSurfaceVariant: "#4A5D70",
  outline: "#708396",
  outlineVariant: "#D3DDE6",
  primary: "#0B2239",
  onPrimary: "#FFFFFF",
  /** Chart magenta, for lines, marks and the ring. */
  tertiary: "#B5177A",
  onTertiary: "#FFFFFF",
  error: "#B3191F",
  onError: "#FFFFFF",
  errorContainer: "#FDE4E2",
  success: "#0A6B35",
  successContainer: "#DCF5E4",
  warning: "#6B4A00",
  warningContainer: "#FFF1C7",
  sea: "#D9EAF3",
  graticule: "#C4DBE8",
  shadow: "#0B223929",
  backdrop: "#0B223980",
};

export type Colours = typeof LIGHT;
export type ColourRole = keyof Colours;

export const DARK: Colours = {
  surface: "#0A1826",
  surfaceVariant: "#17293B",
  onSurface: "#F1F6FA",
  onSurfaceVariant: "#A3B5C6",
  outline: "#73879A",
  outlineVariant: "#2C4157",
  primary: "#F1F6FA",
  onPrimary: "#0A1826",
  tertiary: "#FF6EC0",
  onTertiary: "#0A1826",
  error: "#FF9C94",
  onError: "#0A1826",
  errorContainer: "#4A1518",
  success: "#7FE3A6",
  successContainer: "#0E3A25",
  warning: "#FFD772",
  warningContainer: "#3D3008",
  sea: "#0F2A40",
  graticule: "#17364F",
  shadow: "#00000066",
  backdrop: "#000000A6",
};
