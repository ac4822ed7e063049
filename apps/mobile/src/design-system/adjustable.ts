import type { ViewProps } from "react-native";

const KEY_STEPS: Record<string, number> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

/** Lets screen readers and keyboards move something that fingers drag. `share` runs from 0 to 1. */
export function adjustable(
  label: string,
  reading: string,
  share: number,
  step: (direction: number) => void,
): ViewProps {
  const onKeyDown = ({ key }: { key: string }): void => void (KEY_STEPS[key] && step(KEY_STEPS[key]));
  return {
    accessible: true,
    tabIndex: 0,
    // VoiceOver ignores role "slider".
    accessibilityRole: "adjustable",
    "aria-label": label,
    "aria-valuetext": reading,
    "aria-valuenow": Math.round(share * 100),
    accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
    onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName === "increment" ? 1 : -1),
    ...({ onKeyDown } as object),
  };
}
