import type { FastifyInstance } from 'fastify';

/** Lets the browser preview call `server`. Phones do not apply CORS, so production has none. */
export const allowCrossOrigin = (server: FastifyInstance): void => {
  server.addHook('onRequest', (_request, reply, done) => {
    reply.header('access-control-allow-origin', '*');
    done();
  });
  server.options('/draft', { config: { rateLimit: false } }, (_request, reply) =>
    reply.code(204).header('access-control-allow-headers', 'content-type').send(),
  );
};
