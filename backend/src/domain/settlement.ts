import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';
import { createPutEffect, type Change } from './changes.ts';
import { SHIFTS } from './enums.ts';
import {
  amountPaiseField,
  dateField,
  idField,
  stockQuantityField,
  timestampField,
} from './fields.ts';
import { requirePermission } from './permissions.ts';
import type { Product } from './product.ts';
import { addQuantities, subtractQuantities, sumQuantities } from './quantities.ts';
import { planStockMovement } from './stockMovement.ts';
import {
  createRowLookup,
  loadRow,
  requireDateNotInFuture,
  type Author,
  type WriteDefinition,
  type WritePlan,
} from './writes.ts';

const MAX_LIST_LENGTH = 500;
const LOSS_TYPES = ['damaged', 'short'] as const;

const countedLineSchema = z.strictObject({
  productId: idField,
  loadedQty: stockQuantityField,
  returnedQty: stockQuantityField,
  damagedQty: stockQuantityField,
  seenDeliveredQty: stockQuantityField.describe("The delivered quantity on the sender's phone."),
});
export type CountedLine = z.infer<typeof countedLineSchema>;

const settlementLineSchema = z.object({
  ...countedLineSchema.shape,
  deliveredQty: z
    .number()
    .describe('Derived from the marks. Stock has been posted for this value.'),
});
export type SettlementLine = z.infer<typeof settlementLineSchema>;

export const settlementPayloadSchema = z.strictObject({
  memberId: idField,
  date: dateField,
  shift: z.enum(SHIFTS).default('morning'),
  routeIds: z
    .array(idField.nullable())
    .max(MAX_LIST_LENGTH)
    .describe('The routes whose goods the member carried. Null is the customers without a route.'),
  lines: z
    .array(countedLineSchema)
    .max(MAX_LIST_LENGTH)
    .refine(
      (lines) => new Set(lines.map((line) => line.productId)).size === lines.length,
      'lines repeat a productId',
    ),
  handedOverPaise: amountPaiseField,
  seenCarriedPaise: z.int32().describe("The carried cash on the sender's phone."),
  savedAt: timestampField.describe('Of two items for one member, date and shift, the later wins.'),
  isReversed: z.boolean().default(false),
});
type SettlementPayload = z.output<typeof settlementPayloadSchema>;

export const settlementSchema = z
  .object({
    id: idField,
    memberId: idField,
    date: dateField,
    shift: z.enum(SHIFTS),
    routeIds: z.array(idField.nullable()),
    lines: z.array(settlementLineSchema),
    handedOverPaise: z.int(),
    seenCarriedPaise: z.int(),
    isReversed: z.boolean(),
    postingCount: z
      .int()
      .describe('How often it has moved stock. Part of the ids of its movements.'),
    savedAt: timestampField,
    createdAt: timestampField,
  })
  .meta({ id: 'Settlement', description: "The closing of one member's round." });
export type Settlement = z.infer<typeof settlementSchema>;
export type SettlementKey = Pick<Settlement, 'memberId' | 'date' | 'shift'>;

export function getSettlementId({ memberId, date, shift }: SettlementKey): string {
  return createUuidV5(`settlement:${date}:${shift}`, memberId);
}

/** Negative if more is accounted for than was loaded. */
export function calculateShortQty(
  line: Omit<SettlementLine, 'productId' | 'seenDeliveredQty'>,
): number {
  return sumQuantities([line.loadedQty, -line.deliveredQty, -line.returnedQty, -line.damagedQty]);
}

/** A negative short quantity is a wrong count or mark, so it adds no stock. */
function getLosses(
  settlement: Settlement | null,
  productId: string,
): Record<(typeof LOSS_TYPES)[number], number> {
  const line = settlement?.lines.find((candidate) => candidate.productId === productId);
  if (!line || settlement?.isReversed) return { damaged: 0, short: 0 };
  return { damaged: line.damagedQty, short: Math.max(0, calculateShortQty(line)) };
}

function planLossMovements(
  stored: Settlement | null,
  settlement: Settlement,
  product: Product,
  now: Date,
): Change[] {
  const { id: sourceId, date, postingCount } = settlement;
  const postedLosses = getLosses(stored, product.id);
  const losses = getLosses(settlement, product.id);
  const changes: Change[] = [];
  let { stockBalance } = product;
  for (const type of LOSS_TYPES) {
    const id = createUuidV5(`${postingCount}:${type}:${product.id}`, sourceId);
    const qty = subtractQuantities(postedLosses[type], losses[type]);
    changes.push(
      ...planStockMovement({ ...product, stockBalance }, { id, type, qty, date, sourceId }, now),
    );
    stockBalance = addQuantities(stockBalance, qty);
  }
  return changes;
}

/** Replaces `stored` with `settlement`, and posts the difference in their losses to stock. */
export function planSettlementUpdate(
  stored: Settlement | null,
  settlement: Settlement,
  products: readonly Product[],
  now: Date,
): Change[] {
  const movements = products.flatMap((product) =>
    planLossMovements(stored, settlement, product, now),
  );
  const postingCount = settlement.postingCount + (movements.length > 0 ? 1 : 0);
  return [createPutEffect('settlements', { ...settlement, postingCount }), ...movements];
}

interface SettlementRows {
  stored: Settlement | null;
  products: Product[];
}

function planSettlement(
  { stored, products }: SettlementRows,
  payload: SettlementPayload,
  author: Author,
): WritePlan {
  requireDateNotInFuture(author, payload.date);
  const savedAt = new Date(
    Math.min(Date.parse(payload.savedAt), author.now.getTime()),
  ).toISOString();
  if (stored && stored.savedAt > savedAt) return 'superseded';

  const requireProduct = createRowLookup('products', products);
  const active = stored?.isReversed ? null : stored;
  const lines = payload.lines.map((line) => {
    if (!payload.isReversed) requireProduct(line.productId);
    const activeLine = active?.lines.find(({ productId }) => productId === line.productId);
    return { ...line, deliveredQty: activeLine?.deliveredQty ?? line.seenDeliveredQty };
  });
  const settlement = {
    ...payload,
    id: getSettlementId(payload),
    lines,
    savedAt,
    postingCount: stored?.postingCount ?? 0,
    createdAt: active?.createdAt ?? savedAt,
  };
  return planSettlementUpdate(stored, settlement, products, author.now);
}

export const settlementWrite = {
  payloadSchema: settlementPayloadSchema,
  // Carried cash reveals the member's expenses.
  authorize: (member) => requirePermission(member, 'manage_accounts'),
  async loadRows(source, payload) {
    await loadRow(source, 'members', payload.memberId);
    const requireRoute = createRowLookup('routes', await source.listRows('routes', {}));
    for (const routeId of payload.routeIds) if (routeId) requireRoute(routeId);
    return {
      stored: await source.findRow('settlements', getSettlementId(payload)),
      products: await source.listRows('products', {}),
    };
  },
  planChanges: planSettlement,
} satisfies WriteDefinition<SettlementPayload, SettlementRows>;
