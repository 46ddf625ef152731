import { once } from 'node:events';

import { createHttpDraftClient } from '@/services/draftClient';

import { buildChatCompletion, buildModelEnvironment } from './chatCompletions';
import { buildTestServer } from './testServer';
import { productionConfigSchema } from '../../server/src/config';
import { MODEL_REPLY_JSON_SCHEMA } from '../../server/src/draft/modelReplySchema';
import { buildDraftMessages } from '../../server/src/draft/prompt';
import { createChatCompletionsModel } from '../../server/src/model/chatCompletionsModel';
import { startFakeHttpServer } from '../fakes/fakeHttpServer';
import { buildDefinition } from '../fakes/fakeLanguageModel';

const VENDOR_ERROR = { error: { message: 'acme rejected secret-key for 2 x 40/20' } };

let modelServer;

beforeEach(async () => {
  modelServer = await startFakeHttpServer();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await modelServer.close();
});

/** Connects the real client, server and model adapter to `modelServer`. */
const startSystem = async (environment = {}) => {
  const config = productionConfigSchema.parse({
    ...buildModelEnvironment(modelServer.url),
    ...environment,
  });
  const model = createChatCompletionsModel(config);
  const { server, logLines, listenOnLoopback } = await buildTestServer({ model });
  const exchanges = [];
  server.addHook('onSend', async ({ headers, body }, reply, replyBody) => {
    exchanges.push({
      request: { headers, body },
      reply: { status: reply.statusCode, headers: reply.getHeaders(), body: replyBody },
    });
  });
  const serverUrl = await listenOnLoopback();
  const requestDraft = (signal = new AbortController().signal) =>
    createHttpDraftClient(serverUrl).requestDraft('2 x 40/20', signal);
  return { serverUrl, exchanges, logLines, requestDraft };
};

const runDraftRequest = async (environment = {}) => {
  const system = await startSystem(environment);
  return { ...system, draft: await system.requestDraft() };
};

describe('a successful draft', () => {
  beforeEach(() => {
    modelServer.queueReply(200, buildChatCompletion());
  });

  it("delivers the model's timer to the client", async () => {
    const { draft } = await runDraftRequest();
    expect(draft).toEqual({ isOk: true, value: buildDefinition() });
  });

  it('sends the server the description and no identifier', async () => {
    const { exchanges, serverUrl } = await runDraftRequest();
    expect(exchanges[0].request).toEqual({
      body: { description: '2 x 40/20' },
      headers: {
        accept: 'application/json, text/plain, */*',
        'accept-encoding': expect.stringContaining('gzip'),
        connection: 'keep-alive',
        'content-length': '27',
        'content-type': 'application/json',
        host: new URL(serverUrl).host,
        'user-agent': expect.stringMatching(/^axios\/[\d.]+$/),
      },
    });
  });

  it('sends the model one request for strict structured output', async () => {
    await runDraftRequest();
    expect(modelServer.requests).toMatchObject([{ method: 'POST', url: '/v1/chat/completions' }]);
    expect(JSON.parse(modelServer.requests[0].body)).toEqual({
      model: 'acme-1',
      messages: buildDraftMessages('2 x 40/20'),
      max_completion_tokens: 4096,
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'timer_draft', strict: true, schema: MODEL_REPLY_JSON_SCHEMA },
      },
    });
  });

  it.each([
    ['no OPENAI_* variable', {}],
    ['OPENAI_API_KEY', { OPENAI_API_KEY: 'other', OPENAI_ADMIN_KEY: 'other' }],
    ['OPENAI_ORG_ID', { OPENAI_ORG_ID: 'other', OPENAI_PROJECT_ID: 'other' }],
    ['OPENAI_CUSTOM_HEADERS', { OPENAI_CUSTOM_HEADERS: 'Authorization: other\nX-Key: other' }],
  ])('sends the model only its key and standard headers, given %s', async (_name, variables) => {
    jest.replaceProperty(process, 'env', variables);
    await runDraftRequest();
    const [{ headers, body }] = modelServer.requests;
    expect(headers).toEqual({
      accept: 'application/json',
      'accept-encoding': 'gzip, deflate',
      'accept-language': '*',
      authorization: 'Bearer secret-key',
      connection: 'keep-alive',
      'content-length': String(Buffer.byteLength(body)),
      'content-type': 'application/json',
      host: new URL(modelServer.url).host,
      'sec-fetch-mode': 'cors',
      'user-agent': 'node',
    });
  });

  it('sends the token limit in the configured field', async () => {
    await runDraftRequest({ MODEL_TOKEN_LIMIT_FIELD: 'max_tokens', MAX_OUTPUT_TOKENS: '500' });
    expect(JSON.parse(modelServer.requests[0].body).max_tokens).toBe(500);
  });

  it('ignores OPENAI_LOG', async () => {
    jest.replaceProperty(process, 'env', { OPENAI_LOG: 'debug' });
    const printDebug = jest.spyOn(console, 'debug').mockImplementation();
    await runDraftRequest();
    expect(printDebug).not.toHaveBeenCalled();
  });
});

describe('an invalid first reply', () => {
  it('is sent back to the model with its validation errors', async () => {
    modelServer.queueReply(200, buildChatCompletion({ content: 'Sure!' }));
    modelServer.queueReply(200, buildChatCompletion());
    await runDraftRequest();
    expect(JSON.parse(modelServer.requests[1].body).messages.slice(2)).toEqual([
      { role: 'assistant', content: 'Sure!' },
      {
        role: 'user',
        content:
          'Your reply failed validation:\n- reply: not valid JSON\nReply with the complete corrected JSON for the same description.',
      },
    ]);
  });
});

describe('a description that is not a timer', () => {
  it('reaches the client as notATimer', async () => {
    modelServer.queueReply(200, buildChatCompletion({ content: '{"timer":null}' }));
    expect((await runDraftRequest()).draft.error).toBe('notATimer');
  });
});

describe.each([
  ['a refusal', 200, buildChatCompletion({ content: null, refusal: 'acme refuses' }), 'refused'],
  ['filtered content', 200, buildChatCompletion({ finishReason: 'content_filter' }), 'refused'],
  ['a truncated reply', 200, buildChatCompletion({ finishReason: 'length' }), 'truncated'],
  ['empty content', 200, buildChatCompletion({ content: '' }), 'emptyContent'],
  ['empty choices', 200, { ...buildChatCompletion(), choices: [] }, 'noChoices'],
  ['an error with status 200', 200, VENDOR_ERROR, 'malformedCompletion'],
  ['a body that is not JSON', 200, '<h1>acme</h1>', 'malformedCompletion'],
  ['status 401', 401, VENDOR_ERROR, 'status401'],
  ['status 429', 429, VENDOR_ERROR, 'status429'],
  ['status 503', 503, VENDOR_ERROR, 'status503'],
])('%s from the model', (_name, status, body, expectedCause) => {
  let outcome;

  beforeEach(async () => {
    modelServer.queueReply(status, body, { server: 'acme' });
    outcome = await runDraftRequest();
  });

  it('becomes a 502 without a retry', () => {
    expect(outcome.exchanges[0].reply).toMatchObject({
      status: 502,
      body: '{"error":"modelFailed"}',
    });
    expect(modelServer.requests).toHaveLength(1);
  });

  it(`is logged as ${expectedCause}`, () => {
    expect(JSON.parse(outcome.logLines.at(-1)).cause).toBe(expectedCause);
  });

  it('reveals no vendor, key or description in the reply or the log', () => {
    const output = JSON.stringify([outcome.exchanges[0].reply, outcome.logLines]);
    expect(output).not.toMatch(/acme|secret-key|40\/20/);
  });
});

describe('a dropped connection', () => {
  it('from the client aborts the request to the model', async () => {
    const { requestDraft, logLines } = await startSystem();
    const controller = new AbortController();
    const draft = requestDraft(controller.signal);
    const modelResponse = await modelServer.waitForRequest();
    controller.abort();
    await Promise.all([draft, once(modelResponse, 'close')]);
    expect(JSON.parse(logLines.at(-1)).outcome).toBe('clientDisconnected');
    // The test's timeout is below the server's deadline, which would also abort the request.
  }, 15_000);

  it('from the model is logged as unreachable', async () => {
    const outcome = runDraftRequest();
    (await modelServer.waitForRequest()).destroy();
    expect(JSON.parse((await outcome).logLines.at(-1)).cause).toBe('unreachable');
  });
});
