import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useAnnouncement } from '../hooks';
import { colors, MAX_FONT_SCALE, radii, spacing, typography } from '../theme';
import { AppText } from './AppText';

export function ErrorText({ style, children }) {
  useAnnouncement(children);
  if (!children) return null;
  return (
    <AppText variant="caption" color={colors.error} role="alert" style={style}>
      {children}
    </AppText>
  );
}

export function BareTextInput({ style, ...inputProps }) {
  return (
    <TextInput
      placeholderTextColor={colors.mutedText}
      selectionColor={colors.primary}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

/** A text input with its error beneath. `label` is drawn unless a placeholder stands in for it. */
export function TextField({ label, error, suffix, footer, style, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {inputProps.placeholder ? null : (
          <AppText variant="caption" style={styles.label}>
            {label}
          </AppText>
        )}
        <View style={styles.inputRow}>
          <BareTextInput
            aria-label={label}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[
              inputProps.multiline && styles.multiline,
              !inputProps.placeholder && styles.labelledInput,
            ]}
            {...inputProps}
          />
          {suffix ? <AppText color={colors.mutedText}>{suffix}</AppText> : null}
        </View>
        {footer}
      </View>
      <ErrorText>{error}</ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    paddingHorizontal: spacing.lg - 2,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.largeButton,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  label: { marginTop: spacing.sm, marginBottom: -spacing.lg, pointerEvents: 'none' },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    padding: 0,
    fontFamily: typography.bodyStrong.fontFamily,
    fontSize: typography.bodyStrong.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  labelledInput: { paddingTop: spacing.sm },
  multiline: { height: 116, paddingTop: spacing.md, textAlignVertical: 'top' },
});
