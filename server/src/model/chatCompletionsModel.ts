import { APIConnectionError, APIError, OpenAI } from 'openai';
import { z } from 'zod';

import { createFailure, createSuccess, type Result } from '@/core/result';

import type { LanguageModel } from './languageModel';
import type { ModelConfig } from '../config';
import { MODEL_REPLY_JSON_SCHEMA } from '../draft/modelReplySchema';
import type { DraftError } from '../errors';
import { REQUEST_DEADLINE_MS } from '../timeouts';

/** The client does not validate replies, and a compatible endpoint may omit any field. */
const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
    }),
  ),
});

const createModelFailure = (cause: string): Result<never, DraftError> =>
  createFailure({ code: 'modelFailed', cause });

const extractContent = (completion: unknown): Result<string, DraftError> => {
  const parsed = completionSchema.safeParse(completion);
  if (!parsed.success) return createModelFailure('malformedCompletion');
  const [choice] = parsed.data.choices;
  if (!choice) return createModelFailure('noChoices');

  const { content, refusal } = choice.message;
  if (refusal || choice.finish_reason === 'content_filter') return createModelFailure('refused');
  if (choice.finish_reason === 'length') return createModelFailure('truncated');
  return content ? createSuccess(content) : createModelFailure('emptyContent');
};

/** Ignores `error.message`, in which a vendor may quote the description or the key. */
const getErrorCause = (error: unknown): string => {
  if (error instanceof APIConnectionError) return 'unreachable';
  if (error instanceof APIError && error.status) return `status${String(error.status)}`;
  return 'malformedCompletion';
};

const createClient = ({ MODEL_BASE_URL, MODEL_API_KEY }: ModelConfig): OpenAI => {
  const headers = {
    accept: 'application/json',
    authorization: `Bearer ${MODEL_API_KEY}`,
    'content-type': 'application/json',
  };
  return new OpenAI({
    baseURL: MODEL_BASE_URL,
    apiKey: MODEL_API_KEY,
    // The defaults are 10 minutes and two retries. A retry would bypass the daily call limit.
    timeout: REQUEST_DEADLINE_MS,
    maxRetries: 0,
    // Overrides OPENAI_LOG, whose debug level prints each description.
    logLevel: 'off',
    // The client adds headers from OPENAI_ORG_ID, OPENAI_PROJECT_ID and OPENAI_CUSTOM_HEADERS, and
    // no option disables the last. They may hold another vendor's secrets, so replace all headers.
    fetch: (url, init) => fetch(url, { ...init, headers }),
  });
};

/** Adapts any OpenAI-compatible chat-completions endpoint that supports structured output. */
export const createChatCompletionsModel = (config: ModelConfig): LanguageModel => {
  const client = createClient(config);
  return {
    requestCompletion: async (messages, signal) => {
      try {
        const completion = await client.chat.completions.create(
          {
            model: config.MODEL_NAME,
            messages,
            [config.MODEL_TOKEN_LIMIT_FIELD]: config.MAX_OUTPUT_TOKENS,
            response_format: {
              type: 'json_schema',
              json_schema: { name: 'timer_draft', strict: true, schema: MODEL_REPLY_JSON_SCHEMA },
            },
          },
          { signal },
        );
        return extractContent(completion);
      } catch (error) {
        return createModelFailure(signal.aborted ? 'aborted' : getErrorCause(error));
      }
    },
  };
};
