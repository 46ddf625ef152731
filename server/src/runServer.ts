import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';

import { parseConfig, type ServerConfig } from './config';
import { SHUTDOWN_TIMEOUT_MS } from './timeouts';

const reportStartupFailure = (message: string): void => {
  console.error(message);
  process.exitCode = 1;
};

/** Stops accepting connections and lets the requests in progress finish. */
const shutDownServer = async (server: FastifyInstance): Promise<void> => {
  if (!server.server.listening) return;
  server.log.info('Shutting down');
  setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
};

/** Runs a server as this process: reads the environment, listens, and handles shutdown signals. */
export const runServer = async <Config extends ServerConfig>(
  configSchema: z.ZodType<Config>,
  createServer: (config: Config) => Promise<FastifyInstance>,
): Promise<void> => {
  const config = parseConfig(configSchema, process.env);
  if (!config.isOk) {
    reportStartupFailure(config.error);
    return;
  }

  const { HOST, PORT } = config.value;
  const server = await createServer(config.value);
  try {
    await server.listen({ host: HOST, port: PORT });
  } catch (error) {
    reportStartupFailure(`Cannot listen on HOST=${HOST} PORT=${PORT}: ${String(error)}`);
    return;
  }
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => void shutDownServer(server));
  }
};
