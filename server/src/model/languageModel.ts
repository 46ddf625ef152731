import type { Result } from '@/core/result';

import type { DraftError } from '../errors';

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface LanguageModel {
  /** Resolves to the model's unvalidated text. Resolves to a failure as soon as `signal` aborts. */
  requestCompletion: (
    messages: ChatMessage[],
    signal: AbortSignal,
  ) => Promise<Result<string, DraftError>>;
}
