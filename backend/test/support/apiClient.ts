import { deepStrictEqual } from 'node:assert';
import supertest, { type Response, type Test } from 'supertest';
import { z } from 'zod';
import { endpoints } from '../../src/endpoints.ts';
import type { Endpoint } from '../../src/http/defineEndpoint.ts';

export interface RequestClient {
  get: (path: string, query?: object) => Test;
  post: (path: string, body?: object) => Test;
  put: (path: string, body?: object) => Test;
  patch: (path: string, body?: object) => Test;
  delete: (path: string, body?: object) => Test;
}

const endpointPatterns = endpoints.map((endpoint) => ({
  endpoint,
  pattern: new RegExp(`^${endpoint.method} ${endpoint.path.replace(/:\w+/g, '[^/?]+')}(\\?|$)`),
}));

/** Production sends a handler's result as it is, so tests catch a missing or undeclared field. */
function assertMatchesSchema(method: Endpoint['method'], path: string, response: Response): void {
  const schema = endpointPatterns.find(({ pattern }) => pattern.test(`${method} ${path}`))?.endpoint
    .response;
  if (response.ok && schema instanceof z.ZodType) {
    deepStrictEqual(response.body, schema.parse(response.body));
  }
}

export function createApiClient(server: { url: string }, accessToken?: string): RequestClient {
  function startRequest(method: Endpoint['method'], path: string): Test {
    const request = supertest(server.url)[method](path);
    return request
      .set(accessToken ? { Authorization: `Bearer ${accessToken}` } : {})
      .expect((response) => assertMatchesSchema(method, path, response));
  }

  return {
    get: (path, query = {}) => startRequest('get', path).query(query),
    post: (path, body) => startRequest('post', path).send(body),
    put: (path, body) => startRequest('put', path).send(body),
    patch: (path, body) => startRequest('patch', path).send(body),
    delete: (path, body) => startRequest('delete', path).send(body),
  };
}
