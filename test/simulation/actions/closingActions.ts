import { getCarriedRouteId } from '@domain/carriedGoods';
import { EXPENSE_CATEGORIES } from '@domain/expense';
import { createRowLookup } from '@domain/writes';

import { listMembers } from '../../../src/db/queries/masterData';
import { getSettlementRows } from '../../../src/db/queries/settlements';
import { selectRows } from '../../../src/db/rows';
import { listMemberRounds, type MemberRound } from '../../../src/services/settlements/memberRounds';
import * as services from '../../../src/services/settlements/writes';
import { listDeliveryLines } from '../../support/deliveryLines';
import { saveClosing } from '../model/closings';
import {
  pickAmountPaise,
  pickDate,
  reserveNextUuid,
  type ActionContext,
  type UserAction,
} from './picks';

async function listRounds(
  { transaction, today }: ActionContext,
  date: string,
): Promise<MemberRound[]> {
  const getCustomer = createRowLookup('customers', await selectRows(transaction, 'customers'));
  const lines = (await listDeliveryLines(transaction, date)).map((line) => ({
    ...line,
    routeId: getCarriedRouteId(getCustomer(line.customerId), date),
  }));
  return listMemberRounds({ ...(await getSettlementRows(transaction, today)), date, lines });
}

function recordClosingIntent(
  context: ActionContext,
  round: MemberRound,
  isReversed: boolean,
): Promise<void> {
  const counts = round.goods.map((goods) => ({ ...goods, productId: goods.product.id }));
  return context.recordIntent((model) =>
    saveClosing(model, { ...round, counts, isReversed, time: context.time }),
  );
}

/** Half of the closings are "All correct". */
async function closeRound(context: ActionContext): Promise<void> {
  const { random } = context;
  const round = random.pickItem(await listRounds(context, pickDate(context, -1, 0)));
  if (random.getBoolean()) {
    round.handedOverPaise = pickAmountPaise(context);
    for (const goods of round.goods) {
      goods.loadedQty += random.getInteger(0, 4);
      goods.returnedQty += random.getInteger(0, 1);
      goods.damagedQty = random.getInteger(0, 1);
    }
  }
  await services.closeRound(context, round);
  await recordClosingIntent(context, round, false);
}

async function reverseClosing(context: ActionContext): Promise<void> {
  const rounds = await listRounds(context, pickDate(context, -1, 0));
  const round = context.random.pickItem(rounds.filter(({ settlement }) => settlement));
  await services.reverseSettlement(context, round);
  await recordClosingIntent(context, round, true);
}

async function addExpense(context: ActionContext): Promise<void> {
  const { random, transaction } = context;
  const id = context.createUuid();
  const category = random.pickItem(EXPENSE_CATEGORIES);
  const memberId = random.getBoolean(0.75)
    ? random.pickItem(await listMembers(transaction)).id
    : null;
  const expense = { date: pickDate(context, -2, 0), amountPaise: pickAmountPaise(context) };
  await services.recordExpense(reserveNextUuid(context, id), { ...expense, category, memberId });
  const payerId = category === 'salary' ? null : memberId;
  await context.recordIntent((model) => model.expenses.set(id, { ...expense, payerId }));
}

async function reverseExpense(context: ActionContext): Promise<void> {
  const expense = context.random.pickItem(
    await selectRows(context.transaction, 'expenses', 'WHERE NOT isReversed'),
  );
  await services.reverseExpense(context, expense);
  await context.recordIntent((model) => model.reversedIds.add(expense.id));
}

export const CLOSING_ACTIONS: UserAction[] = [
  { run: closeRound, permission: 'manage_accounts', weight: 10 },
  { run: reverseClosing, permission: 'manage_accounts', weight: 2 },
  { run: addExpense, permission: 'manage_accounts', weight: 3 },
  { run: reverseExpense, permission: 'manage_accounts', weight: 1 },
];
