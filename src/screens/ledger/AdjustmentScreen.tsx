import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyListMessage, QueryFallback, ScreenLayout } from '../../components';
import { getErrorCode } from '../../hooks';
import type { CustomerDetails } from '../../hooks/queries/customers';
import { useAdjustmentPreview, type DeliveryCorrection } from '../../hooks/queries/ledger';
import { CustomerDetailsLoader } from '../shared/CustomerDetailsLoader';
import type { StackScreenProps } from '../shared/params';
import { AmountAdjustmentForm } from './AmountAdjustmentForm';
import { DeliveryAdjustmentForm } from './DeliveryAdjustmentForm';

interface DeliveryAdjustmentProps {
  details: CustomerDetails;
  delivery: DeliveryCorrection;
}

function DeliveryAdjustment({
  details: { customer, products },
  delivery,
}: DeliveryAdjustmentProps): ReactElement {
  const { t } = useTranslation();
  const query = useAdjustmentPreview(customer.id, delivery);
  const product = products.find(({ id }) => id === delivery.productId);

  if (query.data && product) {
    return (
      <DeliveryAdjustmentForm
        customer={customer}
        product={product}
        delivery={delivery}
        billedQty={query.data.billedQty}
        previousQty={query.data.previousQty}
      />
    );
  }
  return (
    <ScreenLayout title={t('ledger.adjustment.title')} subtitle={customer.name}>
      {getErrorCode(query.error) === 'OFFLINE' ? (
        <EmptyListMessage
          icon="cloud-offline-outline"
          title={t('common.offlineTitle')}
          message={t('ledger.adjustment.offline')}
          action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </ScreenLayout>
  );
}

export function AdjustmentScreen({ route }: StackScreenProps<'Adjustment'>): ReactElement {
  const { customerId, delivery } = route.params;
  return (
    <CustomerDetailsLoader customerId={customerId}>
      {(details) =>
        delivery ? (
          <DeliveryAdjustment details={details} delivery={delivery} />
        ) : (
          <AmountAdjustmentForm customer={details.customer} />
        )
      }
    </CustomerDetailsLoader>
  );
}
