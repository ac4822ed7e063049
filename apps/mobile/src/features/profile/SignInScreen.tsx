import { StackActions, useNavigation } from "@react-navigation/native";
import { hasErrorCode, type Recipient, recipientSchema, sixDigitCodeSchema } from "@tackwake/contracts";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useAccount } from "../../api/useAccount";
import { Button } from "../../design-system/Button";
import { CodeField } from "../../design-system/CodeField";
import { Field } from "../../design-system/Field";
import { Page, Screen } from "../../design-system/Screen";
import { Segments } from "../../design-system/Segments";
import { Text } from "../../design-system/Text";
import { useValidatedField } from "../../design-system/useValidatedField";
import { messages } from "../../messages/catalogue";
import { useTask } from "../../messages/useTask";
import { usePreferences } from "../../preferences/usePreferences";

const CHANNELS = [
  { value: "mail", label: "Email" },
  { value: "sms", label: "SMS" },
] as const;

const ADDRESS_FIELDS = {
  mail: { label: "Email address", inputMode: "email", autoComplete: "email" },
  sms: { label: "Mobile number", inputMode: "tel", autoComplete: "tel" },
} as const;

interface AddressFormProps {
  initialRecipient: Recipient | null;
  onCodeSent(recipient: Recipient): void;
}

function AddressForm({ initialRecipient, onCodeSent }: AddressFormProps): ReactElement {
  const account = useAccount();
  const [channel, setChannel] = useState(initialRecipient?.channel ?? "mail");
  const address = useValidatedField(
    (text) => recipientSchema.safeParse({ channel, address: text }),
    initialRecipient?.address,
  );
  const { data: options } = useQuery({
    queryKey: ["signInOptions"],
    queryFn: () => account.getClient().callEndpoint("getSignInOptions", {}),
  });
  const sendCode = useTask(async () => {
    const recipient = address.validateText();
    if (!recipient) return;
    await account.getClient().callEndpoint("requestSignInCode", { recipient });
    onCodeSent(recipient);
  });

  return (
    <Page>
      <Text muted>We send you a six-digit code. If you are new, that also creates your account.</Text>
      {options?.isSmsAvailable && (
        <Segments label="Send the code by" options={CHANNELS} value={channel} onChange={setChannel} />
      )}
      <Field
        {...ADDRESS_FIELDS[channel]}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        value={address.text}
        error={address.error}
        onChangeText={address.setText}
        onSubmitEditing={sendCode.run}
      />
      <Button look="primary" label="Send code" disabled={sendCode.busy} onPress={sendCode.run} />
    </Page>
  );
}

function CodeForm({ recipient, onRestart }: { recipient: Recipient; onRestart(): void }): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const preferences = usePreferences();
  const code = useValidatedField(sixDigitCodeSchema.safeParse);
  const signIn = useTask(async () => {
    if (!code.validateText()) return;
    try {
      const isNewUser = await account.signIn(recipient, code.text);
      if (isNewUser) return navigation.dispatch(StackActions.replace("DisplayName", { isNewUser }));
      preferences.setState({ unitPref: account.state.getState().session!.user.unitPref });
      navigation.goBack();
    } catch (error) {
      if (!hasErrorCode(error, "wrong_sign_in_code")) throw error;
      code.setError(messages.wrongSignInCode.title);
    }
  });

  return (
    <Page>
      <Text muted>{`We sent a code to ${recipient.address}. It works for 10 minutes.`}</Text>
      <CodeField
        isOneTimeCode
        label="Sign-in code"
        value={code.text}
        error={code.error}
        onChange={code.setText}
        onSubmit={signIn.run}
      />
      <Button look="primary" label="Continue" disabled={signIn.busy} onPress={signIn.run} />
      <Button look="plain" label="Get a new code" onPress={onRestart} />
    </Page>
  );
}

export function SignInScreen(): ReactElement {
  const [recipient, setRecipient] = useState<Recipient | null>(null);
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeForm(sentTo: Recipient): void {
    setRecipient(sentTo);
    setIsCodeSent(true);
  }

  return (
    <Screen title="Sign in">
      {recipient && isCodeSent ? (
        <CodeForm recipient={recipient} onRestart={() => setIsCodeSent(false)} />
      ) : (
        <AddressForm initialRecipient={recipient} onCodeSent={showCodeForm} />
      )}
    </Screen>
  );
}
