import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenuButton, Button, type MenuAction } from '../../components';
import { useFormatters } from '../../hooks';
import type { MonthSummary } from '../../hooks/queries/invoices';
import { RoutePdfSheet } from './RoutePdfSheet';

export function BillingMenu({
  month,
  summary,
}: {
  month: string;
  summary?: MonthSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const navigation = useNavigation();
  const [isSharingPdf, setIsSharingPdf] = useState(false);
  const { finalCount = 0 } = summary ?? {};

  const actions: (MenuAction | false)[] = [
    finalCount > 0 && {
      icon: 'logo-whatsapp',
      label: t('billing.send.title'),
      onPress: () => navigation.navigate('SendBills', { month }),
    },
    {
      icon: 'print-outline',
      label: t('billing.routePdf.title'),
      onPress: () => setIsSharingPdf(true),
    },
    {
      icon: 'card-outline',
      label: t('payments.title'),
      onPress: () => navigation.navigate('Payments'),
    },
    {
      icon: 'cash-outline',
      label: t('payments.cash.title'),
      onPress: () => navigation.navigate('CashCollected'),
    },
  ];

  return (
    <>
      <Button
        label={t('dues.title')}
        icon="wallet-outline"
        variant="ghost"
        size="compact"
        onPress={() => navigation.navigate('Dues')}
      />
      <ActionMenuButton title={formatMonth(month)} actions={actions} />
      {isSharingPdf && <RoutePdfSheet month={month} onClose={() => setIsSharingPdf(false)} />}
    </>
  );
}
