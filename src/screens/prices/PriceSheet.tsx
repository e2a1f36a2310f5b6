import { WEEKDAYS } from '@domain/dates';
import { carryWeekdayPrices, createPriceVersion, listLaterVersions } from '@domain/priceEdits';
import {
  buildPriceIndex,
  isFixedPrice,
  listOwnPricesInForce,
  resolveMonthlyPricePaise,
} from '@domain/prices';
import type { PriceVersion } from '@domain/priceVersion';
import type { Product } from '@domain/product';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  DateField,
  FormAmountField,
  FormChoiceField,
  FormSheet,
  FormSwitchField,
  MoreOptions,
  Typography,
  useZodForm,
} from '../../components';
import { useFormatters, useService, useToday } from '../../hooks';
import { savePrice } from '../../services/catalogue';
import { useQuestion } from '../shared/QuestionSheet';
import {
  getAmountValues,
  PRICE_KINDS,
  priceFormSchema,
  toPriceFields,
  type PriceFormValues,
  type PriceKind,
} from './priceForm';
import { useRepricingQuestion } from './RepricingSheet';

const AMOUNT_FIELD_NAMES = [
  'kind',
  'amountPaise',
  'monthlyPaise',
  ...WEEKDAYS.map((weekday) => `weekdayOverrides.${weekday}` as const),
] as const;

interface PriceSheetProps {
  product: Product;
  /** Null changes the list price. */
  customerId: string | null;
  priceVersions: readonly PriceVersion[];
  /** The saved price to edit. Without it, the sheet adds one. */
  editedVersion?: PriceVersion;
  onClose: () => void;
}

export function PriceSheet({
  product,
  customerId,
  priceVersions,
  editedVersion,
  onClose,
}: PriceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate, formatPackSize, formatWeekday } = useFormatters();
  const today = useToday();
  const save = useService(savePrice);
  const { askQuestion, questionSheet } = useQuestion();
  const askRepricing = useRepricingQuestion(askQuestion);

  const key = { productId: product.id, customerId };
  const prices = buildPriceIndex(priceVersions);
  const initialDate = editedVersion?.effectiveFrom ?? today;
  const form = useZodForm(priceFormSchema, {
    ...getAmountValues(prices, { ...key, date: initialDate }),
    effectiveFrom: initialDate,
    movesCustomerPrices: false,
    carriesWeekdayPrices: true,
  });
  const { control } = form;
  const [kind, amountPaise, monthlyPaise, weekdayOverrides, effectiveFrom] = useWatch({
    control,
    name: ['kind', 'amountPaise', 'monthlyPaise', 'weekdayOverrides', 'effectiveFrom'],
  });
  const [opensAsMonthly] = useState(monthlyPaise !== null);
  const isMonthly = monthlyPaise !== null;
  const listRatePaise = resolveMonthlyPricePaise(prices, {
    ...key,
    customerId: null,
    date: effectiveFrom,
  });

  const draft = createPriceVersion({
    ...toPriceFields({ kind, amountPaise, monthlyPaise, weekdayOverrides }),
    ...key,
    effectiveFrom,
  });
  const isOtherVersion = ({ id }: PriceVersion): boolean => id !== editedVersion?.id;
  const nextVersion = listLaterVersions(priceVersions, draft).find(isOtherVersion);
  const carriedVersion = carryWeekdayPrices(priceVersions, draft).find(isOtherVersion);
  const ownPrices = customerId ? [] : listOwnPricesInForce(prices, product.id, effectiveFrom);
  const fixedPriceCount = ownPrices.filter(
    (own) => own.monthlyPricePaise !== null || isFixedPrice(own),
  ).length;
  const discountCount = ownPrices.length - fixedPriceCount;

  /** A new price starts from the one in force on `date`, apart from the amounts already typed. */
  function changeDate(date: string): void {
    form.setValue('effectiveFrom', date, { shouldDirty: true });
    if (editedVersion) return;
    const isEdited = AMOUNT_FIELD_NAMES.some((name) => form.getFieldState(name).isDirty);
    const values = getAmountValues(prices, { ...key, date }, isEdited ? kind : undefined);
    if (!isEdited) form.resetField('kind', { defaultValue: values.kind });
    for (const name of ['amountPaise', 'monthlyPaise'] as const) {
      if (!form.getFieldState(name).isDirty) form.resetField(name, { defaultValue: values[name] });
    }
    for (const [weekday, defaultValue] of values.weekdayOverrides.entries()) {
      const name = `weekdayOverrides.${weekday}` as const;
      if (!form.getFieldState(name).isDirty) form.resetField(name, { defaultValue });
    }
  }

  function convertAmounts(newKind: PriceKind): void {
    const values = getAmountValues(prices, { ...key, date: effectiveFrom }, newKind);
    form.setValue('amountPaise', values.amountPaise);
    form.setValue('monthlyPaise', values.monthlyPaise);
    form.setValue('weekdayOverrides', values.weekdayOverrides);
  }

  async function submitPrice(values: PriceFormValues): Promise<boolean> {
    const price = {
      ...toPriceFields(values),
      ...key,
      effectiveFrom: values.effectiveFrom,
      previousEffectiveFrom: editedVersion?.effectiveFrom,
      movesCustomerPrices: values.movesCustomerPrices,
      carriesWeekdayPrices: values.carriesWeekdayPrices && carriedVersion !== undefined,
    };
    const updatesDeliveries = await askRepricing(price);
    if (updatesDeliveries === null) return false;
    await save({ ...price, updatesDeliveries });
    return true;
  }

  const monthlyField = (kind === 'fixed' || isMonthly || listRatePaise !== null) && (
    <FormAmountField
      control={control}
      name="monthlyPaise"
      label={t(`prices.monthly.labels.${kind}`)}
      hint={t('prices.monthly.hint')}
    />
  );
  const amountHints = [
    isMonthly &&
      t(customerId === null ? 'prices.monthly.extrasHint' : 'prices.monthly.ownExtrasHint'),
    discountCount > 0 && t('prices.discountsFollow', { count: discountCount }),
  ];
  const newPriceTitle = t(customerId === null ? 'prices.changePrice' : 'prices.setOwnPrice');
  return (
    <FormSheet
      title={editedVersion ? t('prices.editPrice') : newPriceTitle}
      subtitle={`${product.name} · ${formatPackSize(product)}`}
      form={form}
      onSubmit={submitPrice}
      onClose={onClose}
    >
      {customerId !== null && (
        <FormChoiceField
          control={control}
          name="kind"
          label={t('prices.ownPrice')}
          options={PRICE_KINDS.map((value) => ({ value, label: t(`prices.kinds.${value}`) }))}
          onValueChange={convertAmounts}
        />
      )}
      {opensAsMonthly && monthlyField}
      <FormAmountField
        control={control}
        name="amountPaise"
        label={t(`prices.amountLabels.${kind}`)}
        hint={amountHints.filter(Boolean).join(' ') || undefined}
      />
      <DateField
        label={t('common.fromDate')}
        hint={
          nextVersion &&
          t('prices.nextPriceHint', { date: formatFullDate(nextVersion.effectiveFrom) })
        }
        value={effectiveFrom}
        onChange={changeDate}
      />
      {fixedPriceCount > 0 && (
        <FormSwitchField
          control={control}
          name="movesCustomerPrices"
          label={t('prices.moveOwnPrices')}
          hint={t('prices.moveOwnPricesHint', { count: fixedPriceCount })}
        />
      )}
      <MoreOptions isInitiallyOpen={weekdayOverrides.some((override) => override !== null)}>
        {!opensAsMonthly && monthlyField}
        <Typography color="textSecondary">{t('prices.weekdayPricesHint')}</Typography>
        {WEEKDAYS.map((weekday) => (
          <FormAmountField
            key={weekday}
            control={control}
            name={`weekdayOverrides.${weekday}`}
            label={formatWeekday(weekday)}
          />
        ))}
        {carriedVersion && (
          <FormSwitchField
            control={control}
            name="carriesWeekdayPrices"
            label={t('prices.carryWeekdays', {
              date: formatFullDate(carriedVersion.effectiveFrom),
            })}
          />
        )}
      </MoreOptions>
      {questionSheet}
    </FormSheet>
  );
}
