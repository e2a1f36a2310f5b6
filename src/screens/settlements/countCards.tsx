import { amountPaiseField, stockQuantityField } from '@domain/fields';
import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  CardContainer,
  Fill,
  FormAmountField,
  FormDecimalField,
  LabelValueRow,
  Row,
  Typography,
} from '../../components';
import { useFormatters } from '../../hooks';
import type { MemberRound, RoundGoods } from '../../services/settlements/memberRounds';
import type { RoundCash } from '../../services/settlements/roundCash';
import { CarriedCashRow, ShortQuantityTag } from './roundResults';

const COUNT_KEYS = ['loadedQty', 'returnedQty', 'damagedQty'] as const;

/** `counts` is keyed by product id, so a product that syncs in while the form is open shifts nothing. */
export const countFormSchema = z.object({
  counts: z.record(z.string(), z.record(z.enum(COUNT_KEYS), stockQuantityField)),
  handedOverPaise: amountPaiseField,
});
export type CountValues = z.infer<typeof countFormSchema>;

export function getCountValues({ goods, handedOverPaise }: MemberRound): CountValues {
  const entries = goods.map(
    ({ product, loadedQty, returnedQty, damagedQty }) =>
      [product.id, { loadedQty, returnedQty, damagedQty }] as const,
  );
  return { counts: Object.fromEntries(entries), handedOverPaise };
}

export function GoodsCountCard({
  control,
  goods,
}: {
  control: Control<CountValues>;
  goods: RoundGoods;
}): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { product, deliveredQty } = goods;
  const count = useWatch({ control, name: 'counts' })[product.id];
  const isComplete = COUNT_KEYS.every((key) => Number.isFinite(count?.[key]));
  return (
    <CardContainer role="group" aria-label={product.name} title={product.name}>
      <Row align="flex-start">
        {COUNT_KEYS.map((key) => (
          <Fill key={key}>
            <FormDecimalField
              control={control}
              name={`counts.${product.id}.${key}`}
              label={t(`settlements.${key}`)}
            />
          </Fill>
        ))}
      </Row>
      <Row wrap justify="space-between">
        <Typography color="textSecondary">{`${t('settlements.deliveredQty')} ${formatQuantity(deliveredQty, product)}`}</Typography>
        {isComplete && <ShortQuantityTag goods={{ ...goods, ...count }} />}
      </Row>
    </CardContainer>
  );
}

interface CashCountCardProps {
  control: Control<CountValues>;
  cash: RoundCash;
  onAddExpense: () => void;
}

export function CashCountCard({ control, cash, onAddExpense }: CashCountCardProps): ReactElement {
  const { t } = useTranslation();
  const { openingPaise, collectedPaise, expensePaise, otherShiftPaise, duePaise } = cash;
  const handedOverPaise = useWatch({ control, name: 'handedOverPaise' });
  return (
    <CardContainer
      title={t('settlements.cash')}
      action={
        <Button
          size="compact"
          variant="ghost"
          icon="add"
          label={t('expenses.add')}
          onPress={onAddExpense}
        />
      }
    >
      {openingPaise !== 0 && (
        <LabelValueRow label={t('settlements.opening')} value={formatRupees(openingPaise)} />
      )}
      <LabelValueRow label={t('settlements.collected')} value={formatRupees(collectedPaise)} />
      {expensePaise > 0 && (
        <LabelValueRow label={t('settlements.spent')} value={formatRupees(-expensePaise)} />
      )}
      {otherShiftPaise > 0 && (
        <LabelValueRow label={t('settlements.otherShift')} value={formatRupees(-otherShiftPaise)} />
      )}
      <FormAmountField
        control={control}
        name="handedOverPaise"
        label={t('settlements.handedOver')}
      />
      {Number.isFinite(handedOverPaise) && (
        <CarriedCashRow carriedPaise={duePaise - handedOverPaise} />
      )}
    </CardContainer>
  );
}
