import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

class StubResponse {
  constructor(status, body) {
    this.status = status;
    this.body = body;
  }
}

/** Return this from a route handler to answer with an error status. */
export const createErrorResponse = (status, body) => new StubResponse(status, body);

/** Return a route handler that answers only once `sendResponse(body)` has been called. */
export function createDeferredRoute() {
  let sendResponse;
  const response = new Promise(resolve => {
    sendResponse = resolve;
  });
  return { handleRequest: () => response, sendResponse };
}

const runningServers = [];

afterEach(() => {
  for (const server of runningServers.splice(0)) {
    server.closeAllConnections();
    server.close();
  }
});

/**
 * Start an HTTP server on loopback for one test. `routes` maps "GET /path" to a JSON body, or to a
 * function of `{ body, query, headers }` that returns one. The test may change `routes` afterwards.
 */
export async function startStubServer(routes) {
  const requests = [];

  async function answerRequest(incoming) {
    const url = new URL(incoming.url, 'http://stub');
    const request = {
      route: `${incoming.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      headers: incoming.headers,
      body: JSON.parse((await text(incoming)) || 'null'),
    };
    requests.push(request);
    const handler =
      routes[request.route] ??
      createErrorResponse(404, { code: 'not_found', message: `no stub for ${request.route}` });
    const result = typeof handler === 'function' ? await handler(request) : handler;
    return result instanceof StubResponse ? result : new StubResponse(200, result);
  }

  const server = createServer(async (incoming, outgoing) => {
    const { status, body } = await answerRequest(incoming);
    outgoing.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  runningServers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    routes,
    getRequests: route => requests.filter(request => request.route === route),
  };
}
