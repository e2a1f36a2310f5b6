import { getBusinessDate } from '@domain/dates';
import type { DeliveryLinePayload } from '@domain/delivery';
import { getPlannedQuantity } from '@domain/marks';
import { formatRupees } from '@domain/money';
import type { Payment } from '@domain/payment';
import type { Product } from '@domain/product';
import { formatNumber } from '@domain/quantities';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks';
import type { EntityPayload, SyncIssue } from '../../hooks/queries/syncIssues';

/** Describes what the user entered, such as "10 Nov · ₹500 · Cash", so that they can enter it again. */
export function useItemDetails(
  item: EntityPayload & { createdAt?: string },
  products: readonly Product[],
  reversedPayment?: SyncIssue['reversedPayment'],
): string {
  const { t } = useTranslation();
  const { formatDay, formatQuantity } = useFormatters();

  function describeQuantity(productId: string, quantity: number): string {
    const product = products.find(({ id }) => id === productId);
    return product
      ? `${product.name} ${formatQuantity(quantity, product)}`
      : formatNumber(quantity);
  }

  function describeLine(line: DeliveryLinePayload): string[] {
    const quantityText = describeQuantity(line.productId, getPlannedQuantity(line));
    return line.status
      ? [quantityText, t(`common.deliveryStatuses.${line.status}`)]
      : [quantityText];
  }

  function describePayment({ amountPaise, mode }: Pick<Payment, 'amountPaise' | 'mode'>): string[] {
    return [formatRupees(amountPaise), t(`common.paymentModes.${mode}`)];
  }

  function listFacts({ entity, payload }: EntityPayload): string[] {
    switch (entity) {
      case 'delivery':
        return payload.lines.flatMap(describeLine);
      case 'payment':
        return describePayment(payload);
      case 'paymentReversal':
        return reversedPayment ? describePayment(reversedPayment) : [];
      case 'paymentClaim':
      case 'supplierEntry':
      case 'depositEntry':
        return [formatRupees(payload.amountPaise)];
      case 'expense':
        return [formatRupees(payload.amountPaise), t(`expenses.categories.${payload.category}`)];
      case 'settlement':
        return [`${t('settlements.handedOver')} ${formatRupees(payload.handedOverPaise)}`];
      case 'priceVersion':
        return payload.pricePaise === null ? [] : [formatRupees(payload.pricePaise)];
      case 'returnableTxn':
        return [
          t(`common.containerCounts.${payload.type}`, {
            count: payload.returned + payload.lost || payload.issued,
          }),
        ];
      case 'costVersion':
        return [formatRupees(payload.costPaise)];
      case 'supplierOrder':
      case 'purchase':
        return payload.lines.map((line) => describeQuantity(line.productId, line.qty));
      case 'stockMovement':
        return [describeQuantity(payload.productId, payload.qty)];
      default:
        return [];
    }
  }

  const date =
    'date' in item.payload ? item.payload.date : item.createdAt && getBusinessDate(item.createdAt);
  return [...(date ? [formatDay(date)] : []), ...listFacts(item)].join(' · ');
}
