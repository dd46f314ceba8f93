import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { AppText, ResetButton } from '../../components';
import { selectRallyStatus } from '../../redux';
import { colors, fonts, radii, spacing } from '../../theme';

function ResetLabel({ size }) {
  const { t } = useTranslation();
  return (
    <Text
      allowFontScaling={false}
      style={[styles.label, { fontSize: size, letterSpacing: size / 10 }]}
    >
      {t('cockpit.reset')}
    </Text>
  );
}

function LargeTargetContent() {
  const { t } = useTranslation();
  const isPaused = useSelector(selectRallyStatus) === 'paused';
  return (
    <View style={styles.largeContent}>
      <Icon source="restore" size={72} color={colors.primary} />
      <ResetLabel size={42} />
      {isPaused ? (
        <AppText variant="label" color={colors.warning} align="center" style={styles.paused}>
          {t('cockpit.notCounting')}
        </AppText>
      ) : (
        <AppText color={colors.onPrimaryContainer} align="center">
          {t('cockpit.resetHint')}
        </AppText>
      )}
    </View>
  );
}

/** The bottom edge of every cockpit layout: large for the driver, and a strip otherwise. */
export function ResetTarget({ isLarge, geometry, onSwipe }) {
  const insets = useSafeAreaInsets();
  const height = isLarge ? geometry.resetTargetHeight : geometry.resetStripHeight;
  return (
    <ResetButton
      testID="reset"
      style={[styles.target, { height, paddingBottom: insets.bottom }]}
      onSwipe={onSwipe}
    >
      {isLarge ? (
        <LargeTargetContent />
      ) : (
        <>
          <Icon source="restore" size={32} color={colors.primary} />
          <ResetLabel size={30} />
        </>
      )}
    </ResetButton>
  );
}

const styles = StyleSheet.create({
  target: {
    borderTopWidth: 3,
    borderTopColor: colors.primary,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  largeContent: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.lg },
  label: { fontFamily: fonts.numericBold, color: colors.primary },
  paused: { fontFamily: fonts.numeric, fontSize: 20, lineHeight: 22 },
});
