import { findRows } from '../../../../db/businessRows.ts';
import type { ReadContext } from '../../../../db/contexts.ts';
import { getVersionedTable } from '../../../../db/rowSource.ts';
import {
  createDeleteEffect,
  isEffect,
  type Change,
  type Effect,
} from '../../../../domain/changes.ts';
import { groupBy } from '../../../../domain/collections.ts';

/** `stored` is undefined for a row that the changes create. Deleting it undoes all of its effects. */
function invertEffect(effect: Effect, stored: Record<string, unknown> | undefined): Effect[] {
  const { table, id } = effect;
  if (!stored) return effect.kind === 'put' ? [createDeleteEffect(table, id)] : [];
  if (effect.kind === 'increment') return [{ ...effect, amount: -effect.amount }];
  if (effect.kind !== 'patch') return [{ kind: 'put', table, id, row: { ...stored, id } }];
  return [
    {
      ...effect,
      fields: Object.fromEntries(Object.keys(effect.fields).map((key) => [key, stored[key]])),
    },
  ];
}

/** Returns the effects that restore the rows of `changes`. Call it before they are saved. */
export async function invertChanges(
  context: ReadContext,
  changes: readonly Change[],
): Promise<Effect[]> {
  const inverses: Effect[][] = [];
  for (const [table, effects] of groupBy(changes.filter(isEffect), (effect) => effect.table)) {
    const rows = await findRows(
      context,
      getVersionedTable(table),
      effects.map(({ id }) => id),
    );
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    inverses.push(effects.flatMap((effect) => invertEffect(effect, rowsById.get(effect.id))));
  }
  return inverses.flat();
}
