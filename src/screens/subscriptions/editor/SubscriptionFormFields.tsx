import type { Schedule } from '@domain/schedule';
import { getTermsInForce } from '@domain/terms';
import { pickChangedFields } from '@domain/writes';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame, FormDateField, FormSwitchField, MoreOptions } from '../../../components';
import { useFormatters } from '../../../hooks';
import type { CustomerDetails } from '../../../hooks/queries/customers';
import { EffectiveDateField } from '../EffectiveDateField';
import { ProductField, ProductQuantityField, ShiftField } from '../productFields';
import { SchedulePreview } from '../SchedulePreview';
import { isCyclicPattern, LONGER_PATTERNS } from '../scheduleState';
import { usePatternText } from '../useScheduleSummary';
import { PatternFields } from './patternFields';
import { getValuesOn, type EditBaseline } from './subscriptionEditPlan';
import type { SubscriptionFormValues } from './subscriptionForm';

const BASIC_PATTERNS = ['daily', 'alternate', 'weekdays', 'custom'] as const;

interface SubscriptionFormFieldsProps {
  form: UseFormReturn<SubscriptionFormValues>;
  details: CustomerDetails;
  /** Omitted for a new subscription. */
  baseline?: EditBaseline;
  previewSchedule: (values: SubscriptionFormValues) => Schedule;
}

/** Keeps the terms that the user has not edited equal to those of `schedule` on `date`. */
function useTermsInForce(
  form: UseFormReturn<SubscriptionFormValues>,
  schedule: Schedule | null,
  date: string,
): void {
  const previousValuesRef = useRef<SubscriptionFormValues>(null);
  useEffect(() => {
    if (!schedule) return;
    const values = getValuesOn(schedule, date);
    if (previousValuesRef.current) {
      const edits = pickChangedFields(form.getValues(), previousValuesRef.current);
      form.reset({ ...values, ...edits }, { keepDefaultValues: true });
    }
    previousValuesRef.current = values;
  }, [form, schedule, date]);
}

export function SubscriptionFormFields({
  form,
  details,
  baseline,
  previewSchedule,
}: SubscriptionFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { control } = form;
  const values = useWatch({ control, compute: (allValues: SubscriptionFormValues) => allValues });
  const product = details.products.find(({ id }) => id === values.productId);
  const hasLongerPattern = LONGER_PATTERNS.includes(values.pattern);
  const patternText = usePatternText(values) ?? undefined;
  const isVersion = baseline !== undefined && baseline.target !== 'start';
  const currentTerms = baseline && getTermsInForce(baseline.schedule, values.startDate);
  const canRestartDays =
    baseline?.target === 'newVersion' &&
    isCyclicPattern(values.pattern) &&
    currentTerms?.pattern === values.pattern &&
    currentTerms.intervalDays === values.intervalDays;

  useTermsInForce(
    form,
    baseline?.target === 'newVersion' ? baseline.schedule : null,
    values.startDate,
  );

  return (
    <>
      {isVersion && (
        <EffectiveDateField
          control={control}
          name="startDate"
          label={t('subscriptions.changeDate')}
          minDate={baseline.schedule.subscription.startDate}
        />
      )}
      <ProductField
        control={control}
        name="productId"
        products={details.products}
        onValueChange={() => form.setValue('quantity', Math.ceil(values.quantity))}
      />
      {product && <ProductQuantityField control={control} name="quantity" product={product} />}
      <PatternFields
        form={form}
        patterns={BASIC_PATTERNS}
        label={t('subscriptions.pattern')}
        hint={hasLongerPattern ? patternText : undefined}
      />
      {canRestartDays && (
        <FormSwitchField
          control={control}
          name="restartsCycle"
          label={t(
            hasLongerPattern ? 'subscriptions.restartInterval' : 'subscriptions.restartDays',
            { date: formatDay(values.startDate) },
          )}
        />
      )}
      {!isVersion && (
        <EffectiveDateField
          control={control}
          name="startDate"
          label={t('subscriptions.startDate')}
          canHaveMarks={baseline !== undefined}
        />
      )}
      {product && (
        <FieldFrame label={t('subscriptions.preview', { date: formatDay(values.startDate) })}>
          <SchedulePreview
            schedule={previewSchedule(values)}
            details={details}
            fromDate={values.startDate}
          />
        </FieldFrame>
      )}
      <MoreOptions
        isInitiallyOpen={hasLongerPattern || values.endDate !== null || values.shift === 'evening'}
      >
        <PatternFields
          form={form}
          patterns={LONGER_PATTERNS}
          label={t('subscriptions.longerPattern')}
        />
        <ShiftField control={control} name="shift" />
        <FormDateField
          control={control}
          name="endDate"
          label={t('subscriptions.endDate')}
          placeholder={t('subscriptions.noEndDate')}
          isOptional
        />
      </MoreOptions>
    </>
  );
}
