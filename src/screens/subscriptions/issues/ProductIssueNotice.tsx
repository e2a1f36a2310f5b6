import type { Product } from '@domain/product';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '../../../components';
import { useFormatters, usePermission } from '../../../hooks';
import { useIssueDates } from '../../../hooks/queries/productIssues';
import { NewIssueSheet } from './issueSheets';

/** Renders nothing for a product that no customer takes with each issue. */
export function ProductIssueNotice({ product }: { product: Product }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const canManageSubscriptions = usePermission('manage_subscriptions');
  const canViewAllRoutes = usePermission('view_all_routes');
  const issueDates = useIssueDates().data?.[product.id];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!issueDates || !product.active) return null;

  const [latestDate] = issueDates;
  const action = {
    label: t('subscriptions.issues.add'),
    onPress: (): void => setIsSheetOpen(true),
  };
  return (
    <>
      <InlineNotice
        tone="info"
        icon="newspaper-outline"
        message={
          latestDate
            ? t('subscriptions.issues.latest', {
                product: product.name,
                date: formatDay(latestDate),
              })
            : t('subscriptions.issues.none', { product: product.name })
        }
        action={canManageSubscriptions && canViewAllRoutes ? action : undefined}
      />
      {isSheetOpen && (
        <NewIssueSheet
          product={product}
          issueDates={issueDates}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
