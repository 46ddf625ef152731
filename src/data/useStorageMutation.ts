import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

export type StorageMutation<Input = void> = UseMutationResult<void, Error, Input>;

export interface StorageMutationOptions {
  /** Set it to `false` where the caller shows the failure itself. */
  shouldReportFailure?: boolean;
}

interface StorageMutationConfig<Input> extends StorageMutationOptions {
  /** The prefix of the queries that read what `writeValue` writes. */
  queryKey: QueryKey;
  writeValue: (input: Input) => Promise<void>;
  /** Shows the change before it is written. The refetch that follows reverts it after a failure. */
  updateCache?: (input: Input) => void;
}

export const useStorageMutation = <Input = void>({
  queryKey,
  writeValue,
  updateCache,
  shouldReportFailure = true,
}: StorageMutationConfig<Input>): StorageMutation<Input> => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: queryKey,
    mutationFn: (input) => writeValue(input),
    meta: { shouldReportFailure },
    onMutate: async (input) => {
      if (!updateCache) return;
      // A read that is in flight predates this write, and would briefly revert it.
      await queryClient.cancelQueries({ queryKey });
      updateCache(input);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
};

/** Calls `onFailure` for each failed write whose caller does not show the failure itself. */
export const useWriteFailureListener = (onFailure: (error: unknown) => void): void => {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'error') return;
        if (event.mutation.meta?.shouldReportFailure) onFailure(event.action.error);
      }),
    [queryClient, onFailure],
  );
};
