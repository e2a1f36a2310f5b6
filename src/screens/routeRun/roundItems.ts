import { toMatchKey } from '@domain/matchKey';
import { weakMapMemoize } from '@reduxjs/toolkit';

import type { RoundStop } from '../../services/roundStops';

export interface BuildingItem {
  type: 'building';
  key: string;
  name: string;
  stops: RoundStop[];
  isCollapsed: boolean;
  /** Every stop is marked, but not every mark is committed. */
  isSaving: boolean;
}

interface StopItem {
  type: 'stop';
  key: string;
  stop: RoundStop;
  hasHeader: boolean;
  isOpen: boolean;
  isSaving: boolean;
}

export type RoundItem = BuildingItem | StopItem;

type StopGroup = [RoundStop, ...RoundStop[]];
type StopPredicate = (stop: RoundStop) => boolean;

function isSameBuilding(first: string | null, second: string | null): boolean {
  if (!first || !second) return false;
  return first === second || toMatchKey(first) === toMatchKey(second);
}

function groupConsecutiveStops(stops: readonly RoundStop[]): StopGroup[] {
  const groups: StopGroup[] = [];
  for (const stop of stops) {
    const lastGroup = groups.at(-1);
    if (lastGroup && isSameBuilding(lastGroup[0].customer.building, stop.customer.building))
      lastGroup.push(stop);
    else groups.push([stop]);
  }
  return groups;
}

/** FlashList skips a row whose item keeps its identity. */
const getStopItem = weakMapMemoize(
  (stop: RoundStop, hasHeader: boolean, isOpen: boolean, isSaving: boolean): StopItem => ({
    type: 'stop',
    key: stop.customer.id,
    stop,
    hasHeader,
    isOpen,
    isSaving,
  }),
);

/**
 * Puts a header above two or more consecutive stops in one building. A building in `collapsedKeys`
 * omits its stops, unless one of them is pending.
 */
export function buildRoundItems(
  stops: readonly RoundStop[],
  collapsedKeys: readonly string[],
  isPending: StopPredicate,
  openStop?: RoundStop,
): RoundItem[] {
  const isSaving: StopPredicate = (stop) => stop.status === 'pending' && !isPending(stop);
  return groupConsecutiveStops(stops).flatMap((group): RoundItem[] => {
    const { id, building: name } = group[0].customer;
    const hasHeader = name !== null && group.length > 1;
    const stopItems = group.map((stop) =>
      getStopItem(stop, hasHeader, stop === openStop, isSaving(stop)),
    );
    if (!hasHeader) return stopItems;
    const key = `building:${id}`;
    const isMarked = !group.some(isPending);
    const isCollapsed = collapsedKeys.includes(key) && isMarked;
    const header: BuildingItem = {
      type: 'building',
      key,
      name,
      stops: group,
      isCollapsed,
      isSaving: isMarked && group.some(isSaving),
    };
    return isCollapsed ? [header] : [header, ...stopItems];
  });
}

/** Returns the first pending stop from `customerId` onward, or else the nearest one before it. */
export function findOpenStop(
  stops: readonly RoundStop[],
  customerId: string | undefined,
  isPending: StopPredicate,
): RoundStop | undefined {
  const startIndex = stops.findIndex(({ customer }) => customer.id === customerId);
  return stops.slice(Math.max(0, startIndex)).find(isPending) ?? stops.filter(isPending).at(-1);
}
