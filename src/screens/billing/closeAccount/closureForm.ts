import { DEPOSIT_ACTIONS } from '@domain/depositEntry';
import { CONTAINER_TYPES, type ContainerType } from '@domain/enums';
import { amountPaiseField, containerCountField } from '@domain/fields';
import { getHeldCount, type HeldCounts } from '@domain/returnableTxn';
import { z } from 'zod';

export const closureFormSchema = z.object({
  losses: z.record(
    z.enum(CONTAINER_TYPES),
    z.object({ count: containerCountField, chargePaise: amountPaiseField.nullable() }),
  ),
  depositAction: z.enum(DEPOSIT_ACTIONS),
  ignoresUnmarkedStops: z.boolean(),
});
export type ClosureValues = z.infer<typeof closureFormSchema>;

export interface ContainerSettlement {
  type: ContainerType;
  returned: number;
  lost: number;
  chargePaise: number;
}

const NO_LOSS = { count: 0, chargePaise: null };

export const DEFAULT_CLOSURE_VALUES: ClosureValues = {
  losses: { bottle: NO_LOSS, can: NO_LOSS, crate: NO_LOSS },
  depositAction: 'apply',
  ignoresUnmarkedStops: false,
};

/** Every held container is returned unless it is entered as lost. */
export function settleContainers(
  heldCounts: HeldCounts,
  losses: ClosureValues['losses'],
): ContainerSettlement[] {
  return CONTAINER_TYPES.flatMap((type) => {
    const heldCount = getHeldCount(heldCounts, type);
    if (heldCount <= 0) return [];
    const lost = Math.min(losses[type].count, heldCount);
    // An empty charge is null, and one that is still being typed can be NaN.
    const chargePaise = lost > 0 ? losses[type].chargePaise || 0 : 0;
    return { type, returned: heldCount - lost, lost, chargePaise };
  });
}
