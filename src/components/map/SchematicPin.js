import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme';
import { Touchable } from '../Touchable';
import { PIN_STYLES } from './pinStyles';

const PinImage = memo(function PinImage({ pin, onPress }) {
  const { image, width, height } = PIN_STYLES[pin.kind];
  const picture = <Image source={image} style={{ width, height }} />;
  if (!pin.record || !onPress) {
    return (
      <View accessible role="img" aria-label={pin.label} style={[styles.touchArea, styles.inert]}>
        {picture}
      </View>
    );
  }
  return (
    <Touchable aria-label={pin.label} style={styles.touchArea} onPress={() => onPress(pin.key)}>
      {picture}
    </Touchable>
  );
});

export function SchematicPin({ pin, pixel, onPress }) {
  const { height, anchorY } = PIN_STYLES[pin.kind];
  const left = pixel.x - MIN_TOUCH_SIZE / 2;
  const top = pixel.y - MIN_TOUCH_SIZE / 2 + (0.5 - anchorY) * height;
  return (
    <View style={[styles.anchor, { left, top }]}>
      <PinImage pin={pin} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', pointerEvents: 'box-none' },
  touchArea: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inert: { pointerEvents: 'none' },
});
