import { formatRupees } from '@domain/money';
import { followsDailyListPrice, listWeekdayOverrides } from '@domain/prices';
import type { PriceVersion } from '@domain/priceVersion';
import type { Product } from '@domain/product';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, Fill, IconButton, ListRow, Row } from '../../components';
import { useFormatters, usePermission, useService } from '../../hooks';
import { deletePrice } from '../../services/catalogue';
import { useQuestion } from '../shared/QuestionSheet';
import { getPriceKind } from './priceForm';
import { PriceSheet } from './PriceSheet';
import { useRepricingQuestion } from './RepricingSheet';

interface PriceVersionRowProps {
  product: Product;
  version: PriceVersion;
  priceVersions: readonly PriceVersion[];
  /** A product's only list price cannot be deleted. */
  isRequired?: boolean;
  isCurrent?: boolean;
}

export function PriceVersionRow({
  product,
  version,
  priceVersions,
  isRequired = false,
  isCurrent = false,
}: PriceVersionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate, formatWeekday } = useFormatters();
  const canEdit = usePermission('manage_catalogue');
  const removePrice = useService(deletePrice);
  const { askQuestion, questionSheet } = useQuestion();
  const askRepricing = useRepricingQuestion(askQuestion);
  const [openSheet, setOpenSheet] = useState<'edit' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { productId, customerId, effectiveFrom, discountPaise } = version;

  function formatAmount(amountPaise: number, isDiscount = discountPaise !== null): string {
    const kind = getPriceKind(isDiscount ? amountPaise : null);
    const amount = formatRupees(Math.abs(amountPaise));
    return kind === 'fixed' ? amount : t(`prices.discounts.${kind}`, { amount });
  }

  async function confirmDeletion(): Promise<void> {
    const key = { productId, customerId, effectiveFrom };
    const updatesDeliveries = await askRepricing({ ...key, isDeleted: true });
    if (updatesDeliveries !== null) await removePrice({ ...key, updatesDeliveries });
  }

  const date = formatFullDate(effectiveFrom);
  const basePaise = discountPaise ?? version.pricePaise;
  const weekdayTexts = listWeekdayOverrides(
    basePaise,
    version.weekdayDiscountsPaise ?? version.weekdayPricesPaise,
  ).flatMap((amountPaise, weekday) =>
    amountPaise === null ? [] : `${formatWeekday(weekday)} ${formatAmount(amountPaise)}`,
  );
  const dailyText =
    basePaise === null
      ? t('prices.listPrice')
      : [formatAmount(basePaise), ...weekdayTexts].join(' · ');
  const monthlyPaise = version.monthlyDiscountPaise ?? version.monthlyPricePaise;
  const title =
    monthlyPaise === null
      ? dailyText
      : t(
          version.monthlyDiscountPaise === null ? 'prices.monthly.rate' : 'prices.monthly.discount',
          { amount: formatAmount(monthlyPaise, version.monthlyDiscountPaise !== null) },
        );
  const subtitles = [
    monthlyPaise !== null &&
      !followsDailyListPrice(version) &&
      t('prices.monthly.extras', { price: dailyText }),
    t(isCurrent ? 'prices.currentFromDate' : 'prices.fromDate', { date }),
  ];

  return (
    <>
      <Row>
        <Fill>
          <ListRow
            title={title}
            subtitle={subtitles.filter(Boolean).join(' · ')}
            onPress={canEdit ? () => setOpenSheet('edit') : undefined}
          />
        </Fill>
        {canEdit && !isRequired && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('prices.deletePrice', { date })}
            onPress={() => setOpenSheet('delete')}
          />
        )}
      </Row>
      {openSheet === 'edit' && (
        <PriceSheet
          product={product}
          customerId={customerId}
          priceVersions={priceVersions}
          editedVersion={version}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmationSheet
          isDestructive
          title={t('prices.deletePrice', { date })}
          message={t('prices.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onClose={closeSheet}
        >
          {questionSheet}
        </ConfirmationSheet>
      )}
    </>
  );
}
