import type { Customer } from '@domain/customer';
import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { PaymentFormSheet } from '../payments/PaymentForm';

interface CollectCashSheetProps {
  customer: Customer;
  onClose: () => void;
}

export function CollectCashSheet(sheetProps: CollectCashSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  return (
    <PaymentFormSheet
      {...sheetProps}
      isCashOnly
      onSaved={({ amountPaise }) =>
        showToast(t('routeRun.cashSaved', { amount: formatRupees(amountPaise) }))
      }
    />
  );
}
