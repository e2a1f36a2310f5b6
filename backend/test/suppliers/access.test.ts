import { describe, expect, it } from 'vitest';
import { ACCOUNT_EXPORT_KINDS } from '../../src/domain/dataAccess.ts';
import { PERMISSIONS, revokePermission } from '../../src/domain/permissions.ts';
import { createMember } from '../support/accounts.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { createReplica, pullPage } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import {
  buildPayment,
  buildPurchase,
  createDairy,
  deliverDaily,
  FIRST_DATE,
  recordExpense,
} from './dairy.ts';

const server = setUpTestServer();

const OTHER_FLAGS = revokePermission(PERMISSIONS, 'manage_accounts');
const SECRET_PAISE = 5237;
const SECRET_PATTERN = /":5237\b/;

/** The secret is a cost, a payment and a salary in the books, and the first two in Needs review. */
async function createSecrets() {
  const dairy = await createDairy(server, { product: { costPaise: SECRET_PAISE } });
  const { owner, productId } = dairy;
  await deliverDaily(dairy);
  await applyItem(owner, 'purchase', buildPurchase(dairy, 1));
  await applyItem(owner, 'supplierEntry', buildPayment(dairy, SECRET_PAISE));
  await recordExpense(dairy, 'salary', SECRET_PAISE);
  const accountant = await createMember(owner, { perms: PERMISSIONS });
  await owner.patch(`/members/${accountant.memberId}`, { perms: OTHER_FLAGS }).expect(200);
  await pushItem(accountant, 'supplierEntry', buildPayment(dairy, SECRET_PAISE));
  await pushItem(accountant, 'product', { id: productId, costPaise: SECRET_PAISE });
  return { ...dairy, manager: await createMember(owner, { role: 'manager', perms: OTHER_FLAGS }) };
}

describe('a member with every flag but manage_accounts', () => {
  it.each(['/sync', '/reports/month?month=2026-11', '/reviews'])(
    'gets none of the amounts that %s gives the owner',
    async (path) => {
      const { owner, manager } = await createSecrets();

      expect((await owner.get(path).expect(200)).text).toMatch(SECRET_PATTERN);
      expect((await manager.get(path).expect(200)).text).not.toMatch(SECRET_PATTERN);
    },
  );

  it('is refused balances, statements, the trend, the restore report and the exports', async () => {
    const { manager, supplierId } = await createSecrets();
    const paths = [
      '/suppliers/balances',
      `/suppliers/${supplierId}/statement?month=2026-11`,
      '/reports/profit-trend?month=2026-11',
      '/restore',
      ...ACCOUNT_EXPORT_KINDS.map((kind) => `/exports/${kind}`),
    ];

    for (const path of paths) expect((await manager.get(path)).status, path).toBe(403);
  });
});

it('gives every account export to a member with the flag', async () => {
  const { owner } = await createSecrets();
  const accountant = await createMember(owner, { perms: ['manage_accounts'] });

  for (const kind of ACCOUNT_EXPORT_KINDS)
    expect((await accountant.get(`/exports/${kind}`)).status, kind).toBe(200);
});

it('takes the costs off a phone when the flag is revoked', async () => {
  const { owner } = await createDairy(server, { product: { costPaise: SECRET_PAISE } });
  const accountant = await createMember(owner, { perms: PERMISSIONS });
  const replica = createReplica(accountant);
  expect(JSON.stringify([...(await replica.pullAllPages())])).toMatch(SECRET_PATTERN);

  await owner.patch(`/members/${accountant.memberId}`, { perms: OTHER_FLAGS }).expect(200);

  expect(JSON.stringify([...(await replica.pullAllPages())])).not.toMatch(SECRET_PATTERN);
});

it('lets a member with only manage_stock order and receive, without any amount', async () => {
  const dairy = await createDairy(server);
  const storekeeper = await createMember(dairy.owner, { perms: ['manage_stock'] });
  const purchase = buildPurchase(dairy, 120);

  await applyItem(storekeeper, 'supplierOrder', {
    supplierId: dairy.supplierId,
    date: FIRST_DATE,
    lines: purchase.lines,
  });
  await applyItem(storekeeper, 'purchase', purchase);

  const { changes } = await pullPage(storekeeper);
  const { body: history } = await storekeeper.get('/stock-movements').expect(200);
  expect(history.items).toMatchObject([{ type: 'inward', qty: 120 }]);
  expect(changes).toMatchObject({
    supplierOrders: [{ date: FIRST_DATE }],
    purchases: [{ id: purchase.id }],
  });
  expect(JSON.stringify([changes, history])).not.toMatch(/Paise":(?!null)/);
});
