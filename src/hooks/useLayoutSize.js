import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** Returns a view's size and its `onLayout` handler. The size is the window's until it is measured. */
export function useLayoutSize() {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is covered by another one measures zero.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  const { width, height } = size ?? windowSize;
  return [{ width, height, isMeasured: size !== null }, handleLayout];
}
