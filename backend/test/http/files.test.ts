import express from 'express';
import helmet from 'helmet';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { sendResult } from '../../src/http/bodies.ts';
import { startHttpServer } from '../../src/server.ts';

async function requestFrom(app) {
  const { port, stop } = await startHttpServer(app, { HOST: '127.0.0.1', PORT: 0 });
  onTestFinished(stop);
  return supertest(`http://127.0.0.1:${port}`).get('/');
}

it.each([
  ['application/pdf', false],
  ['text/html', true],
])('sends %s with a content security policy: %s', async (contentType, hasPolicy) => {
  const endpoint = { status: 200, response: { contentTypes: [contentType] } };
  const app = express().use(helmet(), (_request, response) =>
    sendResult(endpoint, { contentType, content: 'content' }, response),
  );

  const { headers } = await requestFrom(app);

  expect('content-security-policy' in headers).toBe(hasPolicy);
});

it('keeps an idle socket open for longer than the 180 s that an export may take', async () => {
  const app = express().use((request, response) => response.end(String(request.socket.timeout)));

  const { text } = await requestFrom(app);

  expect(Number(text)).toBeGreaterThan(180_000);
});
