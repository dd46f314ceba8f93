import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { removeOverlaps } from '../../route';
import { colors, MIN_TOUCH_SIZE } from '../../theme';
import { Touchable } from '../Touchable';
import { PIN_STYLES } from './pinStyles';

const MIN_PIN_SPACING = 16;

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

function SchematicPin({ pin, pixel, onPress }) {
  const { height, anchorY } = PIN_STYLES[pin.kind];
  const left = pixel.x - MIN_TOUCH_SIZE / 2;
  const top = pixel.y - MIN_TOUCH_SIZE / 2 + (0.5 - anchorY) * height;
  return (
    <View style={[styles.anchor, { left, top }]}>
      <PinImage pin={pin} onPress={onPress} />
    </View>
  );
}

/** Of notes and markers that would cover each other, only the newest is drawn at this zoom. */
export function SchematicPins({ pins, viewport, onPress }) {
  const visiblePins = pins
    .map((pin) => ({ pin, ...viewport.toPixel(pin) }))
    .filter((pixel) => viewport.isVisible(pixel));
  const newestFirst = visiblePins.filter(({ pin }) => pin.record).reverse();
  return [
    ...visiblePins.filter(({ pin }) => !pin.record),
    ...removeOverlaps(newestFirst, MIN_PIN_SPACING, MIN_PIN_SPACING).reverse(),
  ].map(({ pin, ...pixel }) => (
    <SchematicPin key={pin.key} pin={pin} pixel={pixel} onPress={onPress} />
  ));
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', pointerEvents: 'box-none' },
  touchArea: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    // On Android, a tap passes through a view that has no background, and would drop a marker.
    backgroundColor: colors.clearScrim,
  },
  inert: { pointerEvents: 'none' },
});
