import { deleteCustomer, saveCustomer } from '../../../src/services/customers';
import { markStop, undoStop } from '../../../src/services/deliveries';
import { recordPayment, undoPayment } from '../../../src/services/ledger';
import { deleteRoute, saveRoute } from '../../../src/services/routes';
import { joinBusiness } from '../../../src/services/session/signIn';
import {
  closeRound,
  recordExpense,
  reverseExpense,
  reverseSettlement,
} from '../../../src/services/settlements/writes';
import {
  recordPurchase,
  recordSupplierEntry,
  reversePurchase,
  reverseSupplierEntry,
} from '../../../src/services/suppliers';
import type { Phone } from '../phone';
import { getLine, getMatchingRow, type Scenario } from './actions';
import { signInNewPhone } from './otherAccounts';
import { getMemberRound } from './supplies';

// Each write in this file is reversed or overruled, so it leaves rows and changes no total.

const REMOVED_NUMBER = '9000000006';

async function reverseSupplies(owner: Phone, date: string): Promise<void> {
  const entry = { supplierId: (await getMatchingRow(owner, 'suppliers')).id, date };
  const isOfDate = (row: { date: string }): boolean => row.date === date;
  const lines = [{ productId: await owner.getId('products', 'Curd'), qty: 6 }];
  await owner.run(recordPurchase, { ...entry, type: 'receipt', lines });
  await owner.run(reversePurchase, await getMatchingRow(owner, 'purchases', isOfDate));
  await owner.run(recordSupplierEntry, { ...entry, type: 'payment', amountPaise: 16_800 });
  await owner.run(reverseSupplierEntry, await getMatchingRow(owner, 'supplierEntries', isOfDate));
}

async function reverseCashEntries(owner: Phone, date: string): Promise<void> {
  await owner.run(recordExpense, { category: 'rent', amountPaise: 90_000, date });
  await owner.run(
    reverseExpense,
    await getMatchingRow(owner, 'expenses', (row) => row.category === 'rent'),
  );

  const { memberId } = owner.workspace;
  const round = await getMemberRound(owner, { memberId, date, shift: 'morning' }, []);
  await owner.run(closeRound, round);
  await owner.run(reverseSettlement, round);

  const customerId = await owner.getId('customers', 'Asha');
  const original = await getMatchingRow(
    owner,
    'payments',
    (row) => row.customerId === customerId && row.date === date,
  );
  const { id, amountPaise, mode } = original;
  const paymentId = await owner.run(recordPayment, {
    customerId,
    amountPaise,
    mode,
    date,
    distinctFromIds: [id],
  });
  await owner.run(undoPayment, { paymentId, customerId, reason: 'Entered twice' });
}

/** The owner's last tap wins over the staff's skip, which stays in Needs review. */
async function overruleSkip({ owner, staff }: Scenario, date: string): Promise<void> {
  const lines = [await getLine(staff, 'Gita', date)];
  await staff.run(markStop, { lines, status: 'skipped', skipReason: 'closed' });
  await staff.sync();
  await owner.run(undoStop, { lines });
  await owner.run(markStop, { lines, status: 'delivered' });
}

async function removeNewMember(scenario: Scenario): Promise<void> {
  const { api } = scenario.owner.runtime;
  const { id } = await api.post('/members', { body: { phone: REMOVED_NUMBER, role: 'staff' } });
  await joinBusiness((await signInNewPhone(scenario, REMOVED_NUMBER)).runtime, id);
  await api.delete('/members/{id}', { path: { id } });
}

export async function recordReversals(scenario: Scenario, date: string): Promise<void> {
  const { owner } = scenario;
  await reverseSupplies(owner, date);
  await reverseCashEntries(owner, date);
  await overruleSkip(scenario, date);
  await removeNewMember(scenario);
  await owner.run(deleteCustomer, await owner.run(saveCustomer, { name: 'Deleted' }));
  await owner.run(deleteRoute, await owner.run(saveRoute, { name: 'Deleted' }));
}
