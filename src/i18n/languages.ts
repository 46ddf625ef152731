import { type Language, LANGUAGES, type Settings } from '@/core/settings/settingsSchema';

interface DeviceLocale {
  languageCode: string | null;
  languageTag: string;
}

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
};

/** Resolves the `language` setting to a tag, with the device's region where it has one. */
export const resolveLanguageTag = (
  language: Settings['language'],
  deviceLocales: readonly DeviceLocale[],
): string => {
  const candidates = language === 'system' ? LANGUAGES : ([language] as const);
  const deviceLocale = deviceLocales.find(({ languageCode }) =>
    candidates.some((candidate) => candidate === languageCode),
  );
  return deviceLocale?.languageTag ?? candidates[0];
};
