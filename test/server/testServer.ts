import { serverConfigSchema } from '../../server/src/config';
import { buildServer } from '../../server/src/http/buildServer';
import { createFakeLanguageModel } from '../fakes/fakeLanguageModel';

const openServers = [];

afterEach(async () => {
  for (const server of openServers.splice(0)) {
    server.server.closeAllConnections();
    await server.close();
  }
});

/** Builds the real server, which is closed after the test. */
export const buildTestServer = async ({
  model = createFakeLanguageModel(),
  environment = {},
} = {}) => {
  const logLines = [];
  const logStream = { write: (line) => logLines.push(line) };
  const server = await buildServer(serverConfigSchema.parse(environment), model, logStream);
  openServers.push(server);

  return {
    server,
    model,
    logLines,
    listenOnLoopback: () => server.listen({ host: '127.0.0.1', port: 0 }),
    postDraft: (options = {}) =>
      server.inject({
        method: 'POST',
        url: '/draft',
        payload: { description: '2 x 40/20' },
        ...options,
      }),
  };
};
