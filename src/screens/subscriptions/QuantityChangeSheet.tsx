import { addDays, getLaterDate } from '@domain/dates';
import { getQuantityInForce } from '@domain/schedule';
import { subscriptionVersionPayloadSchema } from '@domain/subscriptionVersion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, useZodForm } from '../../components';
import { useService, useToday } from '../../hooks';
import type { ProductSchedule } from '../../hooks/queries/customers';
import { changeQuantity } from '../../services/subscriptions';
import { EffectiveDateField } from './EffectiveDateField';
import { ProductQuantityField } from './productFields';

interface QuantityChangeSheetProps {
  schedule: ProductSchedule;
  onClose: () => void;
}

export function QuantityChangeSheet({ schedule, onClose }: QuantityChangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveQuantity = useService(changeQuantity);
  const effectiveFrom = getLaterDate(addDays(useToday(), 1), schedule.subscription.startDate);
  const form = useZodForm(subscriptionVersionPayloadSchema, {
    subscriptionId: schedule.subscription.id,
    quantity: getQuantityInForce(schedule, effectiveFrom),
    effectiveFrom,
  });
  return (
    <FormSheet
      title={t('subscriptions.changeQuantity')}
      subtitle={schedule.product.name}
      form={form}
      onSubmit={saveQuantity}
      onClose={onClose}
    >
      <ProductQuantityField control={form.control} name="quantity" product={schedule.product} />
      <EffectiveDateField
        control={form.control}
        name="effectiveFrom"
        label={t('common.fromDate')}
      />
    </FormSheet>
  );
}
