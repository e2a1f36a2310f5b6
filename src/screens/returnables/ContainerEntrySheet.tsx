import type { Customer } from '@domain/customer';
import { CONTAINER_TYPES, type ContainerType } from '@domain/enums';
import { amountPaiseField, containerCountField } from '@domain/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  FormAmountField,
  FormChoiceField,
  FormDecimalField,
  FormSheet,
  useZodForm,
} from '../../components';
import { usePermission, useService, useToday } from '../../hooks';
import { recordReturnables } from '../../services/ledger';

const containerEntrySchema = z.object({
  type: z.enum(CONTAINER_TYPES),
  containerCount: containerCountField.positive('NUMBER_NOT_POSITIVE'),
  chargePaise: amountPaiseField.nullable(),
});

interface ContainerEntrySheetProps {
  customer: Customer;
  /** `issued` is for containers handed over without a delivery. */
  kind: 'issued' | 'lost';
  types: readonly ContainerType[];
  onClose: () => void;
}

export function ContainerEntrySheet({
  customer,
  kind,
  types,
  onClose,
}: ContainerEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const record = useService(recordReturnables);
  const canCharge = usePermission('manage_payments') && kind === 'lost';
  const form = useZodForm(containerEntrySchema, {
    type: types[0],
    containerCount: 1,
    chargePaise: null,
  });
  const typeOptions = types.map((type) => ({ value: type, label: t(`common.containers.${type}`) }));

  function submitEntry({
    type,
    containerCount,
    chargePaise,
  }: z.infer<typeof containerEntrySchema>): Promise<void> {
    return record([
      {
        customerId: customer.id,
        type,
        [kind]: containerCount,
        chargePaise: chargePaise ?? 0,
        date: today,
      },
    ]);
  }

  return (
    <FormSheet
      title={t(`returnables.entryTitles.${kind}`)}
      subtitle={customer.name}
      form={form}
      onSubmit={submitEntry}
      onClose={onClose}
    >
      <FormChoiceField
        control={form.control}
        name="type"
        label={t('returnables.type')}
        options={typeOptions}
      />
      <FormDecimalField
        control={form.control}
        name="containerCount"
        label={t('returnables.containerCount')}
        isInteger
      />
      {canCharge && (
        <FormAmountField
          control={form.control}
          name="chargePaise"
          label={t('returnables.charge')}
          hint={t('returnables.chargeHint')}
          isOptional
        />
      )}
    </FormSheet>
  );
}
