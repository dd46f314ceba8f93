import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { NotePhoto, Screen, ScreenHeader } from '../components';
import { colors } from '../theme';

const MAX_ZOOM = 5;

export function PhotoScreen({ route }) {
  const { t } = useTranslation();
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    const { scale, x, y } = view.get();
    const nextScale = Math.min(MAX_ZOOM, Math.max(1, scale * scaleChange));
    // The offset shrinks with the zoom, so that the photo is centred again at full view.
    const offsetFactor = scale > 1 ? (nextScale - 1) / (scale - 1) : 0;
    view.set({ scale: nextScale, x: x * offsetFactor, y: y * offsetFactor });
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const { scale, x, y } = view.get();
    if (scale > 1) view.set({ scale, x: x + changeX, y: y + changeY });
  });
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Screen>
      <ScreenHeader isForm title={t('note.photo')} />
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
        <View collapsable={false} style={styles.frame}>
          <Animated.View style={[styles.frame, zoomStyle]}>
            <NotePhoto
              fileName={route.params.fileName}
              resizeMode="contain"
              resizeMultiplier={2}
              style={styles.photo}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, borderRadius: 0, backgroundColor: colors.background },
});
