import { addDays } from '@domain/dates';
import { checkDateRange, dateField } from '@domain/fields';
import { holidayPayloadSchema } from '@domain/holiday';
import type { Product } from '@domain/product';
import type { Route } from '@domain/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormDateField,
  FormSelectField,
  FormSheet,
  FormTextField,
  useZodForm,
  type ChoiceOption,
} from '../../components';
import { useFormatters, useService, useToday } from '../../hooks';
import { saveHoliday } from '../../services/routes';
import { EffectiveDateField } from '../subscriptions/EffectiveDateField';

const holidayFormSchema = holidayPayloadSchema
  .pick({ routeId: true, productId: true, note: true })
  .extend({ fromDate: dateField, toDate: dateField.nullable() })
  .superRefine(checkDateRange);

function toOption({ id, name }: Route | Product): ChoiceOption<string> {
  return { value: id, label: name };
}

interface HolidaySheetProps {
  routes: readonly Route[];
  products: readonly Product[];
  onClose: () => void;
}

export function HolidaySheet({ routes, products, onClose }: HolidaySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatPackSize } = useFormatters();
  const today = useToday();
  const save = useService(saveHoliday);
  const form = useZodForm(holidayFormSchema, {
    fromDate: addDays(today, 1),
    toDate: null,
    routeId: null,
    productId: null,
    note: null,
  });
  const { control } = form;

  return (
    <FormSheet
      title={t('holidays.addHoliday')}
      form={form}
      onSubmit={(values) => save({ ...values, toDate: values.toDate ?? values.fromDate })}
      onClose={onClose}
    >
      <EffectiveDateField control={control} name="fromDate" label={t('common.fromDate')} />
      <FormDateField
        isOptional
        control={control}
        name="toDate"
        label={t('common.toDate')}
        placeholder={t('holidays.oneDay')}
      />
      {routes.length > 1 && (
        <FormSelectField
          control={control}
          name="routeId"
          label={t('common.route')}
          emptyLabel={t('holidays.allRoutes')}
          options={routes.map(toOption)}
        />
      )}
      {products.length > 1 && (
        <FormSelectField
          control={control}
          name="productId"
          label={t('common.product')}
          emptyLabel={t('holidays.allProducts')}
          options={products
            .filter((product) => product.active)
            .map((product) => ({ ...toOption(product), description: formatPackSize(product) }))}
        />
      )}
      <FormTextField
        isOptional
        control={control}
        name="note"
        label={t('common.reason')}
        placeholder={t('holidays.noteExample')}
      />
    </FormSheet>
  );
}
