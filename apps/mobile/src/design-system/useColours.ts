import { useColorScheme, type ViewStyle } from "react-native";
import { type Colours, DARK, LIGHT } from "./colours";

export function useDark(): boolean {
  return useColorScheme() === "dark";
}

export function useColours(): Colours {
  return useDark() ? DARK : LIGHT;
}

/** For what lies on top of the map. */
export function useFloating(): ViewStyle {
  const { surface, shadow } = useColours();
  return { backgroundColor: surface, boxShadow: `0 1px 8px ${shadow}` };
}
