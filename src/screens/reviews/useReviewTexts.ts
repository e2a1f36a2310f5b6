import { CONTAINER_TYPES, type DeliveryLineStatus } from '@domain/enums';
import { formatRupees } from '@domain/money';
import { formatNumber } from '@domain/quantities';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks';
import { useProducts } from '../../hooks/queries/catalogue';
import type { ReviewItem } from '../../hooks/queries/reviews';

type ReviewLine = ReviewItem['lines'][number];

interface ReviewTexts {
  /** What the sender recorded, one fact to a line. */
  recordedText: string;
  /** What the books hold for the same lines. */
  bookedText: string;
}

const AMOUNT_KEYS = ['pricePaise', 'costPaise', 'openingBalancePaise', 'depositPaise'] as const;
const CONTAINER_KEYS = ['issued', 'returned', 'lost'] as const;

export function useReviewTexts({ entity, lines, subject, customerName }: ReviewItem): ReviewTexts {
  const { t } = useTranslation();
  const { formatDay, formatQuantity } = useFormatters();
  const { data: products } = useProducts();

  function describeProduct(productId: string | null | undefined, quantity?: number | null): string {
    const product = products?.find(({ id }) => id === productId);
    if (quantity == null) return product?.name ?? '';
    return product
      ? `${product.name} ${formatQuantity(quantity, product)}`
      : formatNumber(quantity);
  }

  function describeMark(
    { productId }: ReviewLine,
    status: DeliveryLineStatus,
    quantity: number,
    returnedCount: number | undefined,
  ): string {
    const productText = describeProduct(
      productId,
      status === 'skipped' || quantity === 0 ? null : quantity,
    );
    const emptiesText =
      returnedCount !== undefined && `${t('returnables.empties')}: ${returnedCount}`;
    return [productText, t(`common.deliveryStatuses.${status}`), emptiesText]
      .filter(Boolean)
      .join(' · ');
  }

  function listContainerFacts(): string[] {
    const type = CONTAINER_TYPES.find((candidate) => candidate === subject.type);
    return CONTAINER_KEYS.flatMap((key) =>
      type && subject[key]
        ? t(`reviews.facts.${key}`, {
            containers: t(`common.containerCounts.${type}`, { count: subject[key] }),
          })
        : [],
    );
  }

  function listEditFacts(): string[] {
    const fromDate = subject.fromDate ?? subject.startDate ?? subject.effectiveFrom;
    const toDate = subject.toDate ?? subject.endDate;
    return [
      t(`sync.entities.${entity}`),
      subject.name === customerName ? '' : (subject.name ?? ''),
      subject.kind ? t(`reviews.facts.${subject.kind}`) : '',
      describeProduct(subject.productId, subject.quantity ?? subject.qty),
      ...(subject.supplyLines ?? []).map((line) =>
        describeProduct(line.productId, subject.type === 'return' ? -line.qty : line.qty),
      ),
      ...AMOUNT_KEYS.map((key) =>
        subject[key] ? t(`reviews.facts.${key}`, { amount: formatRupees(subject[key]) }) : '',
      ),
      subject.deliveryDate ? formatDay(subject.deliveryDate) : '',
      fromDate ? t('reviews.facts.fromDate', { date: formatDay(fromDate) }) : '',
      toDate ? t('reviews.facts.toDate', { date: formatDay(toDate) }) : '',
      subject.active === false ? t('reviews.facts.deactivated') : '',
      subject.isReversed ? t('reviews.facts.reversed') : '',
      subject.isDeleted ? t('reviews.facts.deleted') : '',
    ].filter(Boolean);
  }

  function listRecordedFacts(): string[] {
    if (entity === 'payment') return [];
    if (entity === 'returnableTxn') return listContainerFacts();
    if (entity !== 'delivery') return [listEditFacts().join(' · ')];
    return lines.map((line) =>
      describeMark(line, line.recordedStatus, line.recordedQty, line.recordedReturnedCount),
    );
  }

  return {
    recordedText: listRecordedFacts().join('\n'),
    bookedText: lines
      .map((line) =>
        describeMark(line, line.previousStatus, line.previousQty, line.previousReturnedCount),
      )
      .join('\n'),
  };
}
