import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Starts a loopback server that records requests. With no reply queued, a request stays open. */
export const startFakeHttpServer = async () => {
  const requests = [];
  const replies = [];

  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await text(request) });
    server.emit('recorded', response);

    const reply = replies.shift();
    if (!reply) return;
    response.writeHead(reply.status, { 'content-type': 'application/json', ...reply.headers });
    response.end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    queueReply: (status, body, headers = {}) => replies.push({ status, body, headers }),
    /** Resolves to the `ServerResponse` of the next request. */
    waitForRequest: async () => (await once(server, 'recorded'))[0],
    close: () =>
      new Promise((resolve) => {
        server.close(resolve);
        server.closeAllConnections();
      }),
  };
};
