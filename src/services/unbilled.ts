import { applyEffect, type Effect } from '@domain/changes';
import { groupBy, indexById } from '@domain/collections';
import type { Delivery } from '@domain/delivery';
import { getGstRatePercent } from '@domain/gst';
import type { Product } from '@domain/product';
import type { UnbilledChange } from '@domain/unbilled';

import type { Reader } from '../db/database';
import { selectRows, selectRowsByIds } from '../db/rows';

interface CustomerChanges {
  customerId: string;
  changes: UnbilledChange[];
}

function affectsUnbilledAmount(effect: Effect): boolean {
  return (
    effect.table === 'deliveries' ||
    (effect.kind === 'patch' && 'monthlyChargePaise' in effect.fields)
  );
}

/** `sign` is 1 to add the line to its customer's unbilled amount, and -1 to remove it. */
function listLineChanges(
  line: Delivery | null,
  sign: 1 | -1,
  productsById: ReadonlyMap<string, Product>,
): CustomerChanges[] {
  const product = line && productsById.get(line.productId);
  if (!product || line.deliveredQty === 0 || line.unitPricePaise === null) return [];
  const { customerId, date, productId, unitPricePaise: pricePaise } = line;
  const gstRatePercent = getGstRatePercent(product, date);
  const qty = sign * line.deliveredQty;
  return [{ customerId, changes: [{ date, productId, pricePaise, gstRatePercent, qty }] }];
}

/**
 * Adds to each item, in order, what its effects do to its customers' unbilled amounts.
 * `previousLines` supplies the edited deliveries that are too old for the phone to store.
 */
export async function addUnbilledEffects<Item extends { effects: Effect[] }>(
  reader: Reader,
  items: readonly Item[],
  previousLines: readonly Delivery[],
): Promise<readonly Item[]> {
  const ids = items
    .flatMap((item) => item.effects.filter(affectsUnbilledAmount))
    .map(({ id }) => id);
  if (ids.length === 0) return items;
  const [business] = await selectRows(reader, 'businesses');
  // Null for a member without `view_billing`.
  const defaultChargePaise = business?.monthlyChargePaise ?? null;
  if (defaultChargePaise === null) return items;

  const productsById = indexById(await selectRows(reader, 'products'));
  const linesById = indexById([
    ...previousLines,
    ...(await selectRowsByIds(reader, 'deliveries', ids)),
  ]);

  function listChanges(effect: Effect): CustomerChanges[] {
    if (effect.table === 'customers') return [{ customerId: effect.id, changes: [] }];
    const previous = linesById.get(effect.id) ?? null;
    const line = applyEffect(previous, effect) as Delivery | null;
    if (line) linesById.set(line.id, line);
    return [
      ...listLineChanges(previous, -1, productsById),
      ...listLineChanges(line, 1, productsById),
    ];
  }

  return items.map((item) => {
    const itemChanges = item.effects.filter(affectsUnbilledAmount).flatMap(listChanges);
    const unbilledEffects = [...groupBy(itemChanges, (change) => change.customerId)].map(
      ([id, group]): Effect => ({
        kind: 'unbilled',
        table: 'customers',
        id,
        changes: group.flatMap(({ changes }) => changes),
        defaultChargePaise,
      }),
    );
    return { ...item, effects: [...item.effects, ...unbilledEffects] };
  });
}
