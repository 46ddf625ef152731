import { buildTestServer } from './testServer';
import {
  buildCompletion,
  buildDefinition,
  createFakeLanguageModel,
  createPendingLanguageModel,
} from '../fakes/fakeLanguageModel';

const JSON_HEADERS = { 'content-type': 'application/json' };

const throwingModel = {
  requestCompletion: async ([, userMessage]) => {
    throw new TypeError(`Cannot handle\n${userMessage.content}`);
  },
};

const summarizeResponse = (response) => [response.statusCode, response.json()];

afterEach(() => jest.useRealTimers());

describe('POST /draft', () => {
  it('replies with the timer', async () => {
    const { postDraft } = await buildTestServer();
    expect(summarizeResponse(await postDraft())).toEqual([200, { timer: buildDefinition() }]);
  });

  it('accepts a description of 1,000 characters', async () => {
    const { postDraft } = await buildTestServer();
    const response = await postDraft({ payload: { description: '🙂'.repeat(1000) } });
    expect(response.statusCode).toBe(200);
  });

  it.each([
    ['a blank description', { payload: { description: ' \n' } }],
    ['1,001 characters', { payload: { description: 'a'.repeat(1001) } }],
    ['a numeric description', { payload: { description: 5 } }],
    ['an extra field', { payload: { description: '5 min', deviceId: '1' } }],
    ['malformed JSON', { payload: '{"description":', headers: JSON_HEADERS }],
    ['no body', { payload: undefined }],
    ['another content type', { payload: '<a/>', headers: { 'content-type': 'text/xml' } }],
  ])('replies 400 to %s without calling the model', async (_name, options) => {
    const { postDraft, model } = await buildTestServer();
    expect(summarizeResponse(await postDraft(options))).toEqual([400, { error: 'invalidRequest' }]);
    expect(model.requestCompletion).not.toHaveBeenCalled();
  });

  it.each([
    [200, 16_384],
    [413, 16_385],
  ])('replies %i to a body of %i bytes', async (expectedStatus, byteCount) => {
    const { postDraft } = await buildTestServer();
    const payload = '{"description":"5 min"}'.padEnd(byteCount);
    expect((await postDraft({ payload, headers: JSON_HEADERS })).statusCode).toBe(expectedStatus);
  });

  it('replies 422 if the model finds no timer', async () => {
    const model = createFakeLanguageModel(buildCompletion(null));
    const { postDraft } = await buildTestServer({ model });
    expect(summarizeResponse(await postDraft())).toEqual([422, { error: 'notATimer' }]);
  });

  it('replies 500 without the message of an unexpected error', async () => {
    const { postDraft } = await buildTestServer({ model: throwingModel });
    expect(summarizeResponse(await postDraft())).toEqual([500, { error: 'internalError' }]);
  });

  it('replies 504 if the model has not replied after 24 s', async () => {
    const { postDraft, model } = await buildTestServer({ model: createPendingLanguageModel() });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    const response = postDraft();
    await model.firstCall;
    jest.advanceTimersByTime(24_000);
    expect(summarizeResponse(await response)).toEqual([504, { error: 'timeout' }]);
  });

  it('is the only route', async () => {
    const { server } = await buildTestServer();
    const response = await server.inject({ method: 'GET', url: '/draft' });
    expect(summarizeResponse(response)).toEqual([404, { error: 'notFound' }]);
  });
});

describe('the log', () => {
  it('has one line for each request', async () => {
    const { postDraft, logLines } = await buildTestServer();
    await postDraft();
    await postDraft({ payload: {} });
    expect(logLines.map((line) => JSON.parse(line).outcome)).toEqual(['drafted', 'invalidRequest']);
  });

  it.each([
    ['a draft', undefined, {}],
    ['an unexpected error', throwingModel, {}],
    ['malformed JSON', undefined, { payload: 'confidential', headers: JSON_HEADERS }],
    ['an unknown URL', undefined, { url: '/confidential' }],
  ])('has no request text or client address after %s', async (_name, model, options) => {
    const { postDraft, logLines } = await buildTestServer({ model });
    await postDraft({
      payload: { description: 'confidential' },
      remoteAddress: '203.0.113.7',
      ...options,
    });
    expect(logLines).toEqual([expect.not.stringMatching(/confidential|203\.0\.113\.7/)]);
  });
});
