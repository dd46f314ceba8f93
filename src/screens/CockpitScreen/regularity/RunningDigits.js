import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, DIGIT_HEIGHT_EM, Digits, fitDigitSize } from '../../../components';
import { formatChronometerTime, roundToTenths } from '../../../format';
import { useLayoutSize, useNow } from '../../../hooks';
import { getDeltaSeverity, getRunProgress, hasNextWaypoint } from '../../../regularity';
import { colors, spacing } from '../../../theme';

const TICK_MS = 100;
const MAX_COUNTDOWN_SIZE = 104;

function LargeTime({ caption, text, color, legFraction }) {
  const [{ width, height }, handleLayout] = useLayoutSize();
  const size = fitDigitSize(text, width, Math.min(MAX_COUNTDOWN_SIZE, height / DIGIT_HEIGHT_EM));
  const fillStyle = { width: `${legFraction * 100}%`, backgroundColor: color ?? colors.primary };
  return (
    <View style={styles.largeTime}>
      <AppText variant="label" align="center" color={color} maxFontSizeMultiplier={1}>
        {caption}
      </AppText>
      <View style={styles.digitArea} onLayout={handleLayout}>
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          <Digits testID="countdown" value={text} size={size} color={color} />
        </View>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, fillStyle]} />
      </View>
    </View>
  );
}

export function ReadyCountdown({ targetMs }) {
  const { t } = useTranslation();
  const caption = t('chronometer.toWaypoint', { number: 1 });
  return <LargeTime caption={caption} text={formatChronometerTime(targetMs)} legFraction={0} />;
}

/** This and `RunningElapsed` are the only components that the tenth-of-a-second tick renders. */
export function RunningCountdown({ run }) {
  const { t } = useTranslation();
  const { elapsedMs, remainingMs, legFraction } = getRunProgress(run, useNow(TICK_MS));
  const number = run.nextWaypointIndex + 1;

  if (!hasNextWaypoint(run)) {
    const text = formatChronometerTime(elapsedMs);
    return <LargeTime caption={t('chronometer.allPassed')} text={text} legFraction={1} />;
  }
  const isLate = roundToTenths(remainingMs) < 0;
  return (
    <LargeTime
      caption={t(isLate ? 'chronometer.lateFor' : 'chronometer.toWaypoint', { number })}
      text={(isLate ? '+' : '') + formatChronometerTime(Math.abs(remainingMs))}
      color={isLate ? colors[getDeltaSeverity(remainingMs)] : undefined}
      legFraction={legFraction}
    />
  );
}

export function RunningElapsed({ run, size }) {
  const { elapsedMs } = getRunProgress(run, useNow(TICK_MS));
  return <Digits testID="elapsed" value={formatChronometerTime(elapsedMs)} size={size} />;
}

const styles = StyleSheet.create({
  largeTime: { flex: 1, gap: 2, maxHeight: 150 },
  digitArea: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  track: { height: 6, marginTop: spacing.xs - 2, borderRadius: 3, backgroundColor: colors.outline },
  fill: { height: 6, borderRadius: 3 },
});
