import { suggestInvoicePrefix } from './suggestInvoicePrefix';

it.each([
  ['Gokul Dairy', 'GD'],
  ['shri sai water & ice supply', 'SSW'],
  ['गोकुळ डेअरी', 'BILL'],
  ['', 'BILL'],
])('suggests for "%s" the prefix %s', (businessName, expected) => {
  expect(suggestInvoicePrefix(businessName)).toBe(expected);
});
