import type { Holiday } from '@domain/holiday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '../../components';
import { useFormatters } from '../../hooks';
import { useProducts } from '../../hooks/queries/catalogue';

/** Shows text such as "Holiday 9 Nov: Diwali · Newspaper". */
export function HolidayNotice({ holiday }: { holiday: Holiday }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const product = useProducts().data?.find(({ id }) => id === holiday.productId);
  const dates = [...new Set([holiday.fromDate, holiday.toDate])].map(formatDay).join(' – ');
  const details = [holiday.note, product?.name].filter(Boolean).join(' · ');
  const message = [t('holidays.notice', { dates }), details].filter(Boolean).join(': ');
  return <InlineNotice tone="info" icon="calendar-clear-outline" message={message} />;
}
