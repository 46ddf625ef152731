import type { Language } from '@/core/settings/settingsSchema';

import { en, type Translation } from './locales/en';
import { es } from './locales/es';
import { pt } from './locales/pt';

export const TRANSLATIONS: Record<Language, { translation: Translation }> = {
  en: { translation: en },
  es: { translation: es },
  pt: { translation: pt },
};
