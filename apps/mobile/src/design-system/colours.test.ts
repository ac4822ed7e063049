import { describe, expect, test } from "vitest";
import { DARK, LIGHT } from "./colours";

const INKS_ON = {
  surface: ["onSurface", "onSurfaceVariant", "tertiary", "error", "success", "warning"],
  surfaceVariant: ["onSurface", "onSurfaceVariant", "tertiary", "error"],
  sea: ["onSurface", "onSurfaceVariant", "tertiary"],
  primary: ["onPrimary"],
  tertiary: ["onTertiary"],
  error: ["onError"],
  errorContainer: ["error", "onSurface"],
  successContainer: ["success", "onSurface"],
  warningContainer: ["warning", "onSurface"],
};

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

describe.each(Object.entries({ LIGHT, DARK }))("%s", (_, colours) => {
  test.each(Object.entries(INKS_ON))("text on %s has a contrast of 4.5", (ground, inks) => {
    for (const ink of inks) {
      const ratio = luminance(colours[ink]) / luminance(colours[ground]);
      expect(Math.max(ratio, 1 / ratio), ink).toBeGreaterThanOrEqual(4.5);
    }
  });
});
