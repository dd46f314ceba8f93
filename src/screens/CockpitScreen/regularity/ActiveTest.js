import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { AppText, Digits, Figure, Touchable } from '../../../components';
import { formatChronometerTime } from '../../../format';
import { skipNextWaypoint } from '../../../redux';
import { getRunProgress, hasNextWaypoint } from '../../../regularity';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { BUTTON_INSET } from './ChronometerButton';
import { ReadyCountdown, RunningCountdown, RunningElapsed } from './RunningDigits';
import { WaypointChips } from './WaypointChips';

function SkipButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Touchable style={styles.skip} onPress={() => dispatch(skipNextWaypoint())}>
      <AppText variant="chip" color={colors.primary} align="center">
        {t('chronometer.skip')}
      </AppText>
    </Touchable>
  );
}

/** A ready or running test. Its bottom padding is for the button that overlays the pager. */
export function ActiveTest({ test, geometry }) {
  const { t } = useTranslation();
  const { run } = test;
  const { isCompact, contentWidth, waypointButtonHeight } = geometry;
  const size = isCompact ? 26 : 32;
  const targetMs = run ? getRunProgress(run, run.startedAt).targetMs : test.targetsMs[0];
  const gap = isCompact ? spacing.xs : spacing.sm;

  return (
    <View style={[styles.body, { gap, paddingBottom: waypointButtonHeight + BUTTON_INSET + gap }]}>
      <View style={[styles.times, { gap }]}>
        {run ? <RunningCountdown run={run} /> : <ReadyCountdown targetMs={targetMs} />}
        <View style={styles.figures}>
          <Figure label={t('chronometer.elapsed')} style={styles.figure}>
            {run ? (
              <RunningElapsed run={run} size={size} />
            ) : (
              <Digits value={formatChronometerTime(0)} size={size} />
            )}
          </Figure>
          {run && hasNextWaypoint(run) ? <SkipButton /> : null}
          <Figure label={t('chronometer.target')} align="flex-end" style={styles.figure}>
            <Digits testID="target" value={formatChronometerTime(targetMs)} size={size} />
          </Figure>
        </View>
      </View>
      <WaypointChips
        run={run ?? { targetsMs: test.targetsMs }}
        width={contentWidth + spacing.sm - 2 * BUTTON_INSET}
        isCompact={isCompact}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: BUTTON_INSET },
  times: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.lg - BUTTON_INSET },
  figures: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  figure: { flex: 1 },
  skip: { justifyContent: 'center', width: 84, height: MIN_TOUCH_SIZE },
});
