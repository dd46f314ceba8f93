import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';

/** The frame of a screen: clear of the status bar and above the keyboard. */
export function Screen({ children, onLayout }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen} onLayout={onLayout}>
      <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

export function ScreenHeader({ title, isForm, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isForm ? 'close' : 'arrow-left'}
        label={t(isForm ? 'common.close' : 'common.back')}
        onPress={() => navigation.goBack()}
      />
      <AppText variant="title" role="heading" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** Returns the style that gives content the screen margins and keeps it above the home bar. */
export function useContentStyle() {
  const insets = useSafeAreaInsets();
  return [styles.content, { paddingBottom: insets.bottom + spacing.md }];
}

export function ScreenScrollView({ contentStyle, ...scrollProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentStyle(), contentStyle]}
      {...scrollProps}
    />
  );
}

export function ScreenFooter({ children }) {
  return <View style={useContentStyle()}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
