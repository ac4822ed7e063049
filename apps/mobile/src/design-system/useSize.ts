import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

export interface Size {
  width: number;
  height: number;
}

export function useSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another measures zero in a browser.
    if (layout.width > 0 && (layout.width !== size.width || layout.height !== size.height)) setSize(layout);
  }
  return [size, onLayout];
}
