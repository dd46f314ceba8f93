import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { AppText } from './AppText';

const STATUS_COLORS = {
  running: colors.success,
  paused: colors.warning,
  ready: colors.mutedText,
  finished: colors.primary,
};

/** The state of a rally or of a test, as a dot and a word. */
export function StatusLabel({ status }) {
  const { t } = useTranslation();
  const color = STATUS_COLORS[status];
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <AppText variant="label" color={color}>
        {t(`status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
