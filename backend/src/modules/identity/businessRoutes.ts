import { businessSchema } from '../../domain/business.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { accountSchema } from './accountSchemas.ts';
import { businessDetailsSchema, businessUpdateSchema } from './businessSchemas.ts';
import { createBusiness, deleteBusiness, editBusiness } from './businessService.ts';

export const businessEndpoints = [
  defineEndpoint({
    method: 'post',
    path: '/businesses',
    operationId: 'createBusiness',
    summary: 'Create a business with the user as its owner',
    access: 'user',
    body: businessDetailsSchema,
    response: accountSchema,
    status: 201,
    handle: ({ body }, request) => createBusiness(request, body),
  }),
  defineEndpoint({
    method: 'patch',
    path: '/businesses/:id',
    operationId: 'updateBusiness',
    summary: "Change the business's details. Changing an existing upiId needs a recent code",
    access: 'owner',
    params: idParamsSchema,
    body: businessUpdateSchema,
    response: businessSchema,
    handle: ({ params, body }, request) => editBusiness(request, params.id, body),
  }),
  defineEndpoint({
    method: 'delete',
    path: '/businesses/:id',
    operationId: 'deleteBusiness',
    summary: 'Delete the business and all of its data. Needs a recent code',
    access: 'owner',
    params: idParamsSchema,
    handle: ({ params }, request) => deleteBusiness(request, params.id),
  }),
];
