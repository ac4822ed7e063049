import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { usePagePadding } from "./Screen";
import { Sheet } from "./Sheet";
import { Column } from "./Stack";
import { space } from "./tokens";
import { useSize } from "./useSize";

const SIDE_BY_SIDE_MIN_WIDTH = 760;

interface MapLayoutProps {
  map: ReactNode;
  header: ReactNode;
  /** Scrolls. `bodyFraction` is its resting height as a fraction of the layout's. */
  children: ReactNode;
  bodyFraction: number;
  footer?: ReactNode;
}

/** A map with a sheet below it, or beside it in a wide window. */
export function MapLayout({ map, header, children, bodyFraction, footer }: MapLayoutProps): ReactElement {
  const [{ width, height }, onLayout] = useSize();
  const [isRaised, setIsRaised] = useState(false);
  const isWide = width >= SIDE_BY_SIDE_MIN_WIDTH;
  const paddedHeader = <Column style={styles.header}>{header}</Column>;
  const paddedFooter = <Column style={[usePagePadding(), Boolean(footer) && styles.footer]}>{footer}</Column>;
  return (
    <Column grow onLayout={onLayout} style={isWide && styles.sideBySide}>
      {width > 0 ? map : <Column grow />}
      {isWide ? (
        <Column style={styles.sidePanel}>
          {paddedHeader}
          <Column grow>{children}</Column>
          {paddedFooter}
        </Column>
      ) : (
        <Sheet
          raised={isRaised}
          onRaise={setIsRaised}
          restingHeight={bodyFraction * height}
          lift={0.3 * height}
          header={paddedHeader}
          footer={paddedFooter}
        >
          {children}
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: "row" },
  sidePanel: { width: 380, paddingTop: space.two },
  header: { paddingHorizontal: space.two, paddingBottom: space.one },
  footer: { paddingTop: space.one },
});
