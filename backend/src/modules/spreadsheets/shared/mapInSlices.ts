import { setImmediate } from 'node:timers/promises';

const ITEMS_PER_SLICE = 250;

/** Like `Array.map`, but other requests run between slices, so a large file does not stall them. */
export async function mapInSlices<Item, Result>(
  items: Iterable<Item>,
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item));
    if (results.length % ITEMS_PER_SLICE === 0) await setImmediate();
  }
  return results;
}
