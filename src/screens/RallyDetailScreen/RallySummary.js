import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Card, Digits, Figure, ListRow } from '../../components';
import {
  formatDate,
  formatDistance,
  formatSpeed,
  formatTimeOfDay,
  getSpeedUnit,
  splitHoursAndMinutes,
} from '../../format';
import { selectUnits } from '../../redux';
import { colors, spacing } from '../../theme';
import { getAverageSpeedMps } from '../../tripmeter';

const DIGIT_SIZE = 26;

function Duration({ durationMs }) {
  const { hours, minutes } = splitHoursAndMinutes(durationMs);
  return (
    <View style={styles.duration}>
      {hours > 0 ? <Digits value={hours} unit="h" size={DIGIT_SIZE} unitSize={13} /> : null}
      <Digits value={minutes} unit="min" size={DIGIT_SIZE} unitSize={13} />
    </View>
  );
}

export function RallySummary({ rally }) {
  const { t, i18n } = useTranslation();
  const units = useSelector(selectUnits);
  const times = [rally.startedAt, rally.endedAt].filter(Boolean).map(formatTimeOfDay).join(' – ');
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.figures}>
          <Figure label={t('detail.distance')}>
            <Digits
              testID="rally-distance"
              value={formatDistance(rally.totalM, units)}
              unit={units}
              size={DIGIT_SIZE}
              unitSize={13}
              color={colors.primary}
            />
          </Figure>
          <Figure label={t('detail.duration')}>
            <Duration durationMs={rally.movingMs} />
          </Figure>
          <Figure label={t('cockpit.average')}>
            <Digits
              value={formatSpeed(getAverageSpeedMps(rally), units, 1)}
              unit={getSpeedUnit(units)}
              size={DIGIT_SIZE}
              unitSize={13}
            />
          </Figure>
        </View>
        <AppText variant="caption">{`${formatDate(rally.startedAt, i18n.language)} · ${times}`}</AppText>
      </Card>
      {rally.endReason === 'auto_idle' ? (
        <Card>
          <ListRow
            icon="weather-night"
            title={t('detail.autoEndTitle')}
            description={t('detail.autoEndBody')}
          />
        </Card>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  duration: { flexDirection: 'row', gap: spacing.xs },
});
