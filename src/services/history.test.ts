import { mergeHistory } from './history';

const localRow = { id: 'shared', source: 'phone' };
const serverRow = { id: 'shared', source: 'server' };

it("lists the rows that only the phone has before the server's", () => {
  const rows = mergeHistory([{ id: 'b' }, { id: 'c' }], [{ id: 'a' }, { id: 'b' }]);

  expect(rows).toEqual([{ id: 'c' }, { id: 'a' }, { id: 'b' }]);
});

it("keeps the phone's copy of a shared row by default", () => {
  expect(mergeHistory([localRow], [serverRow])).toEqual([localRow]);
});

it("keeps the server's copy with prefersServer", () => {
  expect(mergeHistory([localRow], [serverRow], { prefersServer: true })).toEqual([serverRow]);
});
