import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components';

interface FieldsProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
}

export function BuildingFields<Values extends FieldValues>({
  control,
  flatName,
  buildingName,
}: FieldsProps<Values> & Record<'flatName' | 'buildingName', FieldPath<Values>>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name={flatName}
        label={t('customerEditor.flat')}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
      <FormTextField
        control={control}
        name={buildingName}
        label={t('customerEditor.building')}
        autoCapitalize="words"
        autoCorrect={false}
        isOptional
      />
    </>
  );
}

export function DeliveryInstructionField<Values extends FieldValues>({
  control,
  name,
}: FieldsProps<Values> & { name: FieldPath<Values> }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name={name}
      label={t('customerEditor.instruction')}
      hint={t('customerEditor.instructionHint')}
      multiline
      isOptional
    />
  );
}
