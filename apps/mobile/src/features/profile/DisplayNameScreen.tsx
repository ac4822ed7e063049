import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { displayNameSchema } from "@tackwake/contracts";
import { type ReactElement, useState } from "react";
import { useAccount, useUser } from "../../api/useAccount";
import { Button } from "../../design-system/Button";
import { Field } from "../../design-system/Field";
import { Page, Screen } from "../../design-system/Screen";
import { useLeaveGuard } from "../../design-system/useLeaveGuard";
import { useValidatedField } from "../../design-system/useValidatedField";
import { useTask } from "../../messages/useTask";
import { usePreferences } from "../../preferences/usePreferences";

export function DisplayNameScreen({ route }: StaticScreenProps<{ isNewUser: boolean }>): ReactElement {
  const { isNewUser } = route.params;
  const navigation = useNavigation();
  const account = useAccount();
  const preferences = usePreferences();
  const user = useUser();
  const [initialName] = useState(isNewUser ? "" : (user?.displayName ?? ""));
  const name = useValidatedField(displayNameSchema.safeParse, initialName);
  const markSaved = useLeaveGuard(name.text !== initialName);
  const saveName = useTask(async () => {
    const displayName = name.validateText();
    if (displayName === null) return;
    await account.updateProfile({ displayName, unitPref: preferences.getState().unitPref });
    markSaved();
    navigation.goBack();
  });

  return (
    <Screen title={isNewUser ? "Welcome aboard" : "Your name"}>
      <Page>
        <Field
          autoFocus
          label="Display name"
          hint="Your name or your boat's. Other sailors see it in races and on leaderboards."
          returnKeyType="done"
          value={name.text}
          error={name.error}
          onChangeText={name.setText}
          onSubmitEditing={saveName.run}
        />
        <Button look="primary" label="Save" disabled={saveName.busy} onPress={saveName.run} />
      </Page>
    </Screen>
  );
}
