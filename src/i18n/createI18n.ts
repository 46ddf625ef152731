// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import { TRANSLATIONS } from './translations';

/** `languageTag` may have a region, such as `en-GB`, which selects date formats and the voice. */
export const createI18n = (languageTag: string): I18n => {
  const i18n = createInstance();
  void i18n.init({
    lng: languageTag,
    fallbackLng: 'en',
    resources: TRANSLATIONS,
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  return i18n;
};
