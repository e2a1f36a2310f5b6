import { SUPPLIER_DEFAULTS, supplierFieldsSchema, type Supplier } from '@domain/supplier';
import { pickChangedFields } from '@domain/writes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormPhoneField,
  FormSheet,
  FormSwitchField,
  FormTextField,
  useZodForm,
} from '../../components';
import { useService } from '../../hooks';
import { saveSupplier } from '../../services/suppliers';

interface SupplierSheetProps {
  supplier?: Supplier;
  onClose: () => void;
}

export function SupplierSheet({ supplier, onClose }: SupplierSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveFields = useService(saveSupplier);
  const form = useZodForm(supplierFieldsSchema, supplier ?? { ...SUPPLIER_DEFAULTS, name: '' });
  const { control } = form;
  return (
    <FormSheet
      title={t(supplier ? 'suppliers.edit' : 'suppliers.add')}
      form={form}
      onSubmit={(values) =>
        saveFields({ ...pickChangedFields(values, form.formState.defaultValues), id: supplier?.id })
      }
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
      />
      <FormPhoneField
        isOptional
        control={control}
        name="phone"
        label={t('common.phone')}
        hint={t('suppliers.phoneHint')}
      />
      {supplier && (
        <FormSwitchField control={control} name="active" label={t('suppliers.active')} />
      )}
    </FormSheet>
  );
}
