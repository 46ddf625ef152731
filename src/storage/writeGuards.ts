import { countUtf8Bytes } from '@/core/text';
import type { KeyValueStore } from '@/services/keyValueStore';

import { StorageError } from './storageError';

const SCHEMA_VERSION_KEY = 'schemaVersion';
const SCHEMA_VERSION = 1;

/** Android writes a value above 2 MiB without an error, and then cannot read it. */
const MAX_VALUE_BYTES = 1_900_000;

/** Records this app's schema version, or throws if a newer app has written to the store. */
export const ensureSchemaVersion = async (keyValueStore: KeyValueStore): Promise<void> => {
  const storedVersion = Number(await keyValueStore.getItem(SCHEMA_VERSION_KEY));
  if (storedVersion > SCHEMA_VERSION) {
    const message = `schemaVersion ${storedVersion} is newer than ${SCHEMA_VERSION}`;
    throw new StorageError('newerVersion', message);
  }
  if (storedVersion !== SCHEMA_VERSION) {
    await keyValueStore.setItem(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
  }
};

/** Throws if `text` is above the limit, unless it is smaller than `previousValue`, as in a delete. */
export const assertValueSize = (key: string, text: string, previousValue: unknown): void => {
  const byteCount = countUtf8Bytes(text);
  if (byteCount > MAX_VALUE_BYTES && byteCount > countUtf8Bytes(JSON.stringify(previousValue))) {
    const message = `Value of key "${key}" has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}`;
    throw new StorageError('valueTooLarge', message);
  }
};
