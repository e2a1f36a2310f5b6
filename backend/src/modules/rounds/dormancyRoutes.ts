import { runMemberTransaction } from '../../db/transactions.ts';
import { resumptionSchema } from '../../domain/business.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { recordMemberSync } from '../identity/index.ts';
import { resumeBusiness } from './dormancyService.ts';

export const dormancyEndpoints = [
  defineEndpoint({
    method: 'post',
    path: '/dormancy/resume',
    operationId: 'resumeBusiness',
    summary: 'Say what was delivered while the business was dormant, which allows billing again',
    access: 'owner',
    body: resumptionSchema,
    async handle({ body }, request) {
      // Otherwise the next midnight would make the business dormant again.
      await recordMemberSync(request);
      await runMemberTransaction(request, (context) => resumeBusiness(context, body));
    },
  }),
];
