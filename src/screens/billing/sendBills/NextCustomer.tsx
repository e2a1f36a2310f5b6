import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Fill, Row, Typography } from '../../../components';
import type { Invoice } from '../../../hooks/queries/invoices';

interface NextCustomerProps {
  invoice: Invoice;
  onOpen: () => void;
  onSkip: () => void;
}

export function NextCustomer({ invoice, onOpen, onSkip }: NextCustomerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row>
        <Fill>
          <Typography variant="subheading" numberOfLines={1}>
            {t('billing.send.next', { name: invoice.customerName })}
          </Typography>
        </Fill>
        <Typography variant="subheading">{formatRupees(invoice.totalPaise)}</Typography>
      </Row>
      <Row align="stretch">
        <Button label={t('billing.send.skip')} variant="outline" onPress={onSkip} />
        <Fill>
          <Button label={t('billing.send.open')} icon="logo-whatsapp" onPress={onOpen} />
        </Fill>
      </Row>
    </>
  );
}
