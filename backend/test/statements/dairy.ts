import { createOwner } from '../support/accounts.ts';
import { getBalancePaise, reversePayment } from '../support/billing.ts';
import { createCustomer } from '../support/factories.ts';
import type { TestServer } from '../support/testServer.ts';
import { buildStatement, buildTransfer, type LayoutName, type Transfer } from './layouts.ts';
import { importStatement, previewStatement } from './requests.ts';

/** Nothing ties this payer to a customer. */
export const STRANGER = { name: 'KIRAN MANE', upiId: 'kiranmane77@oksbi', rupees: 700 };
export const LATER_TRANSFER = { date: '2026-10-28', rrn: '612345678999' };

export function buildFile(...transfers: Partial<Transfer>[]): Promise<Buffer> {
  return buildStatement('hdfc', transfers.map(buildTransfer));
}

/** Asha Patil, whose mobile is in the default transfer, owes ₹1,860. Ravi Joshi owes ₹2,295. */
export async function createDairy(server: TestServer) {
  const owner = await createOwner(server);
  const asha = await createCustomer(owner, { phone: '9000000001', openingBalancePaise: 186_000 });
  const ravi = await createCustomer(owner, { name: 'रवी जोशी', openingBalancePaise: 229_500 });
  const listPayments = async () => (await owner.get('/payments').expect(200)).body.items;
  return {
    owner,
    asha,
    ravi,
    listPayments,
    getAshaBalancePaise: () => getBalancePaise(owner, asha.id),
    reverseLatestPayment: async () => reversePayment(owner, (await listPayments())[0].id),
    async previewCredit(transfer: Partial<Transfer> = {}, layout: LayoutName = 'hdfc') {
      const file = await buildStatement(layout, [buildTransfer(transfer)]);
      return (await previewStatement(owner, file)).credits[0];
    },
    async importCredit(
      transfer: Partial<Transfer> = {},
      choice?: string,
      layout: LayoutName = 'hdfc',
    ) {
      const file = await buildStatement(layout, [buildTransfer(transfer)]);
      return importStatement(owner, file, { choices: choice && `0:${choice}` });
    },
  };
}
