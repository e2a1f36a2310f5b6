import { isInRange, type DateRange } from './calendar';
import { hasUnseenMarkRest } from './marks';
import { getRouteIdOn, listObstacles, type Obstacle } from './schedule';
import { isBilled, type Line, type Model } from './state';

/** The lines that one edit is about. A missing or null id does not limit them. */
export interface EditedLines extends DateRange {
  subscriptionId?: string;
  customerId?: string;
  productId?: string | null;
  routeId?: string | null;
  cancelsOrders?: boolean;
  /** If set, the edit stops a line only through these, or by giving it another product. */
  obstacles?: Obstacle[];
  canChangeProduct?: boolean;
}

function isEdited(model: Model, line: Line, edit: EditedLines): boolean {
  const { subscriptionId, customerId, date, scheduled } = line;
  return (
    isInRange(date, edit) &&
    (edit.subscriptionId ?? subscriptionId) === subscriptionId &&
    (edit.customerId ?? customerId) === customerId &&
    (edit.productId ?? scheduled.productId) === scheduled.productId &&
    (!edit.routeId || edit.routeId === getRouteIdOn(model, customerId, date))
  );
}

function isStoppedBy(
  model: Model,
  line: Line,
  { obstacles, canChangeProduct }: EditedLines,
): boolean {
  if (!obstacles || (canChangeProduct && line.scheduled.productId !== line.outcome.productId))
    return true;
  return listObstacles(model, line.id, line.date).some((obstacle) => obstacles.includes(obstacle));
}

export function listDueLines(model: Model): Set<Line> {
  return new Set([...model.lines.values()].filter((line) => line.scheduled.quantity > 0));
}

/**
 * Ends a batch. Mark the rest stops counting on a line that the batch stopped, or would have stopped
 * if it were still due, unless its sender had seen the line. `dueLines` were due before the batch.
 */
export function stopUnseenMarks(
  model: Model,
  dueLines: ReadonlySet<Line>,
  allEdits: readonly EditedLines[],
): void {
  for (const line of model.lines.values()) {
    if (!hasUnseenMarkRest(line, model.arrival) || isBilled(model, line.customerId, line.date))
      continue;
    const edits = allEdits.filter((edit) => isEdited(model, line, edit));
    line.isStopped = line.subscriptionId
      ? line.scheduled.quantity === 0 &&
        (dueLines.has(line) || edits.some((edit) => isStoppedBy(model, line, edit)))
      : edits.some((edit) => edit.cancelsOrders);
    if (line.isStopped) line.scheduled.quantity = 0;
  }
}
