import { createRepositories } from '@/storage/repositories';

import { createMemoryKeyValueStore } from '../../fakes/memoryKeyValueStore';
import { createTestId } from '../../helpers/builders';

/** Returns the methods of all repositories over `keyValueStore`, with the clock fixed at 1000. */
export const openStorage = (keyValueStore) => {
  const repositories = createRepositories({
    keyValueStore,
    clock: { getEpochMs: () => 1000 },
    createId: createTestId,
  });
  return Object.assign({ keyValueStore }, ...Object.values(repositories));
};

export const createStorage = (valuesByKey) => openStorage(createMemoryKeyValueStore(valuesByKey));
