import type { ReactElement, ReactNode } from "react";
import { Column } from "./Stack";
import { Text } from "./Text";
import { space } from "./tokens";

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap={space.one} style={{ paddingTop: space.one }}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}
