import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/appError';
import { downloadRoutePdf } from '../../api/invoices';
import { BottomSheet, Button, ChipGroup, InlineNotice, Typography } from '../../components';
import { listRoutes } from '../../db/queries/masterData';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSharePdf } from '../../hooks/useSharePdf';
import { SharingErrorNotice } from './SharingErrorNotice';

export function RoutePdfSheet({
  month,
  onClose,
}: {
  month: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const sharePdf = useSharePdf();
  const { run, isRunning, error } = useAsyncAction();
  const { data: routes = [] } = useLocalQuery(['routes'], listRoutes);
  const [routeIndex, setRouteIndex] = useState(0);
  // The last option has no route, so its `routeId` is undefined.
  const routeNames = [...routes.map((route) => route.name), t('common.noRoute')];
  const routeId = routes[routeIndex]?.id;

  function shareRoutePdf(): Promise<void> {
    return sharePdf(`bills-${month}-${routeIndex + 1}`, (api) =>
      downloadRoutePdf(api, { month, routeId }),
    );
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
        onPress={() => void run(shareRoutePdf)}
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
