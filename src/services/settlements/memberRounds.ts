import {
  getCarriedRouteId,
  groupByCarrierId,
  needsMark,
  sumDeliveredQty,
  type CarriedLine,
} from '@domain/carriedGoods';
import { groupBy } from '@domain/collections';
import type { Delivery } from '@domain/delivery';
import { SHIFTS, type Shift } from '@domain/enums';
import { getPlannedQuantity } from '@domain/marks';
import type { Member } from '@domain/member';
import type { Product } from '@domain/product';
import { sumQuantities } from '@domain/quantities';
import type { Settlement, SettlementKey, SettlementLine } from '@domain/settlement';

import type { SettlementRows } from '../../db/queries/settlements';
import type { Stop } from '../stops';
import { calculateRoundCash, type RoundCash } from './roundCash';

type DayLine = CarriedLine & Pick<Delivery, 'customerId' | 'markSource'>;

export interface SettlementDay extends SettlementRows {
  date: string;
  lines: DayLine[];
}

export type GoodsCount = Pick<SettlementLine, 'loadedQty' | 'returnedQty' | 'damagedQty'>;

export interface RoundGoods extends GoodsCount {
  product: Product;
  deliveredQty: number;
  /** The delivered quantity when the round was closed. */
  seenDeliveredQty: number;
}

/** Until the round is closed, its counts are those at which everything would tally. */
export interface MemberRound
  extends SettlementKey, Pick<Settlement, 'routeIds' | 'handedOverPaise'> {
  member: Member;
  settlement: Settlement | null;
  goods: RoundGoods[];
  unmarkedStopCount: number;
  cash: RoundCash;
  carriedPaise: number;
  /** The carried cash at the date's latest closing. */
  seenCarriedPaise: number;
}

/** Sorts an unsaved settlement after the stored ones. */
const LATEST_TIMESTAMP = '9999-12-31T00:00:00.000Z';

export function buildSettlementDay(
  rows: SettlementRows,
  stops: readonly Stop[],
  date: string,
): SettlementDay {
  const lines = stops.flatMap(({ customer, lines: stopLines }) => {
    const routeId = getCarriedRouteId(customer, date);
    return stopLines.map((line) => ({ ...line, routeId }));
  });
  return { ...rows, date, lines };
}

/** Whoever tapped most of the route, or else its most active staff member, its assignee or the owner. */
function suggestCarrierId(
  { members, routes }: SettlementDay,
  routeId: string | null,
  lines: readonly DayLine[],
): string | undefined {
  const marksByMemberId = groupBy(lines, (line) => line.markedBy);
  const markers = members
    .map((member) => ({ member, marks: marksByMemberId.get(member.id) ?? [] }))
    .sort((first, second) => second.marks.length - first.marks.length);
  const marker =
    markers.find(
      ({ marks }) => marks.filter((line) => line.markSource === 'manual').length > lines.length / 2,
    ) ?? markers.find(({ member, marks }) => member.role === 'staff' && marks.length > 0);
  return (
    marker?.member.id ??
    routes.find(({ id }) => id === routeId)?.assigneeMemberId ??
    members.find(({ role }) => role === 'owner')?.id
  );
}

function listGoods(
  day: SettlementDay,
  lines: readonly DayLine[],
  settlement: Settlement | null,
): RoundGoods[] {
  const linesByProductId = groupBy(lines, (line) => line.productId);
  return day.products.flatMap((product) => {
    const productLines: DayLine[] = linesByProductId.get(product.id) ?? [];
    const deliveredQty = sumDeliveredQty(productLines, day.routes);
    const counted = settlement?.lines.find((line) => line.productId === product.id);
    if (counted) return { ...counted, product, deliveredQty };
    const uncounted = {
      product,
      deliveredQty,
      loadedQty: 0,
      returnedQty: 0,
      damagedQty: 0,
      seenDeliveredQty: 0,
    };
    if (settlement) return deliveredQty > 0 ? uncounted : [];
    if (productLines.length === 0) return [];
    const skippedLines = productLines.filter((line) => line.status === 'skipped');
    return {
      ...uncounted,
      loadedQty: sumQuantities(productLines.map(getPlannedQuantity)),
      returnedQty: sumQuantities(skippedLines.map(getPlannedQuantity)),
      seenDeliveredQty: deliveredQty,
    };
  });
}

/** Without `chosenRouteIds`, uses the settlement's routes, or suggests some that nobody has closed. */
export function buildMemberRound(
  day: SettlementDay,
  member: Member,
  shift: Shift,
  chosenRouteIds?: Settlement['routeIds'],
): MemberRound {
  const key = { memberId: member.id, date: day.date, shift };
  const settlements = day.settlements.filter((row) => row.date === day.date);
  const ownSettlements = settlements.filter((row) => row.memberId === member.id);
  const otherCarriers = settlements.filter(
    (row) => row.memberId !== member.id && row.shift === shift,
  );
  const settlement = ownSettlements.find((row) => row.shift === shift) ?? null;
  const shiftLines = day.lines.filter((line) => line.shift === shift);

  const routeIds =
    chosenRouteIds ??
    settlement?.routeIds ??
    [...groupBy(shiftLines, (line) => line.routeId)]
      .filter(([routeId]) => !otherCarriers.some((row) => row.routeIds.includes(routeId)))
      .filter(([routeId, lines]) => suggestCarrierId(day, routeId, lines) === member.id)
      .map(([routeId]) => routeId);
  const carrier = { ...key, routeIds, createdAt: settlement?.createdAt ?? LATEST_TIMESTAMP };
  const lines =
    groupByCarrierId(shiftLines, [...otherCarriers, carrier], day.members).get(member.id) ?? [];
  const unmarkedLines = lines.filter((line) => needsMark(line, day.routes));

  const cash = calculateRoundCash(day, key);
  const handedOverPaise = settlement?.handedOverPaise ?? cash.unsettledPaise;
  const carriedPaise = cash.duePaise - handedOverPaise;
  return {
    ...key,
    member,
    settlement,
    routeIds,
    goods: listGoods(day, lines, settlement),
    unmarkedStopCount: new Set(unmarkedLines.map((line) => line.customerId)).size,
    cash,
    handedOverPaise,
    carriedPaise,
    seenCarriedPaise: (settlement && ownSettlements.at(-1)?.seenCarriedPaise) ?? carriedPaise,
  };
}

/** A member who has only cash to settle is listed once. The owner's cash needs no handing over. */
export function listMemberRounds(day: SettlementDay): MemberRound[] {
  return day.members.flatMap((member) => {
    const rounds = SHIFTS.map((shift) => buildMemberRound(day, member, shift));
    const activeRounds = rounds.filter(({ settlement, goods }) => settlement || goods.length > 0);
    if (activeRounds.length > 0 || member.role === 'owner') return activeRounds;
    return rounds.filter(({ cash }) => cash.duePaise !== 0).slice(0, 1);
  });
}
