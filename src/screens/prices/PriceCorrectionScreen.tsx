import { getMonth, getMonthStartDate } from '@domain/dates';
import { checkDateRange, dateField } from '@domain/fields';
import { formatRupees } from '@domain/money';
import { formatNumber } from '@domain/quantities';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  ConfirmationSheet,
  FormDateField,
  FormScreen,
  InlineNotice,
  LabelValueRow,
  useFormExit,
  useZodForm,
} from '../../components';
import { useToday } from '../../hooks';
import {
  useApplyPriceCorrection,
  usePreviewPriceCorrection,
  type PriceCorrection,
} from '../../hooks/queries/prices';
import type { StackScreenProps } from '../shared/params';

const rangeFormSchema = z
  .object({ fromDate: dateField, toDate: dateField })
  .superRefine(checkDateRange);

export function PriceCorrectionScreen({
  route,
}: StackScreenProps<'PriceCorrection'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const exitForm = useFormExit();
  // A mutation pushes the outbox first, so the preview sees a price that was saved just now.
  const requestPreview = usePreviewPriceCorrection();
  const applyCorrection = useApplyPriceCorrection();
  const form = useZodForm(rangeFormSchema, {
    fromDate: getMonthStartDate(getMonth(today)),
    toDate: today,
  });
  const [preview, setPreview] = useState<PriceCorrection | null>(null);

  async function loadPreview(range: z.infer<typeof rangeFormSchema>): Promise<void> {
    setPreview(await requestPreview({ ...route.params, ...range }));
    form.reset(range);
  }

  async function confirmCorrection(): Promise<void> {
    await applyCorrection({ ...route.params, ...form.getValues() });
    exitForm(t('prices.corrected'));
  }

  const lockedNotice = preview && preview.lockedDeliveryCount > 0 && (
    <InlineNotice
      tone="warning"
      message={t('prices.lockedDeliveries', { count: preview.lockedDeliveryCount })}
    />
  );

  return (
    <FormScreen
      title={t('prices.correctPast')}
      submitLabel={t('prices.checkCorrection')}
      form={form}
      onSubmit={loadPreview}
    >
      <InlineNotice
        tone="info"
        message={t(
          preview?.deliveryCount === 0 ? 'prices.nothingToCorrect' : 'prices.correctionNotice',
        )}
      />
      <FormDateField
        control={form.control}
        name="fromDate"
        label={t('common.fromDate')}
        maxDate={today}
      />
      <FormDateField
        control={form.control}
        name="toDate"
        label={t('common.toDate')}
        maxDate={today}
      />
      {preview && preview.deliveryCount > 0 ? (
        <ConfirmationSheet
          title={t('prices.correctPast')}
          message={t('prices.correctionMessage')}
          confirmLabel={t('common.confirm')}
          onConfirm={confirmCorrection}
          onClose={() => setPreview(null)}
        >
          <LabelValueRow
            label={t('prices.deliveryCount')}
            value={formatNumber(preview.deliveryCount)}
          />
          <LabelValueRow
            isEmphasized
            label={t('prices.difference')}
            value={formatRupees(preview.differencePaise)}
          />
          {lockedNotice}
        </ConfirmationSheet>
      ) : (
        lockedNotice
      )}
    </FormScreen>
  );
}
