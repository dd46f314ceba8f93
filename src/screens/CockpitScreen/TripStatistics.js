import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Digits, Figure } from '../../components';
import { formatDuration, formatSpeed, getSpeedUnit } from '../../format';
import { useGpsStatus } from '../../hooks';
import { colors, spacing } from '../../theme';
import { getAverageSpeedMps } from '../../tripmeter';

export function TripStatistics({ reading, isCompact }) {
  const { t } = useTranslation();
  const hasSignal = useGpsStatus() === 'good';
  const { units } = reading;
  const unit = getSpeedUnit(units);
  const size = isCompact ? 30 : 36;
  return (
    <View style={[styles.row, { paddingTop: isCompact ? spacing.xs : spacing.sm }]}>
      <Figure label={t('cockpit.speed')} style={styles.column}>
        <Digits
          testID="speed"
          value={hasSignal ? formatSpeed(reading.speedMps, units) : '–'}
          unit={unit}
          size={size}
        />
      </Figure>
      <Figure label={t('cockpit.average')} style={styles.column}>
        <Digits
          testID="average-speed"
          value={formatSpeed(getAverageSpeedMps(reading), units, 1)}
          unit={unit}
          size={size}
        />
      </Figure>
      <Figure label={t('cockpit.stage')} align="flex-end" style={styles.column}>
        <Digits testID="stage-time" value={formatDuration(reading.stageMs)} size={size} />
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.outline },
  column: { flex: 1 },
});
