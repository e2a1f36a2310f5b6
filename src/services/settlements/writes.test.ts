import { buildMember, buildProduct, MEMBER_ID, TODAY } from '../../../test/support/rowFactories';
import { startTestApp } from '../../../test/support/testApp';
import { getSettlementRows } from '../../db/queries/settlements';
import { buildMemberRound, buildSettlementDay } from './memberRounds';
import { closeRound, recordExpense, reverseExpense, reverseSettlement } from './writes';

const milk = buildProduct({ stockBalance: 65 });

/** The round has 2 damaged and 1 short. */
async function startWithClosedRound() {
  const app = await startTestApp({ rows: { products: [milk] } });
  const rows = await app.run(({ transaction }) => getSettlementRows(transaction, TODAY), null);
  const counts = {
    loadedQty: 40,
    deliveredQty: 35,
    seenDeliveredQty: 35,
    returnedQty: 2,
    damagedQty: 2,
  };
  const round = {
    ...buildMemberRound(
      buildSettlementDay(rows, [], TODAY),
      buildMember({ id: MEMBER_ID }),
      'morning',
    ),
    goods: [{ product: milk, ...counts }],
  };
  await app.run(closeRound, round);
  return { app, round };
}

it('lowers stock once for a round that is closed twice', async () => {
  const { app, round } = await startWithClosedRound();

  await app.run(closeRound, round);

  expect(await app.listRows('products')).toMatchObject([{ stockBalance: 62 }]);
});

it('restores stock when a closing is reversed', async () => {
  const { app, round } = await startWithClosedRound();

  await app.run(reverseSettlement, round);

  expect(await app.listRows('products')).toMatchObject([{ stockBalance: 65 }]);
});

it('reverses an expense that has not synced', async () => {
  const app = await startTestApp();
  await app.run(recordExpense, { category: 'rent', amountPaise: 500, date: TODAY });
  const [expense] = await app.listRows('expenses');

  await app.run(reverseExpense, expense);

  expect(await app.listRows('expenses')).toMatchObject([{ amountPaise: 500, isReversed: true }]);
});
