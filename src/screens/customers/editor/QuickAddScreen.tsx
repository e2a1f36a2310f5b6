import { getEarliestChangeDate } from '@domain/backdating';
import { CUSTOMER_DEFAULTS } from '@domain/customer';
import { SHIFTS } from '@domain/enums';
import { dateField, idField, positiveLineQuantityField } from '@domain/fields';
import { pickChangedFields } from '@domain/writes';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  FormDateField,
  FormPhoneField,
  FormScreen,
  FormSelectField,
  FormTextField,
  MoreOptions,
  QueryScreen,
  useToast,
  useZodForm,
} from '../../../components';
import { usePermission, useService, useToday } from '../../../hooks';
import { useHasBuildings } from '../../../hooks/queries/customerEditor';
import { useQuickAddFormData, type CustomerFormData } from '../../../hooks/queries/customers';
import { quickAddCustomer } from '../../../services/customers';
import { ProductField, ProductQuantityField, ShiftField } from '../../subscriptions/productFields';
import { ContactPickerButton } from './ContactPickerButton';
import { basicCustomerSchema, getOpeningBalancePaise } from './customerForm';
import { BuildingFields, DeliveryInstructionField } from './deliveryFields';
import { OpeningBalanceFields } from './OpeningBalanceFields';
import { useDuplicateCheck } from './useDuplicateCheck';
import { useRouteChoices } from './useRouteChoices';

const quickAddSchema = basicCustomerSchema.extend({
  productId: idField.nullable(),
  quantity: positiveLineQuantityField,
  shift: z.enum(SHIFTS),
  startDate: dateField,
});
type QuickAddValues = z.infer<typeof quickAddSchema>;

/** Reset after each save. The route, building, product, shift and start date carry over. */
const PER_CUSTOMER_DEFAULTS = {
  name: '',
  addressLine: '',
  flat: null,
  deliveryInstruction: null,
  phone: null,
  quantity: 1,
  openingAmountPaise: null,
  openingKind: 'due',
} satisfies Partial<QuickAddValues>;

function QuickAddForm({ routes, products }: CustomerFormData): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const showToast = useToast();
  const addCustomer = useService(quickAddCustomer);
  const canManagePayments = usePermission('manage_payments');
  const canSubscribe = usePermission('manage_subscriptions');
  const defaultProduct = canSubscribe ? products.find((product) => product.active) : undefined;
  const { routeFieldProps } = useRouteChoices(routes);
  const [addedCount, setAddedCount] = useState(0);
  const form = useZodForm(quickAddSchema, {
    ...PER_CUSTOMER_DEFAULTS,
    building: null,
    routeId: routes[0]?.id ?? null,
    productId: defaultProduct?.id ?? null,
    shift: 'morning',
    startDate: today,
  });
  const { control } = form;
  const { confirmNewCustomer, duplicateSheet } = useDuplicateCheck();
  const hasBuildings = useHasBuildings();
  const buildingFields = (
    <BuildingFields control={control} flatName="flat" buildingName="building" />
  );
  const routeField = <FormSelectField {...routeFieldProps} control={control} name="routeId" />;
  const selectedProductId = useWatch({ control, name: 'productId' });
  const product = products.find(({ id }) => id === selectedProductId);

  async function saveCustomer(values: QuickAddValues): Promise<void> {
    const { productId, quantity, shift, startDate, openingAmountPaise, openingKind, ...fields } =
      values;
    await addCustomer({
      customer: {
        ...pickChangedFields(fields, CUSTOMER_DEFAULTS),
        openingBalancePaise: getOpeningBalancePaise({ openingAmountPaise, openingKind }),
      },
      subscriptions:
        productId === null ? [] : [{ productId, quantity, shift, startDate, pattern: 'daily' }],
    });
    showToast(t('customers.added', { name: fields.name }));
  }

  async function saveAndReset(values: QuickAddValues): Promise<void> {
    if (!(await confirmNewCustomer(values))) return;
    await saveCustomer(values);
    form.reset({ ...values, ...PER_CUSTOMER_DEFAULTS });
    setAddedCount(addedCount + 1);
  }

  async function saveAndClose(values: QuickAddValues): Promise<void> {
    if (!(await confirmNewCustomer(values))) return;
    await saveCustomer(values);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('customers.quickAdd')}
      subtitle={
        addedCount === 0
          ? t('customers.quickAddHint')
          : t('customers.addedCount', { count: addedCount })
      }
      form={form}
      onSubmit={saveAndReset}
      submitLabel={t('customers.saveAndAddNext')}
      secondarySubmit={{ label: t('common.save'), onSubmit: saveAndClose }}
    >
      {routes.length > 1 && routeField}
      {/* A new key remounts the field, which returns the focus to it for the next customer. */}
      <FormTextField
        key={addedCount}
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(hasBuildings ? 'flat' : 'addressLine')}
      />
      {hasBuildings && buildingFields}
      <FormTextField
        control={control}
        name="addressLine"
        label={t('customers.address')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormPhoneField control={control} name="phone" label={t('common.phone')} isOptional />
      <ContactPickerButton
        onPick={(field, value) =>
          form.setValue(field, value, { shouldDirty: true, shouldValidate: true })
        }
      />
      {defaultProduct && (
        <ProductField
          control={control}
          name="productId"
          products={products}
          emptyLabel={t('customers.noSubscription')}
          onValueChange={() => form.setValue('quantity', Math.ceil(form.getValues('quantity')))}
        />
      )}
      {product && (
        <ProductQuantityField
          control={control}
          name="quantity"
          label={t('customers.dailyQuantity')}
          product={product}
        />
      )}
      {canManagePayments && (
        <OpeningBalanceFields
          control={control}
          amountName="openingAmountPaise"
          kindName="openingKind"
        />
      )}
      {routes.length === 1 && routeField}
      <MoreOptions>
        {!hasBuildings && buildingFields}
        <DeliveryInstructionField control={control} name="deliveryInstruction" />
        {product && (
          <>
            <ShiftField control={control} name="shift" />
            <FormDateField
              control={control}
              name="startDate"
              label={t('subscriptions.startDate')}
              minDate={getEarliestChangeDate(today)}
            />
          </>
        )}
      </MoreOptions>
      {duplicateSheet}
    </FormScreen>
  );
}

export function QuickAddScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuickAddFormData();
  return (
    <QueryScreen title={t('customers.quickAdd')} query={query}>
      {(formData) => <QuickAddForm {...formData} />}
    </QueryScreen>
  );
}
