import type { Payment } from '@domain/payment';

import type { Reader } from '../database';

export interface NamedPayment extends Payment {
  /** Null for a customer who has left the member's routes. */
  customerName: string | null;
  /** Null for a teammate whom the member may not see. */
  recordedByName: string | null;
  isUnsynced?: boolean;
}

/** Returns the payments on the phone that match `condition`, newest first. */
async function selectPayments(
  reader: Reader,
  condition: string,
  value: string,
): Promise<NamedPayment[]> {
  const rows = await reader.getAll<NamedPayment & { effectCount: number }>(
    `SELECT payments.*, customers.name AS customerName,
       coalesce(members.name, members.phone) AS recordedByName,
       (SELECT count(*) FROM outboxEffects
        WHERE tableName = 'payments' AND outboxEffects.id = payments.id) AS effectCount
     FROM payments
     LEFT JOIN customers ON customers.id = payments.customerId
     LEFT JOIN members ON members.id = payments.recordedBy
     WHERE ${condition}
     ORDER BY payments.date DESC, payments.createdAt DESC`,
    [value],
  );
  return rows.map(({ effectCount, ...payment }) => ({ ...payment, isUnsynced: effectCount > 0 }));
}

/** Also returns unsynced payments dated before `fromDate`, which the server cannot list yet. */
export function listRecentPayments(reader: Reader, fromDate: string): Promise<NamedPayment[]> {
  return selectPayments(reader, 'payments.date >= ? OR effectCount > 0', fromDate);
}

export function listCustomerPayments(reader: Reader, customerId: string): Promise<NamedPayment[]> {
  return selectPayments(reader, 'payments.customerId = ?', customerId);
}

export function listCashPayments(reader: Reader, date: string): Promise<NamedPayment[]> {
  return selectPayments(
    reader,
    "payments.mode = 'cash' AND payments.reversalReason IS NULL AND payments.date = ?",
    date,
  );
}
