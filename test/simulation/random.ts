import { createHash } from 'node:crypto';

import { v4 as createUuidV4 } from 'uuid';

export interface Random {
  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number;
  getBoolean(probability?: number): boolean;
  /** Throws `NoCandidateError` when `items` is empty. */
  pickItem<Item>(items: readonly Item[]): Item;
  pickWeighted<Item>(weightedItems: readonly (readonly [Item, number])[]): Item;
  pickSubset<Item>(items: readonly Item[]): Item[];
  createUuid(): string;
}

/** The step needs a row that does not exist yet, and is skipped. */
export class NoCandidateError extends Error {}

export function createRandom(seed: number): Random {
  let drawCount = 0;

  function drawBytes(): Buffer {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest();
  }

  const drawFraction = (): number => drawBytes().readUInt32BE() / 2 ** 32;
  const random: Random = {
    getInteger: (min, max) => min + Math.floor(drawFraction() * (max - min + 1)),
    getBoolean: (probability = 0.5) => drawFraction() < probability,
    pickItem<Item>(items: readonly Item[]) {
      if (items.length === 0) throw new NoCandidateError('items is empty');
      return items[random.getInteger(0, items.length - 1)] as Item;
    },
    pickWeighted: (weightedItems) =>
      random.pickItem(
        weightedItems.flatMap(([item, weight]) => Array.from({ length: weight }, () => item)),
      ),
    pickSubset: (items) => items.filter(() => random.getBoolean()),
    createUuid: () => createUuidV4({ random: drawBytes() }),
  };
  return random;
}
