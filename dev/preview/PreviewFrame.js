import { useSyncExternalStore } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Touchable } from '../../src/components';
import { colors, spacing } from '../../src/theme';
import { ControlPanel } from './ControlPanel';

const MIN_WIDE_WINDOW_WIDTH = 780;

/** A wide window shows the app at phone size beside the controls; a narrow one, the app alone. */
export function PreviewFrame({ controls, preview, children }) {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const values = useSyncExternalStore(controls.subscribe, controls.getValues);
  return (
    <View style={[styles.window, isWide && styles.wideWindow]}>
      <View style={isWide ? styles.phone : styles.window}>
        {children}
        {values.locked ? (
          <Touchable
            style={[StyleSheet.absoluteFill, styles.lockScreen]}
            onPress={() => controls.setValues({ locked: false })}
          >
            <AppText color={colors.mutedText}>Screen locked. Tap to unlock</AppText>
          </Touchable>
        ) : null}
      </View>
      {isWide ? <ControlPanel values={values} preview={preview} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  wideWindow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
    padding: spacing.md,
    backgroundColor: colors.surfaceVariant,
  },
  phone: {
    boxSizing: 'content-box',
    width: 390,
    height: 844,
    maxHeight: 'calc(100% - 16px)',
    borderWidth: 8,
    borderColor: colors.background,
    borderRadius: 32,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  lockScreen: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
});
