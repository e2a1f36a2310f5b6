import { useTranslation } from 'react-i18next';

import { hasBothShifts, type StopLine } from '../../services/stops';

/** Returns a function that names a line, with whatever tells it apart from the other `lines`. */
export function useLineTitle(lines: readonly StopLine[]): (line: StopLine) => string {
  const { t } = useTranslation();
  const showsShift = hasBothShifts(lines);
  return (line) =>
    [
      line.product.name,
      showsShift && t(`common.shifts.${line.shift}`),
      line.subscriptionId === null && t('deliveries.order'),
    ]
      .filter(Boolean)
      .join(' · ');
}
