import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useColours, useDark } from "../design-system/useColours";
import { TripScreen } from "../features/trips/detail/TripScreen";
import { RenameTripScreen } from "../features/trips/RenameTripScreen";
import type { StackRoutes } from "./routes";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

function useNavigationTheme(): Theme {
  const { primary, surface, onSurface, outlineVariant, tertiary } = useColours();
  return {
    ...DefaultTheme,
    dark: useDark(),
    colors: {
      primary,
      background: surface,
      card: surface,
      text: onSurface,
      border: outlineVariant,
      notification: tertiary,
    },
  };
}

export function Navigator(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Trip" component={TripScreen} />
        <Stack.Screen name="RenameTrip" component={RenameTripScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
