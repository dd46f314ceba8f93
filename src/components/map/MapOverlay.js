import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { IconButton } from '../Button';

/** An estimate is enough: it only keeps the selected pin clear of its card. */
function getPinCardHeight(pin) {
  if (!pin) return 0;
  return pin.record.photoUri ? 300 : 180;
}

/** Returns the map padding under a `MapOverlay` whose fixed footer is `footerHeight` high. */
export function useMapPadding(footerHeight, selectedPin) {
  const insets = useSafeAreaInsets();
  return {
    top: insets.top + MIN_TOUCH_SIZE + spacing.sm,
    bottom: insets.bottom + spacing.sm + footerHeight + getPinCardHeight(selectedPin),
  };
}

/** Controls above a full-screen map: a back button beside `header`, and `children` at the bottom. */
export function MapOverlay({ header, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top + spacing.xs,
    paddingBottom: insets.bottom + spacing.sm,
  };
  return (
    <View style={[styles.overlay, safeArea]}>
      <View style={styles.header}>
        <IconButton
          variant="secondary"
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.pop()}
        />
        {header}
      </View>
      <View style={styles.footer}>{children}</View>
    </View>
  );
}

export function MapButtons({ onFitRoute, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      <IconButton
        variant="secondary"
        icon="fit-to-screen-outline"
        label={t('map.fitRoute')}
        onPress={onFitRoute}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  header: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  footer: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
  buttons: { alignSelf: 'flex-end', gap: spacing.sm },
});
