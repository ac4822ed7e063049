import { type ReactElement, useState } from "react";
import { Menu } from "react-native-paper";
import { tellFailure } from "../messages/tell";
import { BottomModal } from "./BottomModal";
import { RoundButton } from "./Button";
import type { IconName } from "./Icon";
import { Column } from "./Stack";
import { touch, TYPE } from "./tokens";

export interface MenuChoice {
  label: string;
  icon: IconName;
  onPress(): unknown;
  disabled?: boolean;
}

export function MoreMenu({ choices }: { choices: readonly MenuChoice[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectChoice({ onPress }: MenuChoice): void {
    setIsOpen(false);
    Promise.resolve(onPress()).catch(tellFailure);
  }

  return (
    <>
      <RoundButton icon="ellipsis-vertical" label="More" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomModal onClose={() => setIsOpen(false)}>
          <Column role="menu">
            {choices.map((choice) => (
              <Menu.Item
                key={choice.label}
                title={choice.label}
                leadingIcon={choice.icon}
                disabled={choice.disabled}
                onPress={() => selectChoice(choice)}
                style={{ height: touch.underSail, maxWidth: "100%" }}
                titleStyle={TYPE.strong}
              />
            ))}
          </Column>
        </BottomModal>
      )}
    </>
  );
}
