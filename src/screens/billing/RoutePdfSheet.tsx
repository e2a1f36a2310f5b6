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

const LAYOUTS = ['pages', 'slips'] as const;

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
  const [layout, setLayout] = useState<(typeof LAYOUTS)[number]>('pages');
  // The last option has no route, so its `routeId` is undefined.
  const routeNames = [...routes.map((route) => route.name), t('common.noRoute')];
  const routeId = routes[routeIndex]?.id;

  function sharePdf(): Promise<void> {
    const prefix = layout === 'slips' ? 'slips' : 'bills';
    return shareRoutePdf(`${prefix}-${month}-${routeIndex + 1}`, { month, routeId, layout });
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
      <ChipGroup
        label={t('billing.routePdf.layout')}
        options={LAYOUTS.map((value) => ({ value, label: t(`billing.routePdf.layouts.${value}`) }))}
        value={layout}
        onChange={setLayout}
      />
      <Typography>{t(`billing.routePdf.messages.${layout}`)}</Typography>
      <ChipGroup
        label={t('common.route')}
        options={routeNames.map((label, index) => ({ label, value: index }))}
        value={routeIndex}
        onChange={setRouteIndex}
      />
    </BottomSheet>
  );
}
