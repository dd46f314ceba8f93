import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';

/** Shown while mounted. A dialog with an input sits at the top, clear of the keyboard. */
export function AppDialog({ title, body, hasInput, onDismiss, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={onDismiss}
        // A stray tap beside the dialog must not discard typed text.
        dismissable={!hasInput}
        dismissableBackButton
        style={[styles.dialog, hasInput && styles.topDialog, { marginVertical: insets.top }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroll}>
          <View style={styles.content}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {body ? (
              <AppText color={colors.mutedText} style={styles.body}>
                {body}
              </AppText>
            ) : null}
            {children}
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

export function DialogActionRow({ children }) {
  return <View style={styles.actionRow}>{children}</View>;
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radii.sheet, backgroundColor: colors.surfaceVariant },
  topDialog: { position: 'absolute', top: spacing.xs, left: 0, right: 0 },
  scroll: { marginTop: 0 },
  content: { gap: spacing.md, padding: spacing.xl },
  body: { marginBottom: spacing.xs },
  actionRow: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
});
