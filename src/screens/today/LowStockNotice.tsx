import type { Product } from '@domain/product';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ErrorNotice, IconButton, ListRow } from '../../components';
import { useAsyncAction, useFormatters, usePermission, useService } from '../../hooks';
import { useLowStockWarnings, type LowStockWarning } from '../../hooks/queries/stock';
import { markAlertRead } from '../../services/catalogue';
import { NoticeLine } from './NoticeLine';

function useBalanceText(): (product: Product) => string {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  return (product) =>
    t(product.stockBalance < 0 ? 'today.lowStock.negative' : 'today.lowStock.left', {
      quantity: formatQuantity(product.stockBalance, product),
    });
}

function LowStockSheet({
  warnings,
  onClose,
}: {
  warnings: LowStockWarning[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getBalanceText = useBalanceText();
  const canManageStock = usePermission('manage_stock');
  const dismissAlert = useService(markAlertRead);
  const { run, error } = useAsyncAction();

  function openStock(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'Stock' });
  }

  return (
    <BottomSheet
      title={t('stock.low')}
      onClose={onClose}
      footer={
        canManageStock && <Button label={t('today.lowStock.openStock')} onPress={openStock} />
      }
    >
      <ErrorNotice error={error} />
      {warnings.map(({ product, alertId }) => (
        <ListRow
          key={product.id}
          icon="cube-outline"
          tone={product.stockBalance < 0 ? 'danger' : 'warning'}
          title={product.name}
          subtitle={getBalanceText(product)}
          trailing={
            alertId !== null && (
              <IconButton
                icon="eye-off-outline"
                color="textSecondary"
                label={t('today.lowStock.dismiss')}
                onPress={() => void run(() => dismissAlert(alertId))}
              />
            )
          }
        />
      ))}
    </BottomSheet>
  );
}

function LowStockLine({ warnings }: { warnings: LowStockWarning[] }): ReactElement {
  const { t } = useTranslation();
  const getBalanceText = useBalanceText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const onlyProduct = warnings.length === 1 ? warnings[0]?.product : undefined;
  const summary = onlyProduct
    ? `${onlyProduct.name} · ${getBalanceText(onlyProduct)}`
    : t('today.lowStock.productCount', { productCount: warnings.length });
  return (
    <>
      <NoticeLine
        icon="cube-outline"
        tone="warning"
        message={t('today.lowStock.title', { summary })}
        action={{ label: t('today.lowStock.view'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <LowStockSheet warnings={warnings} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function LowStockNotice(): ReactElement | null {
  const { data: warnings = [] } = useLowStockWarnings();
  return warnings.length > 0 ? <LowStockLine warnings={warnings} /> : null;
}
