import { RETURNABLE_TYPES, UNITS } from '@domain/enums';
import { buildPriceIndex, findPriceVersion } from '@domain/prices';
import { PRODUCT_DEFAULTS } from '@domain/product';
import { pickChangedFields } from '@domain/writes';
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
  QueryScreen,
  RemovalButton,
  useFormExit,
  useZodForm,
} from '../../components';
import { useService, useToday } from '../../hooks';
import { useProductEditorData, type ProductEditorData } from '../../hooks/queries/catalogue';
import { deleteProduct, saveProduct } from '../../services/catalogue';
import { formatPriceRange } from '../shared/displayText';
import type { StackScreenProps } from '../shared/params';
import { useQuestion } from '../shared/QuestionSheet';
import { listCategories } from './CategoryFilter';
import { ProductColorField } from './ProductColorField';
import {
  productFormSchema,
  ProductOptionFields,
  type ProductFormValues,
} from './ProductOptionFields';
import { useProductQuestions } from './useProductQuestions';

function ProductForm({ title, ...data }: ProductEditorData & { title: string }): ReactElement {
  const { product, products, priceVersions, canDelete } = data;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exitForm = useFormExit();
  const today = useToday();
  const save = useService(saveProduct);
  const removeProduct = useService(deleteProduct);
  const listPrice = product
    ? findPriceVersion(buildPriceIndex(priceVersions), {
        productId: product.id,
        customerId: null,
        date: today,
      })
    : undefined;
  const pricePaise = listPrice?.pricePaise ?? undefined;
  const { questionSheet, ...prompts } = useQuestion();
  const askProductQuestions = useProductQuestions(prompts, data, listPrice);
  const form = useZodForm(productFormSchema, {
    ...PRODUCT_DEFAULTS,
    name: '',
    unit: 'L',
    ...product,
    pricePaise,
    gstEffectiveFrom: today,
  });
  const { control } = form;
  const [category, unit, returnableType] = useWatch({
    control,
    name: ['category', 'unit', 'returnableType'],
  });
  const categories = listCategories(products).filter(Boolean);
  // Weekday prices, monthly rates and own prices need the choices that the price screen offers.
  const hasSinglePrice =
    !listPrice?.weekdayPricesPaise &&
    (listPrice?.monthlyPricePaise ?? null) === null &&
    priceVersions.every((version) => version.customerId === null);

  // The price screen opens above this form and can change the price in force.
  useEffect(() => form.resetField('pricePaise', { defaultValue: pricePaise }), [form, pricePaise]);

  async function submitProduct(values: ProductFormValues): Promise<void> {
    const changed = pickChangedFields(values, form.formState.defaultValues);
    // The date is hidden while the rate is unchanged.
    if (changed.gstRatePercent === undefined) delete changed.gstEffectiveFrom;
    const input = await askProductQuestions(values, changed);
    if (!input) return;
    await save(input);
    exitForm();
  }

  async function deleteAndExit(productId: string): Promise<void> {
    // Otherwise leaving would ask about the unsaved edits of a deleted product.
    form.reset();
    await removeProduct(productId);
    exitForm(t('catalogue.deleted'));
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
          hint={t('catalogue.priceHint')}
        />
      )}
      {product && (
        <CardContainer>
          <ListRow
            icon="pricetags-outline"
            title={t('prices.title')}
            subtitle={hasSinglePrice ? t('catalogue.pricesHint') : formatPriceRange(t, listPrice)}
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
        onValueChange={(value) => {
          if (value === 'none') form.setValue('exchangesContainers', false, { shouldDirty: true });
        }}
      />
      {returnableType !== 'none' && (
        <FormChoiceField
          control={control}
          name="exchangesContainers"
          label={t('catalogue.exchangeQuestion')}
          hint={t('catalogue.exchangeHint')}
          options={[
            { value: true, label: t('catalogue.exchanges') },
            { value: false, label: t('catalogue.doesNotExchange') },
          ]}
        />
      )}
      <ProductColorField control={control} />
      {product && (
        <FormSwitchField
          control={control}
          name="active"
          label={t('catalogue.active')}
          hint={t('catalogue.activeHint')}
        />
      )}
      <ProductOptionFields control={control} product={product} />
      {product && canDelete && (
        <RemovalButton
          icon="trash-outline"
          label={t('catalogue.deleteProduct')}
          message={t('catalogue.deleteMessage', { name: product.name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteAndExit(product.id)}
        />
      )}
      {questionSheet}
    </FormScreen>
  );
}

export function ProductEditorScreen({ route }: StackScreenProps<'ProductEditor'>): ReactElement {
  const { t } = useTranslation();
  const productId = route.params?.productId;
  const query = useProductEditorData(productId);
  const title = t(productId ? 'catalogue.editProduct' : 'catalogue.addProduct');

  return (
    <QueryScreen title={title} query={query}>
      {(data) => <ProductForm title={title} {...data} />}
    </QueryScreen>
  );
}
