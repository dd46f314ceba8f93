import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';

import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function Chevron() {
  return <Icon source="chevron-right" size={24} color={colors.mutedText} />;
}

/** An icon, a title with its description, and an optional control at the end. */
export function ListRow({
  icon,
  iconColor = colors.mutedText,
  title,
  titleColor,
  description,
  trailing,
  ...touchableProps
}) {
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...touchableProps}>
      {icon ? <Icon source={icon} size={24} color={iconColor} /> : null}
      <View style={styles.text}>
        {title ? (
          <AppText variant="bodyStrong" color={titleColor}>
            {title}
          </AppText>
        ) : null}
        {description ? <AppText variant="caption">{description}</AppText> : null}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
