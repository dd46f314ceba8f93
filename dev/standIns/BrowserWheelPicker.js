import WheelPicker from '@quidone/react-native-wheel-picker';
import { useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

/** A browser ignores the picker's initial `contentOffset`, which leaves the wheel blank. */
export function BrowserWheelPicker(props) {
  const { data, value, itemHeight } = props;
  const containerRef = useRef(null);
  const [initialOffset] = useState(data.findIndex((item) => item.value === value) * itemHeight);

  useLayoutEffect(() => {
    const elements = [...containerRef.current.querySelectorAll('div')];
    const list = elements.find((element) => getComputedStyle(element).overflowY === 'auto');
    list.scrollTop = initialOffset;
  }, [initialOffset]);

  return (
    <View ref={containerRef}>
      <WheelPicker {...props} />
    </View>
  );
}
