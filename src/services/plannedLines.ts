import { indexById } from '@domain/collections';
import { buildPlannedLines, type PlannedLine } from '@domain/deliveryLines';

import type { PlannedRows } from '../db/queries/plannedLines';
import type { ProductSummary } from '../db/queries/rounds';
import { attachProducts, buildCustomerSchedules, buildRound, type RoundSources } from './stops';

export interface ProductLine extends PlannedLine {
  product: ProductSummary;
}

/** Lists the lines of `rows.customers` on `date`, without the ids and stops of a round. */
export function listProductLines(
  { rows, schedules: { rowsByCustomerId, holidays }, serverLines }: RoundSources<PlannedRows>,
  date: string,
): ProductLine[] {
  const customerIds = new Set(rows.customers.map(({ id }) => id));
  const isInScope = ({ customerId }: PlannedLine): boolean => customerIds.has(customerId);
  const round = {
    date,
    schedules: rows.customers.flatMap((customer) =>
      buildCustomerSchedules(customer, rowsByCustomerId[customer.id] ?? [], holidays),
    ),
    storedLines: rows.storedLines.filter(isInScope),
    serverLines: serverLines.filter(isInScope),
  };
  return attachProducts(buildRound(round, buildPlannedLines), indexById(rows.products));
}
