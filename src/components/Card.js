import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';

export function Card({ style, ...viewProps }) {
  return <View style={[styles.card, style]} {...viewProps} />;
}

export function Divider({ isInset }) {
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

export function SectionLabel({ children }) {
  return (
    <AppText variant="label" role="heading" style={styles.sectionLabel}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.outline },
  inset: { marginHorizontal: spacing.lg },
  sectionLabel: { marginTop: spacing.md },
});
