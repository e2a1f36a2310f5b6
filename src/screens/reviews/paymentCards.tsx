import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardContainer,
  Column,
  Divider,
  Fill,
  InlineNotice,
  LabelValueRow,
  ListRow,
  Row,
  Typography,
} from '../../components';
import { useFormatters } from '../../hooks';
import type { NamedClaim } from '../../hooks/queries/dues';
import type { DuplicatePair, NamedPayment } from '../../hooks/queries/payments';
import { formatBalance } from '../../i18n/customerMessages';
import { ComparedPaymentRow } from '../payments/ComparedPaymentRow';

export interface PaymentDecisions {
  acceptClaim: (claim: NamedClaim) => void;
  dismissClaim: (claim: NamedClaim) => void;
  keepBoth: (pair: DuplicatePair) => void;
  reversePayment: (payment: NamedPayment) => void;
}

interface PaymentCardProps {
  /** True while a decision is being saved, for this card or another. */
  isDisabled: boolean;
  decisions: PaymentDecisions;
}

export function ClaimCard({
  claim,
  isDisabled,
  decisions,
}: PaymentCardProps & { claim: NamedClaim }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { amountPaise, reference } = claim;
  const balancePaise = claim.balancePaise ?? 0;
  return (
    <CardContainer>
      <ListRow
        icon="qr-code-outline"
        tone="info"
        title={claim.customerName}
        subtitle={[formatRelativeDate(claim.paidDate), claim.recordedByName]
          .filter(Boolean)
          .join(' · ')}
      />
      <Column gap="xs">
        <Typography variant="bodyStrong">
          {t('payments.claim.summary', { amount: formatRupees(amountPaise) })}
        </Typography>
        {reference ? <LabelValueRow label={t('payments.reference')} value={reference} /> : null}
        <LabelValueRow label={t('ledger.balanceNow')} value={formatBalance(t, balancePaise)} />
      </Column>
      {balancePaise < amountPaise && (
        <InlineNotice tone="warning" message={t('payments.claim.exceedsDues')} />
      )}
      <Row>
        <Fill>
          <Button
            label={t('payments.claim.dismiss')}
            variant="outline"
            size="compact"
            disabled={isDisabled}
            onPress={() => decisions.dismissClaim(claim)}
          />
        </Fill>
        <Fill>
          <Button
            label={t('payments.claim.accept')}
            size="compact"
            disabled={isDisabled}
            onPress={() => decisions.acceptClaim(claim)}
          />
        </Fill>
      </Row>
    </CardContainer>
  );
}

export function DuplicatePairCard({
  pair,
  isDisabled,
  decisions,
}: PaymentCardProps & { pair: DuplicatePair }): ReactElement {
  const { t } = useTranslation();
  return (
    <CardContainer>
      <ListRow
        icon="copy-outline"
        tone="warning"
        title={t('payments.duplicate.pairTitle')}
        subtitle={t('payments.duplicate.pairMessage')}
      />
      {[pair.earlier, pair.later].map((payment) => (
        <Column key={payment.id} gap="sm">
          <Divider />
          <ComparedPaymentRow payment={payment} />
          <Button
            label={t('payments.duplicate.reverse')}
            icon="arrow-undo-outline"
            variant="outline"
            size="compact"
            disabled={isDisabled}
            onPress={() => decisions.reversePayment(payment)}
          />
        </Column>
      ))}
      <Button
        label={t('payments.duplicate.keepBoth')}
        variant="secondary"
        size="compact"
        disabled={isDisabled}
        onPress={() => decisions.keepBoth(pair)}
      />
    </CardContainer>
  );
}
