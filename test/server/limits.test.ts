import { createSuccess } from '@/core/result';

import { buildTestServer } from './testServer';
import { createFakeLanguageModel, createPendingLanguageModel } from '../fakes/fakeLanguageModel';

const setCurrentTime = (dateTime) => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(dateTime));

afterEach(() => jest.restoreAllMocks());

describe('the per-address rate limit', () => {
  const environment = { MAX_REQUESTS_PER_MINUTE: '1' };

  it('replies 429 with Retry-After once it is exceeded', async () => {
    const { postDraft } = await buildTestServer({ environment });
    setCurrentTime('2027-01-09T12:00:00Z');
    await postDraft();
    setCurrentTime('2027-01-09T12:00:15Z');
    expect(await postDraft()).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': '45' },
      body: '{"error":"rateLimited"}',
    });
  });

  it('counts each address separately', async () => {
    const { postDraft } = await buildTestServer({ environment });
    await postDraft({ remoteAddress: '203.0.113.1' });
    expect((await postDraft({ remoteAddress: '203.0.113.2' })).statusCode).toBe(200);
  });

  it.each([
    ['ignores X-Forwarded-For by default', undefined, 429],
    ['ignores X-Forwarded-For from an untrusted peer', '198.51.100.1', 429],
    ['uses X-Forwarded-For from a trusted proxy', '192.0.2.0/24', 200],
  ])('%s', async (_name, trustedProxies, expectedStatus) => {
    const { postDraft } = await buildTestServer({
      environment: { ...environment, TRUSTED_PROXIES: trustedProxies },
    });
    const postThroughProxy = (clientAddress) =>
      postDraft({ remoteAddress: '192.0.2.1', headers: { 'x-forwarded-for': clientAddress } });
    await postThroughProxy('203.0.113.1');
    expect((await postThroughProxy('203.0.113.2')).statusCode).toBe(expectedStatus);
  });
});

describe('the limit on concurrent model calls', () => {
  const environment = { MAX_CONCURRENT_MODEL_CALLS: '1' };

  it('replies 503 with Retry-After while it is reached', async () => {
    const model = createPendingLanguageModel();
    const { postDraft } = await buildTestServer({ model, environment });
    const firstResponse = postDraft();
    await model.firstCall;
    const secondResponse = await postDraft();
    model.finishCalls();
    await firstResponse;
    expect(secondResponse).toMatchObject({ statusCode: 503, headers: { 'retry-after': '5' } });
  });

  it('stops counting a call that threw', async () => {
    const { postDraft, model } = await buildTestServer({ environment });
    model.requestCompletion.mockRejectedValueOnce(new Error('Unexpected'));
    await postDraft();
    expect((await postDraft()).statusCode).toBe(200);
  });
});

describe('the limit on daily model calls', () => {
  const environment = { MAX_DAILY_MODEL_CALLS: '1' };

  beforeEach(() => setCurrentTime('2027-01-09T23:00:00Z'));

  it('replies 503 with the seconds until midnight UTC', async () => {
    const { postDraft } = await buildTestServer({ environment });
    await postDraft();
    expect(await postDraft()).toMatchObject({
      statusCode: 503,
      headers: { 'retry-after': '3600' },
    });
  });

  it('resets at midnight UTC', async () => {
    const { postDraft } = await buildTestServer({ environment });
    await postDraft();
    setCurrentTime('2027-01-10T00:00:00Z');
    expect((await postDraft()).statusCode).toBe(200);
  });

  it('applies to a repair attempt', async () => {
    const model = createFakeLanguageModel(createSuccess('not JSON'));
    const { postDraft } = await buildTestServer({ model, environment });
    expect((await postDraft()).statusCode).toBe(503);
  });
});
