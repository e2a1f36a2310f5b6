import type { ContainerType } from './enums.ts';
import type { Customer, ReturnableTxn } from './rows.ts';

/** The customer field that stores the held count of each container type. */
export const HELD_COUNT_FIELDS = {
  bottle: 'bottleCount',
  can: 'canCount',
  crate: 'crateCount',
} as const satisfies Record<ContainerType, keyof Customer>;

export type HeldCounts = Pick<Customer, (typeof HELD_COUNT_FIELDS)[ContainerType]>;
type ContainerCounts = Pick<ReturnableTxn, 'issued' | 'returned' | 'lost'>;

export function getHeldCount(customer: HeldCounts, type: ContainerType): number {
  return customer[HELD_COUNT_FIELDS[type]];
}

export function countIssuedContainers(deliveredQty: number): number {
  return Math.ceil(deliveredQty);
}

export function getHeldCountChange({ issued, returned, lost }: ContainerCounts): number {
  return issued - returned - lost;
}

/** A corrected mark can leave `heldCount` negative; issuing is still allowed then. */
export function exceedsHeldCount(counts: ContainerCounts, heldCount: number): boolean {
  return counts.returned + counts.lost > 0 && heldCount + getHeldCountChange(counts) < 0;
}
