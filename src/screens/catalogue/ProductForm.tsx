import { RETURNABLE_TYPES, UNITS } from '@domain/enums';
import { PRODUCT_DEFAULTS } from '@domain/newRows';
import { buildPriceIndex, findPriceVersion } from '@domain/prices';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  CardContainer,
  ChipGroup,
  FormAmountField,
  FormChoiceField,
  FormDecimalField,
  FormScreen,
  FormSwitchField,
  FormTextField,
  ListRow,
} from '../../components';
import type { ProductEditorData } from '../../db/queries/catalogue';
import { useService } from '../../hooks/useService';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { useZodForm } from '../../hooks/useZodForm';
import { pickChangedFields } from '../../services/inputs';
import { saveProduct } from '../../services/products';
import { formatPriceRange } from '../prices/priceText';
import { listCategories } from './categories';
import { productFormSchema, type ProductFormValues } from './productFormSchema';
import { ProductOptionFields } from './ProductOptionFields';

export function ProductForm({
  title,
  product,
  products,
  priceVersions,
}: ProductEditorData & { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const today = useToday();
  const save = useService(saveProduct);
  const listPrice = product
    ? findPriceVersion(buildPriceIndex(priceVersions), {
        productId: product.id,
        customerId: null,
        date: today,
      })
    : undefined;
  const pricePaise = listPrice?.pricePaise ?? undefined;
  const form = useZodForm(productFormSchema, {
    ...PRODUCT_DEFAULTS,
    name: '',
    unit: 'L',
    ...product,
    pricePaise,
  });
  const { control } = form;
  const [category, unit] = useWatch({ control, name: ['category', 'unit'] });
  const categories = listCategories(products).filter(Boolean);
  // Weekday prices and customers' own prices need the choices that the price screen offers.
  const hasSinglePrice =
    !listPrice?.weekdayPricesPaise && priceVersions.every((version) => version.customerId === null);

  // The price screen opens above this form and can change the price in force.
  useEffect(() => form.resetField('pricePaise', { defaultValue: pricePaise }), [form, pricePaise]);

  async function submitProduct(values: ProductFormValues): Promise<void> {
    await save(
      product
        ? { id: product.id, ...pickChangedFields(values, form.formState.defaultValues) }
        : values,
    );
    showToast(t('common.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen title={title} form={form} onSubmit={submitProduct}>
      <FormTextField
        control={control}
        name="name"
        label={t('catalogue.productName')}
        placeholder={t('catalogue.productNameExample')}
      />
      <FormChoiceField
        control={control}
        name="unit"
        label={t('catalogue.unit')}
        options={UNITS.map((value) => ({ value, label: t(`common.units.${value}`) }))}
      />
      <FormDecimalField
        control={control}
        name="packSize"
        label={t('catalogue.packSize')}
        hint={t('catalogue.packSizeHint')}
        suffix={t(`common.units.${unit}`)}
      />
      {hasSinglePrice && (
        <FormAmountField
          control={control}
          name="pricePaise"
          label={t('prices.price')}
          hint={t(product ? 'catalogue.priceChangeHint' : 'catalogue.priceHint')}
        />
      )}
      {product && (
        <CardContainer>
          <ListRow
            icon="pricetags-outline"
            title={t('prices.title')}
            subtitle={hasSinglePrice ? t('catalogue.pricesHint') : formatPriceRange(listPrice)}
            onPress={() => navigation.navigate('ProductPrices', { productId: product.id })}
          />
        </CardContainer>
      )}
      <FormTextField
        control={control}
        name="category"
        label={t('catalogue.category')}
        placeholder={t('catalogue.categoryExample')}
      />
      {categories.length > 0 && (
        <ChipGroup
          isScrollable
          label={t('catalogue.existingCategories')}
          options={categories.map((value) => ({ value, label: value }))}
          value={category}
          onChange={(value) => form.setValue('category', value, { shouldDirty: true })}
        />
      )}
      <FormChoiceField
        control={control}
        name="returnableType"
        label={t('catalogue.returnableType')}
        options={RETURNABLE_TYPES.map((value) => ({
          value,
          label: t(`common.containers.${value}`),
        }))}
      />
      {product && (
        <FormSwitchField
          control={control}
          name="active"
          label={t('catalogue.active')}
          hint={t('catalogue.activeHint')}
        />
      )}
      <ProductOptionFields control={control} />
    </FormScreen>
  );
}
