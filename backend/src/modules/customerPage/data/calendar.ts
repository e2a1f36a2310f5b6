import type { DayItem } from '../../../domain/dayItems.ts';
import type { Delivery } from '../../../domain/delivery.ts';
import { isCancelledLine } from '../../../domain/deliveryLines.ts';
import { groupBy } from '../../../domain/collections.ts';
import { sumQuantities } from '../../../domain/quantities.ts';

export interface CalendarDay {
  state: 'delivered' | 'planned' | 'unmarked' | 'none';
  quantity: number;
}

export interface ProductCalendar {
  productId: string;
  deliveredQty: number;
  /** Has no entry for a date on which nothing was due. */
  daysByDate: Map<string, CalendarDay>;
}

type CalendarLine = Pick<DayItem['lines'][number], 'line' | 'quantity'>;

function summarizeDate(lines: readonly CalendarLine[], isPast: boolean): CalendarDay {
  const quantity = sumQuantities(lines.map((entry) => entry.quantity));
  const pendingLines = lines.filter(({ line }) => line.status === 'pending');
  if (pendingLines.some((entry) => entry.quantity > 0)) return { state: 'planned', quantity };
  if (quantity > 0) return { state: 'delivered', quantity };
  return { state: isPast && pendingLines.length > 0 ? 'unmarked' : 'none', quantity };
}

/**
 * Dates before `today` show their `storedLines`, which are what a bill counts. Later dates show
 * `comingItems`. The product with the most dates comes first.
 */
export function buildCalendars(
  storedLines: readonly Delivery[],
  comingItems: readonly DayItem[],
  today: string,
): ProductCalendar[] {
  const lines: CalendarLine[] = [
    ...storedLines
      .filter((line) => line.date < today && !isCancelledLine(line))
      .map((line) => ({ line, quantity: line.deliveredQty })),
    ...comingItems.flatMap((item) => item.lines),
  ];
  return [...groupBy(lines, ({ line }) => line.productId)]
    .map(([productId, productLines]) => {
      const days = [...groupBy(productLines, ({ line }) => line.date)].map(
        ([date, dateLines]) => [date, summarizeDate(dateLines, date < today)] as const,
      );
      const deliveredQty = sumQuantities(productLines.map(({ line }) => line.deliveredQty));
      return { productId, deliveredQty, daysByDate: new Map(days) };
    })
    .sort((first, second) => second.daysByDate.size - first.daysByDate.size);
}
