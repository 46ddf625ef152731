import { buildDefinition } from '../fakes/fakeLanguageModel';

/** Builds the body of a chat-completions response. By default, its content is a valid timer. */
export const buildChatCompletion = ({
  content = JSON.stringify({ timer: buildDefinition() }),
  refusal = null,
  finishReason = 'stop',
} = {}) => ({
  id: 'chatcmpl-1',
  object: 'chat.completion',
  created: 1_799_496_000,
  model: 'acme-1',
  choices: [
    { index: 0, finish_reason: finishReason, message: { role: 'assistant', content, refusal } },
  ],
});

export const buildModelEnvironment = (modelServerUrl) => ({
  MODEL_BASE_URL: `${modelServerUrl}/v1`,
  MODEL_API_KEY: 'secret-key',
  MODEL_NAME: 'acme-1',
});
