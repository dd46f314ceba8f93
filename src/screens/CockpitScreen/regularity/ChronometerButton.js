import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { TapTarget } from '../../../components';
import { selectCurrentTest, tapChronometer } from '../../../redux';
import { hasNextWaypoint } from '../../../regularity';
import { colors, fonts, radii, spacing } from '../../../theme';

/** The button's distance from the edges of the panel beneath it. */
export const BUTTON_INSET = spacing.sm + 2;

function getLabel(t, run) {
  if (!run) return t('chronometer.start');
  if (!hasNextWaypoint(run)) return t('chronometer.finish');
  return t('chronometer.waypoint', { number: run.nextWaypointIndex + 1 });
}

export function ChronometerButton({ geometry, onSwipe }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const test = useSelector(selectCurrentTest);
  if (!test || test.state === 'finished') return null;

  const label = getLabel(t, test.run);
  return (
    <TapTarget
      testID="chronometer"
      label={label}
      style={[styles.button, { height: geometry.waypointButtonHeight }]}
      onTap={(landedAt) => dispatch(tapChronometer(landedAt))}
      onSwipe={onSwipe}
    >
      <Text allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    marginHorizontal: spacing.md + BUTTON_INSET,
    marginBottom: BUTTON_INSET,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  label: { fontFamily: fonts.numericBold, fontSize: 40, letterSpacing: 2, color: colors.onPrimary },
});
