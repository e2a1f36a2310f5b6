import { expect, it } from 'vitest';

import { createOwner } from '../support/accounts.ts';
import { billMonth } from '../support/billing.ts';
import { createProduct } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createOrderCustomer } from './factories.ts';

const server = setUpTestServer();

it.each(['/invoices', '/dues'])(
  'GET %s searches by sound, typo, flat and substring',
  async (path) => {
    const owner = await createOwner(server);
    const product = await createProduct(owner);
    await createOrderCustomer(owner, product.id, {
      name: 'रमेश शर्मा',
      building: 'Gokul B',
      flat: '502',
    });
    await createOrderCustomer(owner, product.id, {
      name: 'Rakesh Verma',
      building: 'Gokul A',
      flat: '502',
    });
    await billMonth(owner);

    for (const search of ['ramesh', 'sharna', 'बी ५०२', 'मेश']) {
      const { body } = await owner.get(path, { search }).expect(200);
      expect(body.items, search).toMatchObject([{ customerName: 'रमेश शर्मा' }]);
    }
  },
);
