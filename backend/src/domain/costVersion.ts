import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';
import { createDeleteEffect, createPutEffect, type Change } from './changes.ts';
import { findVersionInForce, sortVersions } from './dates.ts';
import { amountPaiseField, dateField, idField } from './fields.ts';
import { requirePermission } from './permissions.ts';
import { loadRow, type WriteDefinition } from './writes.ts';

const costFields = {
  productId: idField,
  effectiveFrom: dateField,
  costPaise: amountPaiseField.describe('What one pack costs to buy, including any tax.'),
};

export const costVersionSchema = z
  .object({ id: idField, ...costFields })
  .meta({ id: 'CostVersion', description: 'Synced only with `manage_accounts`.' });
export type CostVersion = z.infer<typeof costVersionSchema>;

const costVersionPayloadSchema = z
  .strictObject({ ...costFields, isDeleted: z.boolean().default(false) })
  .describe('Replaces the cost that has the same `productId` and `effectiveFrom`.');

function getCostVersionId({ productId, effectiveFrom }: Omit<CostVersion, 'id'>): string {
  return createUuidV5(`cost:${effectiveFrom}`, productId);
}

/** `versions` are one product's. Like a list price, the first one also covers earlier dates. */
export function findCostVersion(
  versions: readonly CostVersion[],
  date: string,
): CostVersion | undefined {
  return findVersionInForce(versions, date) ?? sortVersions(versions)[0];
}

export function planCost(cost: Omit<CostVersion, 'id'>): Change {
  return createPutEffect('costVersions', { ...cost, id: getCostVersionId(cost) });
}

export const costVersionWrite = {
  payloadSchema: costVersionPayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_accounts'),
  loadRows: (source, { productId }) => loadRow(source, 'products', productId),
  planChanges: (_product, { isDeleted, ...cost }) => [
    isDeleted ? createDeleteEffect('costVersions', getCostVersionId(cost)) : planCost(cost),
  ],
} satisfies WriteDefinition<z.output<typeof costVersionPayloadSchema>>;
