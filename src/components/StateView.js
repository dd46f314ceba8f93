import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon } from 'react-native-paper';

import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

/** An empty or error state that fills its parent. `children` are its actions. */
export function StateView({
  icon,
  iconColor = colors.primary,
  illustration,
  title,
  body,
  children,
}) {
  return (
    <ScrollView contentContainerStyle={styles.container}>
      {illustration ?? (
        <View style={styles.iconCircle}>
          <Icon source={icon} size={32} color={iconColor} />
        </View>
      )}
      <AppText variant="title" align="center" role="heading">
        {title}
      </AppText>
      <AppText color={colors.mutedText} align="center" style={styles.body}>
        {body}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

export function LoadingView() {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={t('common.loading')} />
    </View>
  );
}

export function ErrorView({ title, body, onRetry, children }) {
  const { t } = useTranslation();
  return (
    <StateView
      icon="alert-circle-outline"
      iconColor={colors.error}
      title={title ?? t('errors.readTitle')}
      body={body ?? t('errors.readBody')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
      {children}
    </StateView>
  );
}

/** Shows the loading or error state of a cached read, or else `children(data)`. */
export function QueryView({ query, errorBody, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorView body={errorBody} onRetry={query.refetch} />;
  return <LoadingView />;
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconCircle: {
    padding: spacing.lg,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  body: { maxWidth: 290 },
  actions: { marginTop: spacing.md, gap: spacing.md, minWidth: 180 },
});
