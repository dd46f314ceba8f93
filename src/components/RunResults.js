import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatChronometerTime, formatTimeDelta } from '../format';
import { getDeltaDirection, getDeltaSeverity, getWaypointResults } from '../regularity';
import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Digits } from './Digits';

const DIGIT_SIZE = 21;

function DeltaCell({ hit }) {
  const { t } = useTranslation();
  if (!hit) return <AppText variant="caption">{t('delta.missed')}</AppText>;
  const color = colors[getDeltaSeverity(hit.deltaMs)];
  return (
    <Digits
      value={formatTimeDelta(hit.deltaMs)}
      unit={t(`delta.${getDeltaDirection(hit.deltaMs)}`)}
      size={DIGIT_SIZE}
      unitSize={13}
      color={color}
      unitColor={color}
    />
  );
}

function ResultRow({ number, target, actual, delta, style }) {
  return (
    <View accessible style={[styles.row, style]}>
      <View style={styles.numberCell}>{number}</View>
      <View style={styles.timeCell}>{target}</View>
      <View style={styles.timeCell}>{actual}</View>
      <View style={styles.deltaCell}>{delta}</View>
    </View>
  );
}

/** The table of a finished run. */
export function RunResults({ run }) {
  const { t } = useTranslation();
  const renderHeading = (text) => (
    <AppText variant="label" numberOfLines={1} style={styles.heading}>
      {text}
    </AppText>
  );
  return (
    <View>
      <ResultRow
        style={styles.headingRow}
        number={renderHeading('#')}
        target={renderHeading(t('chronometer.target'))}
        actual={renderHeading(t('results.actual'))}
        delta={renderHeading(t('results.delta'))}
      />
      {getWaypointResults(run).map(({ index, targetMs, hit }) => (
        <ResultRow
          key={index}
          number={<AppText variant="caption">{index + 1}</AppText>}
          target={
            <Digits
              value={formatChronometerTime(targetMs)}
              size={DIGIT_SIZE}
              color={colors.mutedText}
            />
          }
          actual={
            <Digits value={hit ? formatChronometerTime(hit.actualMs) : '–'} size={DIGIT_SIZE} />
          }
          delta={<DeltaCell hit={hit} />}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 44,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  headingRow: { minHeight: spacing.xl, borderTopWidth: 0 },
  heading: { fontSize: 12, letterSpacing: 1 },
  numberCell: { width: spacing.xl },
  timeCell: { flex: 1 },
  deltaCell: { flex: 1.5, alignItems: 'flex-end' },
});
