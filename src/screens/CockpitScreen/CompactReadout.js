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
import { colors, spacing } from '../../theme';
import { TripStatistics } from './TripStatistics';

const INTERVAL_WIDTH_FRACTION = 0.56;

/** Interval and total side by side. Regularity mode leaves out the statistics, which hold speeds. */
export function CompactReadout({ geometry, hasStatistics, testIDPrefix = '', onCorrect }) {
  const { t } = useTranslation();
  const reading = useLiveReading();
  const { intervalText, totalText, units } = reading;
  const { isCompact, contentWidth } = geometry;

  const maxIntervalSize = isCompact ? 60 : 88;
  const intervalWidth = contentWidth * INTERVAL_WIDTH_FRACTION;
  const totalWidth = contentWidth - intervalWidth - spacing.md;

  return (
    <View style={[styles.readout, { gap: isCompact ? spacing.xs : spacing.sm }]}>
      <View style={styles.distances}>
        <CorrectableDistance
          target="interval"
          testID={`${testIDPrefix}interval`}
          valueText={`${intervalText} ${units}`}
          style={{ width: intervalWidth }}
          onCorrect={onCorrect}
        >
          <AppText variant="label">{`${t('cockpit.interval')} · ${units}`}</AppText>
          <View style={[styles.digits, { height: maxIntervalSize * DIGIT_HEIGHT_EM + 2 }]}>
            <Digits
              testID={`${testIDPrefix}interval`}
              value={intervalText}
              size={fitDigitSize(intervalText, intervalWidth, maxIntervalSize)}
              color={getIntervalColor(reading)}
            />
          </View>
        </CorrectableDistance>
        <CorrectableDistance
          target="total"
          testID={`${testIDPrefix}total`}
          valueText={`${totalText} ${units}`}
          style={[styles.digits, styles.total]}
          onCorrect={onCorrect}
        >
          <AppText variant="label">{`${t('cockpit.total')} · ${units}`}</AppText>
          <Digits
            testID={`${testIDPrefix}total`}
            value={totalText}
            size={fitDigitSize(totalText, totalWidth, isCompact ? 40 : 50)}
            color={colors.primary}
          />
        </CorrectableDistance>
      </View>
      {hasStatistics ? <TripStatistics reading={reading} isCompact={isCompact} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { paddingHorizontal: spacing.lg, paddingTop: 2 },
  distances: { flexDirection: 'row' },
  digits: { alignItems: 'flex-end', justifyContent: 'flex-end' },
  total: { flex: 1, gap: spacing.xs, paddingBottom: 2 },
});
