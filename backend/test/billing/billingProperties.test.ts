import fc from 'fast-check';
import { expect, it } from 'vitest';

import { sumBy } from '../../src/domain/collections.ts';
import { listDates } from '../../src/domain/dates.ts';
import { createOwner } from '../support/accounts.ts';
import {
  finalizeDrafts,
  generateDrafts,
  getBalancePaise,
  getInvoice,
  listInvoices,
  listLedgerEntries,
  pullAccountRows,
} from '../support/billing.ts';
import { createCustomer, createProduct, createSubscription } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';
import {
  type AccountModel,
  type BillingModel,
  commandArbitrary,
  FIRST_DATE,
  runCommand,
} from './commands.ts';

const server = setUpTestServer();

const PRICE_CHANGE_DATE = '2026-11-30';
const START_DATE = '2026-11-30';

/** Both prices are multiples of 4 paise, so no quarter litre needs rounding. */
function getPricePaise(date: string): number {
  return date < PRICE_CHANGE_DATE ? 6000 : 6204;
}

async function createModel(): Promise<BillingModel> {
  server.clock.setDate(FIRST_DATE);
  const owner = await createOwner(server);
  const { id: productId } = await createProduct(owner, { pricePaise: getPricePaise(FIRST_DATE) });
  await applyItem(owner, 'priceVersion', {
    productId,
    effectiveFrom: PRICE_CHANGE_DATE,
    pricePaise: getPricePaise(PRICE_CHANGE_DATE),
  });
  const createAccountModel = async (): Promise<AccountModel> => ({
    subscription: await createSubscription(owner, {
      customerId: (await createCustomer(owner)).id,
      productId,
    }),
    quantityByDate: new Map(),
    unreversedPayments: [],
    adjustedPaise: 0,
  });
  const accounts: BillingModel['accounts'] = [
    await createAccountModel(),
    await createAccountModel(),
  ];
  server.clock.setDate(START_DATE);
  return { owner, today: START_DATE, accounts };
}

async function billRemainingDays({ owner }: BillingModel): Promise<void> {
  server.clock.setDate('2027-01-01');
  for (const month of ['2026-11', '2026-12']) {
    await generateDrafts(owner, month);
    await finalizeDrafts(owner, month);
  }
}

async function expectQuantitiesBilledOnce(
  { owner }: BillingModel,
  { subscription: { customerId }, quantityByDate }: AccountModel,
): Promise<void> {
  const invoices = await listInvoices(owner, { customerId, status: 'final' });
  const details = await Promise.all(invoices.map(({ id }) => getInvoice(owner, id)));
  const adjustedQuantities = (await listLedgerEntries(owner, customerId))
    .filter((entry) => entry.reason === 'delivery_adjustment' && !entry.isReversed)
    .flatMap(({ delivery }) => delivery ?? [])
    .map(({ date, deliveredQty, previousQty }) => ({ date, qty: deliveredQty - previousQty }));
  const billedQuantities = [
    ...details.flatMap((invoice) => invoice.dailyQuantities),
    ...adjustedQuantities,
  ];
  const sumQty = (rows: { qty: number }[]) => sumBy(rows, (row) => row.qty);

  for (const { lines, dailyQuantities } of details) {
    expect(sumQty(lines)).toBe(sumQty(dailyQuantities));
  }
  for (const date of listDates(FIRST_DATE, '2026-12-31')) {
    expect(sumQty(billedQuantities.filter((row) => row.date === date)), date).toBe(
      quantityByDate.get(date) ?? 0,
    );
  }
}

async function expectModelBalance({ owner }: BillingModel, account: AccountModel): Promise<void> {
  const { customerId } = account.subscription;
  const expectedPaise =
    sumBy([...account.quantityByDate], ([date, quantity]) => quantity * getPricePaise(date)) +
    account.adjustedPaise -
    sumBy(account.unreversedPayments, (payment) => payment.amountPaise);
  const entries = await listLedgerEntries(owner, customerId);

  expect(await getBalancePaise(owner, customerId)).toBe(expectedPaise);
  expect(sumBy(entries, (entry) => entry.debitPaise - entry.creditPaise)).toBe(expectedPaise);
}

async function expectModelStock({ owner, accounts }: BillingModel): Promise<void> {
  const quantities = accounts.flatMap((account) => [...account.quantityByDate.values()]);
  const { product } = await pullAccountRows(owner);
  expect(product.stockBalance).toBe(sumBy(quantities, (quantity) => -quantity));
}

async function expectConsecutiveNumbers({ owner }: BillingModel): Promise<void> {
  const sequenceNos = (await listInvoices(owner)).map(({ number }) =>
    Number(number?.split('-')[2]),
  );
  expect(sequenceNos.toSorted((first, second) => first - second)).toEqual(
    sequenceNos.map((_, index) => index + 1),
  );
}

it(
  'bills each delivered quantity once, under consecutive numbers, after any commands',
  { timeout: 180_000 },
  async () => {
    const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 60, size: 'max' });

    await fc.assert(
      fc.asyncProperty(commandsArbitrary, async (commands) => {
        const model = await createModel();
        for (const command of commands) await runCommand(model, command);
        await billRemainingDays(model);

        for (const account of model.accounts) {
          await expectQuantitiesBilledOnce(model, account);
          await expectModelBalance(model, account);
        }
        await expectModelStock(model);
        await expectConsecutiveNumbers(model);
      }),
      { seed: 20_261_130, numRuns: 12, unbiased: true },
    );
  },
);
