import { formatRupees } from '@domain/money';
import { calculateShortQty } from '@domain/settlement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice, LabelValueRow, StatusTag } from '../../components';
import { useFormatters } from '../../hooks';
import type { MemberRound, RoundGoods } from '../../services/settlements/memberRounds';

export function ShortQuantityTag({ goods }: { goods: RoundGoods }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const shortQty = calculateShortQty(goods);
  if (shortQty === 0)
    return <StatusTag tone="success" icon="checkmark" label={t('settlements.balanced')} />;
  const quantity = formatQuantity(Math.abs(shortQty), goods.product);
  return shortQty > 0 ? (
    <StatusTag tone="danger" label={t('settlements.short', { quantity })} />
  ) : (
    <StatusTag tone="warning" label={t('settlements.surplus', { quantity })} />
  );
}

export function CarriedCashRow({ carriedPaise }: { carriedPaise: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <LabelValueRow
      isEmphasized
      tone={carriedPaise === 0 ? 'success' : 'warning'}
      label={t(carriedPaise < 0 ? 'settlements.owedToMember' : 'settlements.carried')}
      value={formatRupees(Math.abs(carriedPaise))}
    />
  );
}

/** Says what has changed since the round was closed, and which marks are still missing. */
export function RoundNotices({ round }: { round: MemberRound }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { goods, carriedPaise, seenCarriedPaise, unmarkedStopCount } = round;
  const changes = goods
    .filter(({ deliveredQty, seenDeliveredQty }) => deliveredQty !== seenDeliveredQty)
    .map(({ product, deliveredQty, seenDeliveredQty }): string =>
      t('settlements.changedGoods', {
        name: product.name,
        previous: formatQuantity(seenDeliveredQty, product),
        current: formatQuantity(deliveredQty, product),
      }),
    );
  if (carriedPaise !== seenCarriedPaise) {
    changes.push(
      t('settlements.changedCash', {
        previous: formatRupees(seenCarriedPaise),
        current: formatRupees(carriedPaise),
      }),
    );
  }
  return (
    <>
      {changes.length > 0 && (
        <InlineNotice
          tone="info"
          title={t('settlements.changedTitle')}
          message={changes.join('\n')}
        />
      )}
      {unmarkedStopCount > 0 && (
        <InlineNotice
          tone="warning"
          message={t('settlements.unmarked', { count: unmarkedStopCount })}
        />
      )}
    </>
  );
}
