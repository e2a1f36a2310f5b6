import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormAmountField, FormChoiceField } from '../../../components';

interface OpeningBalanceFieldsProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  amountName: FieldPath<Values>;
  kindName: FieldPath<Values>;
}

export function OpeningBalanceFields<Values extends FieldValues>({
  control,
  amountName,
  kindName,
}: OpeningBalanceFieldsProps<Values>): ReactElement {
  const { t } = useTranslation();
  const hasAmount = useWatch({ control, name: amountName }) !== null;
  const kindOptions = [
    { value: 'due', label: t('common.due') },
    { value: 'advance', label: t('common.advance') },
  ];
  return (
    <>
      <FormAmountField
        control={control}
        name={amountName}
        label={t('customers.openingBalance')}
        isOptional
      />
      {hasAmount && (
        <FormChoiceField
          control={control}
          name={kindName}
          label={t('customers.openingKind')}
          options={kindOptions}
        />
      )}
    </>
  );
}
