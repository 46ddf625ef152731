import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { createHttpDraftClient } from '@/services/draftClient';

import { buildChatCompletion, buildModelEnvironment } from './chatCompletions';
import { startFakeHttpServer } from '../fakes/fakeHttpServer';

let serverProcess;

const spawnServer = (entryPath, environment = {}) => {
  serverProcess = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: { PORT: '0', ...environment },
  });
  let output = '';
  serverProcess.stdout.on('data', (chunk) => (output += chunk));

  const waitForOutput = async (pattern) => {
    while (!pattern.test(output)) await once(serverProcess.stdout, 'data');
    return output.match(pattern)[0];
  };
  return {
    waitForOutput,
    waitForUrl: () => waitForOutput(/http:\/\/127\.0\.0\.1:\d+/),
    errorOutput: text(serverProcess.stderr),
    exitCode: once(serverProcess, 'exit').then(([code]) => code),
  };
};

const requestDraft = (serverUrl, description = '2 x 40/20') =>
  createHttpDraftClient(serverUrl).requestDraft(description, new AbortController().signal);

describe('the production entry', () => {
  const entryPath = 'server/src/main.ts';
  let modelServer;

  beforeEach(async () => {
    modelServer = await startFakeHttpServer();
  });

  afterEach(async () => {
    serverProcess.kill('SIGKILL');
    await modelServer.close();
  });

  it('exits with the name of a missing variable', async () => {
    const server = spawnServer(entryPath, {
      ...buildModelEnvironment(modelServer.url),
      MODEL_NAME: undefined,
    });
    expect(await server.errorOutput).toContain('MODEL_NAME is required');
    expect(await server.exitCode).toBe(1);
  });

  it('exits with the name PORT if the port is in use', async () => {
    const { port } = new URL(modelServer.url);
    const server = spawnServer(entryPath, {
      ...buildModelEnvironment(modelServer.url),
      PORT: port,
    });
    expect(await server.errorOutput).toContain(`PORT=${port}`);
    expect(await server.exitCode).toBe(1);
  });

  it('finishes a request in progress before it exits on SIGTERM', async () => {
    const server = spawnServer(entryPath, buildModelEnvironment(modelServer.url));
    const draft = requestDraft(await server.waitForUrl());
    const modelResponse = await modelServer.waitForRequest();

    serverProcess.kill('SIGTERM');
    await server.waitForOutput(/Shutting down/);
    modelResponse.setHeader('content-type', 'application/json');
    modelResponse.end(JSON.stringify(buildChatCompletion()));

    expect((await draft).isOk).toBe(true);
    expect(await server.exitCode).toBe(0);
  });
});

describe('the dev entry', () => {
  let serverUrl;

  beforeAll(async () => {
    serverUrl = await spawnServer('dev/server/main.ts').waitForUrl();
  });
  afterAll(() => {
    serverProcess.kill('SIGKILL');
  });

  it('serves a sample timer without model variables', async () => {
    expect((await requestDraft(serverUrl)).value.name).toBe('Sample from the dev server');
  });

  it.each([
    ['notATimer', 'nonsense'],
    ['serverError', 'malformed'],
    ['serverError', 'error'],
  ])('fails with %s for the trigger word "%s"', async (expectedFailure, description) => {
    expect((await requestDraft(serverUrl, description)).error).toBe(expectedFailure);
  });

  it('allows cross-origin requests', async () => {
    const { headers } = await fetch(`${serverUrl}/draft`, { method: 'OPTIONS' });
    expect(headers.get('access-control-allow-origin')).toBe('*');
  });
});
