import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from './viewport';

/** A view's size, null until it is laid out, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can report a size of zero.
    if (layout.width === 0 || layout.height === 0) return;
    const { width, height } = layout;
    setSize((current) =>
      current?.width === width && current.height === height ? current : { width, height },
    );
  }
  return [size, handleLayout];
}
