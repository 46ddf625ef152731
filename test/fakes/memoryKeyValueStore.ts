import { buildStoredTexts } from '../helpers/builders';

/** An in-memory `KeyValueStore` whose calls can be made to fail. */
export const createMemoryKeyValueStore = (valuesByKey = {}) => {
  const textsByKey = new Map(Object.entries(buildStoredTexts(valuesByKey)));
  let shouldFail = () => false;

  const createMethod = (methodName, runMethod) =>
    jest.fn(async (key, text) => {
      if (shouldFail(methodName, key)) throw new Error(`Injected failure of ${methodName}(${key})`);
      return runMethod(key, text);
    });

  return {
    getItem: createMethod('getItem', (key) => textsByKey.get(key) ?? null),
    setItem: createMethod('setItem', (key, text) => void textsByKey.set(key, text)),
    removeItem: createMethod('removeItem', (key) => void textsByKey.delete(key)),
    getAllKeys: createMethod('getAllKeys', () => [...textsByKey.keys()]),

    getTexts: () => Object.fromEntries(textsByKey),
    getValue: (key) => JSON.parse(textsByKey.get(key) ?? 'null'),
    failCalls: (predicate) => {
      shouldFail = predicate;
    },
    failWrites: () => {
      shouldFail = (methodName) => methodName === 'setItem';
    },
    failReads: () => {
      shouldFail = (methodName) => methodName === 'getItem';
    },
    stopFailing: () => {
      shouldFail = () => false;
    },
  };
};
