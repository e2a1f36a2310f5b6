import { z } from 'zod';

import { DEPOSIT_ENTRY_KINDS } from '../../domain/enums.ts';

export const depositEntrySchema = z
  .object({
    id: z.uuid(),
    customerId: z.uuid(),
    kind: z.enum(DEPOSIT_ENTRY_KINDS),
    amountPaise: z.int(),
    date: z.iso.date(),
  })
  .meta({ id: 'DepositEntry' });
export type DepositEntry = z.infer<typeof depositEntrySchema>;
