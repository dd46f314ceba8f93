import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';

import { useAnnouncement } from '../../hooks';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../Button';
import { Touchable } from '../Touchable';

export const MESSAGE_BAR_HEIGHT = MIN_TOUCH_SIZE;

// A tap meant for the previous message, or for the reset target, must not run the new action.
const ACTION_GUARD_MS = 700;

const TONES = {
  muted: { text: colors.mutedText, action: colors.primary },
  neutral: { background: colors.outline, text: colors.text, action: colors.primary },
  caution: { background: colors.warningContainer, text: colors.warning, action: colors.warning },
  warning: { background: colors.warning, text: colors.onAccent, action: colors.onAccent },
  error: { background: colors.errorContainer, text: colors.error, action: colors.error },
};

/**
 * @typedef {object} Message
 * @property {string} id Changes whenever the action does.
 * @property {keyof TONES} tone
 * @property {string} icon
 * @property {string} text
 * @property {string} [value] Emphasised after the text.
 * @property {{ label: string, onPress: () => void }} [action]
 * @property {() => void} [onDismiss]
 */

function useActionGuard(messageId) {
  const isGuardedRef = useRef(true);

  useEffect(() => {
    isGuardedRef.current = true;
    const timer = setTimeout(() => (isGuardedRef.current = false), ACTION_GUARD_MS);
    return () => clearTimeout(timer);
  }, [messageId]);

  return (onPress) => () => {
    if (!isGuardedRef.current) onPress();
  };
}

/** A row of fixed height, so that nothing moves when the {@link Message} changes. */
export function MessageBar({ message, mutedBackground }) {
  const { t } = useTranslation();
  const guardAction = useActionGuard(message?.id);
  useAnnouncement(message?.tone === 'muted' ? null : message?.text, message?.id);
  if (!message) return <View style={styles.emptyBar} />;

  const { icon, text, value, action, onDismiss } = message;
  const tone = TONES[message.tone];
  return (
    <View style={[styles.bar, { backgroundColor: tone.background ?? mutedBackground }]}>
      {onDismiss ? (
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          color={tone.text}
          onPress={guardAction(onDismiss)}
        />
      ) : (
        <View style={styles.icon}>
          <Icon source={icon} size={20} color={tone.text} />
        </View>
      )}
      <AppText
        variant="message"
        color={tone.text}
        numberOfLines={2}
        maxFontSizeMultiplier={1.15}
        style={styles.text}
      >
        {text}
        {value ? <AppText variant="message"> {value}</AppText> : null}
      </AppText>
      {action ? (
        <Touchable style={styles.action} onPress={guardAction(action.onPress)}>
          <AppText variant="label" color={tone.action} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyBar: { height: MESSAGE_BAR_HEIGHT, pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: MESSAGE_BAR_HEIGHT,
    borderRadius: radii.message,
  },
  icon: { paddingLeft: spacing.md, paddingRight: spacing.sm },
  text: { flex: 1, marginRight: spacing.xs },
  action: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    height: MESSAGE_BAR_HEIGHT,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  actionLabel: { fontSize: 15, lineHeight: 20, letterSpacing: 0.6 },
});
