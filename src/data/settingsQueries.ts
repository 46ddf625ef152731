import {
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { DEFAULT_SETTINGS, type Settings } from '@/core/settings/settingsSchema';

import { useRepositories } from './queryClient';
import { type StorageMutation, useStorageMutation } from './useStorageMutation';

const SETTINGS_KEY = ['settings'];

export const useSettingsQuery = (): UseQueryResult<Settings> => {
  const { settingsRepository } = useRepositories();
  return useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: settingsRepository.getSettings,
    retryOnMount: false,
  });
};

/** Returns the stored settings, or the defaults if they are unreadable. */
export const useSettings = (): Settings => useSettingsQuery().data ?? DEFAULT_SETTINGS;

/** The equivalent of `useSettings` for code that runs outside React. */
export const getCachedSettings = (queryClient: QueryClient): Settings =>
  queryClient.getQueryData<Settings>(SETTINGS_KEY) ?? DEFAULT_SETTINGS;

export const useUpdateSettings = (): StorageMutation<Partial<Settings>> => {
  const queryClient = useQueryClient();
  return useStorageMutation({
    queryKey: SETTINGS_KEY,
    writeValue: useRepositories().settingsRepository.updateSettings,
    updateCache: (changes) => {
      queryClient.setQueryData(SETTINGS_KEY, { ...getCachedSettings(queryClient), ...changes });
    },
  });
};
