import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  ChipGroup,
  InlineNotice,
  SharingErrorNotice,
  Typography,
} from '../../components';
import { getErrorCode, useAsyncAction, useFormatters } from '../../hooks';
import { useInvoiceSharing } from '../../hooks/queries/invoiceSharing';
import { useRoutes } from '../../hooks/queries/routes';

export function RoutePdfSheet({
  month,
  onClose,
}: {
  month: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { shareRoutePdf } = useInvoiceSharing();
  const { run, isRunning, error } = useAsyncAction();
  const { data: routes = [] } = useRoutes();
  const [routeIndex, setRouteIndex] = useState(0);
  // The last option has no route, so its `routeId` is undefined.
  const routeNames = [...routes.map((route) => route.name), t('common.noRoute')];
  const routeId = routes[routeIndex]?.id;

  function sharePdf(): Promise<void> {
    return shareRoutePdf(`bills-${month}-${routeIndex + 1}`, { month, routeId });
  }

  const footer = (
    <>
      {getErrorCode(error) === 'NOT_FOUND' ? (
        <InlineNotice tone="info" message={t('billing.routePdf.empty')} />
      ) : (
        <SharingErrorNotice error={error} />
      )}
      <Button
        label={t('billing.sharePdf')}
        icon="share-social-outline"
        isLoading={isRunning}
        onPress={() => void run(sharePdf)}
      />
    </>
  );
  return (
    <BottomSheet
      title={t('billing.routePdf.title')}
      subtitle={formatMonth(month)}
      footer={footer}
      onClose={onClose}
    >
      <Typography>{t('billing.routePdf.message')}</Typography>
      <ChipGroup
        label={t('common.route')}
        options={routeNames.map((label, index) => ({ label, value: index }))}
        value={routeIndex}
        onChange={setRouteIndex}
      />
    </BottomSheet>
  );
}
