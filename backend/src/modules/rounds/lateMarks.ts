// A mark for a billed line is judged against the bill, and not against the other marks and edits
// that arrived after it. So the same marks are held in whatever order phones send them.
import {
  getMarkOrigin,
  type Delivery,
  type DeliveryLinePayload,
  type SentMark,
} from '../../domain/delivery.ts';
import { listQuantityChanges, movesGoods } from '../../domain/deliveryEffects.ts';
import { createPendingLine, isCancelledLine } from '../../domain/deliveryLines.ts';
import { isBulkDelivery } from '../../domain/markRanking.ts';
import {
  applyLineChange,
  getLineId,
  getPlannedQuantity,
  listMarks,
  showsSameMark,
} from '../../domain/marks.ts';
import { isAssumedDelivered } from './lineRules.ts';
import type { MarkInputs } from './markInputs.ts';

/** A stored line is stopped only if nothing was due on it, whatever the schedule says now. */
export function ignoreLateEdits(inputs: MarkInputs): MarkInputs {
  return {
    ...inputs,
    // An order that a deactivation cancels is reviewed or stored, as if it had arrived first.
    allowsInactive: (order) =>
      [inputs.allowsInactive, inputs.isLineStopped].some((check) => check?.(order)),
    isLineStopped(line) {
      const stored = inputs.storedLinesById.get(line.id);
      if (stored) return isCancelledLine(stored);
      return line.subscriptionId !== null || inputs.isLineStopped?.(line) === true;
    },
  };
}

export function keepsShownMark({ linesById }: MarkInputs, line: Delivery): boolean {
  const previous = linesById.get(line.id);
  return previous?.salePricePaise === line.salePricePaise && showsSameMark(previous, line);
}

/** True if `line` can replace a locked line without changing its bill or its correction. */
function keepsBilledTerms(inputs: MarkInputs, line: Delivery): boolean {
  if (keepsShownMark(inputs, line)) return true;
  const isUnmarked = line.status === 'pending' && !isCancelledLine(line);
  if (line.markSource === 'assumed' || (isUnmarked && isAssumedDelivered(line, inputs)))
    return false;
  const previous = inputs.linesById.get(line.id);
  if (!previous) return line.status !== 'delivered';
  return (
    previous.salePricePaise === line.salePricePaise &&
    (previous.productId === line.productId || !inputs.rows.hasAdjustments) &&
    !listQuantityChanges(previous, line).some(movesGoods)
  );
}

/** True if `change` can alter the goods of `billed`, whichever other late marks it has. */
function canAlterBill(
  inputs: MarkInputs,
  billed: Delivery,
  change: DeliveryLinePayload,
  sent: SentMark,
): boolean {
  const marks = listMarks(billed);
  const isAssumedDay = isAssumedDelivered(billed, inputs);
  if (change.status === 'pending') {
    const canBeDelivered = marks.some(({ status }) => status === 'delivered') || isAssumedDay;
    return canBeDelivered && marks.some(({ id }) => change.withdrawnMarkIds?.includes(id));
  }
  if (change.status === undefined) {
    const canBeCompleted = billed.status === 'delivered' || marks.some(isBulkDelivery);
    return isAssumedDay || (canBeCompleted && getPlannedQuantity(change) !== billed.deliveredQty);
  }
  const rules = { getPricePaise: () => null };
  const unmarked = createPendingLine({ ...billed, expectedQty: change.expectedQty });
  const recorded = applyLineChange(unmarked, change, getMarkOrigin(sent), rules);
  return listQuantityChanges(billed, recorded).some(movesGoods);
}

/** `lines` are the locked lines that `sent` changes. They can be stored if this is true. */
export function agreesWithBill(
  inputs: MarkInputs,
  sent: SentMark,
  lines: readonly Delivery[],
): boolean {
  const { date, lines: changes } = sent.payload;
  return lines.every((line) => {
    const billed = inputs.storedLinesById.get(line.id) ?? createPendingLine(line);
    const altersBill = changes.some(
      (change) => getLineId(change, date) === line.id && canAlterBill(inputs, billed, change, sent),
    );
    return !altersBill && keepsBilledTerms(inputs, line);
  });
}
