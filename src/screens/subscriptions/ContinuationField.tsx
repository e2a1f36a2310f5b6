import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSwitchField, type FieldBinding } from '../../components';
import { useFormatters } from '../../hooks';
import type { ProductSchedule } from '../../hooks/queries/customers';
import { formatProductNames } from './scheduleState';

/** Asks whether an action also covers the subscriptions that start when this one ends. */
export function ContinuationField<Values extends FieldValues>({
  continuations,
  ...binding
}: FieldBinding<Values> & { continuations: readonly ProductSchedule[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const [next] = continuations;
  if (!next) return null;
  const label = t('subscriptions.includeContinuation', {
    product: formatProductNames(continuations),
    date: formatDay(next.subscription.startDate),
  });
  return <FormSwitchField {...binding} label={label} />;
}
