import { sql, type SQL } from 'drizzle-orm';
import { selectIsoTimestamp } from '../../db/businessRows.ts';
import type { Viewer } from '../../db/contexts.ts';
import type { Delivery } from '../../domain/delivery.ts';
import { hasPermission } from '../../domain/permissions.ts';

// SQL expressions over the unaliased `deliveries` table.

const IS_IN_FORCE = sql`corrected.business_id = deliveries.business_id
  and corrected.delivery_id = deliveries.id and corrected.reversed_at is null`;

export const isCorrected = sql`exists (select from delivery_adjustments as corrected where ${IS_IN_FORCE})`;

/** Also true for an adjusted line that has no row. */
export function isAnyCorrected(businessId: SQL, deliveryIds: SQL): SQL {
  return sql`exists (select from delivery_adjustments
    where business_id = ${businessId} and delivery_id = any(${deliveryIds}) and reversed_at is null)`;
}

/** A delivery's `corrections`. With `viewer`, their amounts need `view_billing`. */
export function selectCorrections(viewer?: Viewer): SQL<Delivery['corrections']> {
  const hidesAmounts = viewer && !hasPermission(viewer, 'view_billing');
  const selectAmount = (column: SQL): SQL => (hidesAmounts ? sql`null` : column);
  // The ordered aggregate starts a sort even for no rows, which EXISTS spares most lines.
  return sql`case when ${isCorrected} then (
    select json_agg(
      json_build_object('previousQty', corrected.previous_qty, 'deliveredQty', corrected.delivered_qty,
        'returnedCount', corrected.returned_count,
        'unitPricePaise', ${selectAmount(sql`corrected.unit_price_paise`)},
        'amountPaise', ${selectAmount(sql`adjustments.amount_paise`)},
        'createdBy', adjustments.created_by,
        'createdAt', ${selectIsoTimestamp(sql`adjustments.created_at`)})
      order by adjustments.entry_no)
    from delivery_adjustments as corrected
    join adjustments on adjustments.id = corrected.id
    where ${IS_IN_FORCE}) end`;
}
