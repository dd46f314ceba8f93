import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { formatAccuracy } from '../format';
import { useGpsStatus } from '../hooks';
import { selectLastFix, selectUnits } from '../redux';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';

const APPEARANCES = {
  good: { icon: 'crosshairs-gps', background: colors.surface, accent: colors.success },
  searching: { icon: 'crosshairs', background: colors.warningContainer, accent: colors.warning },
  lost: { icon: 'crosshairs-off', background: colors.error, accent: colors.onAccent },
};

export function GpsBadge({ isHiddenWhenGood }) {
  const { t } = useTranslation();
  const status = useGpsStatus();
  const units = useSelector(selectUnits);
  const accuracyM = useSelector((state) => selectLastFix(state)?.accuracyM);
  const isGood = status === 'good';
  if (isGood && isHiddenWhenGood) return null;

  const { icon, background, accent } = APPEARANCES[status];
  const text = isGood ? formatAccuracy(accuracyM, units) : t(`gps.${status}`);
  return (
    <View
      accessible
      role="status"
      aria-label={isGood ? t('gps.accuracy', { accuracy: text }) : text}
      style={[styles.badge, { backgroundColor: background }]}
    >
      <Icon source={icon} size={16} color={accent} />
      <AppText
        variant="chip"
        color={isGood ? colors.text : accent}
        maxFontSizeMultiplier={1}
        numberOfLines={2}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 32,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.button,
  },
  text: { flexShrink: 1, lineHeight: 15 },
});
