import {
  OpenApiGeneratorV31,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import type { Endpoint, FileResponse } from './defineEndpoint.ts';
import { errorResponseSchema } from './errorHandler.ts';
import { formatHeadersSchema, memberHeadersSchema } from './schemas.ts';

function describeContent(content: z.ZodType | FileResponse): ZodContentObject {
  if (content instanceof z.ZodType) return { 'application/json': { schema: content } };
  const binary = { schema: { type: 'string', format: 'binary' } } as const;
  return Object.fromEntries(content.contentTypes.map((contentType) => [contentType, binary]));
}

function describeAccess({ access, permission }: Endpoint): string {
  const flags = permission ? `, with ${[permission].flat().join(' or ')}` : '';
  return `Access: ${access}${flags}.`;
}

function describeEndpoint(endpoint: Endpoint): RouteConfig {
  const { method, operationId, summary, access, params, query, body, response } = endpoint;
  return {
    method,
    path: endpoint.path.replace(/:(\w+)/g, '{$1}'),
    operationId,
    summary,
    description: describeAccess(endpoint),
    security: access === 'public' ? [] : [{ accessToken: [] }],
    request: {
      params,
      query,
      headers: access === 'public' || access === 'user' ? formatHeadersSchema : memberHeadersSchema,
      body: body && { required: true, content: describeContent(endpoint.documentedBody ?? body) },
    },
    responses: {
      [endpoint.status]: { description: 'Success', content: response && describeContent(response) },
      default: { description: 'Error', content: describeContent(errorResponseSchema) },
    },
  };
}

export function buildOpenApiDocument(
  endpoints: readonly Endpoint[],
): ReturnType<OpenApiGeneratorV31['generateDocument']> {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'accessToken',
      component: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
    },
    ...endpoints.map((endpoint) => ({ type: 'route' as const, route: describeEndpoint(endpoint) })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Pheri API', version: '1.1.0' },
  });
}
