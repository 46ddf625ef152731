import { createHttpDraftClient } from '@/services/draftClient';

import { startFakeHttpServer } from '../fakes/fakeHttpServer';

describe('createHttpDraftClient', () => {
  let server;

  beforeEach(async () => {
    server = await startFakeHttpServer();
  });
  afterEach(() => server.close());

  const requestDraft = ({ baseUrl = server.url, signal = new AbortController().signal } = {}) =>
    createHttpDraftClient(baseUrl).requestDraft('5 min', signal);

  it('returns the timer of the reply without validating it', async () => {
    server.queueReply(200, { timer: { items: 7 } });
    expect(await requestDraft()).toEqual({ isOk: true, value: { items: 7 } });
  });

  it('keeps the path of a base URL that ends with a slash', async () => {
    server.queueReply(200, { timer: {} });
    await requestDraft({ baseUrl: `${server.url}/rondo/` });
    expect(server.requests[0].url).toBe('/rondo/draft');
  });

  it.each(['{"timer":', '<html></html>', '', 'null', '[]', '{}'])(
    'reports invalidReply for the body %j',
    async (body) => {
      server.queueReply(200, body);
      expect((await requestDraft()).error).toBe('invalidReply');
    },
  );

  it.each([
    ['serverError', 400],
    ['notATimer', 422],
    ['rateLimited', 429],
    ['serverError', 502],
    ['serverError', 503],
    ['timeout', 504],
  ])('reports %s for status %i', async (expectedFailure, status) => {
    server.queueReply(status, {});
    expect((await requestDraft()).error).toBe(expectedFailure);
  });

  it('reports unreachable if the connection drops', async () => {
    const draft = requestDraft();
    (await server.waitForRequest()).destroy();
    expect((await draft).error).toBe('unreachable');
  });

  it('reports cancelled if the signal aborts during the request', async () => {
    const controller = new AbortController();
    const draft = requestDraft({ signal: controller.signal });
    await server.waitForRequest();
    controller.abort();
    expect((await draft).error).toBe('cancelled');
  });

  it('reports cancelled if the signal has already aborted', async () => {
    expect((await requestDraft({ signal: AbortSignal.abort() })).error).toBe('cancelled');
  });
});
