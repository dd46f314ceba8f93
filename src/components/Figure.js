import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

/** A label above its digits, read as one item by a screen reader. */
export function Figure({ label, align = 'flex-start', style, children }) {
  return (
    <View accessible style={[styles.figure, { alignItems: align }, style]}>
      <AppText variant="label" numberOfLines={1}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: spacing.xs },
});
