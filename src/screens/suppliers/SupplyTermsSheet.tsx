import { findCostVersion, type CostVersion } from '@domain/costVersion';
import { amountPaiseField, dateField } from '@domain/fields';
import { formatRupees } from '@domain/money';
import { productFieldsSchema, type Product } from '@domain/product';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ErrorNotice,
  FormAmountField,
  FormChoiceField,
  FormDateField,
  FormDecimalField,
  FormSheet,
  IconButton,
  ListRow,
  useZodForm,
} from '../../components';
import { useAsyncAction, useFormatters, usePermission, useService, useToday } from '../../hooks';
import type { SupplyRows } from '../../hooks/queries/suppliers';
import { saveCost, saveSupplyTerms } from '../../services/suppliers';

const termsFormSchema = productFieldsSchema
  .pick({ supplierId: true, packsPerCrate: true })
  .extend({ costPaise: amountPaiseField.nullable(), effectiveFrom: dateField });

function CostHistory({ versions }: { versions: readonly CostVersion[] }): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const writeCost = useService(saveCost);
  const { run, error } = useAsyncAction();
  return (
    <>
      <ErrorNotice error={error} />
      {versions.map(({ id, ...cost }) => (
        <ListRow
          key={id}
          title={formatRupees(cost.costPaise)}
          subtitle={t('suppliers.costs.since', { date: formatFullDate(cost.effectiveFrom) })}
          trailing={
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('suppliers.costs.delete', { date: formatFullDate(cost.effectiveFrom) })}
              onPress={() => void run(() => writeCost({ ...cost, isDeleted: true }))}
            />
          }
        />
      ))}
    </>
  );
}

interface SupplyTermsSheetProps {
  rows: SupplyRows;
  product: Product;
  onClose: () => void;
}

export function SupplyTermsSheet({ rows, product, onClose }: SupplyTermsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatPackSize } = useFormatters();
  const today = useToday();
  const canEditCost = usePermission('manage_accounts');
  const canEditProduct = usePermission('manage_catalogue');
  const saveTerms = useService(saveSupplyTerms);
  const { id, supplierId, packsPerCrate } = product;
  const versions = rows.costVersions.filter((version) => version.productId === id);
  const costPaise = findCostVersion(versions, today)?.costPaise ?? null;
  const suppliers = rows.suppliers.filter(
    (supplier) => supplier.active || supplier.id === supplierId,
  );
  const form = useZodForm(termsFormSchema, {
    supplierId,
    packsPerCrate,
    costPaise,
    effectiveFrom: today,
  });
  const { control } = form;

  // Otherwise Save would bring back a cost that was just deleted from the history.
  useEffect(() => form.resetField('costPaise', { defaultValue: costPaise }), [form, costPaise]);

  return (
    <FormSheet
      title={product.name}
      form={form}
      onSubmit={(values) => saveTerms({ ...values, id })}
      onClose={onClose}
    >
      {canEditCost && (
        <FormAmountField
          isOptional={versions.length === 0}
          control={control}
          name="costPaise"
          label={t('suppliers.costs.cost')}
          hint={t('suppliers.costs.costHint', { pack: formatPackSize(product) })}
        />
      )}
      {versions.length > 0 && (
        <FormDateField
          control={control}
          name="effectiveFrom"
          label={t('suppliers.costs.from')}
          hint={t('suppliers.costs.fromHint')}
        />
      )}
      {canEditProduct && suppliers.length > 0 && (
        <>
          <FormChoiceField
            control={control}
            name="supplierId"
            label={t('suppliers.supplier')}
            hint={supplierId ? t('suppliers.changeHint') : undefined}
            options={[
              ...suppliers.map((supplier) => ({ value: supplier.id, label: supplier.name })),
              { value: null, label: t('suppliers.none') },
            ]}
          />
          <FormDecimalField
            isOptional
            isInteger
            control={control}
            name="packsPerCrate"
            label={t('suppliers.packsPerCrate')}
            hint={t('suppliers.packsPerCrateHint')}
          />
        </>
      )}
      <CostHistory versions={versions} />
    </FormSheet>
  );
}
