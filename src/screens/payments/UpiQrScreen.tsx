import type { Customer } from '@domain/customer';
import { formatRupees } from '@domain/money';
import { buildUpiUri } from '@domain/upi';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {
  Button,
  CardContainer,
  EmptyListMessage,
  ScreenLayout,
  SwitchRow,
  Typography,
  useFormExit,
} from '../../components';
import { ChipGroup } from '../../components/inputs/ChipGroup';
import { theme } from '../../constants/theme';
import { useBusiness, useMember, usePermission } from '../../hooks';
import { CustomerDetailsLoader } from '../shared/CustomerDetailsLoader';
import type { StackScreenProps } from '../shared/params';
import { RunningAmounts } from '../shared/RunningAmounts';
import { ClaimSheet } from './ClaimSheet';
import { useDueOptions, type DueOption } from './useDueOptions';

const QR_CODE_SIZE = 240;

function QrCodeFooter({
  customer,
  amountPaise,
}: {
  customer: Customer;
  amountPaise: number | null;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<StackScreenProps<'UpiQr'>['navigation']>();
  const exitForm = useFormExit();
  const canManagePayments = usePermission('manage_payments');
  const canCollectCash = usePermission('collect_cash');
  const [isClaiming, setIsClaiming] = useState(false);
  const paymentParams = {
    customerId: customer.id,
    mode: 'upi',
    amountPaise: amountPaise ?? undefined,
  } as const;
  return (
    <>
      <Typography variant="caption" color="textSecondary" align="center">
        {t(canManagePayments ? 'payments.upi.recordYourself' : 'payments.upi.ownerRecords')}
      </Typography>
      {canManagePayments && (
        <Button
          label={t('payments.record')}
          onPress={() => navigation.replace('PaymentEditor', paymentParams)}
        />
      )}
      {!canManagePayments && canCollectCash && (
        <Button label={t('payments.claim.title')} onPress={() => setIsClaiming(true)} />
      )}
      {isClaiming && (
        <ClaimSheet
          customer={customer}
          amountPaise={amountPaise}
          onSaved={exitForm}
          onClose={() => setIsClaiming(false)}
        />
      )}
    </>
  );
}

interface QrCodePageProps {
  customer: Customer;
  upiId: string;
  initialDue: DueOption['value'];
}

function QrCodePage({ customer, upiId, initialDue }: QrCodePageProps): ReactElement {
  const { t } = useTranslation();
  const payeeName = useBusiness().name;
  const [isAmountOpen, setIsAmountOpen] = useState(false);
  const [selectedValue, setSelectedValue] = useState(initialDue);
  const dueOptions = useDueOptions(customer);
  const due = dueOptions.find(({ value }) => value === selectedValue) ?? dueOptions[0];
  const amountPaise = due && !isAmountOpen ? due.amountPaise : null;

  return (
    <ScreenLayout
      title={t('payments.upi.title')}
      subtitle={customer.name}
      footer={<QrCodeFooter customer={customer} amountPaise={amountPaise} />}
    >
      {dueOptions.length > 1 && !isAmountOpen && (
        <ChipGroup
          isScrollable
          label={t('common.amount')}
          options={dueOptions}
          value={due?.value}
          onChange={setSelectedValue}
        />
      )}
      <CardContainer style={styles.card}>
        {amountPaise === null ? (
          <Typography variant="subheading" align="center">
            {t('payments.upi.scanAndType')}
          </Typography>
        ) : (
          <Typography variant="display">{formatRupees(amountPaise)}</Typography>
        )}
        <View accessible role="img" aria-label={t('payments.upi.title')} style={styles.qrCode}>
          <QRCode
            value={buildUpiUri({
              upiId,
              payeeName,
              amountPaise,
              customerId: customer.id,
              note: customer.name,
            })}
            size={QR_CODE_SIZE}
            quietZone={theme.spacing.xl}
          />
        </View>
        <Typography variant="subheading" align="center">
          {payeeName}
        </Typography>
        <Typography selectable color="textSecondary" align="center">
          {upiId}
        </Typography>
      </CardContainer>
      {Boolean(customer.unbilledPaise) && <RunningAmounts customer={customer} />}
      {due && (
        <SwitchRow
          label={t('payments.upi.otherAmount')}
          value={isAmountOpen}
          onChange={setIsAmountOpen}
        />
      )}
    </ScreenLayout>
  );
}

function NoUpiIdMessage(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useMember().role === 'owner';
  return (
    <EmptyListMessage
      icon="qr-code-outline"
      title={t('payments.upi.missingTitle')}
      message={t(isOwner ? 'payments.upi.missingMessage' : 'payments.upi.askOwner')}
      action={
        isOwner
          ? { label: t('payments.upi.add'), onPress: () => navigation.navigate('BusinessDetails') }
          : undefined
      }
    />
  );
}

export function UpiQrScreen({ route }: StackScreenProps<'UpiQr'>): ReactElement {
  const { t } = useTranslation();
  const { customerId, isBilledOnly } = route.params;
  const { upiId } = useBusiness();

  if (upiId === null) {
    return (
      <ScreenLayout title={t('payments.upi.title')}>
        <NoUpiIdMessage />
      </ScreenLayout>
    );
  }
  return (
    <CustomerDetailsLoader customerId={customerId}>
      {({ customer }) => (
        <QrCodePage
          customer={customer}
          upiId={upiId}
          initialDue={isBilledOnly ? 'billedDue' : 'fullDue'}
        />
      )}
    </CustomerDetailsLoader>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 0 },
  qrCode: { overflow: 'hidden', marginVertical: theme.spacing.xs, borderRadius: theme.radii.md },
});
