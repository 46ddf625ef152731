import { isRecord } from '@/core/json';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/core/settings/settingsSchema';

import type { JsonStore } from './jsonStore';
import type { StoredValue } from './storedValue';

export interface SettingsRepository {
  getSettings: () => Promise<Settings>;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

const isFieldValid = ([name, value]: [string, unknown]): boolean =>
  settingsSchema.safeParse({ [name]: value }).success;

/** Validated field by field, so that one invalid setting does not reset the others. */
export const STORED_SETTINGS: StoredValue<Settings> = {
  key: 'settings',
  defaultValue: DEFAULT_SETTINGS,
  decodeJson: (json) => {
    if (!isRecord(json)) return undefined;
    const fields = Object.entries(json);
    const invalidFields = fields.filter((field) => !isFieldValid(field));
    return {
      value: settingsSchema.parse(Object.fromEntries(fields.filter(isFieldValid))),
      invalidJson: invalidFields.length > 0 ? Object.fromEntries(invalidFields) : undefined,
    };
  },
};

export const createSettingsRepository = (jsonStore: JsonStore): SettingsRepository => ({
  getSettings: () => jsonStore.readValue(STORED_SETTINGS),
  updateSettings: (changes) =>
    jsonStore.updateValue(STORED_SETTINGS, (settings) =>
      settingsSchema.parse({ ...settings, ...changes }),
    ),
});
