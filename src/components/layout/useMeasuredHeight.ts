import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's last height and its `onLayout` handler. A covered screen may report 0, which is ignored. */
export function useMeasuredHeight(
  estimatedHeight: number,
): [height: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(estimatedHeight);

  function recordHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) {
      setHeight(layout.height);
    }
  }

  return [height, recordHeight];
}
