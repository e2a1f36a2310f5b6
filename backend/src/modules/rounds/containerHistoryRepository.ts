import { and, eq, gte, isNotNull, not, sql } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk.ts';
import type { ReadContext } from '../../db/contexts.ts';
import { isDeliveryBetween } from '../../db/deliveryRange.ts';
import { customers, deliveries, returnableTxns } from '../../db/schema/index.ts';
import { getOpeningContainersId } from '../../domain/derivedIds.ts';
import type { ContainerType } from '../../domain/enums.ts';
import type { ContainerMovement } from './containerHistory.ts';
import {
  isDeliveryLocked,
  STORED_DELIVERY_COLUMNS,
  type StoredDelivery,
} from './deliveryRepository.ts';

export type CustomerMovement = ContainerMovement & { customerId: string; type: ContainerType };

/** The unbilled assumed lines from `fromDate` that exchange containers. */
export function listAssumedExchanges(
  { transaction, businessId, today }: ReadContext,
  customerIds: readonly string[],
  fromDate: string,
): Promise<StoredDelivery[]> {
  return transaction
    .select(STORED_DELIVERY_COLUMNS)
    .from(deliveries)
    .innerJoin(customers, eq(customers.id, deliveries.customerId))
    .where(
      and(
        eq(deliveries.businessId, businessId),
        isAnyOf(deliveries.customerId, customerIds),
        isDeliveryBetween(fromDate, today),
        eq(deliveries.markSource, 'assumed'),
        isNotNull(deliveries.returnedCount),
        not(isDeliveryLocked),
      ),
    );
}

/** Omits the opening containers, which were also held before the day on which they were entered. */
export async function listMovements(
  { transaction, businessId }: ReadContext,
  customerIds: readonly string[],
  fromDate: string,
): Promise<CustomerMovement[]> {
  const { customerId, type, date, deliveryId } = returnableTxns;
  const id = sql<string>`coalesce(${deliveryId}, ${returnableTxns.id})`;
  const movements = await transaction
    .select({
      id,
      customerId,
      type,
      date,
      shift: deliveries.shift,
      issued: sql<number>`sum(${returnableTxns.issued})::int`,
      returned: sql<number>`sum(${returnableTxns.returned} + ${returnableTxns.lost})::int`,
    })
    .from(returnableTxns)
    .leftJoin(deliveries, and(eq(deliveries.businessId, businessId), eq(deliveries.id, deliveryId)))
    .where(
      and(
        eq(returnableTxns.businessId, businessId),
        isAnyOf(customerId, customerIds),
        gte(date, fromDate),
      ),
    )
    .groupBy(id, customerId, type, date, deliveries.shift);
  return movements.filter(
    (movement) => movement.shift !== null || movement.id !== getOpeningContainersId(movement),
  );
}
