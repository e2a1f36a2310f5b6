import { z } from 'zod';
import { DEPOSIT_ACTIONS } from '../../../domain/depositEntry.ts';
import { CONTAINER_TYPES } from '../../../domain/enums.ts';
import { amountPaiseField, containerCountField, idField } from '../../../domain/fields.ts';

const containerSettlementSchema = z.object({
  type: z.enum(CONTAINER_TYPES),
  returned: containerCountField.default(0),
  lost: containerCountField.default(0),
  chargePaise: amountPaiseField.default(0).describe('The total charge for the lost containers.'),
});

const closureAmountsSchema = z.object({
  balancePaise: z.int(),
  unbilledPaise: z.int().describe('The subtotals of the invoices that closing would issue.'),
  depositPaise: z.int(),
});

export const closureRequestSchema = z.object({
  id: idField.describe('A repeated id changes nothing, and returns the first result.'),
  containers: z
    .array(containerSettlementSchema)
    .max(CONTAINER_TYPES.length)
    .default([])
    .describe('Must account for every container that the customer holds.'),
  depositAction: z
    .enum(DEPOSIT_ACTIONS)
    .default('apply')
    .describe('`apply` pays the dues from the deposit, and refunds any remainder.'),
  ignoresUnmarkedStops: z
    .boolean()
    .default(false)
    .describe('Skips the unmarked stops, so they are never billed.'),
  expectedAmounts: closureAmountsSchema
    .optional()
    .describe('From the preview. If they have changed since, nothing is closed.'),
});
export type ClosureRequest = z.infer<typeof closureRequestSchema>;

export const closureResultSchema = z
  .object({
    invoiceIds: z.array(z.uuid()).describe('One per month with unbilled deliveries, oldest first.'),
    billedPaise: z.int(),
    containerChargePaise: z.int(),
    depositAppliedPaise: z.int(),
    depositRefundedPaise: z.int(),
    balancePaise: z
      .int()
      .describe('Positive is left to collect. Negative is an advance to give back.'),
  })
  .meta({ id: 'ClosureResult' });
export type ClosureResult = z.infer<typeof closureResultSchema>;

export const closurePreviewSchema = closureAmountsSchema
  .extend({
    unmarkedStopCount: z.int().describe("Includes today's stop."),
    bottleCount: z.int(),
    canCount: z.int(),
    crateCount: z.int(),
    lastClosure: z.object({ id: z.uuid(), result: closureResultSchema }).nullable(),
  })
  .meta({ id: 'ClosurePreview' });
export type ClosurePreview = z.infer<typeof closurePreviewSchema>;
