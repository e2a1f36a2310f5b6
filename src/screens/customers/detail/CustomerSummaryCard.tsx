import type { Customer } from '@domain/customer';
import { formatRupees } from '@domain/money';
import { buildCallUrl, buildWhatsAppUrl } from '@domain/phoneLinks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BalanceText,
  Button,
  CardContainer,
  Fill,
  InitialsAvatar,
  InlineNotice,
  Row,
  StatusTag,
  Typography,
  useOpenUrl,
} from '../../../components';
import { useFormatters, usePermission } from '../../../hooks';
import { RunningAmounts } from '../../shared/RunningAmounts';

function ContactButtons({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Row>
      <Fill>
        <Button
          label={t('common.call')}
          icon="call-outline"
          variant="outline"
          size="compact"
          onPress={() => openUrl(buildCallUrl(phone))}
        />
      </Fill>
      <Fill>
        <Button
          label={t('common.whatsApp')}
          icon="logo-whatsapp"
          variant="outline"
          size="compact"
          onPress={() => openUrl(buildWhatsAppUrl(phone))}
        />
      </Fill>
    </Row>
  );
}

export function CustomerSummaryCard({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const canViewBilling = usePermission('view_billing');
  const heldContainers = useFormatters().formatContainerCounts(customer);
  const contactText = [customer.landmark, customer.phone].filter(Boolean).join('\n');
  const balancePaise = customer.balancePaise ?? 0;
  const depositPaise = customer.depositPaise ?? 0;
  const hasUnbilledAmount = Boolean(customer.unbilledPaise);
  const hasTags = !customer.active || depositPaise > 0 || heldContainers !== '';

  return (
    <CardContainer>
      <Row gap="md">
        <InitialsAvatar name={customer.name} size={48} />
        <Fill>
          <Typography
            selectable
            variant="bodyStrong"
            color={customer.addressLine ? 'text' : 'textSecondary'}
          >
            {customer.addressLine || t('customers.noAddress')}
          </Typography>
          {contactText !== '' && (
            <Typography selectable variant="caption" color="textSecondary">
              {contactText}
            </Typography>
          )}
        </Fill>
        {(canViewBilling || balancePaise > 0) && !hasUnbilledAmount && (
          <BalanceText balancePaise={balancePaise} variant="heading" />
        )}
      </Row>
      {canViewBilling && hasUnbilledAmount && <RunningAmounts customer={customer} />}
      {hasTags && (
        <Row wrap>
          {!customer.active && (
            <StatusTag tone="warning" icon="ban-outline" label={t('common.inactive')} />
          )}
          {heldContainers !== '' && (
            <StatusTag tone="info" icon="water-outline" label={heldContainers} />
          )}
          {depositPaise > 0 && (
            <StatusTag
              tone="neutral"
              icon="wallet-outline"
              label={t('returnables.depositAmount', { amount: formatRupees(depositPaise) })}
            />
          )}
        </Row>
      )}
      {customer.notes ? (
        <InlineNotice tone="neutral" icon="document-text-outline" message={customer.notes} />
      ) : null}
      {customer.phone !== null && <ContactButtons phone={customer.phone} />}
    </CardContainer>
  );
}
