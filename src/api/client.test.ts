import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { FORMAT_VERSION } from '@domain/syncProtocol';

import { createHttpClient } from './client';
import { createTransport } from './transport';

let server;

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpClient(createTransport(`http://127.0.0.1:${server.address().port}`));
}

function sendJson(response, status, body) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

it('encodes path and query parameters', async () => {
  const api = await startServer((request, response) =>
    sendJson(response, 200, { url: request.url }),
  );

  const body = await api.get('/customers/{id}/ledger', {
    path: { id: 'a/b' },
    query: { cursor: 'c&d', limit: undefined },
  });

  expect(body).toEqual({ url: '/customers/a%2Fb/ledger?cursor=c%26d' });
});

it.each([
  ['a JSON request', (api) => api.get('/me')],
  ['an upload, which has its own headers', (api) => api.upload('/imports', new Uint8Array(1))],
])('sends the format version with %s', async (_, sendRequest) => {
  const api = await startServer((request, response) => sendJson(response, 200, request.headers));

  expect(await sendRequest(api)).toMatchObject({ 'x-format-version': String(FORMAT_VERSION) });
});

it('uploads exactly the bytes of a view', async () => {
  const api = await startServer(async (request, response) =>
    sendJson(response, 200, [...(await buffer(request))]),
  );

  expect(await api.upload('/imports', new Uint8Array([1, 2, 3, 4]).subarray(1, 3))).toEqual([2, 3]);
});

it('downloads bytes', async () => {
  const api = await startServer((_, response) => response.end(Buffer.from([0, 255])));

  expect([...(await api.download('/exports'))]).toEqual([0, 255]);
});

it.each(['get', 'download'])(
  'gives %s the code and details of an error response',
  async (method) => {
    const error = { status: 429, code: 'RATE_LIMITED', details: { retryAfterSeconds: 30 } };
    const api = await startServer((_, response) => sendJson(response, 429, error));

    await expect(api[method]('/me')).rejects.toMatchObject(error);
  },
);

it("reports a proxy's error page as SERVER_BUSY", async () => {
  const api = await startServer((_, response) =>
    response.writeHead(502).end('<h1>Bad Gateway</h1>'),
  );

  await expect(api.get('/me')).rejects.toMatchObject({ status: 502, code: 'SERVER_BUSY' });
});

it.each([
  ['a timeout', () => undefined],
  ['a dropped connection', (request) => request.socket.destroy()],
])('reports %s as OFFLINE', async (_, handleRequest) => {
  const api = await startServer(handleRequest);

  await expect(api.get('/me', { timeoutMs: 50 })).rejects.toMatchObject({ code: 'OFFLINE' });
});
