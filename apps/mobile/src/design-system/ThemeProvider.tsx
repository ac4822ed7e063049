import type { ComponentProps, ReactElement, ReactNode } from "react";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  PaperProvider,
} from "react-native-paper";
import { type Colours, DARK, LIGHT } from "./colours";
import { Glyph, type IconName } from "./Icon";
import { FONT } from "./tokens";
import { useDark } from "./useColours";

function paperTheme(base: MD3Theme, colours: Colours): MD3Theme {
  const raised = base.dark ? colours.surfaceVariant : colours.surface;
  return {
    ...base,
    roundness: 3,
    fonts: configureFonts({ config: { fontFamily: FONT.text, fontWeight: "normal", letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      ...colours,
      background: colours.surface,
      onBackground: colours.onSurface,
      secondaryContainer: colours.primary,
      onSecondaryContainer: colours.onPrimary,
      elevation: { ...base.colors.elevation, level1: raised, level2: raised, level3: raised },
    },
  };
}

const LIGHT_THEME = paperTheme(MD3LightTheme, LIGHT);
const DARK_THEME = paperTheme(MD3DarkTheme, DARK);

const IONICONS: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, size, color }) => <Glyph name={name as IconName} size={size} color={color} />,
};

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <PaperProvider theme={useDark() ? DARK_THEME : LIGHT_THEME} settings={IONICONS}>
      {children}
    </PaperProvider>
  );
}
