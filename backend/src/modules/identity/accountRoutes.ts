import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { accountSchema, accountUpdateSchema } from './accountSchemas.ts';
import { changeLanguage, deleteAccount, getAccount } from './accountService.ts';

export const accountEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/me',
    operationId: 'getAccount',
    summary: 'Get the user, their active membership and their invitations',
    access: 'user',
    response: accountSchema,
    handle: (_input, request) => getAccount(request),
  }),
  defineEndpoint({
    method: 'patch',
    path: '/me',
    operationId: 'updateAccount',
    summary: "Set the language of the user's pushes",
    access: 'user',
    body: accountUpdateSchema,
    response: accountSchema,
    handle: ({ body }, request) => changeLanguage(request, body.language),
  }),
  defineEndpoint({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: 'Delete the user and end their sessions and membership',
    access: 'user',
    handle: (_input, request) => deleteAccount(request),
  }),
];
