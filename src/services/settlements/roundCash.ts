import { sumBy } from '@domain/collections';
import { addDays, getEarlierDate } from '@domain/dates';
import { getPayingMemberId } from '@domain/expense';
import type { SettlementKey } from '@domain/settlement';

import type { CashEntry, SettlementRows } from '../../db/queries/settlements';

/** A member's cash on one date, before what they hand over in one shift. */
export interface RoundCash {
  openingPaise: number;
  collectedPaise: number;
  expensePaise: number;
  otherShiftPaise: number;
  duePaise: number;
  /** The part of `duePaise` that no later date's settlement has already received. */
  unsettledPaise: number;
}

/** Adds the phone's own rows, unsynced ones too, to the server's last balance from before them. */
export function calculateRoundCash(
  rows: SettlementRows,
  { memberId, date, shift }: SettlementKey,
): RoundCash {
  const settlements = rows.settlements.filter((row) => row.memberId === memberId);
  const earlierBalance = rows.cashBalances
    .find(({ id }) => id === memberId)
    ?.dailyBalances.filter((balance) => balance.date < rows.firstStoredDate)
    .at(-1);
  const startDate = earlierBalance
    ? rows.firstStoredDate
    : settlements.reduce((earliestDate, row) => getEarlierDate(earliestDate, row.date), date);

  const expenses = rows.expenses.map((row) => ({
    memberId: getPayingMemberId(row),
    date: row.paidDate,
    amountPaise: row.amountPaise,
  }));
  const handovers = settlements
    .filter((row) => row.date !== date || row.shift !== shift)
    .map((row) => ({ memberId, date: row.date, amountPaise: row.handedOverPaise }));

  function sumEntries(entries: readonly CashEntry[], fromDate = date, toDate = date): number {
    return sumBy(
      entries.filter(
        (row) => row.memberId === memberId && row.date >= fromDate && row.date <= toDate,
      ),
      (row) => row.amountPaise,
    );
  }

  function calculateBalancePaise(toDate: string): number {
    return (
      (earlierBalance?.carriedPaise ?? 0) +
      sumEntries(rows.receipts, startDate, toDate) -
      sumEntries([...expenses, ...handovers], startDate, toDate)
    );
  }

  const duePaise = calculateBalancePaise(date);
  const laterBalances = handovers
    .filter((row) => row.date > date)
    .map((row) => calculateBalancePaise(row.date));
  return {
    openingPaise: calculateBalancePaise(addDays(date, -1)),
    collectedPaise: sumEntries(rows.receipts),
    expensePaise: sumEntries(expenses),
    otherShiftPaise: sumEntries(handovers),
    duePaise,
    unsettledPaise: Math.max(0, Math.min(duePaise, ...laterBalances)),
  };
}
