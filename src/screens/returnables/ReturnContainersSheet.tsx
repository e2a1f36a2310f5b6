import type { Customer } from '@domain/customer';
import { CONTAINER_TYPES } from '@domain/enums';
import { containerCountField } from '@domain/fields';
import { getHeldCount } from '@domain/returnableTxn';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  BottomSheet,
  Button,
  EmptyListMessage,
  Fill,
  FormSheet,
  FormStepperField,
  Row,
  useToast,
  useZodForm,
} from '../../components';
import { useFormatters, useService, useToday } from '../../hooks';
import { recordReturnables } from '../../services/ledger';

const returnedCountsSchema = z.record(z.enum(CONTAINER_TYPES), containerCountField);

interface ReturnContainersSheetProps {
  customer: Customer;
  /** Defaults to today. */
  date?: string;
  onClose: () => void;
}

export function ReturnContainersSheet({
  customer,
  date,
  onClose,
}: ReturnContainersSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatContainerCounts } = useFormatters();
  const showToast = useToast();
  const record = useService(recordReturnables);
  // Fixed on opening, so that a row does not disappear when saving takes its count to 0.
  const [heldTypes] = useState(() =>
    CONTAINER_TYPES.filter((type) => getHeldCount(customer, type) > 0),
  );
  const [firstType = 'bottle'] = heldTypes;
  const form = useZodForm(
    returnedCountsSchema.refine((counts) => heldTypes.some((type) => counts[type] > 0), {
      path: [firstType],
      error: 'NUMBER_NOT_POSITIVE',
    }),
    { bottle: 0, can: 0, crate: 0, [firstType]: heldTypes.length === 1 ? 1 : 0 },
  );

  async function submitReturn(counts: z.infer<typeof returnedCountsSchema>): Promise<void> {
    const returnedTypes = heldTypes.filter((type) => counts[type] > 0);
    await record(
      returnedTypes.map((type) => ({
        customerId: customer.id,
        type,
        returned: counts[type],
        date: date ?? today,
      })),
    );
    showToast(t('common.saved'));
  }

  if (heldTypes.length === 0) {
    return (
      <BottomSheet title={t('returnables.recordReturn')} subtitle={customer.name} onClose={onClose}>
        <EmptyListMessage icon="water-outline" title={t('errors.noneHeld')} />
      </BottomSheet>
    );
  }
  return (
    <FormSheet
      title={t('returnables.recordReturn')}
      subtitle={t('returnables.heldBy', {
        name: customer.name,
        containers: formatContainerCounts(customer),
      })}
      form={form}
      onSubmit={submitReturn}
      onClose={onClose}
    >
      {heldTypes.map((type) => (
        <Row key={type} align="flex-end">
          <Fill>
            <FormStepperField
              control={form.control}
              name={type}
              label={t(`returnables.types.${type}`)}
              max={Infinity}
            />
          </Fill>
          <Button
            label={t('returnables.returnAll', { total: getHeldCount(customer, type) })}
            variant="outline"
            size="compact"
            onPress={() =>
              form.setValue(type, getHeldCount(customer, type), { shouldValidate: true })
            }
          />
        </Row>
      ))}
    </FormSheet>
  );
}
