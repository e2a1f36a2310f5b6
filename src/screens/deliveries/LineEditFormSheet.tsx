import type { Customer } from '@domain/customer';
import { DELIVERY_LINE_STATUSES, SKIP_REASONS } from '@domain/enums';
import { getDefaultReturnedCount } from '@domain/exchanges';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Divider,
  FormChoiceField,
  FormSheet,
  FormStepperField,
  useZodForm,
} from '../../components';
import { Button } from '../../components/basics/Button';
import { ErrorNotice } from '../../components/content/ErrorNotice';
import { useAsyncAction, useFormatters, useService, useToday } from '../../hooks';
import { useHolderOn } from '../../hooks/queries/returnables';
import { editLines } from '../../services/deliveries';
import type { StopLine } from '../../services/stops';
import { createStopTracker, EmptiesRow } from '../returnables/EmptiesStepper';
import { useLineTitle } from './lineDisplay';
import { lineFormSchema, toLineChange, toLineValues, type LineFormValues } from './lineEdits';
import { PaidSaleNotices } from './paidSales';

interface LineEditFormSheetProps {
  title: string;
  subtitle: string;
  customer: Customer;
  lines: readonly StopLine[];
  onClose: () => void;
  /** Called once the edits are saved, since the order's sheet replaces this one. */
  onAddOrder: () => void;
  children: ReactNode;
}

interface LineFieldsProps {
  control: Control<LineFormValues>;
  index: number;
  line: StopLine;
  title: string;
  /** The most empties that the line can take back. */
  emptyCount: number;
}

export function OrderButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('deliveries.order')}
      icon="add"
      variant="secondary"
      size="compact"
      onPress={onPress}
    />
  );
}

export function LineEditFormSheet({
  customer,
  lines: currentLines,
  onAddOrder,
  children,
  ...sheetProps
}: LineEditFormSheetProps): ReactElement {
  // Form values are matched to lines by index, so a sync must not change the list while it is open.
  const [lines] = useState(currentLines);
  const form = useZodForm(lineFormSchema, { lines: lines.map(toLineValues) });
  const getLineTitle = useLineTitle(lines);
  const saveEdits = useService(editLines);
  const orderAction = useAsyncAction();
  const today = useToday();
  const holder = useHolderOn(customer, lines[0]?.date ?? today);
  const { countEmpties } = createStopTracker(holder, [...lines, ...currentLines]);

  function submitEdits(values: LineFormValues): Promise<void> {
    const edits = lines.flatMap((line, index) => {
      const lineValues = values.lines[index];
      const change = lineValues && toLineChange(line, lineValues);
      return change ? { line, ...change } : [];
    });
    return saveEdits(edits);
  }

  async function submitAndAddOrder(values: LineFormValues): Promise<void> {
    await submitEdits(values);
    onAddOrder();
  }

  return (
    <FormSheet {...sheetProps} form={form} onSubmit={submitEdits}>
      <PaidSaleNotices lines={lines} />
      {lines.map((line, index) => (
        <Fragment key={line.id}>
          <LineFields
            control={form.control}
            index={index}
            line={line}
            title={getLineTitle(line)}
            emptyCount={countEmpties(line)}
          />
          <Divider />
        </Fragment>
      ))}
      {children}
      <ErrorNotice error={orderAction.error} />
      <OrderButton onPress={() => void orderAction.run(form.handleSubmit(submitAndAddOrder))} />
    </FormSheet>
  );
}

function LineFields({ control, index, line, title, emptyCount }: LineFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const isFuture = line.date > useToday();
  const status = useWatch({ control, name: `lines.${index}.status` });

  const markOptions = DELIVERY_LINE_STATUSES.filter(
    (value) => !isFuture || value === 'pending',
  ).map((value) => ({ value, label: t(`common.deliveryStatuses.${value}`) }));
  const cancelOption = { value: 'cancelled' as const, label: t('deliveries.cancelled') };
  const statusOptions = line.subscriptionId === null ? [...markOptions, cancelOption] : markOptions;
  const hasStatusField = statusOptions.length > 1;

  return (
    <>
      {hasStatusField && (
        <FormChoiceField
          control={control}
          name={`lines.${index}.status`}
          label={title}
          options={statusOptions}
        />
      )}
      {(status === 'pending' || status === 'delivered') && (
        <FormStepperField
          control={control}
          name={`lines.${index}.quantity`}
          label={hasStatusField ? t('common.quantity') : title}
          step={line.product.quantityStep}
          formatValue={(quantity) => formatQuantity(quantity, line.product)}
        />
      )}
      {status === 'delivered' && (
        <EmptiesField control={control} index={index} line={line} emptyCount={emptyCount} />
      )}
      {status === 'skipped' && (
        <FormChoiceField
          control={control}
          name={`lines.${index}.skipReason`}
          label={t('common.reason')}
          options={SKIP_REASONS.map((value) => ({
            value,
            label: t(`common.skipReasons.${value}`),
          }))}
        />
      )}
    </>
  );
}

/** Shows the default for the edited quantity until the member sets a count. */
function EmptiesField({
  control,
  index,
  line,
  emptyCount,
}: Omit<LineFieldsProps, 'title'>): ReactElement | null {
  const quantity = useWatch({ control, name: `lines.${index}.quantity` });
  const { field } = useController({ control, name: `lines.${index}.returnedCount` });
  const defaultCount = getDefaultReturnedCount(
    { ...line, deliveredQty: quantity },
    { previous: line, product: line.product, emptyCount },
  );
  const plannedCount = line.status === 'pending' ? line.returnedCount : null;
  const count = field.value ?? plannedCount ?? defaultCount;
  if (count === null) return null;
  return <EmptiesRow count={count} maxCount={emptyCount} onChange={field.onChange} />;
}
