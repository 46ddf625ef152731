// On a phone, axios uses XMLHttpRequest instead of Node's http module.

let reportRequest;

class FakeXmlHttpRequest {
  /** React Native's default. */
  withCredentials = true;
  open() {}
  send() {
    reportRequest(this);
  }
}

// axios detects XMLHttpRequest when it loads.
globalThis.XMLHttpRequest = FakeXmlHttpRequest;
const { createHttpDraftClient } = jest.requireActual('@/services/draftClient');

const startRequest = async () => {
  const sentRequest = new Promise((resolve) => (reportRequest = resolve));
  const client = createHttpDraftClient('https://draft.invalid');
  const draft = client.requestDraft('5 min', new AbortController().signal);
  return { draft, request: await sentRequest };
};

describe('createHttpDraftClient over XMLHttpRequest', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('turns cookies off', async () => {
    expect((await startRequest()).request.withCredentials).toBe(false);
  });

  it('sets a timeout of 30 s', async () => {
    expect((await startRequest()).request.timeout).toBe(30_000);
  });

  it('reports timeout for a timeout event', async () => {
    const { draft, request } = await startRequest();
    request.ontimeout();
    expect((await draft).error).toBe('timeout');
  });

  it.each([
    ['unreachable', 1000],
    ['timeout', 30_000],
  ])('reports %s for a network error after %i ms', async (expectedFailure, elapsedMs) => {
    const { draft, request } = await startRequest();
    jest.advanceTimersByTime(elapsedMs);
    request.onerror();
    expect((await draft).error).toBe(expectedFailure);
  });
});
