import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { Button } from "../design-system/Button";
import { Placard } from "../design-system/Placard";
import { Column } from "../design-system/Stack";
import { messages } from "../messages/catalogue";
import { useServices } from "../platform/useServices";

function ScreenFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Placard icon="alert-circle-outline" {...messages.screenFailed}>
      <Button look="primary" label="Try again" onPress={() => resetErrorBoundary()} />
      {navigation.canGoBack() && <Button label="Go back" onPress={() => navigation.goBack()} />}
    </Placard>
  );
}

function ScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  const { crashes } = useServices();
  // In a browser, the tabs beside the visible one would otherwise take keyboard focus.
  const webProps: object = { inert: !useIsFocused() };
  return (
    <ErrorBoundary FallbackComponent={ScreenFallback} onError={(error) => crashes.reportError(error)}>
      <Column grow {...webProps}>
        {children}
      </Column>
    </ErrorBoundary>
  );
}

/** A navigator's `screenLayout`. An error in one screen leaves the others, and the runtime, running. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}
