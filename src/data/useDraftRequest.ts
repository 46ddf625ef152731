import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { type Draft, repairDraft } from '@/core/draft/repairDraft';
import { createFailure, createSuccess, type Result } from '@/core/result';
import type { DraftClient, DraftFailure } from '@/services/draftClient';

export interface DraftRequestControls {
  isPending: boolean;
  failure: Exclude<DraftFailure, 'cancelled'> | null;
  requestDraft: (description: string) => void;
  /** Aborts the request. Its reply, if one still arrives, is ignored. */
  cancelRequest: () => void;
}

export const useDraftRequest = (
  draftClient: DraftClient,
  onDraft: (draft: Draft) => void,
): DraftRequestControls => {
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const { data, isPending, mutate, reset } = useMutation({
    mutationFn: async (request: {
      description: string;
      signal: AbortSignal;
    }): Promise<Result<Draft, DraftFailure>> => {
      const reply = await draftClient.requestDraft(request.description, request.signal);
      if (!reply.isOk) return reply;
      const draft = repairDraft(reply.value);
      return draft ? createSuccess(draft) : createFailure('invalidReply');
    },
  });

  const cancelRequest = (): void => {
    abortControllerRef.current?.abort();
    reset();
  };

  return {
    isPending,
    failure: data && !data.isOk && data.error !== 'cancelled' ? data.error : null,
    cancelRequest,
    requestDraft: (description) => {
      cancelRequest();
      abortControllerRef.current = new AbortController();
      // A callback passed to `mutate` does not run after `reset` or after unmounting.
      mutate(
        { description, signal: abortControllerRef.current.signal },
        {
          onSuccess: (result) => {
            if (result.isOk) onDraft(result.value);
          },
        },
      );
    },
  };
};
