import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { memberSessionParamsSchema, sessionListSchema } from './authSchemas.ts';
import {
  listMemberSessions,
  listSessions,
  revokeMemberSession,
  revokeSession,
} from './sessionService.ts';

export const sessionEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/me/sessions',
    operationId: 'listSessions',
    summary: "List the user's signed-in phones",
    access: 'user',
    response: sessionListSchema,
    handle: (_input, request) => listSessions(request, request.user.id),
  }),
  defineEndpoint({
    method: 'delete',
    path: '/me/sessions/:id',
    operationId: 'revokeSession',
    summary: "Sign one of the user's phones out",
    access: 'user',
    params: idParamsSchema,
    handle: ({ params }, request) => revokeSession(request, params.id),
  }),
  defineEndpoint({
    method: 'get',
    path: '/members/:id/sessions',
    operationId: 'listMemberSessions',
    summary: "List a member's signed-in phones",
    access: 'owner',
    params: idParamsSchema,
    response: sessionListSchema,
    handle: ({ params }, request) => listMemberSessions(request, params.id),
  }),
  defineEndpoint({
    method: 'delete',
    path: '/members/:id/sessions/:sessionId',
    operationId: 'revokeMemberSession',
    summary: "Sign one of a member's phones out",
    access: 'owner',
    params: memberSessionParamsSchema,
    handle: ({ params }, request) => revokeMemberSession(request, params.id, params.sessionId),
  }),
];
