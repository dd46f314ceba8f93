import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackAction } from '../hooks';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';

/**
 * Shown while mounted; render it after the `SheetBackground` that it covers.
 * `keepsScreenVisible` leaves the screen behind it undimmed.
 */
export function BottomSheet({ title, keepsScreenVisible, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  useBackAction(onClose);

  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <Pressable
        role="button"
        aria-label={t('common.dismiss')}
        style={[StyleSheet.absoluteFill, keepsScreenVisible ? styles.clearScrim : styles.scrim]}
        onPress={onClose}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View style={[styles.sheet, { marginTop: insets.top }]}>
          <View style={styles.header}>
            <AppText variant="title" role="heading" numberOfLines={1} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: insets.bottom + spacing.sm }}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** The content that a sheet can cover. `aria-modal` hides it from screen readers on iOS only. */
export function SheetBackground({ isCovered, children }) {
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.background}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // On Android, gestures pass through a view that has no background.
  clearScrim: { backgroundColor: colors.clearScrim },
  scrim: { backgroundColor: colors.scrim },
  background: { flex: 1 },
  keyboardArea: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceVariant,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
