import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { requestCode } from './codeService.ts';
import {
  codeConfirmationSchema,
  codeRequestSchema,
  refreshTokenSchema,
  signInSchema,
  tokenPairSchema,
} from './authSchemas.ts';
import { confirmCode, endSession, refreshSession, signIn } from './sessionService.ts';

export const authEndpoints = [
  defineEndpoint({
    method: 'post',
    path: '/auth/request-code',
    operationId: 'requestCode',
    summary: 'Send a sign-in code to a phone',
    access: 'public',
    body: codeRequestSchema,
    handle: ({ body }, request) => requestCode(request, body.phone),
  }),
  defineEndpoint({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifyCode',
    summary: 'Exchange a sign-in code for tokens',
    access: 'public',
    body: signInSchema,
    response: tokenPairSchema,
    handle: ({ body }, request) => signIn(request, body),
  }),
  defineEndpoint({
    method: 'post',
    path: '/auth/confirm',
    operationId: 'confirmCode',
    summary:
      "Enter a code sent to the user's own phone, which lifts RECENT_CODE_REQUIRED for 10 minutes",
    access: 'user',
    body: codeConfirmationSchema,
    handle: ({ body }, request) => confirmCode(request, body.code),
  }),
  defineEndpoint({
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: refreshTokenSchema,
    response: tokenPairSchema,
    handle: ({ body }, request) => refreshSession(request, body.refreshToken),
  }),
  defineEndpoint({
    method: 'post',
    path: '/auth/signout',
    operationId: 'signOut',
    summary: "End the refresh token's session",
    access: 'public',
    body: refreshTokenSchema,
    handle: ({ body }, request) => endSession(request, body.refreshToken),
  }),
];
