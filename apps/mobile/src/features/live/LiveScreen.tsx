import { useNavigation } from "@react-navigation/native";
import { hasErrorCode, sixDigitCodeSchema } from "@tackwake/contracts";
import { type ReactElement, useEffect, useEffectEvent, useRef } from "react";
import { Keyboard } from "react-native";
import { useAccount } from "../../api/useAccount";
import { Button } from "../../design-system/Button";
import { CodeField } from "../../design-system/CodeField";
import { Page } from "../../design-system/Screen";
import { Section } from "../../design-system/Section";
import { Text } from "../../design-system/Text";
import { useValidatedField } from "../../design-system/useValidatedField";
import { messages } from "../../messages/catalogue";
import { useTask } from "../../messages/useTask";
import { useIsSeen } from "../../platform/useWhileSeen";
import { RecentRaces } from "../race/RaceCards";

export function LiveScreen(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const code = useValidatedField(sixDigitCodeSchema.safeParse);
  const isAwaitingSignIn = useRef(false);

  const lookUpCode = useTask(async () => {
    if (!code.validateText()) return;
    try {
      const { kind, ticket } = await account.getClient().callEndpoint("lookUpCode", { code: code.text });
      Keyboard.dismiss();
      navigation.navigate(kind === "race" ? "Race" : "LiveViewer", { ticket });
    } catch (error) {
      if (hasErrorCode(error, "room_not_found")) return code.setError(messages.wrongLiveCode.title);
      if (!hasErrorCode(error, "unauthorized")) throw error;
      code.setError(messages.raceNeedsSignIn.title);
      isAwaitingSignIn.current = true;
      navigation.navigate("SignIn");
    }
  });

  const resumeAfterSignIn = useEffectEvent(() => {
    if (isAwaitingSignIn.current && account.getUserId()) lookUpCode.run();
    isAwaitingSignIn.current = false;
  });
  const isVisible = useIsSeen();
  useEffect(() => {
    if (isVisible) resumeAfterSignIn();
  }, [isVisible]);

  return (
    <Page>
      <Section title="Join Live">
        <Text muted>Enter the code of a shared trip or a race. Following a trip needs no account.</Text>
        <CodeField
          label="Six-digit code"
          value={code.text}
          error={code.error}
          onChange={code.setText}
          onSubmit={lookUpCode.run}
        />
        <Button look="primary" label="Open" disabled={lookUpCode.busy} onPress={lookUpCode.run} />
      </Section>
      <RecentRaces />
      <Section title="Go live yourself">
        <Text muted>
          Share Live, on Record, lets someone ashore follow your trip. Host Live Race, on any course, gives
          your club a code.
        </Text>
      </Section>
    </Page>
  );
}
