import { z } from 'zod';
import { defineEndpoint } from '../../http/defineEndpoint.ts';

const operatorSchema = z.object({
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
});

export const operatorEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/operator',
    operationId: 'getOperator',
    summary: 'Get the name and help contact of whoever runs this server',
    access: 'public',
    response: operatorSchema,
    handle: (_input, { config }) => ({
      name: config.OPERATOR_NAME,
      email: config.OPERATOR_EMAIL,
      phone: config.OPERATOR_PHONE ?? null,
    }),
  }),
];
