import { formatRupees } from '@domain/money';
import { formatNumber } from '@domain/quantities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, InlineNotice, LabelValueRow } from '../../components';
import { useFormatters, useService } from '../../hooks';
import { useServerPricePreview } from '../../hooks/queries/prices';
import { previewPrice, type PriceInput, type PricePreview } from '../../services/catalogue';
import { QuestionSheet, type AnswerHandler, type AskQuestion } from '../shared/QuestionSheet';

interface RepricingSheetProps {
  price: PriceInput;
  localPreview: PricePreview;
  /** Given when the user chose no date, so this old price was either a mistake or right until today. */
  oldPricePaise?: number;
  onAnswer: AnswerHandler<boolean>;
}

/** Opens with the phone's figures. The server's replace them if older deliveries are covered. */
function RepricingSheet({
  price,
  localPreview,
  oldPricePaise,
  onAnswer,
}: RepricingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { fromDate, isComplete } = localPreview;
  const serverPreview = useServerPricePreview(price, fromDate, { enabled: !isComplete }).data;
  const { deliveryCount, differencePaise, lockedDeliveryCount } = serverPreview ?? localPreview;
  const isPartial = !isComplete && !serverPreview;
  const canUpdate = isPartial || deliveryCount > 0;
  const isMonthly = (price.monthlyPricePaise ?? price.monthlyDiscountPaise ?? null) !== null;
  const monthlyNotice = t('prices.monthly.appliesFrom', { date: formatFullDate(fromDate) });
  const unchangedMessage = isMonthly ? monthlyNotice : t('prices.repricing.nothingToUpdate');
  const isUndated = oldPricePaise !== undefined;
  const title = isUndated
    ? t('catalogue.wrongPrice', { price: formatRupees(oldPricePaise) })
    : t('prices.repricing.title');
  const updateLabel = t(isUndated ? 'catalogue.correctPrice' : 'prices.repricing.update');
  const updateOption = canUpdate && { label: updateLabel, value: true };
  const keepLabel = t(canUpdate ? 'prices.repricing.keep' : 'common.confirm');

  return (
    <QuestionSheet
      title={canUpdate ? title : t('prices.changePrice')}
      message={
        canUpdate
          ? t('prices.repricing.message', { date: formatFullDate(fromDate) })
          : unchangedMessage
      }
      options={
        isUndated && canUpdate
          ? [{ label: t('catalogue.newPriceFromToday'), value: false }, updateOption]
          : [updateOption, { label: keepLabel, value: false }]
      }
      onAnswer={onAnswer}
    >
      {canUpdate && (
        <Column gap="sm">
          <LabelValueRow label={t('prices.deliveryCount')} value={formatNumber(deliveryCount)} />
          <LabelValueRow
            isEmphasized
            label={t('prices.difference')}
            value={`${differencePaise > 0 ? '+' : ''}${formatRupees(differencePaise)}`}
          />
        </Column>
      )}
      {isMonthly && canUpdate && <InlineNotice tone="info" message={monthlyNotice} />}
      {isPartial && <InlineNotice tone="info" message={t('prices.repricing.partialCount')} />}
      {lockedDeliveryCount > 0 && (
        <InlineNotice
          tone="warning"
          message={t('prices.lockedDeliveries', { count: lockedDeliveryCount })}
        />
      )}
    </QuestionSheet>
  );
}

/**
 * Returns a function that gives the `updatesDeliveries` of a price, or null if the user cancels.
 * It asks only if a marked delivery may hold another price.
 */
export function useRepricingQuestion(
  askQuestion: AskQuestion,
): (price: PriceInput, oldPricePaise?: number) => Promise<boolean | null> {
  const loadPreview = useService(previewPrice);
  return async (price, oldPricePaise) => {
    const preview = await loadPreview(price);
    if (preview.isComplete && preview.deliveryCount + preview.lockedDeliveryCount === 0)
      return false;
    return askQuestion<boolean>((onAnswer) => (
      <RepricingSheet
        oldPricePaise={oldPricePaise}
        price={price}
        localPreview={preview}
        onAnswer={onAnswer}
      />
    ));
  };
}
