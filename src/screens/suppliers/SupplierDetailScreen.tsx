import type { Product } from '@domain/product';
import { PURCHASE_TYPES, type PurchaseType } from '@domain/purchase';
import type { Supplier } from '@domain/supplier';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AmountHero,
  Button,
  CardContainer,
  EmptyListMessage,
  Fill,
  IconButton,
  InlineNotice,
  QueryFallback,
  QueryScreen,
  Row,
  ScreenLayout,
  Typography,
} from '../../components';
import { getErrorCode, usePermission, useSyncNow } from '../../hooks';
import { useSupplierBalances, useSupplyRows, type SupplyRows } from '../../hooks/queries/suppliers';
import type { StackScreenProps } from '../shared/params';
import { listSuppliedProducts } from './orderLines';
import { PurchaseSheet } from './PurchaseSheet';
import { SupplierEntrySheet } from './SupplierEntrySheet';
import { SupplierSheet } from './SupplierSheet';
import { SupplierStatement } from './SupplierStatement';
import { SupplyTermsRow } from './SupplyTermsRow';

function BalanceSummary({
  supplierId,
  products,
}: {
  supplierId: string;
  products: readonly Product[];
}): ReactElement {
  const { t } = useTranslation();
  const query = useSupplierBalances();
  // A cached balance would omit the entries that were recorded offline.
  if (query.isPaused || getErrorCode(query.error) === 'OFFLINE')
    return (
      <InlineNotice
        tone="info"
        icon="cloud-offline-outline"
        message={t('suppliers.offlineBalance')}
      />
    );
  if (!query.data) return <QueryFallback query={query} />;

  const { balancePaise = 0, uncostedProductIds = [] } =
    query.data.find((balance) => balance.supplierId === supplierId) ?? {};
  const uncostedProducts = products.filter(({ id }) => uncostedProductIds.includes(id));
  return (
    <>
      <AmountHero
        tone={balancePaise > 0 ? 'warning' : 'success'}
        icon="wallet-outline"
        label={t(balancePaise < 0 ? 'suppliers.paidAhead' : 'suppliers.owed')}
        amountPaise={Math.abs(balancePaise)}
      />
      {uncostedProducts.length > 0 && (
        <InlineNotice
          tone="warning"
          title={t('suppliers.costs.notCounted')}
          message={uncostedProducts.map((product) => product.name).join(', ')}
        />
      )}
    </>
  );
}

function SupplierAccount({
  rows,
  supplier,
}: {
  rows: SupplyRows;
  supplier: Supplier;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const canViewAmounts = usePermission('manage_accounts');
  const canEditProducts = usePermission('manage_catalogue');
  const [openSheet, setOpenSheet] = useState<PurchaseType | 'entry' | 'supplier' | null>(null);
  const products = listSuppliedProducts(rows.products, supplier.id);
  const sheetProps = { supplier, onClose: (): void => setOpenSheet(null) };

  return (
    <ScreenLayout
      title={supplier.name}
      subtitle={supplier.phone ?? undefined}
      actions={
        <IconButton
          variant="tinted"
          icon="create-outline"
          label={t('suppliers.edit')}
          onPress={() => setOpenSheet('supplier')}
        />
      }
      footer={
        canViewAmounts && (
          <Button
            icon="cash-outline"
            label={t('suppliers.pay')}
            onPress={() => setOpenSheet('entry')}
          />
        )
      }
      onRefresh={syncNow}
    >
      {canViewAmounts && <BalanceSummary supplierId={supplier.id} products={rows.products} />}
      {products.length > 0 && (
        <Row align="stretch">
          {PURCHASE_TYPES.map((type) => (
            <Fill key={type}>
              <Button
                size="compact"
                variant="secondary"
                label={t(`suppliers.entryTypes.${type}`)}
                onPress={() => setOpenSheet(type)}
              />
            </Fill>
          ))}
        </Row>
      )}
      <CardContainer>
        {products.map((product) => (
          <SupplyTermsRow key={product.id} product={product} />
        ))}
        {products.length === 0 && (
          <Typography color="textSecondary">{t('suppliers.noProducts')}</Typography>
        )}
        {canEditProducts && (
          <Button
            size="compact"
            variant="ghost"
            icon="add"
            label={t('suppliers.chooseProducts')}
            onPress={() => navigation.navigate('SupplyTerms')}
          />
        )}
      </CardContainer>
      <SupplierStatement rows={rows} supplierId={supplier.id} />
      {openSheet === 'supplier' && <SupplierSheet {...sheetProps} />}
      {openSheet === 'entry' && <SupplierEntrySheet {...sheetProps} />}
      {(openSheet === 'receipt' || openSheet === 'return') && (
        <PurchaseSheet {...sheetProps} rows={rows} type={openSheet} />
      )}
    </ScreenLayout>
  );
}

export function SupplierDetailScreen({ route }: StackScreenProps<'SupplierDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useSupplyRows();

  function renderAccount(rows: SupplyRows): ReactElement {
    const supplier = rows.suppliers.find(({ id }) => id === route.params.supplierId);
    if (supplier) return <SupplierAccount rows={rows} supplier={supplier} />;
    return (
      <ScreenLayout title={t('suppliers.supplier')}>
        <EmptyListMessage icon="storefront-outline" title={t('common.noResults')} />
      </ScreenLayout>
    );
  }

  return (
    <QueryScreen title={t('suppliers.supplier')} query={query}>
      {renderAccount}
    </QueryScreen>
  );
}
