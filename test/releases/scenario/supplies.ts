import type { SettlementKey } from '@domain/settlement';
import { getCarriedRouteId } from '@domain/carriedGoods';
import { createRowLookup } from '@domain/writes';

import { getSettlementRows } from '../../../src/db/queries/settlements';
import { buildMemberRound, type MemberRound } from '../../../src/services/settlements/memberRounds';
import { closeRound, recordExpense } from '../../../src/services/settlements/writes';
import {
  recordPurchase,
  recordSupplierEntry,
  saveSupplier,
  saveSupplierOrder,
  saveSupplyTerms,
} from '../../../src/services/suppliers';
import type { Phone } from '../phone';
import { collectCash, START_DATE, type Scenario } from './actions';

interface Supply {
  supplierName: string;
  productId: string;
  date: string;
  packsPerCrate: number;
  costPaise: number;
  paidPaise: number;
}

/** Orders and receives one crate from a new supplier, and returns the supplier's id. */
export async function buyCrate(phone: Phone, supply: Supply): Promise<string> {
  const { supplierName, productId, date, packsPerCrate, costPaise, paidPaise } = supply;
  const supplierId = await phone.run(saveSupplier, { name: supplierName, phone: '9000000021' });
  const terms = { supplierId, packsPerCrate, costPaise, effectiveFrom: date };
  await phone.run(saveSupplyTerms, { ...terms, id: productId });
  const order = { supplierId, date, lines: [{ productId, qty: packsPerCrate }] };
  await phone.run(saveSupplierOrder, order);
  await phone.run(recordPurchase, { ...order, type: 'receipt', orderDate: date });
  await phone.run(recordSupplierEntry, {
    supplierId,
    date,
    type: 'payment',
    amountPaise: paidPaise,
  });
  return supplierId;
}

export async function buyCurd(owner: Phone): Promise<void> {
  const productId = await owner.getId('products', 'Curd');
  const supplierId = await buyCrate(owner, {
    supplierName: 'Katraj',
    productId,
    date: START_DATE,
    packsPerCrate: 24,
    costPaise: 2800,
    paidPaise: 40_000,
  });
  const entry = { supplierId, date: START_DATE };
  await owner.run(recordSupplierEntry, {
    ...entry,
    type: 'opening_due',
    amountPaise: 50_000,
    note: 'October',
  });
  await owner.run(recordPurchase, { ...entry, type: 'return', lines: [{ productId, qty: 2 }] });
}

export async function getMemberRound(
  phone: Phone,
  { memberId, date, shift }: SettlementKey,
  routeIds: string[],
): Promise<MemberRound> {
  const rows = await phone.run(
    ({ transaction, today }) => getSettlementRows(transaction, today),
    null,
  );
  const getCustomer = createRowLookup('customers', await phone.listRows('customers'));
  const lines = (await phone.listLines(date)).map((line) => ({
    ...line,
    routeId: getCarriedRouteId(getCustomer(line.customerId), date),
  }));
  const member = createRowLookup('members', rows.members)(memberId);
  return buildMemberRound({ ...rows, date, lines }, member, shift, routeIds);
}

/** Of 3 packs of curd, 1 is delivered and 1 damaged. Of ₹100, ₹20 is spent and ₹70 handed over. */
export async function closeStaffRound({ owner, staff }: Scenario, date: string): Promise<void> {
  const { memberId } = staff.workspace;
  await collectCash(staff, 'Asha', 10_000, date);
  await staff.sync();
  await owner.sync();
  await owner.run(recordExpense, {
    category: 'fuel',
    amountPaise: 2000,
    date,
    memberId,
    note: 'Scooter',
  });
  const routeIds = [await owner.getId('routes', 'Yerwada')];
  const round = await getMemberRound(owner, { memberId, date, shift: 'morning' }, routeIds);
  const goods = round.goods.map((row) =>
    row.product.name === 'Curd' ? { ...row, loadedQty: 3, damagedQty: 1 } : row,
  );
  await owner.run(closeRound, { ...round, goods, handedOverPaise: 7000 });
}
