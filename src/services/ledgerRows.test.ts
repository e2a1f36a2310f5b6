import { buildPayment } from '../../test/support/rowFactories';
import type { NamedPayment } from '../db/queries/payments';
import type { LedgerEntry } from '../hooks/queries/ledger';
import { buildLedgerRows } from './ledgerRows';

function buildLocalPayment(id: string, overrides: Partial<NamedPayment> = {}): NamedPayment {
  const payment = buildPayment({ id, customerId: 'customer-1', amountPaise: 50_000 });
  return { ...payment, customerName: null, recordedByName: null, isUnsynced: true, ...overrides };
}

function buildLedger(refId: string, hasNextPage = false) {
  return {
    entries: [
      {
        refId,
        date: '2026-11-01',
        debitPaise: 200_000,
        creditPaise: 0,
        balancePaise: 200_000,
      } as LedgerEntry,
    ],
    hasNextPage,
  };
}

it('continues the running balance through unsynced payments', () => {
  const rows = buildLedgerRows(
    [buildLocalPayment('newer'), buildLocalPayment('older')],
    buildLedger('invoice'),
  );

  expect(rows.map((row) => [row.refId, row.balancePaise])).toEqual([
    ['newer', 100_000],
    ['older', 150_000],
    ['invoice', 200_000],
  ]);
});

it('orders a backdated unsynced payment by its date', () => {
  const rows = buildLedgerRows(
    [buildLocalPayment('payment', { date: '2026-10-20' })],
    buildLedger('invoice'),
  );

  expect(rows).toMatchObject([
    { refId: 'invoice', balancePaise: 150_000 },
    { refId: 'payment', balancePaise: -50_000 },
  ]);
});

it('lists a payment once when the server has it and the phone still queues it', () => {
  expect(buildLedgerRows([buildLocalPayment('payment')], buildLedger('payment'))).toMatchObject([
    { balancePaise: 200_000 },
  ]);
});

it('does not add a synced payment that may be on a later page', () => {
  expect(
    buildLedgerRows(
      [buildLocalPayment('payment', { isUnsynced: false })],
      buildLedger('invoice', true),
    ),
  ).toMatchObject([{ refId: 'invoice' }]);
});

it("lists the phone's payments without a running balance when the ledger is not loaded", () => {
  expect(buildLedgerRows([buildLocalPayment('payment')], null)).toMatchObject([
    { creditPaise: 50_000, balancePaise: null },
  ]);
});
