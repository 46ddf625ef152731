import { allowCrossOrigin } from './allowCrossOrigin';
import { fakeModel } from './fakeModel';
import { serverConfigSchema } from '../../server/src/config';
import { buildServer } from '../../server/src/http/buildServer';
import { runServer } from '../../server/src/runServer';

void runServer(serverConfigSchema, async (config) => {
  const server = await buildServer(config, fakeModel);
  allowCrossOrigin(server);
  return server;
});
