import { parseJson } from '@/core/json';

export interface DecodedJson<Value> {
  value: Value;
  /** The part of the JSON that failed validation, if any. */
  invalidJson?: unknown;
}

/** Describes the value under one key. */
export interface StoredValue<Value> {
  key: string;
  defaultValue: Value;
  /** Splits `json` into its valid and invalid parts, or returns `undefined` if none is usable. */
  decodeJson: (json: unknown) => DecodedJson<Value> | undefined;
}

export interface DecodedText<Value> {
  text: string | null;
  value: Value;
  invalidText: string | null;
}

export const decodeStoredText = <Value>(
  { defaultValue, decodeJson }: StoredValue<Value>,
  text: string | null,
): DecodedText<Value> => {
  const decoded = text === null ? undefined : decodeJson(parseJson(text));
  if (!decoded) return { text, value: defaultValue, invalidText: text };
  const { value, invalidJson } = decoded;
  const invalidText = invalidJson === undefined ? null : JSON.stringify(invalidJson);
  return { text, value, invalidText };
};

/** Describes an array whose entries are validated one by one. */
export const defineStoredList = <Entry>(
  key: string,
  parseEntry: (json: unknown) => Entry | undefined,
): StoredValue<Entry[]> => ({
  key,
  defaultValue: [],
  decodeJson: (json) => {
    if (!Array.isArray(json)) return undefined;
    const validEntries: Entry[] = [];
    const invalidEntries: unknown[] = [];
    for (const entryJson of json) {
      const entry = parseEntry(entryJson);
      if (entry === undefined) invalidEntries.push(entryJson);
      else validEntries.push(entry);
    }
    return {
      value: validEntries,
      invalidJson: invalidEntries.length > 0 ? invalidEntries : undefined,
    };
  },
});
