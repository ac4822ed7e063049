import { useNavigation } from "@react-navigation/native";
import type { User } from "@tackwake/contracts";
import type { ReactElement, ReactNode } from "react";
import { useStore } from "zustand";
import { useAccount } from "../../api/useAccount";
import { Button } from "../../design-system/Button";
import { Loading, Placard } from "../../design-system/Placard";
import { Screen } from "../../design-system/Screen";

interface SignInGateProps {
  /** Completes "Sign in to …". */
  purpose: string;
  /** Wraps the prompt in a screen with a way back, for children that bring their own. */
  screenTitle?: string;
  /** A second button below "Sign in". */
  alternative?: ReactNode;
  children(user: User): ReactElement;
}

/** Shows the sign-in prompt in place of its children while signed out, so signing in returns to the same screen. */
export function SignInGate({ purpose, screenTitle, alternative, children }: SignInGateProps): ReactElement {
  const navigation = useNavigation();
  const { isLoaded, session } = useStore(useAccount().state);
  if (session) return children(session.user);

  const prompt = isLoaded ? (
    <Placard
      icon="person-outline"
      title={`Sign in to ${purpose}.`}
      advice="We send you a code. There is no password, and your trips stay on this device."
    >
      <Button look="primary" label="Sign in" onPress={() => navigation.navigate("SignIn")} />
      {alternative}
    </Placard>
  ) : (
    <Loading label="Checking your account" />
  );
  return screenTitle ? <Screen title={screenTitle}>{prompt}</Screen> : prompt;
}
