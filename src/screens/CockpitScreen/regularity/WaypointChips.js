import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Digits, fitDigitSize } from '../../../components';
import { formatChronometerTime, formatTimeDelta } from '../../../format';
import { getDeltaDirection, getDeltaSeverity, getWaypointResults } from '../../../regularity';
import { colors, radii, spacing } from '../../../theme';

const VISIBLE_COUNT = 4;
const VISIBLE_PAST_COUNT = 2;
const CHIP_GAP = 6;
const CHIP_PADDING = 7;

function WaypointChip({ result: { index, targetMs, hit, isMissed }, width, isCompact }) {
  const { t } = useTranslation();
  const severity = hit && getDeltaSeverity(hit.deltaMs);
  const color = hit ? colors[severity] : colors.mutedText;
  const backgroundColor = hit ? colors[`${severity}Container`] : colors.surfaceVariant;
  const heading = hit
    ? `${index + 1} · ${t(`delta.${getDeltaDirection(hit.deltaMs)}`)}`
    : index + 1;
  const time = hit ? formatTimeDelta(hit.deltaMs) : formatChronometerTime(targetMs);
  const value = isMissed ? t('delta.missed') : time;
  return (
    <View
      accessible
      testID={`waypoint-${index + 1}`}
      style={[styles.chip, { width, height: isCompact ? 44 : 58, backgroundColor }]}
    >
      <AppText variant="chip" color={color} maxFontSizeMultiplier={1} style={styles.heading}>
        {heading}
      </AppText>
      <Digits
        value={value}
        color={color}
        size={fitDigitSize(value, width - 2 * CHIP_PADDING, isCompact ? 20 : 24)}
      />
    </View>
  );
}

/** A range of the waypoints that includes the last two passed and the next target. */
export function WaypointChips({ run, width, isCompact }) {
  const results = getWaypointResults(run);
  const preferredStart = (run.nextWaypointIndex ?? 0) - VISIBLE_PAST_COUNT;
  const start = Math.max(0, Math.min(preferredStart, results.length - VISIBLE_COUNT));
  const chipWidth = (width - CHIP_GAP * (VISIBLE_COUNT - 1)) / VISIBLE_COUNT;
  return (
    <View style={styles.row}>
      {results.slice(start, start + VISIBLE_COUNT).map((result) => (
        <WaypointChip key={result.index} result={result} width={chipWidth} isCompact={isCompact} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CHIP_GAP },
  chip: {
    justifyContent: 'center',
    gap: spacing.xs - 1,
    paddingLeft: CHIP_PADDING,
    borderRadius: radii.message,
  },
  heading: { fontSize: 12.5, lineHeight: 15 },
});
