import type { Delivery } from '../../src/domain/delivery.ts';
import { applyLineChange, type LineChange, type MarkOrigin } from '../../src/domain/marks.ts';

export interface MarkAction {
  change: LineChange;
  origin: MarkOrigin;
}

/** Applies the actions in order, at a price of ₹60. */
export function applyActions(
  line: Delivery,
  actions: readonly MarkAction[],
  isStopped = false,
): Delivery {
  const rules = { getPricePaise: () => 6000, isStopped };
  return actions.reduce(
    (result, { change, origin }) => applyLineChange(result, change, origin, rules),
    line,
  );
}
