import { StyleSheet, Text, View } from 'react-native';

import { colors, fonts, spacing } from '../theme';

// Metrics of Barlow Semi Condensed, in em.
const DIGIT_WIDTH_EM = 0.545;
const SEPARATOR_WIDTH_EM = 0.28;
const LINE_HEIGHT_EM = 1.2;
const TRIM_TOP_EM = 0.25;
const TRIM_BOTTOM_EM = 0.15;

export const DIGIT_HEIGHT_EM = LINE_HEIGHT_EM - TRIM_TOP_EM - TRIM_BOTTOM_EM;

/** Returns the largest font size, up to `maxSize`, at which `text` fits in `width`. */
export function fitDigitSize(text, width, maxSize) {
  const separatorCount = text.replace(/[^.: ]/g, '').length;
  const widthEm =
    separatorCount * SEPARATOR_WIDTH_EM + (text.length - separatorCount) * DIGIT_WIDTH_EM;
  return Math.floor(Math.min(maxSize, width / widthEm));
}

// Negative margins trim the line box; a smaller line height would clip the glyphs on a phone.
function getTrimmedLineStyle(size) {
  return {
    fontSize: size,
    lineHeight: size * LINE_HEIGHT_EM,
    marginTop: -size * TRIM_TOP_EM,
    marginBottom: -size * TRIM_BOTTOM_EM,
  };
}

/** An instrument figure with an optional unit. It ignores the system font size. */
export function Digits({
  value,
  size,
  unit,
  unitSize = 14,
  color = colors.text,
  unitColor = colors.mutedText,
  testID,
}) {
  const fontFamily = size >= 64 ? fonts.numericBold : fonts.numeric;
  // The trimmed box ends a little below the baseline, by an amount that grows with the size.
  const baselineOffset = (LINE_HEIGHT_EM - 1 - TRIM_BOTTOM_EM) * (size - unitSize);
  return (
    <View style={styles.row}>
      <Text
        testID={testID}
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.digits, getTrimmedLineStyle(size), { color, fontFamily }]}
      >
        {value}
      </Text>
      {unit ? (
        <Text
          allowFontScaling={false}
          style={[
            styles.unit,
            getTrimmedLineStyle(unitSize),
            { color: unitColor, paddingBottom: baselineOffset },
          ]}
        >
          {unit}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs, pointerEvents: 'none' },
  digits: { flexShrink: 0, fontVariant: ['tabular-nums'], includeFontPadding: false },
  unit: { fontFamily: fonts.medium, includeFontPadding: false },
});
