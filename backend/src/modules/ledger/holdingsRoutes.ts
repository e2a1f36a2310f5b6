import { z } from 'zod';
import { runMemberRead } from '../../db/transactions.ts';
import { dateField, idField } from '../../domain/fields.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { listContainerHolders } from './statementService.ts';

const containerHolderSchema = z
  .object({
    customerId: idField,
    lastDate: dateField.nullable().describe('When a container was last given or returned.'),
  })
  .meta({ id: 'ContainerHolder' });

export const holdingsEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/container-holders',
    operationId: 'listContainerHolders',
    summary: 'List the customers who hold containers, with the date of their last movement',
    response: z.object({ items: z.array(containerHolderSchema) }),
    handle: (_input, request) => runMemberRead(request, listContainerHolders),
  }),
];
