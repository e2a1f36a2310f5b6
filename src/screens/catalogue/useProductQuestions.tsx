import { countEndingSubscriptions } from '@domain/commitments';
import type { Unit } from '@domain/enums';
import type { PriceVersion } from '@domain/priceVersion';
import type { Product } from '@domain/product';
import { changesPackaging, hasHistory } from '@domain/productUse';
import { SMALLER_UNITS } from '@domain/quantities';
import { useTranslation } from 'react-i18next';

import { useFormatters, useToday } from '../../hooks';
import type { ProductEditorData } from '../../hooks/queries/catalogue';
import type { ProductInput } from '../../services/catalogue';
import { useRepricingQuestion } from '../prices/RepricingSheet';
import type { QuestionPrompts } from '../shared/QuestionSheet';
import type { ProductFormValues } from './ProductOptionFields';
import { ReplacementSheet, type ReplacementValues } from './ReplacementSheet';

type ChangedValues = Partial<ProductFormValues>;

/** A 20 L can is common. From this size on, the smaller unit is the likelier meaning. */
const PACK_SIZE_WARNING_THRESHOLD = 50;

/**
 * Returns a function that asks the questions that the edit requires, and resolves with the input of
 * `saveProduct`, or with null if the user cancels one.
 */
export function useProductQuestions(
  { askQuestion, askChoice, askConfirmation }: QuestionPrompts,
  { product, products, commitments }: ProductEditorData,
  listPrice: PriceVersion | undefined,
): (values: ProductFormValues, changed: ChangedValues) => Promise<ProductInput | null> {
  const { t } = useTranslation();
  const { formatPackSize } = useFormatters();
  const today = useToday();
  const askRepricing = useRepricingQuestion(askQuestion);

  async function askUnit({ unit, packSize }: ProductFormValues): Promise<Unit | null> {
    const smallerUnit = SMALLER_UNITS[unit];
    const isUnchanged = unit === product?.unit && packSize === product.packSize;
    if (!smallerUnit || packSize < PACK_SIZE_WARNING_THRESHOLD || isUnchanged) return unit;
    return askChoice({
      title: t('catalogue.largePack.title', { packSize: formatPackSize({ unit, packSize }) }),
      message: t('catalogue.largePack.message'),
      options: [smallerUnit, unit].map((value) => ({
        value,
        label: formatPackSize({ unit: value, packSize }),
      })),
    });
  }

  async function confirmName(name: string | undefined): Promise<boolean> {
    const duplicate = products.find(
      (other) => other.id !== product?.id && other.name.toLowerCase() === name?.toLowerCase(),
    );
    if (!duplicate) return true;
    return askConfirmation({
      title: t('catalogue.duplicate.title'),
      message: t('catalogue.duplicate.message', {
        name: duplicate.name,
        packSize: formatPackSize(duplicate),
      }),
      confirmLabel: t('catalogue.duplicate.confirm'),
    });
  }

  function confirmDeactivation({ name }: Product): Promise<boolean> {
    const count = commitments ? countEndingSubscriptions(commitments, today) : 0;
    return askConfirmation({
      title: t('catalogue.turnOff.title', { name }),
      message:
        count > 0
          ? t('catalogue.turnOff.message', { count })
          : t('catalogue.turnOff.noSubscriptions'),
      confirmLabel: t('catalogue.turnOff.confirm'),
      variant: 'danger',
    });
  }

  /** Offers to correct the price in force, and otherwise starts the new one today. */
  async function askPriceStart(
    productId: string,
    pricePaise: number,
  ): Promise<ProductInput | null> {
    if (listPrice && listPrice.effectiveFrom !== today) {
      const { effectiveFrom } = listPrice;
      const isCorrection = await askRepricing(
        { productId, pricePaise, effectiveFrom },
        listPrice.pricePaise ?? 0,
      );
      if (isCorrection === null) return null;
      if (isCorrection) return { priceEffectiveFrom: effectiveFrom, updatesDeliveries: true };
    }
    const updatesDeliveries = await askRepricing({ productId, pricePaise, effectiveFrom: today });
    return updatesDeliveries === null ? null : { updatesDeliveries };
  }

  function askPackagingIntent(canReplace: boolean): Promise<'replace' | 'correct' | null> {
    return askChoice<'replace' | 'correct'>({
      title: t('catalogue.packaging.title'),
      message: t('catalogue.packaging.message'),
      options: [
        canReplace && { label: t('catalogue.packaging.replace'), value: 'replace' },
        { label: t('catalogue.packaging.correct'), value: 'correct', variant: 'outline' },
      ],
    });
  }

  async function askReplacement(
    stored: Product,
    values: ProductFormValues,
    changed: ChangedValues,
  ): Promise<ProductInput | null> {
    const isSameSize = values.unit === stored.unit && values.packSize === stored.packSize;
    const answer = await askQuestion<ReplacementValues>((onAnswer) => (
      <ReplacementSheet
        product={stored}
        values={values}
        pricePaise={isSameSize ? values.pricePaise : changed.pricePaise}
        onAnswer={onAnswer}
      />
    ));
    if (!answer) return null;
    const { pricePaise, ...replacement } = answer;
    return { ...values, pricePaise, replaces: { productId: stored.id, ...replacement } };
  }

  async function askUpdate(
    stored: Product,
    values: ProductFormValues,
    changed: ChangedValues,
  ): Promise<ProductInput | null> {
    if (changed.active === false && !(await confirmDeactivation(stored))) return null;
    const input: ProductInput = { ...changed, id: stored.id };
    if (
      commitments &&
      hasHistory(stored, commitments, today) &&
      changesPackaging(stored, changed)
    ) {
      const intent = await askPackagingIntent(stored.active && values.active);
      if (intent === null) return null;
      if (intent === 'replace') return askReplacement(stored, values, changed);
      input.correctsPackaging = true;
    }
    if (changed.pricePaise === undefined) return input;
    const priceStart = await askPriceStart(stored.id, changed.pricePaise);
    return priceStart && { ...input, ...priceStart };
  }

  return async (values, changed) => {
    const unit = await askUnit(values);
    if (!unit || !(await confirmName(changed.name))) return null;
    if (!product) return { ...values, unit };
    return askUpdate(
      product,
      { ...values, unit },
      unit === values.unit ? changed : { ...changed, unit },
    );
  };
}
