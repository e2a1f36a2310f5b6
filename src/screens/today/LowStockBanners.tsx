import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  CardContainer,
  Column,
  ErrorNotice,
  Fill,
  Icon,
  IconButton,
  Row,
  ScalePressable,
  Typography,
} from '../../components';
import { theme } from '../../constants/theme';
import { useAsyncAction, useFormatters, usePermission, useService } from '../../hooks';
import { useLowStockWarnings, type LowStockWarning } from '../../hooks/queries/stock';
import { markAlertRead } from '../../services/catalogue';

/** More banners than this would push the routes off a small screen. */
const MAX_BANNER_COUNT = 3;

export function LowStockBanners(): ReactElement | null {
  const { t } = useTranslation();
  const { data: warnings = [] } = useLowStockWarnings();
  if (warnings.length === 0) return null;

  return (
    <Column gap="sm">
      {warnings.slice(0, MAX_BANNER_COUNT).map((warning) => (
        <LowStockBanner key={warning.product.id} {...warning} />
      ))}
      {warnings.length > MAX_BANNER_COUNT && (
        <Typography variant="label" color="warning" align="center">
          {t('today.lowStock.moreCount', { count: warnings.length - MAX_BANNER_COUNT })}
        </Typography>
      )}
    </Column>
  );
}

function LowStockBanner({ product, alertId }: LowStockWarning): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const navigation = useNavigation();
  const canManageStock = usePermission('manage_stock');
  const dismissAlert = useService(markAlertRead);
  const { run, error } = useAsyncAction();
  const isNegative = product.stockBalance < 0;
  const tone = isNegative ? 'danger' : 'warning';
  const quantity = formatQuantity(product.stockBalance, product);

  return (
    <CardContainer tone={tone} style={styles.banner}>
      <Row>
        <ScalePressable
          disabled={!canManageStock}
          onPress={() => navigation.navigate('Tabs', { screen: 'Stock' })}
          style={styles.link}
        >
          <Icon name="warning-outline" size={24} color={tone} />
          <Fill>
            <Typography variant="bodyStrong" color={tone}>
              {t('today.lowStock.title', { product: product.name })}
            </Typography>
            <Typography variant="caption" color={tone}>
              {t(isNegative ? 'today.lowStock.negative' : 'today.lowStock.left', { quantity })}
            </Typography>
          </Fill>
        </ScalePressable>
        {alertId !== null && (
          <IconButton
            icon="close"
            color={tone}
            label={t('today.lowStock.dismiss')}
            onPress={() => void run(() => dismissAlert(alertId))}
          />
        )}
      </Row>
      <ErrorNotice error={error} />
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 0 },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
  },
});
