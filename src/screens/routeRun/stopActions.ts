import { isDateLocked } from '@domain/customer';
import { CONTAINER_TYPES, type SkipReason } from '@domain/enums';
import { hasPermission, type MemberAccess } from '@domain/permissions';
import { getHeldCount } from '@domain/returnableTxn';

import type { RoundStop } from '../../services/roundStops';
import type { StopLine } from '../../services/stops';
import { findLatestBulkMark, hasMark } from '../../services/undoMarks';

export type StopSheetName = 'menu' | 'skip' | 'edit' | 'order' | 'containers' | 'cash';

/** One stable object serves every card, so that a card re-renders only when its stop changes. */
export interface StopActions {
  /** Makes `stop` the full card. Once it is marked, the next pending stop opens. */
  openStop: (stop: RoundStop) => void;
  markDelivered: (stop: RoundStop) => void;
  markSkipped: (stop: RoundStop, skipReason: SkipReason) => void;
  undoMark: (stop: RoundStop) => void;
  markBuilding: (stops: readonly RoundStop[]) => void;
  undoBuildingMark: (stops: readonly RoundStop[]) => void;
  /** `direction` is 1 to add one quantity step, and -1 to remove one. */
  stepQuantity: (line: StopLine, direction: 1 | -1) => void;
  openSheet: (stop: RoundStop, sheetName: StopSheetName) => void;
}

export interface StopAccess {
  isLocked: boolean;
  canChangeQuantity: boolean;
  canMark: boolean;
  canRecordReturn: boolean;
  canCollectCash: boolean;
}

export function getStopAccess(
  { customer, date }: RoundStop,
  member: MemberAccess,
  today: string,
): StopAccess {
  const isLocked = isDateLocked(customer.lockedThroughDates, date);
  const canMarkDeliveries = hasPermission(member, 'mark_deliveries');
  const holdsContainers = CONTAINER_TYPES.some((type) => getHeldCount(customer, type) > 0);
  return {
    isLocked,
    canChangeQuantity: canMarkDeliveries && !isLocked,
    canMark: canMarkDeliveries && !isLocked && date <= today,
    canRecordReturn: canMarkDeliveries && holdsContainers && date <= today,
    canCollectCash: hasPermission(member, 'collect_cash'),
  };
}

export interface BulkTargets {
  markableStops: RoundStop[];
  pendingStops: RoundStop[];
  /** Pending stops that a bulk mark omits, because of an unanswered pause request. */
  excludedStops: RoundStop[];
  /** The stops that the member's latest bulk mark reached. Empty unless `pendingStops` is. */
  undoableStops: RoundStop[];
}

function hasPauseRequest({ requests, lines }: RoundStop): boolean {
  return requests.some(
    ({ action, productId }) =>
      action === 'pause' && (!productId || lines.some((line) => line.productId === productId)),
  );
}

export function getBulkTargets(
  stops: readonly RoundStop[],
  member: MemberAccess & { id: string },
  today: string,
): BulkTargets {
  const accessibleStops = stops.filter((stop) => getStopAccess(stop, member, today).canMark);
  const markableStops = accessibleStops.filter((stop) => !hasPauseRequest(stop));
  const pendingStops = markableStops.filter(({ status }) => status === 'pending');
  const mark =
    pendingStops.length === 0 && findLatestBulkMark(listLines(accessibleStops), member.id);
  return {
    markableStops,
    pendingStops,
    excludedStops: accessibleStops.filter(
      (stop) => stop.status === 'pending' && hasPauseRequest(stop),
    ),
    undoableStops: accessibleStops.filter(
      ({ lines }) => mark && lines.some((line) => hasMark(line, mark.id)),
    ),
  };
}

export function listLines(stops: readonly RoundStop[]): StopLine[] {
  return stops.flatMap((stop) => stop.lines);
}

/**
 * Includes marked lines, because the screen can be one Undo behind the stored status, which
 * `markRestDelivered` reads. An Undo cancels sold items, so those are left out.
 */
export function listBulkLines(stops: readonly RoundStop[]): StopLine[] {
  return listLines(stops).filter(({ status, saleId }) => status === 'pending' || !saleId);
}

export interface StopViewProps {
  stop: RoundStop;
  access: StopAccess;
  actions: StopActions;
}

export interface StopRowViewProps extends StopViewProps {
  showsAddress: boolean;
}
