import type { ReactElement, ReactNode } from "react";
import type { WayOut } from "../../../design-system/Banner";
import { Button } from "../../../design-system/Button";
import { Page } from "../../../design-system/Screen";
import { FixedSheet } from "../../../design-system/Sheet";
import { Row } from "../../../design-system/Stack";
import { Text } from "../../../design-system/Text";

interface EditSheetProps {
  title: string;
  /** Undoes an earlier edit. */
  reset?: WayOut | null;
  onSave(): Promise<void>;
  onClose(): void;
  children: ReactNode;
}

export function EditSheet({ title, reset, onSave, onClose, children }: EditSheetProps): ReactElement {
  return (
    <FixedSheet>
      <Page>
        <Row spread>
          <Text variant="headline" role="heading">
            {title}
          </Text>
          {reset && <Button compact {...reset} />}
        </Row>
        {children}
        <Row>
          <Button grow label="Cancel" onPress={onClose} />
          <Button grow look="primary" label="Save" onPress={onSave} />
        </Row>
      </Page>
    </FixedSheet>
  );
}
