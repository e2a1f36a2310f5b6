import { buildRoundItems, findOpenStop } from './roundItems';

const isPending = (stop) => stop.status === 'pending';

function listLabels(buildings, { status = 'pending', collapsedKeys = [] } = {}) {
  const stops = buildings.map((building, index) => ({
    status,
    customer: { id: `${index}`, building },
  }));
  return buildRoundItems(stops, collapsedKeys, isPending).map((item) => item.name ?? item.key);
}

it.each([
  ['houses', [null, null], ['0', '1']],
  ['a single flat', ['Om A', 'Om B'], ['0', '1']],
  ['two spellings of a wing', ['Om A', 'om-a'], ['Om A', '0', '1']],
  [
    'a wing that is visited twice',
    ['Om A', 'Om A', null, 'Om A', 'Om A'],
    ['Om A', '0', '1', '2', 'Om A', '3', '4'],
  ],
])('lists %s', (_name, buildings, expected) => {
  expect(listLabels(buildings)).toEqual(expected);
});

it.each([
  ['delivered', ['Om A']],
  ['pending', ['Om A', '0', '1']],
])('lists a collapsed building of %s stops as %j', (status, expected) => {
  expect(listLabels(['Om A', 'Om A'], { status, collapsedKeys: ['building:0'] })).toEqual(expected);
});

it.each([
  [undefined, '1'],
  ['3', '3'],
  ['2', '3'],
  ['4', '3'],
])('with the cursor on stop %s, opens stop %s', (cursorId, expectedId) => {
  const stops = ['delivered', 'pending', 'skipped', 'pending', 'delivered'].map(
    (status, index) => ({ status, customer: { id: `${index}` } }),
  );

  expect(findOpenStop(stops, cursorId, isPending).customer.id).toBe(expectedId);
});
