import { addDays } from '@domain/dates';
import { dateField } from '@domain/fields';
import { calculateEndDate } from '@domain/subscription';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet, useZodForm } from '../../components';
import { useService, useToday } from '../../hooks';
import type { ProductSchedule } from '../../hooks/queries/customers';
import { updateSubscription } from '../../services/subscriptions';
import { EffectiveDateField } from './EffectiveDateField';

const endSchema = z.object({ stopDate: dateField });

interface EndSubscriptionSheetProps {
  schedule: ProductSchedule;
  onClose: () => void;
}

export function EndSubscriptionSheet({
  schedule: { subscription, product },
  onClose,
}: EndSubscriptionSheetProps): ReactElement {
  const { t } = useTranslation();
  const update = useService(updateSubscription);
  const form = useZodForm(endSchema, { stopDate: addDays(useToday(), 1) });
  return (
    <FormSheet
      isDestructive
      title={t('subscriptions.end')}
      subtitle={product.name}
      form={form}
      submitLabel={t('subscriptions.end')}
      onSubmit={({ stopDate }) =>
        update({ id: subscription.id, endDate: calculateEndDate(subscription, stopDate) })
      }
      onClose={onClose}
    >
      <EffectiveDateField
        control={form.control}
        name="stopDate"
        label={t('subscriptions.stopDate')}
      />
    </FormSheet>
  );
}
