import { formatAddress } from './displayText';

const EMPTY_ADDRESS = { flat: null, building: null, addressLine: '', landmark: null };

it.each([
  [{}, ''],
  [{ flat: '402', building: 'Shanti Heights B' }, '402, Shanti Heights B'],
  [{ flat: '402', addressLine: 'MG Road', landmark: 'Temple' }, '402, MG Road · Temple'],
])('formats the address %j as "%s"', (fields, expected) => {
  expect(formatAddress({ ...EMPTY_ADDRESS, ...fields })).toBe(expected);
});
