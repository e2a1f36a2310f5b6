import type { Payment } from '@domain/payment';

import type { Reader } from '../database';

export interface NamedPayment extends Omit<Payment, 'distinctFromIds'> {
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
  ...params: (string | null)[]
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
    params,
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

/** The payments of this customer, and those with this reference. */
export function listRelatedPayments(
  reader: Reader,
  { customerId, referenceKey }: Pick<Payment, 'customerId' | 'referenceKey'>,
): Promise<NamedPayment[]> {
  return selectPayments(
    reader,
    'payments.customerId = ? OR referenceKey = ?',
    customerId,
    referenceKey,
  );
}

function listCashPayments(reader: Reader, date: string): Promise<NamedPayment[]> {
  return selectPayments(
    reader,
    "payments.mode = 'cash' AND payments.reversalReason IS NULL AND payments.date = ?",
    date,
  );
}

/** Payments and deposits. Without `view_billing`, the phone holds only its member's own. */
export async function sumCashPaise(reader: Reader, date: string): Promise<number> {
  const [row] = await reader.getAll<{ totalPaise: number | null }>(
    `SELECT sum(amountPaise) AS totalPaise FROM (
       SELECT amountPaise, mode, date FROM payments WHERE reversalReason IS NULL
       UNION ALL SELECT amountPaise, mode, date FROM depositEntries
     ) WHERE mode = 'cash' AND date = ?`,
    [date],
  );
  return row?.totalPaise ?? 0;
}

interface MemberDeposits {
  memberId: string;
  /** Null for a teammate whom the member may not see. */
  memberName: string | null;
  depositPaise: number;
}

export interface DailyCash {
  payments: NamedPayment[];
  deposits: MemberDeposits[];
  totalPaise: number;
}

export async function getDailyCash(reader: Reader, date: string): Promise<DailyCash> {
  const deposits = await reader.getAll<MemberDeposits>(
    `SELECT recordedBy AS memberId, coalesce(name, phone) AS memberName, sum(amountPaise) AS depositPaise
     FROM depositEntries LEFT JOIN members ON members.id = recordedBy
     WHERE mode = 'cash' AND date = ? GROUP BY recordedBy ORDER BY depositPaise DESC`,
    [date],
  );
  return {
    payments: await listCashPayments(reader, date),
    deposits,
    totalPaise: await sumCashPaise(reader, date),
  };
}
