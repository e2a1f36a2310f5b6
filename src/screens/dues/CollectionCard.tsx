import { sumBy } from '@domain/collections';
import type { Customer } from '@domain/customer';
import { formatRupees } from '@domain/money';
import type { Payment } from '@domain/payment';
import { canUndoPayment } from '@domain/paymentReversal';
import { hasPermission } from '@domain/permissions';
import { getEarliestRetainedDate } from '@domain/syncProtocol';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  CardContainer,
  Fill,
  IconButton,
  ListRow,
  Row,
  StatusTag,
  Typography,
} from '../../components';
import { theme } from '../../constants/theme';
import { useClockValue, useFormatters, useMember, useToday, useTranslate } from '../../hooks';
import type { CollectionStop, NamedClaim } from '../../hooks/queries/dues';
import { listAllowedModes } from '../payments/PaymentForm';
import { ReceiptButton } from '../payments/ReceiptButton';
import { formatAddress } from '../shared/displayText';

export interface CollectionActions {
  collectInFull: (customer: Customer) => void;
  collectPart: (customer: Customer) => void;
  showQrCode: (customer: Customer) => void;
  openClaimSheet: (customer: Customer) => void;
  deferStop: (customer: Customer) => void;
  reopenStop: (customer: Customer) => void;
  undoPayment: (payment: Payment) => void;
  withdrawClaim: (claim: NamedClaim) => void;
}

interface StopProps {
  stop: CollectionStop;
  actions: CollectionActions;
}

export function isStopVisited(
  { payments, claim, deferredDate }: CollectionStop,
  today: string,
): boolean {
  return payments.length > 0 || claim !== undefined || deferredDate === today;
}

function StopTags({ stop }: Pick<StopProps, 'stop'>): ReactElement | null {
  const t = useTranslate();
  const { formatRelativeDate } = useFormatters();
  const earliestDate = getEarliestRetainedDate(useToday());
  const { payments, claim, deferredDate } = stop;
  const paidPaise = sumBy(payments, (payment) => payment.amountPaise);
  const roundOffPaise = sumBy(payments, (payment) => payment.roundOffPaise);
  const isDeferred =
    paidPaise === 0 && !claim && deferredDate !== undefined && deferredDate >= earliestDate;
  if (paidPaise === 0 && !claim && !isDeferred) return null;
  return (
    <Row wrap>
      {paidPaise > 0 && (
        <StatusTag
          tone="success"
          icon="checkmark-circle"
          label={t('dues.collect.paid', { amount: formatRupees(paidPaise) })}
        />
      )}
      {roundOffPaise > 0 && (
        <StatusTag
          tone="neutral"
          label={`${t('ledger.reasons.round_off')} ${formatRupees(roundOffPaise)}`}
        />
      )}
      {claim && (
        <StatusTag
          tone="info"
          icon="hourglass-outline"
          label={t('payments.claim.summary', { amount: formatRupees(claim.amountPaise) })}
        />
      )}
      {isDeferred && (
        <StatusTag
          tone="warning"
          icon="time-outline"
          label={t('dues.collect.deferred', { date: formatRelativeDate(deferredDate) })}
        />
      )}
    </Row>
  );
}

function OpenStopButtons({ stop: { customer, claim }, actions }: StopProps): ReactElement {
  const t = useTranslate();
  const canRecordPayment = listAllowedModes(useMember()).length > 0;
  return (
    <>
      {canRecordPayment && (
        <Row align="stretch">
          <Button
            label={t('dues.collect.part')}
            variant="secondary"
            onPress={() => actions.collectPart(customer)}
          />
          <Button
            label={t('dues.collect.full', { amount: formatRupees(customer.balancePaise ?? 0) })}
            icon="cash-outline"
            style={styles.wideButton}
            onPress={() => actions.collectInFull(customer)}
          />
        </Row>
      )}
      <Row gap="xs" justify="space-between">
        <IconButton
          icon="qr-code-outline"
          variant="tinted"
          label={t('payments.upi.show')}
          onPress={() => actions.showQrCode(customer)}
        />
        {canRecordPayment && !claim && (
          <Button
            label={t('payments.claim.title')}
            variant="ghost"
            size="compact"
            style={styles.textButton}
            onPress={() => actions.openClaimSheet(customer)}
          />
        )}
        <Button
          label={t('dues.collect.defer')}
          variant="ghost"
          size="compact"
          style={styles.textButton}
          onPress={() => actions.deferStop(customer)}
        />
      </Row>
    </>
  );
}

function VisitedStopButtons({ stop, actions }: StopProps): ReactElement {
  const t = useTranslate();
  const member = useMember();
  const { customer, claim } = stop;
  const [lastPayment] = stop.payments;
  const canUndo = useClockValue(
    (now) => lastPayment !== undefined && canUndoPayment(lastPayment, member.id, now),
  );
  const canWithdraw = claim?.recordedBy === member.id || hasPermission(member, 'manage_payments');
  return (
    <Row>
      {lastPayment && canUndo && (
        <IconButton
          icon="arrow-undo-outline"
          label={t('payments.reverse.label')}
          onPress={() => actions.undoPayment(lastPayment)}
        />
      )}
      {lastPayment && (
        <Fill>
          <ReceiptButton size="compact" customer={customer} payment={lastPayment} />
        </Fill>
      )}
      {claim && canWithdraw && (
        <Button
          label={t('common.undo')}
          icon="arrow-undo-outline"
          variant="outline"
          size="compact"
          style={styles.wideButton}
          onPress={() => actions.withdrawClaim(claim)}
        />
      )}
      {(customer.balancePaise ?? 0) > 0 && (
        <Button
          label={t('dues.collect.reopen')}
          variant="outline"
          size="compact"
          style={styles.wideButton}
          onPress={() => actions.reopenStop(customer)}
        />
      )}
    </Row>
  );
}

export function CollectionCard({
  isOpen,
  ...props
}: StopProps & { isOpen: boolean }): ReactElement {
  const t = useTranslate();
  const { customer } = props.stop;
  const duePaise = customer.balancePaise ?? 0;
  const details = [!customer.active && t('common.inactive'), formatAddress(customer)];
  return (
    <CardContainer role="group" aria-label={customer.name} style={styles.card}>
      <ListRow
        title={customer.name}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          duePaise > 0 ? (
            <Typography variant="heading">{formatRupees(duePaise)}</Typography>
          ) : (
            <Typography variant="bodyStrong" color="success">
              {t('common.noDues')}
            </Typography>
          )
        }
      />
      <StopTags stop={props.stop} />
      {isOpen && duePaise > 0 ? <OpenStopButtons {...props} /> : <VisitedStopButtons {...props} />}
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  card: { gap: theme.spacing.sm, padding: theme.spacing.md },
  wideButton: { flex: 1 },
  textButton: { flexShrink: 1, paddingHorizontal: theme.spacing.sm },
});
