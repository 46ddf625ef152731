import { useLocales } from 'expo-localization';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useSettings } from '@/data/settingsQueries';
import { createI18n } from '@/i18n/createI18n';
import { resolveLanguageTag } from '@/i18n/languages';

export const LanguageProvider = ({ children }: { children: ReactNode }): ReactNode => {
  const languageTag = resolveLanguageTag(useSettings().language, useLocales());
  const [i18n] = useState(() => createI18n(languageTag));

  useEffect(() => {
    if (i18n.language !== languageTag) void i18n.changeLanguage(languageTag);
  }, [i18n, languageTag]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
};
