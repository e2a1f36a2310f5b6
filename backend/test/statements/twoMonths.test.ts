import { describe, expect, it } from 'vitest';

import { saveChanges } from '../../src/db/saveChanges.ts';
import { runBusinessTransaction } from '../../src/db/transactions.ts';
import { sumBy } from '../../src/domain/collections.ts';
import { planLedgerEntry } from '../../src/domain/ledgerEntry.ts';
import type { StatementCredit } from '../../src/modules/spreadsheets/statements/schemas.ts';
import { createOwner } from '../support/accounts.ts';
import { applyItems } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { generateMonths } from './generateMonths.ts';
import { buildStatement, type LayoutName } from './layouts.ts';
import { importStatement, previewStatement } from './requests.ts';

// STATEMENT_SEEDS=2,3,4 runs other seeds. `--reporter verbose` prints each one's figures.
const SEEDS = (process.env.STATEMENT_SEEDS ?? '1').split(',');

/** Billing, Payments, Match payments, Choose file, the file, Accept all, Record and Done. */
const FIXED_TAP_COUNT = 8;

/** Choose customer, the search field and the customer. Typing is not counted. */
const SEARCH_TAP_COUNT = 3;

const server = setUpTestServer();

type JudgedCredit = StatementCredit & { trueCustomerId: string | null };

/** The taps that one card needs after Accept all. A likely card keeps its buttons in a menu. */
function countTaps({ status, suggestions, isLikely, trueCustomerId }: JudgedCredit): number {
  if (status === 'certain' || (status === 'not_customer' && !trueCustomerId)) return 0;
  const suggestionIndex = suggestions.findIndex(({ customerId }) => customerId === trueCustomerId);
  if (suggestionIndex >= 0) return isLikely && suggestionIndex === 0 ? 0 : 1;
  const menuTapCount = status === 'not_customer' ? 2 : Number(isLikely);
  return menuTapCount + (trueCustomerId ? SEARCH_TAP_COUNT : 1);
}

function getCertainPercent(credits: JudgedCredit[]): number {
  const certainCredits = credits.filter(({ status }) => status === 'certain');
  return Math.floor((100 * certainCredits.length) / credits.length);
}

/** An owner who knows the truth bills each month, and then imports its statement. */
async function importMonths(seed: string, layout: LayoutName) {
  const owner = await createOwner(server);
  const { customers, months } = generateMonths(`${seed}:${layout}`);
  await applyItems(
    owner,
    customers.map((payload) => ({ entity: 'customer', payload })),
  );
  const judgedMonths: JudgedCredit[][] = [];
  for (const { month, bills, transfers } of months) {
    const charges = bills.flatMap((bill) =>
      planLedgerEntry({
        ...bill,
        date: `${month}-01`,
        reason: 'opening_balance',
        refId: bill.customerId,
      }),
    );
    await runBusinessTransaction(server.dependencies, owner.businessId, (context) =>
      saveChanges(context, charges),
    );
    const file = await buildStatement(layout, transfers);
    const trueCredits = transfers.filter(({ rupees }) => rupees > 0);
    const credits = (await previewStatement(owner, file)).credits.map((credit) => ({
      ...credit,
      trueCustomerId: trueCredits[credit.index]?.customerId ?? null,
    }));
    const choices = credits
      .filter(({ status }) => status !== 'certain')
      .map(({ index, trueCustomerId }) => `${index}:${trueCustomerId ?? 'ignore'}`);
    expect(await importStatement(owner, file, { choices: choices.join() })).toMatchObject({
      creditCount: 200,
      recordedTotalPaise: sumBy(trueCredits, (row) => (row.customerId ? row.rupees * 100 : 0)),
    });
    judgedMonths.push(credits);
  }

  const [firstMonth = [], secondMonth = []] = judgedMonths;
  const customerCredits = secondMonth.filter(({ trueCustomerId }) => trueCustomerId);
  const knownUpiIds = new Set(firstMonth.map(({ payerUpiId }) => payerUpiId));
  const likelyCredits = secondMonth.filter(({ isLikely }) => isLikely);
  return {
    wrongCertainCount: judgedMonths
      .flat()
      .filter((row) => row.status === 'certain' && row.customerId !== row.trueCustomerId).length,
    certainPercent: getCertainPercent(customerCredits),
    returningCertainPercent: getCertainPercent(
      customerCredits.filter(({ payerUpiId }) => knownUpiIds.has(payerUpiId)),
    ),
    likelyCount: likelyCredits.length,
    wrongLikelyCount: likelyCredits.filter(
      (row) => row.suggestions[0]?.customerId !== row.trueCustomerId,
    ).length,
    tapCount: FIXED_TAP_COUNT + sumBy(secondMonth, countTaps),
  };
}

describe.each(SEEDS)('two generated months of seed %s', (seed) => {
  // Only the first three layouts have the payer's whole UPI ID.
  it.for<[LayoutName, number]>([
    ['hdfc', 90],
    ['icici', 90],
    ['paytm', 90],
    ['sbi', 50],
    ['phonePe', 0],
  ])(
    'in the %s layout are at least %d percent certain, in 60 taps',
    async ([layout, minPercent], { annotate }) => {
      const figures = await importMonths(seed, layout);
      await annotate(JSON.stringify(figures));

      expect(figures.wrongCertainCount).toBe(0);
      expect(figures.certainPercent).toBeGreaterThanOrEqual(minPercent);
      expect(figures.tapCount).toBeLessThanOrEqual(60);
    },
  );
});
