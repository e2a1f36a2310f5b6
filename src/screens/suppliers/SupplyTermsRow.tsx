import { findCostVersion } from '@domain/costVersion';
import { formatRupees } from '@domain/money';
import type { Product } from '@domain/product';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, StatusTag, Typography } from '../../components';
import { usePermission, useToday } from '../../hooks';
import { useSupplyRows } from '../../hooks/queries/suppliers';
import { SupplyTermsSheet } from './SupplyTermsSheet';

interface SupplyTermsRowProps {
  product: Product;
  title?: string;
}

/** Shows a product's supplier, crate size and cost, as far as the member may, and edits them. */
export function SupplyTermsRow({
  product,
  title = product.name,
}: SupplyTermsRowProps): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const canEditCost = usePermission('manage_accounts');
  const canEditProduct = usePermission('manage_catalogue');
  const [isEditing, setIsEditing] = useState(false);
  const { data: rows } = useSupplyRows();
  if (!rows || (!canEditCost && rows.suppliers.length === 0)) return null;

  const versions = rows.costVersions.filter((version) => version.productId === product.id);
  const cost = findCostVersion(versions, today);
  const facts = [
    rows.suppliers.find(({ id }) => id === product.supplierId)?.name,
    product.packsPerCrate && t('suppliers.crateSize', { quantity: product.packsPerCrate }),
    !product.active && t('common.inactive'),
  ];
  const costText = cost ? (
    <Typography variant="bodyStrong">{formatRupees(cost.costPaise)}</Typography>
  ) : (
    <StatusTag tone="neutral" label={t('suppliers.costs.missing')} />
  );
  return (
    <>
      <ListRow
        icon="cube-outline"
        title={title}
        subtitle={facts.filter(Boolean).join(' · ') || null}
        trailing={canEditCost ? costText : undefined}
        onPress={canEditCost || canEditProduct ? () => setIsEditing(true) : undefined}
      />
      {isEditing && (
        <SupplyTermsSheet rows={rows} product={product} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
