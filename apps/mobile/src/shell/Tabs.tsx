import {
  createMaterialTopTabNavigator,
  type MaterialTopTabNavigationOptions,
} from "@react-navigation/material-top-tabs";
import { type ReactElement, useEffect } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../design-system/Icon";
import { Text } from "../design-system/Text";
import { useColours } from "../design-system/useColours";
import { CoursesScreen } from "../features/courses/CoursesScreen";
import { LiveScreen } from "../features/live/LiveScreen";
import { ProfileScreen } from "../features/profile/ProfileScreen";
import { RecordScreen } from "../features/record/RecordScreen";
import { TripsScreen } from "../features/trips/list/TripsScreen";
import { startMaintenance } from "./maintenance";
import type { TabRoutes } from "./routes";
import { useRuntime } from "./RuntimeProvider";
import { renderScreenLayout } from "./ScreenBoundary";

const Tab = createMaterialTopTabNavigator<TabRoutes>();

function withIcon(
  icon: "navigate" | "albums" | "flag" | "radio" | "person",
): MaterialTopTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} colour={focused ? "onSurface" : "onSurfaceVariant"} />
    ),
  };
}

export function Tabs(): ReactElement {
  const runtime = useRuntime();
  useEffect(() => startMaintenance(runtime), [runtime]);
  const { tertiary, outlineVariant } = useColours();
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      style={{ paddingTop: useSafeAreaInsets().top }}
      screenOptions={({ route }) => ({
        lazy: true,
        lazyPreloadDistance: 1,
        tabBarAccessibilityLabel: route.name,
        tabBarLabel: ({ focused }) => (
          <Text variant="label" muted={!focused} numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {route.name}
          </Text>
        ),
        tabBarItemStyle: { paddingHorizontal: 0, paddingVertical: 8 },
        tabBarIndicatorStyle: { backgroundColor: tertiary, height: 3 },
        tabBarStyle: { elevation: 0, boxShadow: `0 1px 0 ${outlineVariant}` },
      })}
    >
      <Tab.Screen name="Record" component={RecordScreen} options={withIcon("navigate")} />
      <Tab.Screen name="Trips" component={TripsScreen} options={withIcon("albums")} />
      <Tab.Screen name="Courses" component={CoursesScreen} options={withIcon("flag")} />
      <Tab.Screen name="Live" component={LiveScreen} options={withIcon("radio")} />
      <Tab.Screen name="Profile" component={ProfileScreen} options={withIcon("person")} />
    </Tab.Navigator>
  );
}
