import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { resetInterval } from '../redux';
import { colors, spacing } from '../theme';
import { TapTarget } from './TapTarget';

/** Zeroes the interval. The caller supplies its shape and its content. */
export function ResetButton({ style, ...targetProps }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <TapTarget
      label={t('cockpit.resetLabel')}
      onTap={(landedAt) => dispatch(resetInterval(landedAt))}
      style={[styles.button, style]}
      {...targetProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', gap: spacing.sm, backgroundColor: colors.primaryContainer },
});
