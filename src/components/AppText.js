import { Text } from 'react-native';

import { colors, MAX_FONT_SCALE, typography } from '../theme';

const MUTED_VARIANTS = ['caption', 'label'];

export function AppText({ variant = 'body', color, align, style, ...textProps }) {
  const defaultColor = MUTED_VARIANTS.includes(variant) ? colors.mutedText : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: color ?? defaultColor, textAlign: align }, style]}
      {...textProps}
    />
  );
}
