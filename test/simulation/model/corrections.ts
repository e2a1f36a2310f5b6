import { getDeliveredQuantity } from './accounts';
import { countExchanged, countReturned } from './bottles';
import { overruleMarks } from './markEdits';
import { getLine, type LineKey } from './rounds';
import { isBilled, type Line, type Mark, type Model } from './state';

// What the owner changes on a billed line.

/** The owner corrects a billed line. A correction that changes nothing is no mark. */
export function adjustLine(model: Model, key: LineKey, mark: Mark): void {
  const line = getLine(model, key, { ...mark, quantity: 0 });
  const returnedCount = mark.quantity > 0 ? countExchanged(model, line, mark) : undefined;
  const isUnchanged =
    mark.quantity === getDeliveredQuantity(line) &&
    (returnedCount ?? 0) === countReturned(line.counted);
  if (!isUnchanged) overruleMarks(model, key, { ...mark, returnedCount, isCorrection: true });
}

interface Corrector {
  memberId: string;
  /** The id of the order that holds what `line` delivered in place of its billed product. */
  getSubstituteId(line: Line): string;
}

/** `billed` is the line before the marks that made it `marked`. */
function correctLine(model: Model, billed: Line, marked: Line, corrector: Corrector): void {
  const { outcome, counted, scheduled, acceptedTime = model.now, price } = marked;
  const mark: Mark = {
    ...outcome,
    returnedCount: counted?.returnedCount,
    status: outcome.status === 'delivered' ? 'delivered' : 'skipped',
    scheduledQuantity: scheduled.quantity,
    time: acceptedTime,
    memberId: corrector.memberId,
    isBulk: false,
  };

  function postCorrection(line: Line, fields: Partial<Mark>): void {
    const correction = { ...mark, ...fields };
    const quantity = correction.status === 'delivered' ? correction.quantity : 0;
    if (
      quantity === getDeliveredQuantity(line) &&
      countReturned(correction) === countReturned(line.counted)
    )
      return;
    if (price?.productId === correction.productId) line.price = price;
    overruleMarks(model, line, correction);
  }

  const hadProduct = billed.scheduled.quantity > 0 || billed.marks.length > 0;
  if (!hadProduct) return postCorrection(billed, {});
  const { productId, shift } = billed.outcome;
  if (productId === outcome.productId) return postCorrection(billed, { shift });
  const key = { ...billed, id: corrector.getSubstituteId(marked), subscriptionId: null };
  postCorrection(billed, { ...billed.outcome, status: 'skipped' });
  const substitute = getLine(model, key, { ...outcome, quantity: 0 });
  substitute.coveredQuantity = billed.coveredQuantity;
  postCorrection(substitute, {});
}

function removeMarks(line: Line): Line {
  const outcome = { ...line.scheduled, status: 'pending' as const };
  return { ...line, marks: [], withdrawnTimes: [], isAssumed: false, outcome, counted: undefined };
}

/** A billed line keeps none of the marks of `acceptMarks`. What they change becomes a correction. */
export function recordCorrections(
  model: Model,
  corrector: Corrector,
  acceptMarks: () => void,
): void {
  const listBilledLines = (): [string, Line][] =>
    [...model.lines].filter(([, { customerId, date }]) => isBilled(model, customerId, date));
  const billedLines = new Map(structuredClone(listBilledLines()));
  acceptMarks();
  for (const [key, marked] of listBilledLines()) {
    const billed = {
      ...(billedLines.get(key) ?? removeMarks(marked)),
      acceptedTime: marked.acceptedTime,
    };
    model.lines.set(key, billed);
    correctLine(model, billed, marked, corrector);
    // A late order exists only through its correction.
    if (!billedLines.has(key) && billed.marks.length === 0) model.lines.delete(key);
  }
}
