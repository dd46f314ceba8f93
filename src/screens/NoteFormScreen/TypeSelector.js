import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';

import { AppText, Touchable } from '../../components';
import { colors, NOTE_ICONS, NOTE_TYPES, noteColors, radii, spacing } from '../../theme';

export function TypeSelector({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('note.type')} style={styles.row}>
      {NOTE_TYPES.map((type) => {
        const isSelected = type === value;
        const { main } = noteColors[type];
        return (
          <Touchable
            key={type}
            role="radio"
            aria-label={t(`pinTypes.${type}`)}
            aria-checked={isSelected}
            style={[styles.option, { backgroundColor: isSelected ? main : colors.surface }]}
            onPress={() => onChange(type)}
          >
            <Icon source={NOTE_ICONS[type]} size={28} color={isSelected ? colors.onAccent : main} />
            <AppText
              variant="chip"
              color={isSelected ? colors.onAccent : colors.text}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
            >
              {t(`pinTypes.${type}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    height: 80,
    borderRadius: radii.largeButton,
  },
});
