import type { i18n as I18n } from 'i18next';

import type { Settings } from '@/core/settings/settingsSchema';
import type { Services } from '@/services/services';

/** What the run's output needs from the rest of the app. It runs outside React. */
export interface RunEnvironment {
  services: Services;
  i18n: I18n;
  getSettings: () => Settings;
}
