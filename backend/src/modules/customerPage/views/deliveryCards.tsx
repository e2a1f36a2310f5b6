import type { VNode } from 'preact';
import { groupBy } from '../../../domain/collections.ts';
import {
  addDays,
  addMonths,
  getMonth,
  getMonthEndDate,
  getMonthStartDate,
  getWeekday,
  isDateInRange,
  listDates,
  WEEKDAYS,
} from '../../../domain/dates.ts';
import { hasDayChange } from '../../../domain/dayItems.ts';
import { formatNumber } from '../../../domain/quantities.ts';
import type { CalendarDay, ProductCalendar } from '../data/calendar.ts';
import { getRequestableDates } from '../data/forms.ts';
import type { ComingDay } from '../data/pageData.ts';
import { buildPageHref, type ViewProps } from './pageView.ts';
import { PageCard, Icon } from './parts.tsx';

/** Shown in place of a quantity. */
const STATE_SYMBOLS: Partial<Record<CalendarDay['state'], string>> = { unmarked: '?', none: '–' };
const EMPTY_DAY: CalendarDay = { state: 'none', quantity: 0 };

function ComingDayRow({ view, day: { date, items } }: ViewProps & { day: ComingDay }): VNode {
  const dueItems = items.filter(({ quantity }) => quantity > 0);
  const hasPendingRequest = view.requests.some(
    (request) =>
      request.status === 'pending' && isDateInRange(date, request.fromDate, request.date),
  );
  return (
    <li class="row">
      <span class="fixed secondary">{view.formatDay(date)}</span>
      <div class="fill end">
        {dueItems.map((item) => (
          <p>
            <b>{view.formatQuantity(item.quantity, item.productId)}</b> {view.formatItemName(item)}
          </p>
        ))}
        {dueItems.length === 0 && <span class="tag">{view.texts.week.none}</span>}
        {dueItems.length > 0 && items.some(hasDayChange) && (
          <span class="tag accepted">{view.texts.week.changed}</span>
        )}{' '}
        {hasPendingRequest && <span class="tag pending">{view.texts.week.pending}</span>}
      </div>
    </li>
  );
}

export function WeekCard({ view }: ViewProps): VNode {
  return (
    <PageCard id="week" title={view.texts.week.title}>
      <ul class="rows">
        {view.comingDays.map((day) => (
          <ComingDayRow view={view} day={day} />
        ))}
      </ul>
    </PageCard>
  );
}

/** Whole weeks from Sunday, so the first and last can have dates of other months. */
function listWeeks(month: string): string[][] {
  const dates = listDates(getMonthStartDate(month), getMonthEndDate(month));
  const sundays = groupBy(dates, (date) => addDays(date, -getWeekday(date))).keys();
  return [...sundays].map((sunday) => WEEKDAYS.map((weekday) => addDays(sunday, weekday)));
}

function DayCell({
  view,
  date,
  day = EMPTY_DAY,
}: ViewProps & { date: string; day?: CalendarDay }): VNode {
  if (getMonth(date) !== view.month) return <td />;
  return (
    <td class={day.state} aria-current={date === view.today ? 'date' : undefined}>
      <small>{Number(date.slice(-2))}</small>
      {STATE_SYMBOLS[day.state] ?? formatNumber(day.quantity)}
      <span class="visually-hidden">{view.texts.calendar.states[day.state]}</span>
    </td>
  );
}

interface ProductMonthProps extends ViewProps {
  calendar: ProductCalendar;
  weeks: string[][];
  isOpen: boolean;
}

function ProductMonth({ view, calendar, weeks, isOpen }: ProductMonthProps): VNode {
  const { productId, deliveredQty, daysByDate } = calendar;
  const { name } = view.getProduct(productId);
  return (
    <details open={isOpen}>
      <summary>
        <span class="fill">{name}</span>
        <span class="fixed end">
          {view.formatQuantity(deliveredQty, productId)}
          <small>{view.texts.calendar.states.delivered}</small>
        </span>
      </summary>
      <table aria-label={name}>
        <tr>
          {weeks[0]?.map((date) => (
            <th scope="col">{view.formatDate(date, 'ddd')}</th>
          ))}
        </tr>
        {weeks.map((dates) => (
          <tr>
            {dates.map((date) => (
              <DayCell view={view} date={date} day={daysByDate.get(date)} />
            ))}
          </tr>
        ))}
      </table>
    </details>
  );
}

function MonthLink({ view, direction }: ViewProps & { direction: 'previous' | 'next' }): VNode {
  const month = addMonths(view.month, direction === 'next' ? 1 : -1);
  return (
    <a
      href={buildPageHref(view.path, { lang: view.language, month }, 'card')}
      aria-label={view.texts.calendar[direction]}
    >
      <Icon name={direction} />
    </a>
  );
}

export function CalendarCard({ view }: ViewProps): VNode {
  const { month, today, calendars, texts } = view;
  const title = view.formatPeriod(getMonthStartDate(month), getMonthEndDate(month));
  const weeks = listWeeks(month);
  const days = calendars.flatMap(({ daysByDate }) => [...daysByDate.values()]);
  const states = [...new Set(days.map((day) => day.state))].sort();
  return (
    <section id="card" class="card" aria-label={title}>
      <div class="month">
        <MonthLink view={view} direction="previous" />
        <h2>{title}</h2>
        {month < getMonth(getRequestableDates(today).toDate) && (
          <MonthLink view={view} direction="next" />
        )}
      </div>
      <div class="rows">
        {calendars.map((calendar, index) => (
          <ProductMonth view={view} calendar={calendar} weeks={weeks} isOpen={index === 0} />
        ))}
      </div>
      {calendars.length === 0 ? (
        <p class="secondary centered">{texts.calendar.empty}</p>
      ) : (
        <p class="legend">
          {states.map((state) => (
            <span class={`tag ${state}`}>
              {STATE_SYMBOLS[state]} {texts.calendar.states[state]}
            </span>
          ))}
        </p>
      )}
    </section>
  );
}
