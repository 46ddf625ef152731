import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { evaluateFile } from '../../../scripts/drafts/evaluateFile';
import { parseArguments } from '../../../scripts/drafts/parseArguments';
import { parseExamples } from '../../../scripts/drafts/parseExamples';
import { scoreReply } from '../../../scripts/drafts/scoreReply';
import { startFakeHttpServer } from '../../fakes/fakeHttpServer';
import { buildDefinition } from '../../fakes/fakeLanguageModel';

const EXAMPLE = {
  description: '2 x 40/20',
  expectedDurationsSec: [40, 20, 40, 20],
  trailingRestOptional: false,
};
const EXAMPLE_LINE = JSON.stringify(EXAMPLE);
const FULL_REPLY = { timer: buildDefinition() };
const REPLY_WITHOUT_LAST_REST = { timer: buildDefinition({ skipFinalStep: true }) };

describe('parseArguments', () => {
  it("defaults to the server's default address", () => {
    expect(parseArguments(['a.jsonl'])).toEqual({
      filePath: 'a.jsonl',
      serverUrl: 'http://127.0.0.1:8787',
    });
  });

  it('reads --url', () => {
    expect(parseArguments(['a.jsonl', '--url', 'https://a.invalid']).serverUrl).toBe(
      'https://a.invalid',
    );
  });

  it.each([[[]], [['a.jsonl', 'b.jsonl']], [['a.jsonl', '--unknown']]])('rejects %j', (args) => {
    expect(parseArguments(args)).toBeUndefined();
  });
});

describe('parseExamples', () => {
  it('ignores blank lines', () => {
    expect(parseExamples(`\r\n${EXAMPLE_LINE}\r\n`).value).toEqual([EXAMPLE]);
  });

  it('names a line that is not JSON', () => {
    expect(parseExamples(`${EXAMPLE_LINE}\n{`).error).toBe('Line 2 is not valid JSON.');
  });

  it('names a missing field', () => {
    expect(parseExamples('{"description":"5 min"}').error).toContain('expectedDurationsSec');
  });

  it('rejects an empty file', () => {
    expect(parseExamples('\n').error).toBe('The file has no examples.');
  });
});

describe('scoreReply', () => {
  const optionalRestExample = { ...EXAMPLE, trailingRestOptional: true };
  const nonTimerExample = { ...EXAMPLE, expectedDurationsSec: null };

  it.each([
    ['the expected durations', EXAMPLE, FULL_REPLY],
    ['an optional trailing rest that is present', optionalRestExample, FULL_REPLY],
    ['an optional trailing rest that is absent', optionalRestExample, REPLY_WITHOUT_LAST_REST],
    ['notATimer for text that is not a timer', nonTimerExample, { error: 'notATimer' }],
  ])('accepts %s', (_name, example, reply) => {
    expect(scoreReply(example, reply).isCorrect).toBe(true);
  });

  it.each([
    ['a required trailing rest that is absent', EXAMPLE, REPLY_WITHOUT_LAST_REST],
    ['a timer without steps', EXAMPLE, { timer: {} }],
    ['notATimer for a timer', EXAMPLE, { error: 'notATimer' }],
    ['a timer for text that is not a timer', nonTimerExample, FULL_REPLY],
    ['a model failure for text that is not a timer', nonTimerExample, { error: 'modelFailed' }],
  ])('rejects %s', (_name, example, reply) => {
    expect(scoreReply(example, reply).isCorrect).toBe(false);
  });
});

describe('evaluateFile, given two examples', () => {
  let directory;
  let filePath;
  let server;
  let options;

  beforeEach(async () => {
    directory = await mkdtemp(join(tmpdir(), 'rondo-'));
    filePath = join(directory, 'examples.jsonl');
    await writeFile(filePath, `${EXAMPLE_LINE}\n${EXAMPLE_LINE}\n`);
    server = await startFakeHttpServer();
    options = { serverUrl: server.url, printLine: jest.fn(), waitForRetry: jest.fn() };
  });

  afterEach(() => Promise.all([server.close(), rm(directory, { recursive: true })]));

  it('prints each verdict and returns the score', async () => {
    server.queueReply(502, { error: 'modelFailed' });
    server.queueReply(200, FULL_REPLY);
    expect((await evaluateFile(filePath, options)).value).toBe('1 of 2 correct (50.0%)');
    expect(options.printLine.mock.calls.flat()).toEqual([
      'FAIL "2 x 40/20"',
      '  expected 40,20,40,20',
      '  actual   modelFailed',
      'PASS "2 x 40/20"',
    ]);
  });

  it.each([429, 503])('retries after the Retry-After of status %i', async (status) => {
    server.queueReply(200, FULL_REPLY);
    server.queueReply(status, {}, { 'retry-after': '42' });
    server.queueReply(200, FULL_REPLY);
    expect((await evaluateFile(filePath, options)).value).toBe('2 of 2 correct (100.0%)');
    expect(options.waitForRetry.mock.calls).toEqual([[42]]);
  });

  it('stops if Retry-After exceeds two minutes', async () => {
    server.queueReply(503, {}, { 'retry-after': '3600' });
    expect((await evaluateFile(filePath, options)).error).toContain('Retry-After 3600 s');
  });

  it('stops after five rate-limited attempts', async () => {
    for (let index = 0; index < 5; index++) server.queueReply(429, {});
    expect((await evaluateFile(filePath, options)).error).toContain('at its limit');
  });

  it('stops if the URL is not a draft endpoint', async () => {
    server.queueReply(404, { error: 'notFound' });
    expect((await evaluateFile(filePath, options)).error).toContain('is not a draft endpoint');
  });

  it('names the URL of a server that does not reply', async () => {
    const summary = evaluateFile(filePath, options);
    (await server.waitForRequest()).destroy();
    expect((await summary).error).toContain(`No reply from ${server.url}/draft`);
  });

  it('names a file that cannot be read', async () => {
    expect((await evaluateFile('missing.jsonl', options)).error).toBe(
      'Cannot read the file missing.jsonl.',
    );
  });
});
