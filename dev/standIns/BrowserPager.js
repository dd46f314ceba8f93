import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SWIPE_DISTANCE = 40;

/** Changes page on a sideways drag with a mouse or a finger; the native pager has no web build. */
export function BrowserPager({ pageIndex, onPageChange, children }) {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => onPageChange(translationX < 0 ? 1 : 0));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y" userSelect="none">
      <View testID="pager" style={styles.viewport}>
        <View style={[styles.track, { transform: [{ translateX: `${-50 * pageIndex}%` }] }]}>
          {Children.map(children, (page) => (
            <View style={styles.page}>{page}</View>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'clip' },
  track: { flex: 1, flexDirection: 'row', width: '200%', transitionDuration: '200ms' },
  page: { width: '50%' },
});
