import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, Digits, IconButton, Touchable } from '../../components';
import { formatChronometerTime } from '../../format';
import { colors, radii, spacing } from '../../theme';

export function WaypointRow({ number, targetMs, leg, isSelected, onSelect, onRemove }) {
  const { t } = useTranslation();
  const time = formatChronometerTime(targetMs);
  const detail = leg.isValid
    ? `+${formatChronometerTime(leg.legMs)}`
    : t('testEditor.mustBeLater', { time: formatChronometerTime(leg.previousMs) });
  return (
    <Card style={[styles.card, isSelected && styles.selected, !leg.isValid && styles.invalid]}>
      <Touchable
        aria-label={`${t('testEditor.waypoint', { number })}, ${time}, ${detail}`}
        aria-selected={isSelected}
        style={styles.main}
        onPress={onSelect}
      >
        <AppText variant="heading" color={colors.mutedText} style={styles.number}>
          {number}
        </AppText>
        <Digits value={time} size={32} />
        <AppText
          variant="caption"
          align="right"
          color={leg.isValid ? colors.mutedText : colors.error}
          style={styles.detail}
        >
          {detail}
        </AppText>
      </Touchable>
      <IconButton
        icon="close"
        color={colors.mutedText}
        label={t('testEditor.remove', { number })}
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.largeButton,
  },
  selected: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingLeft: spacing.lg - 2,
  },
  number: { minWidth: 20 },
  detail: { flex: 1 },
});
