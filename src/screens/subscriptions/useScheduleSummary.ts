import type { Pause } from '@domain/pause';
import type { ChangedTerms, PatternDays, Terms } from '@domain/terms';

import { useFormatters, useTranslate } from '../../hooks';

/** Returns text such as "Daily" or "Mon, Thu", or null without a pattern. */
export function usePatternText({
  pattern,
  weekdays,
  intervalDays,
  monthDays,
}: PatternDays & Pick<ChangedTerms, 'pattern'>): string | null {
  const t = useTranslate();
  const { formatWeekday } = useFormatters();
  if (pattern === 'weekdays' && weekdays) return weekdays.map(formatWeekday).join(', ');
  if (pattern === 'interval' && intervalDays)
    return t('subscriptions.intervalSummary', { count: intervalDays });
  if (pattern === 'monthly' && monthDays)
    return t('subscriptions.monthlySummary', { days: monthDays.join(', ') });
  return pattern && t(`subscriptions.patterns.${pattern}`);
}

/** Returns text such as "Daily" or "Mon, Thu · Evening". The default morning shift is omitted. */
export function useScheduleSummary(terms: PatternDays & Pick<Terms, 'pattern' | 'shift'>): string {
  const t = useTranslate();
  const days = usePatternText(terms) ?? '';
  return terms.shift === 'morning' ? days : `${days} · ${t(`common.shifts.${terms.shift}`)}`;
}

export function usePauseText(): (pause: Pause) => string {
  const t = useTranslate();
  const { formatDay } = useFormatters();
  return (pause) => {
    const fromDate = formatDay(pause.fromDate);
    if (pause.toDate === null) return t('subscriptions.pausedFrom', { fromDate });
    if (pause.toDate === pause.fromDate) return t('subscriptions.pausedOn', { date: fromDate });
    return t('subscriptions.pausedBetween', { fromDate, toDate: formatDay(pause.toDate) });
  };
}
