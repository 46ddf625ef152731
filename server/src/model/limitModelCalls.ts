import { MS_PER_SECOND } from '@/core/duration';
import { createFailure, type Result } from '@/core/result';

import type { LanguageModel } from './languageModel';
import type { ServerConfig } from '../config';
import type { DraftError } from '../errors';

const MS_PER_DAY = 86_400_000;
const CONCURRENCY_RETRY_AFTER_SEC = 5;

const createCapacityFailure = (cause: string, retryAfterSec: number): Result<never, DraftError> =>
  createFailure({ code: 'overCapacity', cause, retryAfterSec });

/** Caps the concurrent calls to `model` and its calls per UTC day. Failed calls count too. */
export const limitModelCalls = (model: LanguageModel, config: ServerConfig): LanguageModel => {
  let activeCallCount = 0;
  let dailyCallCount = 0;
  let dayEndMs = 0;

  return {
    requestCompletion: async (messages, signal) => {
      const nowMs = Date.now();
      if (nowMs >= dayEndMs) {
        dailyCallCount = 0;
        dayEndMs = (Math.floor(nowMs / MS_PER_DAY) + 1) * MS_PER_DAY;
      }
      if (dailyCallCount >= config.MAX_DAILY_MODEL_CALLS) {
        return createCapacityFailure('dailyLimit', Math.ceil((dayEndMs - nowMs) / MS_PER_SECOND));
      }
      if (activeCallCount >= config.MAX_CONCURRENT_MODEL_CALLS) {
        return createCapacityFailure('concurrencyLimit', CONCURRENCY_RETRY_AFTER_SEC);
      }

      dailyCallCount += 1;
      activeCallCount += 1;
      try {
        return await model.requestCompletion(messages, signal);
      } finally {
        activeCallCount -= 1;
      }
    },
  };
};
