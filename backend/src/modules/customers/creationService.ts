import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { insertSyncedRows } from '../../db/businessRows.ts';
import type { MemberWriteContext, WriteContext } from '../../db/contexts.ts';
import { customers } from '../../db/schema/index.ts';
import { groupBy } from '../../domain/collections.ts';
import { getEarlierDate } from '../../domain/dates.ts';
import { CONTAINER_TYPES } from '../../domain/enums.ts';
import { CUSTOMER_DEFAULTS, type newCustomerSchema } from '../../domain/newRows.ts';
import { requirePermission } from '../../http/authorization.ts';
import { recordDepositEntries } from '../deposits/service.ts';
import { postOpeningBalances } from '../ledger/service.ts';
import { postReturnableTxns } from '../returnables/service.ts';
import { requireRouteInScope } from '../routes/access.ts';
import { requireMonthlyChargeAccess } from './access.ts';
import { getLastSequence } from './repository.ts';

export type NewCustomer = z.output<typeof newCustomerSchema>;

/** The opening values are entries like any others, so each stored balance stays a sum of entries. */
async function postOpeningEntries(
  context: WriteContext,
  newCustomers: readonly NewCustomer[],
): Promise<void> {
  const { today } = context;
  const getEntryKey = ({ id, actionDate }: NewCustomer): { customerId: string; date: string } => ({
    customerId: id,
    date: getEarlierDate(actionDate ?? today, today),
  });
  const balances = newCustomers.map((customer) => ({
    ...getEntryKey(customer),
    amountPaise: customer.openingBalancePaise ?? 0,
  }));
  const deposits = newCustomers.map((customer) => ({
    ...getEntryKey(customer),
    id: randomUUID(),
    kind: 'received' as const,
    amountPaise: customer.depositPaise ?? 0,
  }));
  const containerTxns = newCustomers.flatMap((customer) =>
    CONTAINER_TYPES.flatMap((type) => {
      const issued = customer.openingContainers?.[type];
      if (!issued) return [];
      const counts = { issued, returned: 0, lost: 0 };
      return { ...getEntryKey(customer), ...counts, id: randomUUID(), type, deliveryId: null };
    }),
  );
  await postOpeningBalances(context, balances);
  await recordDepositEntries(context, deposits);
  await postReturnableTxns(context, containerTxns);
}

/** Appends each customer to their route, in the order of `newCustomers`. */
export async function createCustomers(
  context: MemberWriteContext,
  newCustomers: readonly NewCustomer[],
): Promise<void> {
  const { member } = context;
  if (newCustomers.some((customer) => customer.openingBalancePaise || customer.depositPaise)) {
    requirePermission(member, 'manage_payments');
  }
  if (newCustomers.some((customer) => customer.monthlyChargePaise != null)) {
    requireMonthlyChargeAccess(member);
  }
  const customersByRouteId = groupBy(newCustomers, (customer) => customer.routeId ?? null);
  for (const [routeId, routeCustomers] of customersByRouteId) {
    await requireRouteInScope(context, routeId);
    const firstSequence = (await getLastSequence(context, routeId)) + 1;
    const rows = routeCustomers.map(({ depositPaise, ...fields }, index) => ({
      ...CUSTOMER_DEFAULTS,
      ...fields,
      sequence: firstSequence + index,
    }));
    await insertSyncedRows(context, customers, rows);
  }
  await postOpeningEntries(context, newCustomers);
}
