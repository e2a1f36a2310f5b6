import type { Reader, Transaction } from '../database';

/** What this phone did with a bill's message. `opened` becomes `recorded` once the server knows. */
export interface BillMessage {
  month: string;
  invoiceId: string;
  status: 'skipped' | 'opened' | 'recorded';
}

export function listBillMessages(reader: Reader, month: string): Promise<BillMessage[]> {
  return reader.getAll('SELECT * FROM billMessages WHERE month = ?', [month]);
}

export async function saveBillMessage(
  transaction: Transaction,
  { month, invoiceId, status }: BillMessage,
): Promise<void> {
  await transaction.run('REPLACE INTO billMessages VALUES (?, ?, ?)', [month, invoiceId, status]);
  transaction.changedTables.add('billMessages');
}
