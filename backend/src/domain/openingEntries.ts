import type { Change } from './changes.ts';
import type { CustomerPayload } from './customer.ts';
import { planDepositEntry } from './depositEntry.ts';
import { getOpeningContainersId, getOpeningDepositId } from './derivedIds.ts';
import { CONTAINER_TYPES } from './enums.ts';
import { planLedgerEntry } from './ledgerEntry.ts';
import { planContainerIssue } from './returnableTxn.ts';

/** The opening values are entries like any others, so each stored balance stays a sum of entries. */
export function planOpeningEntries(
  { id: customerId, openingBalancePaise, depositPaise, openingContainers }: CustomerPayload,
  date: string,
): Change[] {
  const changes = CONTAINER_TYPES.flatMap((type) =>
    planContainerIssue({
      id: getOpeningContainersId({ customerId, type }),
      customerId,
      date,
      type,
      issued: openingContainers?.[type] ?? 0,
      deliveryId: null,
    }),
  );
  if (openingBalancePaise) {
    const entry = { customerId, date, amountPaise: openingBalancePaise, refId: customerId };
    changes.push(...planLedgerEntry({ ...entry, reason: 'opening_balance' }));
  }
  if (depositPaise) {
    const entry = {
      id: getOpeningDepositId(customerId),
      customerId,
      date,
      amountPaise: depositPaise,
    };
    changes.push(...planDepositEntry(0, { ...entry, kind: 'received' }));
  }
  return changes;
}
