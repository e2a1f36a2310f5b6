import type { CashBalance } from '@domain/cashBalance';
import { getBusinessDate, getMonthEndDate, getMonthStartDate } from '@domain/dates';
import type { Expense } from '@domain/expense';
import type { Member } from '@domain/member';
import type { Product } from '@domain/product';
import type { Route } from '@domain/route';
import type { Settlement } from '@domain/settlement';
import { getEarliestRetainedDate } from '@domain/syncProtocol';

import type { Reader } from '../database';
import { selectRows } from '../rows';
import { readSyncState } from '../syncState';
import { listAllRoutes, listProducts } from './masterData';

export interface CashEntry {
  memberId: string | null;
  date: string;
  amountPaise: number;
}

export interface SettlementRows {
  /** The phone holds every dated row from this date, however long it has been offline. */
  firstStoredDate: string;
  members: Member[];
  routes: Route[];
  products: Product[];
  /** Unreversed, like `expenses` and `receipts`. */
  settlements: Settlement[];
  expenses: Expense[];
  /** Cash payments and deposits. */
  receipts: CashEntry[];
  cashBalances: CashBalance[];
}

export async function getSettlementRows(reader: Reader, today: string): Promise<SettlementRows> {
  const { lastSyncedAt } = await readSyncState(reader);
  const firstStoredDate = getEarliestRetainedDate(
    lastSyncedAt ? getBusinessDate(lastSyncedAt) : today,
  );
  return {
    firstStoredDate,
    members: await selectRows(reader, 'members', 'ORDER BY name COLLATE NOCASE, phone'),
    routes: await listAllRoutes(reader),
    products: await listProducts(reader),
    settlements: await selectRows(reader, 'settlements', 'WHERE NOT isReversed ORDER BY savedAt'),
    expenses: await selectRows(reader, 'expenses', 'WHERE paidDate >= ? AND NOT isReversed', [
      firstStoredDate,
    ]),
    receipts: await reader.getAll<CashEntry>(
      `SELECT recordedBy AS memberId, date, sum(amountPaise) AS amountPaise FROM (
         SELECT recordedBy, date, mode, amountPaise FROM payments WHERE reversalReason IS NULL
         UNION ALL SELECT recordedBy, date, mode, amountPaise FROM depositEntries
       ) WHERE mode = 'cash' GROUP BY recordedBy, date`,
    ),
    cashBalances: await selectRows(reader, 'cashBalances'),
  };
}

/** Newest first. */
export function listMonthExpenses(reader: Reader, month: string): Promise<Expense[]> {
  const clause = 'WHERE paidDate BETWEEN ? AND ? ORDER BY paidDate DESC, createdAt DESC';
  return selectRows(reader, 'expenses', clause, [getMonthStartDate(month), getMonthEndDate(month)]);
}
