import { useQuery } from '@tanstack/react-query';

import { useRepositories } from './queryClient';
import { type StorageMutation, useStorageMutation } from './useStorageMutation';

const UNREADABLE_DATA_KEY = ['unreadableData'];

/** Any read can find invalid data, so this checks again each time `isEnabled` becomes true. */
export const useHasUnreadableData = (isEnabled: boolean): boolean => {
  const { unreadableDataRepository } = useRepositories();
  const { data: hasUnreadableData = false } = useQuery({
    queryKey: UNREADABLE_DATA_KEY,
    queryFn: async () => (await unreadableDataRepository.listUnreadableEntries()).length > 0,
    enabled: isEnabled,
    staleTime: 0,
  });
  return hasUnreadableData;
};

export const useDiscardUnreadableData = (): StorageMutation =>
  useStorageMutation({
    queryKey: UNREADABLE_DATA_KEY,
    writeValue: useRepositories().unreadableDataRepository.discardUnreadableEntries,
  });
