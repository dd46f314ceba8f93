import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '../services';
import { colors } from '../theme';

const MAX_TAP_DURATION_MS = 2000;
const MAX_TAP_SLIDE = 40;
const PRESSED_OPACITY = 0.12;
const FLASH_OPACITY = 0.55;
const FLASH_DURATION_MS = 250;

/**
 * A target for a moving car: it takes a slow or sliding tap, and flashes when it fires.
 *
 * @param {(t: number) => void} props.onTap Receives the time at which the finger landed.
 * @param {(direction: 'left' | 'right') => void} [props.onSwipe]
 */
export function TapTarget({ label, testID, onTap, onSwipe, style, children }) {
  const { clock } = useServices();
  const landedAtRef = useRef(0);
  const flashOpacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: flashOpacity.get() }));

  /* eslint-disable react-hooks/refs -- The builder stores these callbacks; no render calls them. */
  const tap = Gesture.Tap()
    .withTestId(`${testID}-tap`)
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(MAX_TAP_SLIDE)
    .shouldCancelWhenOutside(false)
    .onBegin(() => {
      landedAtRef.current = clock.now();
      flashOpacity.set(PRESSED_OPACITY);
    })
    .onEnd((_, isSuccessful) => {
      if (isSuccessful) onTap(landedAtRef.current);
    })
    .onFinalize((_, isSuccessful) => {
      const peak = withTiming(isSuccessful ? FLASH_OPACITY : 0, { duration: 0 });
      flashOpacity.set(withSequence(peak, withTiming(0, { duration: FLASH_DURATION_MS })));
    });
  /* eslint-enable react-hooks/refs */

  const swipe = Gesture.Pan()
    .withTestId(`${testID}-swipe`)
    .runOnJS(true)
    .enabled(Boolean(onSwipe))
    .activeOffsetX([-MAX_TAP_SLIDE - 1, MAX_TAP_SLIDE + 1])
    .failOffsetY([-MAX_TAP_SLIDE, MAX_TAP_SLIDE])
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful) onSwipe(translationX < 0 ? 'left' : 'right');
    });

  return (
    <GestureDetector gesture={Gesture.Race(swipe, tap)}>
      <View
        accessible
        role="button"
        aria-label={label}
        testID={testID}
        collapsable={false}
        accessibilityActions={[{ name: 'activate', label }]}
        onAccessibilityAction={() => onTap(clock.now())}
        onAccessibilityTap={() => onTap(clock.now())}
        style={[styles.target, style]}
      >
        {children}
        <Animated.View style={[StyleSheet.absoluteFill, styles.flash, flashStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  flash: { backgroundColor: colors.text, pointerEvents: 'none' },
});
