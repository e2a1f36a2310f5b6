import { addDays, getLaterDate } from '@domain/dates';
import { dateField, positiveLineQuantityField } from '@domain/fields';
import type { Product } from '@domain/product';
import { isRunningOn } from '@domain/schedule';
import { getTermsInForce } from '@domain/terms';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet, useZodForm } from '../../components';
import { useService, useToday } from '../../hooks';
import type { ProductSchedule } from '../../hooks/queries/customers';
import { changeTerms } from '../../services/subscriptions';
import { EffectiveDateField } from './EffectiveDateField';
import { ProductQuantityField } from './productFields';
import { getProductOn } from './scheduleState';

interface QuantityChangeSheetProps {
  schedule: ProductSchedule;
  continuations: readonly ProductSchedule[];
  products: readonly Product[];
  onClose: () => void;
}

export function QuantityChangeSheet({
  schedule,
  continuations,
  products,
  onClose,
}: QuantityChangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveQuantity = useService(changeTerms);
  const defaultDate = getLaterDate(addDays(useToday(), 1), schedule.subscription.startDate);
  const findRunningSchedule = (date: string): ProductSchedule | undefined =>
    [schedule, ...continuations].find((candidate) => isRunningOn(candidate, date));
  const form = useZodForm(
    z.object({
      quantity: positiveLineQuantityField,
      effectiveFrom: dateField.refine(findRunningSchedule, t('subscriptions.notRunningOnDate')),
    }),
    { quantity: getTermsInForce(schedule, defaultDate).quantity, effectiveFrom: defaultDate },
  );
  const effectiveFrom = useWatch({ control: form.control, name: 'effectiveFrom' });
  const changedSchedule = findRunningSchedule(effectiveFrom) ?? schedule;
  const product = getProductOn(changedSchedule, products, effectiveFrom);
  return (
    <FormSheet
      title={t('subscriptions.changeQuantity')}
      subtitle={product.name}
      form={form}
      onSubmit={(values) =>
        saveQuantity({ ...values, subscriptionId: changedSchedule.subscription.id })
      }
      onClose={onClose}
    >
      <ProductQuantityField control={form.control} name="quantity" product={product} />
      <EffectiveDateField
        control={form.control}
        name="effectiveFrom"
        label={t('common.fromDate')}
      />
    </FormSheet>
  );
}
