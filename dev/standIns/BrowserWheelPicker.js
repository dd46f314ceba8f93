import WheelPicker from '@quidone/react-native-wheel-picker';
import { useState } from 'react';
import { View } from 'react-native';

/**
 * In a browser the picker mounts blank unless it starts at its first item, so it gets its value
 * after the first layout, and reports nothing until it has scrolled there.
 */
export function BrowserWheelPicker({ data, value, onValueChanging, onValueChanged, ...props }) {
  const [hasLayout, setHasLayout] = useState(false);
  const [hasArrived, setHasArrived] = useState(value === data[0].value);

  function handleChanging(event) {
    if (hasArrived) onValueChanging(event);
    else setHasArrived(event.item.value === value);
  }

  return (
    <View onLayout={() => setHasLayout(true)}>
      <WheelPicker
        {...props}
        data={data}
        value={hasLayout ? value : data[0].value}
        onValueChanging={handleChanging}
        onValueChanged={hasArrived ? onValueChanged : undefined}
      />
    </View>
  );
}
