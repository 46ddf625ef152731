import { fastifyRateLimit } from '@fastify/rate-limit';
import { fastify, type FastifyError, type FastifyInstance, LogController } from 'fastify';

import { handleDraftRequest } from './handleDraftRequest';
import { classifyThrownError, sendError } from './replies';
import type { ServerConfig } from '../config';
import type { LanguageModel } from '../model/languageModel';
import { limitModelCalls } from '../model/limitModelCalls';
import { UPLOAD_CHECK_INTERVAL_MS, UPLOAD_TIMEOUT_MS } from '../timeouts';

export interface LogStream {
  write: (line: string) => void;
}

const MAX_BODY_BYTES = 16 * 1024;

export const buildServer = async (
  config: ServerConfig,
  model: LanguageModel,
  logStream: LogStream = process.stdout,
): Promise<FastifyInstance> => {
  const server = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    http: {
      headersTimeout: UPLOAD_TIMEOUT_MS,
      connectionsCheckingInterval: UPLOAD_CHECK_INTERVAL_MS,
    },
    trustProxy: config.TRUSTED_PROXIES ?? false,
    logger: { stream: logStream },
    // Fastify's own request log contains the client's address and the URL.
    logController: new LogController({ disableRequestLogging: true }),
  });

  await server.register(fastifyRateLimit, {
    max: config.MAX_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
  });

  server.setErrorHandler<FastifyError>((error, _request, reply) =>
    sendError(reply, classifyThrownError(error)),
  );
  server.setNotFoundHandler((_request, reply) => sendError(reply, { code: 'notFound' }));

  // During a shutdown, a connection left alive after its last reply would delay the exit.
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (!server.server.listening) reply.header('connection', 'close');
    done();
  });

  const limitedModel = limitModelCalls(model, config);
  server.post('/draft', (request, reply) => handleDraftRequest(limitedModel, request, reply));
  return server;
};
