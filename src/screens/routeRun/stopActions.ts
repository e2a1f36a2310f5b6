import { isDateLocked } from '@domain/customer';
import { CONTAINER_TYPES, type SkipReason } from '@domain/enums';
import { hasPermission, type MemberAccess } from '@domain/permissions';
import { getHeldCount } from '@domain/returnableTxn';

import type { Stop, StopLine } from '../../services/stops';

export type StopSheetName = 'menu' | 'edit' | 'order' | 'containers' | 'cash';

/** One stable object serves every card, so that a card re-renders only when its stop changes. */
export interface StopActions {
  /** Resolves with false after a failed write, which has been reported to the user. */
  markDelivered: (stop: Stop) => Promise<boolean>;
  /** Resolves like `markDelivered`. */
  markSkipped: (stop: Stop, skipReason: SkipReason) => Promise<boolean>;
  undoMark: (stop: Stop) => void;
  /** `direction` is 1 to add one quantity step, and -1 to remove one. */
  stepQuantity: (line: StopLine, direction: 1 | -1) => void;
  openSheet: (stop: Stop, sheetName: StopSheetName) => void;
}

export interface StopAccess {
  isLocked: boolean;
  canChangeQuantity: boolean;
  canMark: boolean;
  canRecordReturn: boolean;
  canCollectCash: boolean;
}

export function getStopAccess(
  { customer, date }: Stop,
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

export interface StopViewProps {
  stop: Stop;
  access: StopAccess;
  actions: StopActions;
}
