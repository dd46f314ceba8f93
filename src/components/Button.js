import { StyleSheet } from 'react-native';
import { ActivityIndicator, Icon } from 'react-native-paper';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: colors.primary, content: colors.onPrimary },
  secondary: { background: colors.surfaceVariant, content: colors.text },
  raised: { background: colors.outline, content: colors.text },
  warning: { background: colors.warning, content: colors.onAccent },
  danger: { background: colors.errorContainer, content: colors.error },
  text: { content: colors.primary },
  plain: { content: colors.text },
};
const DISABLED = { background: colors.surfaceVariant, content: colors.mutedText };

export function Button({ label, icon, variant = 'primary', isLarge, isBusy, style, ...props }) {
  const { background, content } = props.disabled ? DISABLED : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, isLarge && styles.large, { backgroundColor: background }, style]}
      {...props}
    >
      {isBusy ? <ActivityIndicator size={20} color={content} /> : null}
      {icon && !isBusy ? <Icon source={icon} size={22} color={content} /> : null}
      <AppText
        variant="heading"
        color={content}
        align="center"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function IconButton({ label, icon, variant = 'plain', color, style, ...props }) {
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.iconButton, { backgroundColor: background }, style]}
      {...props}
    >
      <Icon source={icon} size={24} color={color ?? content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  large: { minHeight: 56, paddingHorizontal: spacing.md, borderRadius: radii.largeButton },
  label: { flexShrink: 1 },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
});
