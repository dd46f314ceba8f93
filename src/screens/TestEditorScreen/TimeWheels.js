import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components';
import { splitChronometerTime } from '../../format';
import { MAX_TARGET_MINUTES } from '../../regularity';
import { useServices } from '../../services';
import { colors, fonts, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

const WHEEL_WIDTH = 96;

function createItems(maxValue, digitCount) {
  return Array.from({ length: maxValue + 1 }, (_, value) => ({
    value,
    label: String(value).padStart(digitCount, '0'),
  }));
}

const WHEEL_ITEMS = {
  minutes: createItems(MAX_TARGET_MINUTES, 1),
  seconds: createItems(59, 2),
  tenths: createItems(9, 1),
};

function renderItem({ item }) {
  return (
    <AppText align="center" maxFontSizeMultiplier={1} style={styles.item}>
      {item.label}
    </AppText>
  );
}

function Wheel({ label, items, value, isCompact, onChange }) {
  const { t } = useTranslation();
  const { WheelPicker } = useServices();
  // The picker scrolls to its `value`, so that follows only once the wheel is at rest.
  const [committedValue, setCommittedValue] = useState(value);

  function commitValue(nextValue) {
    setCommittedValue(nextValue);
    onChange(nextValue);
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    const nextValue = value + (actionName === 'increment' ? 1 : -1);
    if (items[nextValue]) commitValue(nextValue);
  }

  return (
    <View
      accessible
      // `role="slider"` does not make the view adjustable on iOS.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={items.length - 1}
      aria-valuenow={value}
      aria-valuetext={String(value)}
      accessibilityActions={[
        { name: 'increment', label: t('testEditor.increase') },
        { name: 'decrement', label: t('testEditor.decrease') },
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.column}
    >
      <WheelPicker
        data={items}
        value={committedValue}
        width={WHEEL_WIDTH}
        itemHeight={MIN_TOUCH_SIZE}
        visibleItemCount={isCompact ? 3 : 5}
        enableScrollByTapOnItem
        renderItem={renderItem}
        renderOverlay={null}
        // Reporting during the spin lets Save store the value that is shown.
        onValueChanging={({ item }) => onChange(item.value)}
        onValueChanged={({ item }) => commitValue(item.value)}
      />
    </View>
  );
}

/** Mount it with a new `key` for each waypoint. `onChange` receives one field, as `{ seconds }`. */
export function TimeWheels({ title, targetMs, isCompact, onChange }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const time = splitChronometerTime(targetMs);
  const fields = Object.keys(WHEEL_ITEMS);
  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.xs }]}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <View aria-hidden style={styles.row}>
        {fields.map((field) => (
          <AppText key={field} variant="label" align="center" style={styles.column}>
            {t(`testEditor.${field}`)}
          </AppText>
        ))}
      </View>
      <View style={styles.row}>
        <View style={styles.highlight} />
        {fields.map((field) => (
          <Wheel
            key={field}
            label={t(`testEditor.${field}`)}
            items={WHEEL_ITEMS[field]}
            value={time[field]}
            isCompact={isCompact}
            onChange={(value) => onChange({ [field]: value })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceVariant,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1, alignItems: 'center' },
  highlight: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.message,
    backgroundColor: colors.outline,
  },
  item: { fontFamily: fonts.numeric, fontSize: 34, lineHeight: MIN_TOUCH_SIZE },
});
