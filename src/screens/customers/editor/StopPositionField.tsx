import type { Customer } from '@domain/customer';
import { useMemo, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSelectField } from '../../../components';
import { useRouteCustomers } from '../../../hooks/queries/routes';
import { formatAddress } from '../../shared/displayText';
import type { CustomerFormValues } from './customerForm';

interface StopPositionFieldProps {
  control: Control<CustomerFormValues>;
  customer: Customer | undefined;
}

export function StopPositionField({
  control,
  customer,
}: StopPositionFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const routeId = useWatch({ control, name: 'routeId' });
  const { data: stops } = useRouteCustomers(routeId);
  const neighbourOptions = useMemo(
    () =>
      (stops ?? [])
        .filter((stop) => stop.active && stop.id !== customer?.id)
        .map((stop) => ({
          value: stop.id,
          label: t('customers.positions.after', { name: stop.name }),
          description: formatAddress(stop),
        })),
    [stops, customer, t],
  );
  if (neighbourOptions.length === 0) return null;

  const defaultPosition = routeId === customer?.routeId ? 'unchanged' : 'last';
  const options = [
    { value: defaultPosition, label: t(`customers.positions.${defaultPosition}`) },
    { value: 'first', label: t('customers.positions.first') },
    ...neighbourOptions,
  ];
  return (
    <FormSelectField
      control={control}
      name="position"
      label={t('customers.position')}
      options={options}
    />
  );
}
