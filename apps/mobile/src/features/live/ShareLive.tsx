import { useNavigation } from "@react-navigation/native";
import { SECOND_MS } from "@tackwake/sailing";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { useUser } from "../../api/useAccount";
import { BottomModal } from "../../design-system/BottomModal";
import { Button } from "../../design-system/Button";
import { Pill } from "../../design-system/Pill";
import { Text } from "../../design-system/Text";
import { useIsSeen, useNow } from "../../platform/useWhileSeen";
import { Invitation } from "./Invitation";
import { useShareSession } from "./useShareSession";

export function SharePill(): ReactElement | null {
  const shareSession = useShareSession();
  const { share } = useStore(shareSession.state);
  useNow(SECOND_MS);
  if (!share) return null;
  return shareSession.isDelivering() ? (
    <Pill dot="success" label="Shared live" />
  ) : (
    <Pill dot="error" label="Shared · not getting through" />
  );
}

function ShareOptions({ onSignIn, onClose }: { onSignIn(): void; onClose(): void }): ReactElement {
  const shareSession = useShareSession();
  const { share } = useStore(shareSession.state);
  const user = useUser();
  if (share && user) {
    return (
      <>
        <Invitation kind="share" code={share.code} ticket={share.ticket} />
        <Text variant="caption" muted centred>
          Anyone with the code sees this trip from its start. Stop ends the sharing too.
        </Text>
        <Button
          label="Stop sharing"
          onPress={() => shareSession.stopSharing("sharingStopped").then(onClose)}
        />
      </>
    );
  }
  return (
    <>
      <Text muted>
        You get a six-digit code and a link. Anyone who has them sees this trip from its start, with no
        account, until you stop. Recording starts if it is not running.
      </Text>
      {user ? (
        <Button
          look="primary"
          icon="radio-outline"
          label="Start sharing"
          onPress={() => shareSession.startSharing()}
        />
      ) : (
        <Button look="primary" label="Sign in to share" onPress={onSignIn} />
      )}
    </>
  );
}

export function ShareLiveButton({ hasIcon }: { hasIcon: boolean }): ReactElement {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  // The modal hides while Sign in covers the screen, and returns afterwards.
  const isScreenVisible = useIsSeen();
  const closeModal = (): void => setIsOpen(false);
  return (
    <>
      <Button
        grow
        icon={hasIcon ? "radio-outline" : undefined}
        label="Share Live"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && isScreenVisible && (
        <BottomModal title="Share Live" onClose={closeModal}>
          <ShareOptions onSignIn={() => navigation.navigate("SignIn")} onClose={closeModal} />
        </BottomModal>
      )}
    </>
  );
}
