import { useTranslation } from 'react-i18next';

import { BottomSheet, ListRow } from '../../components';
import { LANGUAGE_NAMES } from '../../i18n';
import { colors } from '../../theme';

export function getLanguageName(t, language) {
  return LANGUAGE_NAMES[language] ?? t('settings.phoneLanguage');
}

export function LanguageSheet({ value, onChange, onClose }) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('settings.language')} onClose={onClose}>
      {[null, ...Object.keys(LANGUAGE_NAMES)].map((language) => {
        const isSelected = language === value;
        return (
          <ListRow
            key={String(language)}
            role="radio"
            aria-checked={isSelected}
            icon={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            iconColor={isSelected ? colors.primary : colors.mutedText}
            title={getLanguageName(t, language)}
            onPress={() => {
              onChange(language);
              onClose();
            }}
          />
        );
      })}
    </BottomSheet>
  );
}
