import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenuSheet, Button, IconButton, type MenuAction } from '../../components';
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
  const [openSheet, setOpenSheet] = useState<'menu' | 'routePdf' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { finalCount = 0, draftCount = 0 } = summary ?? {};

  const actions: (MenuAction | false)[] = [
    finalCount > 0 && {
      icon: 'logo-whatsapp',
      label: t('billing.send.title'),
      onPress: () => navigation.navigate('SendBills', { month }),
    },
    finalCount + draftCount > 0 && {
      icon: 'print-outline',
      label: t('billing.routePdf.title'),
      onPress: () => setOpenSheet('routePdf'),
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
      <IconButton
        icon="ellipsis-vertical"
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionMenuSheet title={formatMonth(month)} actions={actions} onClose={closeSheet} />
      )}
      {openSheet === 'routePdf' && <RoutePdfSheet month={month} onClose={closeSheet} />}
    </>
  );
}
