import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** @param {{ options: { value: string, label: string, detail?: string }[] }} props */
export function SegmentedControl({ label, options, value, onChange, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.primary : colors.mutedText;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <AppText variant="heading" color={color} numberOfLines={1}>
              {option.label}
            </AppText>
            {option.detail ? (
              <AppText color={color} style={styles.detail}>
                {option.detail}
              </AppText>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.largeButton,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.message,
  },
  selected: { backgroundColor: colors.primaryContainer },
  detail: { fontVariant: ['tabular-nums'] },
});
