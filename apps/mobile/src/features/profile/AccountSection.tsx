import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useUser } from "../../api/useAccount";
import { Button } from "../../design-system/Button";
import { confirm } from "../../design-system/Confirm";
import { Icon } from "../../design-system/Icon";
import { Section } from "../../design-system/Section";
import { Card, Column, Row } from "../../design-system/Stack";
import { Text } from "../../design-system/Text";
import { space } from "../../design-system/tokens";
import { counted, messages } from "../../messages/catalogue";
import { tell } from "../../messages/tell";
import { provided } from "../../platform/provided";
import { useUploads } from "../../sync/useUploads";
import { useConfirmLeavingRace } from "../race/useRaceSession";
import type { AccountActions } from "./accountActions";
import { RefusedUploads } from "./RefusedUploads";

export const [AccountActionsContext, useAccountActions] = provided<AccountActions>("AccountActions");

export function AccountSection(): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  const actions = useAccountActions();
  const confirmLeavingRace = useConfirmLeavingRace();
  const pendingCount = useUploads().filter(({ refusal }) => !refusal).length;

  async function signOut(): Promise<void> {
    if (await confirmLeavingRace()) await actions.signOut();
  }

  async function deleteAccount(): Promise<void> {
    const consequence =
      "Your times, race entries and private courses are deleted for good. Public courses stay, without your name. The trips on this device stay.";
    if (!(await confirm({ title: "Delete your account?", consequence, yes: "Delete" }))) return;
    await actions.deleteAccount();
    tell(messages.accountDeleted);
  }

  if (!user) {
    return (
      <Section title="Account">
        <Text muted>
          Courses, races and live sharing need an account. Recording, analysis and the timer do not.
        </Text>
        <Button look="primary" label="Sign in" onPress={() => navigation.navigate("SignIn")} />
      </Section>
    );
  }
  return (
    <Section title="Account">
      <Card>
        <Row gap={space.oneAndHalf}>
          <Icon name="person-circle" size={44} colour="tertiary" />
          <Column grow>
            <Text variant="title" numberOfLines={2}>
              {user.displayName}
            </Text>
            <Text variant="caption" muted>
              {pendingCount > 0 ? `${counted(pendingCount, "upload")} waiting for a connection` : "Signed in"}
            </Text>
          </Column>
          <Button
            compact
            look="plain"
            label="Change name"
            onPress={() => navigation.navigate("DisplayName", { isNewUser: false })}
          />
        </Row>
      </Card>
      <RefusedUploads />
      <Row>
        <Button grow compact label="Sign out" onPress={signOut} />
        <Button grow compact label="Delete account" onPress={deleteAccount} />
      </Row>
    </Section>
  );
}
