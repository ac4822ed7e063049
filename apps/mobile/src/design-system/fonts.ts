import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Lexend_600SemiBold } from "@expo-google-fonts/lexend/600SemiBold";
import { SpaceGrotesk_700Bold } from "@expo-google-fonts/space-grotesk/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Lexend_600SemiBold,
  SpaceGrotesk_700Bold,
  ...Ionicons.font,
};

/** Also true if they failed: the system's fonts are better than no app. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts(FONTS);
  return loaded || error !== null;
}
