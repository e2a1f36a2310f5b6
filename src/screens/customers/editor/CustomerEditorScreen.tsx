import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormPhoneField,
  FormScreen,
  FormSelectField,
  FormTextField,
  MoreOptions,
  QueryScreen,
  useToast,
  useZodForm,
} from '../../../components';
import { useService } from '../../../hooks';
import { useHasBuildings } from '../../../hooks/queries/customerEditor';
import { useCustomerFormData, type CustomerFormData } from '../../../hooks/queries/customers';
import { saveCustomer } from '../../../services/customers';
import { listContainerTypes } from '../../returnables/HeldContainersCard';
import type { StackScreenProps } from '../../shared/params';
import { AdditionalCustomerFields } from './AdditionalCustomerFields';
import { ContactPickerButton } from './ContactPickerButton';
import {
  customerFormSchema,
  NEW_CUSTOMER_VALUES,
  toFormValues,
  toSaveInput,
  type CustomerFormValues,
} from './customerForm';
import { BuildingFields } from './deliveryFields';
import { StopPositionField } from './StopPositionField';
import { useDuplicateCheck } from './useDuplicateCheck';
import { useRouteChoices } from './useRouteChoices';

type CustomerEditorProps = StackScreenProps<'CustomerEditor'>;

function CustomerForm({
  navigation,
  route: { params },
  formData,
}: CustomerEditorProps & { formData: CustomerFormData }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const save = useService(saveCustomer);
  const { defaultRouteId, routeFieldProps } = useRouteChoices(formData.routes);
  const [original] = useState(formData.customer);
  const form = useZodForm(
    customerFormSchema,
    original
      ? toFormValues(original)
      : {
          ...NEW_CUSTOMER_VALUES,
          routeId: params?.routeId ?? defaultRouteId,
          position: params?.afterCustomerId ?? 'last',
        },
  );
  const { control } = form;
  const { confirmNewCustomer, duplicateSheet } = useDuplicateCheck();
  const hasBuildings = useHasBuildings();
  const buildingFields = (
    <BuildingFields control={control} flatName="flat" buildingName="building" />
  );

  async function submitCustomer(values: CustomerFormValues): Promise<void> {
    if (!original && !(await confirmNewCustomer(values))) return;
    const customerId = await save(toSaveInput(values, original));
    showToast(t('common.saved'));
    if (original) navigation.goBack();
    else navigation.replace('CustomerDetail', { customerId });
  }

  return (
    <FormScreen
      title={t(original ? 'customers.edit' : 'customers.add')}
      form={form}
      onSubmit={submitCustomer}
    >
      {!original && (
        <ContactPickerButton
          onPick={(field, value) =>
            form.setValue(field, value, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!original}
      />
      <FormPhoneField control={control} name="phone" label={t('common.phone')} isOptional />
      {hasBuildings && buildingFields}
      <FormTextField
        control={control}
        name="addressLine"
        label={t('customers.address')}
        autoCapitalize="words"
        multiline
      />
      <FormTextField control={control} name="landmark" label={t('customers.landmark')} isOptional />
      {formData.routes.length > 0 && (
        <FormSelectField
          {...routeFieldProps}
          control={control}
          name="routeId"
          onValueChange={(routeId) =>
            form.setValue('position', routeId === original?.routeId ? 'unchanged' : 'last')
          }
        />
      )}
      <StopPositionField control={control} customer={original} />
      <MoreOptions>
        {!hasBuildings && buildingFields}
        <AdditionalCustomerFields
          control={control}
          isNew={!original}
          containerTypes={listContainerTypes(formData.products)}
        />
      </MoreOptions>
      {duplicateSheet}
    </FormScreen>
  );
}

export function CustomerEditorScreen(props: CustomerEditorProps): ReactElement {
  const { t } = useTranslation();
  const customerId = props.route.params?.customerId;
  const query = useCustomerFormData(customerId);
  return (
    <QueryScreen title={t(customerId ? 'customers.edit' : 'customers.add')} query={query}>
      {(formData) => <CustomerForm {...props} formData={formData} />}
    </QueryScreen>
  );
}
