import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { resolveLanguage } from '../i18n';
import { selectIsForeground, selectSettings } from '../redux';
import { useServices } from '../services';

/** Applies the language setting. The phone's language can change while the app is in the background. */
export function useAppLanguage() {
  const { i18n } = useTranslation();
  const { system } = useServices();
  const { language } = useSelector(selectSettings);
  const isForeground = useSelector(selectIsForeground);

  useEffect(() => {
    const resolvedLanguage = resolveLanguage(language, system.getLanguageCodes());
    if (resolvedLanguage !== i18n.language) i18n.changeLanguage(resolvedLanguage);
  }, [i18n, isForeground, language, system]);
}
