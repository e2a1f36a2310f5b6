import { z } from 'zod';
import { defineEndpoint } from '../../http/defineEndpoint.ts';

const deviceSchema = z.object({
  token: z.string().regex(/^[!-~]{1,1024}$/),
  platform: z.enum(['android', 'ios']),
});

export const deviceEndpoints = [
  defineEndpoint({
    method: 'post',
    path: '/devices',
    operationId: 'registerDevice',
    summary: "Register this phone's push token",
    body: deviceSchema,
    handle: ({ body: { token, platform } }, { pushGateway, member, sessionId }) =>
      pushGateway.registerDevice(token, { platform, sessionId, memberId: member.id }),
  }),
];
