import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Card, Divider, SectionLabel } from '../../components';
import { formatDistanceWithUnit, MINUS_SIGN } from '../../format';
import { selectUnits } from '../../redux';
import { colors, spacing } from '../../theme';

function BreakdownRow({ label, detail, value, variant, labelColor, valueColor = labelColor }) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.label}>
        <AppText variant={variant} color={labelColor}>
          {label}
        </AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
      </View>
      <AppText variant={variant} color={valueColor}>
        {value}
      </AppText>
    </View>
  );
}

export function DistanceBreakdown({ rally, correctionCount }) {
  const { t } = useTranslation();
  const units = useSelector(selectUnits);
  const format = (distanceM) => formatDistanceWithUnit(Math.abs(distanceM), units);
  const correctionM = Math.round(rally.totalM - rally.measuredM);
  const interruptions = [
    rally.pauseCount > 0 && t('detail.pauseCount', { count: rally.pauseCount }),
    rally.gapCount > 0 && t('detail.gapCount', { count: rally.gapCount }),
  ];
  return (
    <>
      <SectionLabel>{t('detail.breakdown')}</SectionLabel>
      <Card style={styles.card}>
        <BreakdownRow label={t('detail.measured')} value={format(rally.measuredM)} />
        <BreakdownRow
          label={t('detail.correctionCount', { count: correctionCount })}
          value={(correctionM < 0 ? MINUS_SIGN : '+') + format(correctionM)}
        />
        <Divider />
        <BreakdownRow
          variant="heading"
          label={t('cockpit.total')}
          value={format(rally.totalM)}
          valueColor={colors.primary}
        />
        <Divider />
        <BreakdownRow
          label={t('detail.notCounted')}
          detail={interruptions.filter(Boolean).join(' · ')}
          value={format(rally.excludedM)}
          labelColor={colors.mutedText}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md - 2,
  },
  label: { flex: 1 },
});
