import { buildSearchIndex, getCustomerSearchTexts } from '@domain/search/searchIndex';
import { searchItems } from '@domain/search/searchItems';

import { buildCustomer } from '../../../test/support/rowFactories';
import { listPayerResults, removeNameTitle } from './paymentSearch';

const customers = [
  buildCustomer({
    name: 'Amit Shah',
    phone: '9822011111',
    balancePaise: 438_000,
    unbilledPaise: 36_000,
  }),
  buildCustomer({ name: 'Meena Joshi', flat: '402', balancePaise: 13_950 }),
  buildCustomer({ name: 'Vijay More', balancePaise: 40_200 }),
  buildCustomer({ name: 'Lata Kale', balancePaise: -438_000 }),
];

it.each([
  ['4380', ['Amit Shah 438000']],
  ['₹4,380', ['Amit Shah 438000']],
  ['४३८०', ['Amit Shah 438000']],
  ['4740', ['Amit Shah 474000']],
  ['4400', ['Amit Shah 440000']],
  ['4401', []],
  ['139', ['Meena Joshi 13900']],
  ['139.50', ['Meena Joshi 13950']],
  ['402', ['Vijay More 40200', 'Meena Joshi 13950']],
  ['98220 11111', ['Amit Shah 438000']],
  ['AMIT RAMESH SHAH', ['Amit Shah 438000']],
  ['MR AMIT RAMESH SHAH', ['Amit Shah 438000']],
  ['Lata', ['Lata Kale undefined']],
])('finds the payers and their amounts for %j', (searchText, expected) => {
  const textMatches = searchItems(
    buildSearchIndex(customers, getCustomerSearchTexts),
    removeNameTitle(searchText),
  );

  const results = listPayerResults(customers, textMatches, searchText);

  expect(results.map(({ customer, amountPaise }) => `${customer.name} ${amountPaise}`)).toEqual(
    expected,
  );
});
