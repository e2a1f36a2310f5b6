import { useState, type ReactElement, type ReactNode } from 'react';

import { Column, VirtualList } from '../../components';
import { useServerRefresh } from '../../hooks';
import type { NamedPayment } from '../../hooks/queries/payments';
import { PaymentRow } from './PaymentRow';
import { PaymentSheet, type PaymentSummary } from './PaymentSheet';

interface GroupedPaymentListProps {
  groups: ReadonlyMap<string, NamedPayment[]>;
  renderGroupHeader: (firstPayment: NamedPayment, group: NamedPayment[]) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactElement | null;
  onEndReached?: () => void;
}

export function GroupedPaymentList({
  groups,
  renderGroupHeader,
  ...listProps
}: GroupedPaymentListProps): ReactElement {
  const refresh = useServerRefresh();
  const [openPayment, setOpenPayment] = useState<PaymentSummary | null>(null);
  const items = [...groups.values()].flatMap((group) =>
    group.map((payment) => ({ payment, group })),
  );
  return (
    <>
      <VirtualList
        {...listProps}
        data={items}
        keyExtractor={({ payment }) => payment.id}
        renderItem={({ item: { payment, group } }) => (
          <Column gap="sm">
            {payment === group[0] && renderGroupHeader(payment, group)}
            <PaymentRow payment={payment} onOpen={setOpenPayment} />
          </Column>
        )}
        onRefresh={refresh}
      />
      {openPayment && <PaymentSheet payment={openPayment} onClose={() => setOpenPayment(null)} />}
    </>
  );
}
