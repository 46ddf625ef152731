import { createTaskQueue } from '@/core/taskQueue';
import type { UnreadableEntry } from '@/core/transfer/exportFile';
import type { Clock } from '@/services/clock';
import type { KeyValueStore } from '@/services/keyValueStore';

import { type DecodedText, decodeStoredText, type StoredValue } from './storedValue';
import { assertValueSize, ensureSchemaVersion } from './writeGuards';

const CORRUPT_KEY_PREFIX = 'corrupt:';

/** Replaces a whole value with `getNextValue(currentValue)`, which must be valid. */
export type UpdateValue = <Value>(
  storedValue: StoredValue<Value>,
  getNextValue: (currentValue: Value) => Value,
) => Promise<void>;

/** Validated JSON values over a `KeyValueStore`. Operations run one at a time, in call order. */
export interface JsonStore {
  readValue: <Value>(storedValue: StoredValue<Value>) => Promise<Value>;
  listKeys: (prefix: string) => Promise<string[]>;
  updateValue: UpdateValue;
  /** Reads and size-checks the updates to several distinct keys before it writes any of them. */
  updateValues: (stageUpdates: (stageUpdate: UpdateValue) => Promise<void>) => Promise<void>;
  /** Lists quarantined data, and the invalid parts of the values that have been read. */
  listUnreadableEntries: () => Promise<UnreadableEntry[]>;
  discardUnreadableEntries: () => Promise<void>;
}

export const createJsonStore = (keyValueStore: KeyValueStore, clock: Clock): JsonStore => {
  const enqueueTask = createTaskQueue();
  // Every operation reads the device. This cache only avoids validating unchanged text again.
  const decodedTextsByKey = new Map<string, DecodedText<unknown>>();

  const listKeys = async (prefix: string): Promise<string[]> =>
    (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix));

  const readValue = async <Value>(storedValue: StoredValue<Value>): Promise<Value> => {
    const text = await keyValueStore.getItem(storedValue.key);
    const cached = decodedTextsByKey.get(storedValue.key);
    if (cached?.text === text) return cached.value as Value;

    const decoded = decodeStoredText(storedValue, text);
    decodedTextsByKey.set(storedValue.key, decoded);
    return decoded.value;
  };

  const writeValue = async (key: string, value: unknown, text: string): Promise<void> => {
    // A missing key reads as an empty list, and History does not have to page through it.
    if (text === '[]') await keyValueStore.removeItem(key);
    else await keyValueStore.setItem(key, text);
    decodedTextsByKey.set(key, { text, value, invalidText: null });
  };

  const quarantineInvalidText = async (key: string): Promise<void> => {
    const invalidText = decodedTextsByKey.get(key)?.invalidText;
    if (!invalidText) return;
    await keyValueStore.setItem(`${CORRUPT_KEY_PREFIX}${key}:${clock.getEpochMs()}`, invalidText);
  };

  const updateValues: JsonStore['updateValues'] = async (stageUpdates) => {
    const stagedWrites: { key: string; value: unknown; text: string }[] = [];
    await stageUpdates(async (storedValue, getNextValue) => {
      const currentValue = await readValue(storedValue);
      const value = getNextValue(currentValue);
      const text = JSON.stringify(value);
      assertValueSize(storedValue.key, text, currentValue);
      stagedWrites.push({ key: storedValue.key, value, text });
    });

    await ensureSchemaVersion(keyValueStore);
    for (const { key, value, text } of stagedWrites) {
      await quarantineInvalidText(key);
      await writeValue(key, value, text);
    }
  };

  const listUnreadableEntries = async (): Promise<UnreadableEntry[]> => {
    const entries = [...decodedTextsByKey].flatMap(([key, { invalidText }]) =>
      invalidText === null ? [] : { key, text: invalidText },
    );
    for (const key of await listKeys(CORRUPT_KEY_PREFIX)) {
      entries.push({ key, text: (await keyValueStore.getItem(key)) ?? '' });
    }
    return entries;
  };

  const discardUnreadableEntries = async (): Promise<void> => {
    await ensureSchemaVersion(keyValueStore);
    for (const [key, { value, invalidText }] of [...decodedTextsByKey]) {
      if (invalidText !== null) await writeValue(key, value, JSON.stringify(value));
    }
    for (const key of await listKeys(CORRUPT_KEY_PREFIX)) await keyValueStore.removeItem(key);
  };

  return {
    readValue: (storedValue) => enqueueTask(() => readValue(storedValue)),
    listKeys: (prefix) => enqueueTask(() => listKeys(prefix)),
    updateValue: (storedValue, getNextValue) =>
      enqueueTask(() => updateValues((stageUpdate) => stageUpdate(storedValue, getNextValue))),
    updateValues: (stageUpdates) => enqueueTask(() => updateValues(stageUpdates)),
    listUnreadableEntries: () => enqueueTask(listUnreadableEntries),
    discardUnreadableEntries: () => enqueueTask(discardUnreadableEntries),
  };
};
