import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyListMessage, QueryScreen, ScreenLayout } from '../../components';
import { useCustomerDetails, type CustomerDetails } from '../../hooks/queries/customers';

export interface CustomerTabProps {
  details: CustomerDetails;
  /** The profile card and tab strip, which scroll with the tab's content. */
  header: ReactElement;
}

interface CustomerDetailsLoaderProps {
  customerId: string;
  children: (details: CustomerDetails) => ReactElement;
}

export function CustomerDetailsLoader({
  customerId,
  children,
}: CustomerDetailsLoaderProps): ReactElement {
  const { t } = useTranslation();
  const query = useCustomerDetails(customerId);
  const unavailableScreen = (
    <ScreenLayout title={t('common.customer')}>
      <EmptyListMessage icon="person-outline" title={t('errors.codes.ROUTE_NOT_ASSIGNED')} />
    </ScreenLayout>
  );
  return (
    <QueryScreen title={t('common.customer')} query={query}>
      {(details) => (details ? children(details) : unavailableScreen)}
    </QueryScreen>
  );
}
