import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  CorrectableDistance,
  DIGIT_HEIGHT_EM,
  Digits,
  fitDigitSize,
  getIntervalColor,
} from '../../components';
import { useLiveReading } from '../../hooks';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { TripStatistics } from './TripStatistics';

const MAX_INTERVAL_SIZE = 192;
const UNIT_WIDTH = 34;
const TOTAL_LABEL_WIDTH = 64;

export function DriverReadout({ geometry, onCorrect }) {
  const { t } = useTranslation();
  const reading = useLiveReading();
  const { intervalText, totalText, units } = reading;
  const { isCompact, contentWidth, driverReadoutHeight } = geometry;

  const digitWidth = contentWidth - UNIT_WIDTH;
  const heightOfOtherRows = isCompact ? 120 : 148;
  const maxSize = (driverReadoutHeight - heightOfOtherRows) / DIGIT_HEIGHT_EM;
  const intervalSize = fitDigitSize(intervalText, digitWidth, Math.min(MAX_INTERVAL_SIZE, maxSize));
  const totalSize = fitDigitSize(totalText, digitWidth - TOTAL_LABEL_WIDTH, isCompact ? 46 : 60);

  return (
    <View style={[styles.readout, { height: driverReadoutHeight }]}>
      <CorrectableDistance
        target="interval"
        testID="interval"
        valueText={`${intervalText} ${units}`}
        style={styles.interval}
        onCorrect={onCorrect}
      >
        <AppText variant="label">{t('cockpit.interval')}</AppText>
        <View style={styles.intervalDigits}>
          <Digits
            testID="interval"
            value={intervalText}
            unit={units}
            size={intervalSize}
            unitSize={20}
            color={getIntervalColor(reading)}
          />
        </View>
      </CorrectableDistance>
      <CorrectableDistance
        target="total"
        testID="total"
        valueText={`${totalText} ${units}`}
        style={[styles.total, { paddingBottom: isCompact ? spacing.sm : spacing.md }]}
        onCorrect={onCorrect}
      >
        <AppText variant="label">{t('cockpit.total')}</AppText>
        <Digits
          testID="total"
          value={totalText}
          unit={units}
          size={totalSize}
          unitSize={20}
          color={colors.primary}
        />
      </CorrectableDistance>
      <TripStatistics reading={reading} isCompact={isCompact} />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { paddingHorizontal: spacing.lg, paddingVertical: 2 },
  interval: { flex: 1 },
  intervalDigits: { flex: 1, alignItems: 'flex-end', justifyContent: 'center' },
  total: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: spacing.xs,
  },
});
