import { sumBy } from '../../src/domain/collections.ts';
import type { LedgerEntry } from '../../src/modules/ledger/statementSchemas.ts';
import type { MonthReport } from '../../src/modules/billing/reports/schemas.ts';
import type { MemberClient } from '../support/accounts.ts';
import { listLedgerEntries } from '../support/billing.ts';

export async function getReport(owner: MemberClient, month = '2026-11'): Promise<MonthReport> {
  return (await owner.get('/reports/month', { month }).expect(200)).body;
}

/** Debits minus credits over the customers' ledgers, as the Ledger tab lists them. */
export async function sumLedgers(owner: MemberClient, kind?: LedgerEntry['kind']): Promise<number> {
  const entries: LedgerEntry[] = [];
  for (const { id } of (await owner.get('/sync')).body.changes.customers) {
    entries.push(...(await listLedgerEntries(owner, id)));
  }
  return sumBy(
    entries.filter((entry) => !kind || entry.kind === kind),
    (entry) => entry.debitPaise - entry.creditPaise,
  );
}
