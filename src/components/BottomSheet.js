import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackAction } from '../hooks';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';

/**
 * Shown while mounted; render it after the `Screen` that it covers. `keepsScreenVisible` leaves the
 * screen behind it undimmed.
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
        style={[StyleSheet.absoluteFill, !keepsScreenVisible && styles.scrim]}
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

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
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
