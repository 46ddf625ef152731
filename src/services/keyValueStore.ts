import AsyncStorage from '@react-native-async-storage/async-storage';

/** Every method rejects on failure. No two keys change atomically. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, text: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

export const keyValueStore: KeyValueStore = AsyncStorage;
