import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { Column } from "../design-system/Stack";
import { useRaceSession } from "../features/race/useRaceSession";
import { isRaceCountdown } from "../features/timer/countdownController";
import { CountdownPill } from "../features/timer/CountdownPill";
import { useActiveCountdown } from "../features/timer/useCountdown";

/** Shows the running countdown below every screen that does not show it itself. */
export function CountdownDock({
  routeName,
  children,
}: {
  routeName: string | null;
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  const raceSession = useRaceSession();
  const countdown = useActiveCountdown();
  const insets = useSafeAreaInsets();
  const isVisible =
    countdown !== null && routeName !== "Timer" && !(routeName === "Race" && isRaceCountdown(countdown));
  const screenInsets = useMemo(() => (isVisible ? { ...insets, bottom: 0 } : insets), [insets, isVisible]);

  function openCountdown(): void {
    const { participation } = raceSession.state.getState();
    if (participation && isRaceCountdown(countdown))
      navigation.navigate("Race", { ticket: participation.ticket }, { pop: true });
    else navigation.navigate("Timer");
  }

  return (
    <Column grow style={isVisible && { paddingBottom: insets.bottom }}>
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      {isVisible && <CountdownPill countdown={countdown} onPress={openCountdown} />}
    </Column>
  );
}
