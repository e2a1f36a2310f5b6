import { addDays, getBusinessDate, getWeekday } from '@domain/dates';
import { CONTAINER_TYPES } from '@domain/enums';
import { formatPackQuantity, type Packaging } from '@domain/quantities';
import { getHeldCount, type HeldCounts } from '@domain/returnableTxn';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';

export interface Formatters {
  /** "8 Jan" */
  formatDay: (date: string) => string;
  /** "8 Jan 2027" */
  formatFullDate: (date: string) => string;
  /** "Fri, 8 Jan" */
  formatWeekdayDate: (date: string) => string;
  /** "Today", "Tomorrow", "Yesterday" or "Fri, 8 Jan" */
  formatRelativeDate: (date: string) => string;
  /** "January 2027" */
  formatMonth: (month: string) => string;
  /** "Sun" for 0 */
  formatWeekday: (weekday: number) => string;
  /** "1.5 L" or "2 × 500 ml" */
  formatQuantity: (quantity: number, packaging: Packaging) => string;
  /** "500 ml" */
  formatPackSize: (packaging: Packaging) => string;
  /** "2 bottles, 1 can", or an empty string when every count is 0 */
  formatContainerCounts: (counts: HeldCounts) => string;
}

type NameList = 'weekdays' | 'months' | 'shortMonths';

/**
 * `t` must be fixed to one language, because its results are cached. Names come from the
 * translations because `Intl` prints Devanagari digits for Marathi.
 */
export function createFormatters(t: TFunction, getNow: () => Date): Formatters {
  // i18next translates every element of a list on each call.
  const listNames = weakMapMemoize((list: NameList) =>
    t(`common.${list}`, { returnObjects: true }),
  );
  const getName = (list: NameList, index: number): string => listNames(list)[index] ?? '';
  const getUnitName = weakMapMemoize((unit: Packaging['unit'], count: number) =>
    t(`common.unitCounts.${unit}`, { count }),
  );
  const getYear = (date: string): string => date.slice(0, 4);
  const getMonthIndex = (date: string): number => Number(date.slice(5, 7)) - 1;
  const formatWeekday = (weekday: number): string => getName('weekdays', weekday);
  const formatDay = (date: string): string =>
    `${Number(date.slice(8))} ${getName('shortMonths', getMonthIndex(date))}`;
  const formatWeekdayDate = (date: string): string =>
    `${formatWeekday(getWeekday(date))}, ${formatDay(date)}`;
  const formatQuantity = (quantity: number, packaging: Packaging): string =>
    formatPackQuantity(quantity, packaging, getUnitName);

  function formatRelativeDate(date: string): string {
    const today = getBusinessDate(getNow());
    if (date === today) return t('common.today');
    if (date === addDays(today, 1)) return t('common.tomorrow');
    if (date === addDays(today, -1)) return t('common.yesterday');
    return formatWeekdayDate(date);
  }

  return {
    formatDay,
    formatWeekday,
    formatWeekdayDate,
    formatRelativeDate,
    formatQuantity,
    formatFullDate: (date) => `${formatDay(date)} ${getYear(date)}`,
    formatMonth: (month) => `${getName('months', getMonthIndex(month))} ${getYear(month)}`,
    formatPackSize: ({ unit, packSize }) => formatQuantity(packSize, { unit, packSize: 1 }),
    formatContainerCounts: (counts) =>
      CONTAINER_TYPES.filter((type) => getHeldCount(counts, type) !== 0)
        .map((type) => t(`common.containerCounts.${type}`, { count: getHeldCount(counts, type) }))
        .join(', '),
  };
}
