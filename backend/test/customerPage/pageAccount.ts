import type { CustomerRequest, RequestDecision } from '../../src/domain/customerRequest.ts';
import { createAccount } from '../support/billing.ts';
import { createProduct } from '../support/factories.ts';
import { pushItem } from '../support/outbox.ts';
import { pullRows } from '../support/sync.ts';
import type { TestServer } from '../support/testServer.ts';
import { createPageClient } from './pageClient.ts';

export const TODAY = '2026-11-01';
export const TOMORROW = '2026-11-02';
export const AUTOMATIC = { requestMode: 'automatic' };

/** The customer takes 1 L of milk a day from 1 November, which is today. */
export async function createPageAccount(server: TestServer, business = {}) {
  const account = await createAccount(server, { business });
  const { owner, customer, product } = account;
  const paneer = await createProduct(owner, { name: 'Paneer', unit: 'piece', quantityStep: 1 });
  const page = await createPageClient(owner, customer.id);
  const item = `${product.id}:morning`;
  const forms = {
    none: { form: 'none' },
    away: { form: 'away', toDate: '2026-11-03' },
    three: { form: 'quantity', item, quantity: '3' },
    zero: { form: 'quantity', item, quantity: '0' },
    milk: { form: 'order', item: product.id, quantity: '1' },
    paneer: { form: 'order', item: paneer.id, quantity: '2' },
  };
  const listRequests = () => pullRows(owner, 'customerRequests');
  const submitForm = (name: keyof typeof forms, values = {}) =>
    page.submitForm({ date: TOMORROW, ...forms[name], ...values });
  return {
    ...account,
    page,
    listRequests,
    submitForm,
    /** Returns the new row. */
    async sendRequest(name: keyof typeof forms, values = {}) {
      const previousIds = (await listRequests()).map(({ id }) => id);
      await submitForm(name, values).expect(303);
      return (await listRequests()).find(({ id }) => !previousIds.includes(id));
    },
    decideRequest: (
      request: CustomerRequest,
      status: RequestDecision['status'] = 'accepted',
      member = owner,
    ) => pushItem(member, 'requestDecision', { ...request, status }),
    withdrawRequest: ({ id }: CustomerRequest) =>
      page.submitForm({ form: 'withdraw', requestId: id }),
    readTomorrow: async () =>
      /Tomorrow (.*?)( Changed)?( Waiting)? Tue/.exec(await page.readSection('week'))?.[1],
  };
}
