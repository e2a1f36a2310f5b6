import type { Subscription } from '@domain/subscription';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks';

/** Returns text such as "Daily" or "Mon, Thu · Evening". The default morning shift is omitted. */
export function useScheduleSummary({
  pattern,
  weekdays,
  shift,
}: Pick<Subscription, 'pattern' | 'weekdays' | 'shift'>): string {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const days =
    pattern === 'weekdays' && weekdays
      ? weekdays.map(formatWeekday).join(', ')
      : t(`subscriptions.patterns.${pattern}`);
  return shift === 'morning' ? days : `${days} · ${t(`common.shifts.${shift}`)}`;
}
