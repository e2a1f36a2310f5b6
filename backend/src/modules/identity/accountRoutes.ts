import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { accountSchema, accountStatusSchema, accountUpdateSchema } from './accountSchemas.ts';
import {
  changeLanguage,
  changePhone,
  deleteAccount,
  getAccount,
  getAccountStatus,
} from './accountService.ts';
import { codeVerificationSchema } from './authSchemas.ts';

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
    summary: 'Delete the user and end their sessions and membership. Needs a recent code',
    access: 'user',
    handle: (_input, request) => deleteAccount(request),
  }),
  defineEndpoint({
    method: 'post',
    path: '/me/phone',
    operationId: 'changePhone',
    summary:
      'Change the sign-in number, with the code sent to the new one. Also needs a recent code',
    access: 'user',
    body: codeVerificationSchema,
    response: accountSchema,
    handle: ({ body }, request) => changePhone(request, body),
  }),
  defineEndpoint({
    method: 'get',
    path: '/users/:id/status',
    operationId: 'getAccountStatus',
    summary: 'Tell a signed-out phone whether the account whose data it holds was deleted',
    access: 'public',
    params: idParamsSchema,
    response: accountStatusSchema,
    handle: ({ params }, request) => getAccountStatus(request, params.id),
  }),
];
