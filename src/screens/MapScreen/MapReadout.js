import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';

import {
  AppText,
  CorrectableDistance,
  Digits,
  Figure,
  fitDigitSize,
  getIntervalColor,
  ResetButton,
} from '../../components';
import { useLayoutSize, useLiveReading } from '../../hooks';
import { colors, radii, spacing } from '../../theme';

export const MAP_READOUT_HEIGHT = 84;

function Distances({ onCorrect }) {
  const { t } = useTranslation();
  const [{ width }, handleLayout] = useLayoutSize();
  const reading = useLiveReading();
  const size = fitDigitSize(reading.intervalText + reading.totalText, width - spacing.lg, 42);
  const targetColors = { interval: getIntervalColor(reading), total: colors.primary };
  return (
    <View style={styles.distances} onLayout={handleLayout}>
      {Object.entries(targetColors).map(([target, color]) => (
        <CorrectableDistance
          key={target}
          target={target}
          testID={`map-${target}`}
          valueText={`${reading[`${target}Text`]} ${reading.units}`}
          onCorrect={onCorrect}
        >
          <Figure label={t(`cockpit.${target}`)}>
            <Digits
              testID={`map-${target}`}
              value={reading[`${target}Text`]}
              size={size}
              color={color}
            />
          </Figure>
        </CorrectableDistance>
      ))}
    </View>
  );
}

export function MapReadout({ onCorrect }) {
  const { t } = useTranslation();
  return (
    <View style={styles.readout}>
      <Distances onCorrect={onCorrect} />
      <ResetButton testID="map-reset" style={styles.reset}>
        <Icon source="restore" size={24} color={colors.primary} />
        <AppText variant="heading" color={colors.primary} maxFontSizeMultiplier={1}>
          {t('cockpit.reset')}
        </AppText>
      </ResetButton>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: MAP_READOUT_HEIGHT,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  distances: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  reset: { height: 60, paddingHorizontal: spacing.md, borderRadius: radii.largeButton },
});
