import { AxiosError, create as createAxios, isAxiosError, isCancel } from 'axios';

import type { DraftRequest } from '@/core/draft/draftRequest';
import { isRecord } from '@/core/json';
import { createFailure, createSuccess, type Result } from '@/core/result';

export type DraftFailure =
  | 'cancelled'
  | 'timeout'
  | 'unreachable'
  | 'rateLimited'
  | 'notATimer'
  | 'serverError'
  | 'invalidReply';

export interface DraftClient {
  /** Resolves to the untrusted `timer` of the reply, for `repairDraft`. Never rejects. */
  requestDraft: (
    description: string,
    signal: AbortSignal,
  ) => Promise<Result<unknown, DraftFailure>>;
}

export const DRAFT_REQUEST_TIMEOUT_MS = 30_000;

const FAILURES_BY_STATUS: Partial<Record<number, DraftFailure>> = {
  422: 'notATimer',
  429: 'rateLimited',
  504: 'timeout',
};

const classifyError = (error: unknown, elapsedMs: number): DraftFailure => {
  if (isCancel(error)) return 'cancelled';
  if (!isAxiosError(error)) return 'unreachable';
  if (error.response) return FAILURES_BY_STATUS[error.response.status] ?? 'serverError';
  // On Android, React Native flags only a SocketTimeoutException as a timeout, so OkHttp's call
  // timeout arrives as a network error. `elapsedMs` identifies it.
  const isTimeout = error.code === AxiosError.ETIMEDOUT || elapsedMs >= DRAFT_REQUEST_TIMEOUT_MS;
  return isTimeout ? 'timeout' : 'unreachable';
};

export const createHttpDraftClient = (baseUrl: string): DraftClient => {
  const httpClient = createAxios({
    baseURL: baseUrl,
    timeout: DRAFT_REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    // React Native's XMLHttpRequest defaults to `true`, which stores and sends cookies.
    withCredentials: false,
  });

  return {
    requestDraft: async (description, signal) => {
      const body: DraftRequest = { description };
      const startedAtMs = Date.now();
      try {
        const { data } = await httpClient.post<unknown>('/draft', body, { signal });
        return isRecord(data) && 'timer' in data
          ? createSuccess(data.timer)
          : createFailure('invalidReply');
      } catch (error) {
        return createFailure(classifyError(error, Date.now() - startedAtMs));
      }
    },
  };
};
