import { z } from 'zod';

import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/core/settings/settingsSchema';

import type { JsonStore } from './jsonStore';
import type { StoredValue } from './storedValue';

export interface SettingsRepository {
  getSettings: () => Promise<Settings>;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

const objectSchema = z.record(z.string(), z.unknown());

const isFieldValid = ([name, value]: [string, unknown]): boolean =>
  settingsSchema.safeParse({ [name]: value }).success;

/** Validated field by field, so that one invalid setting does not reset the others. */
export const STORED_SETTINGS: StoredValue<Settings> = {
  key: 'settings',
  defaultValue: DEFAULT_SETTINGS,
  decodeJson: (json) => {
    const object = objectSchema.safeParse(json).data;
    if (!object) return undefined;
    const fields = Object.entries(object);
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
