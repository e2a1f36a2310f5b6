import type { Customer } from '@domain/customer';
import { hasPermission } from '@domain/permissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  ConfirmationSheet,
  InlineNotice,
  SharingErrorNotice,
  Typography,
} from '../../components';
import { useAsyncAction, useCustomerMessage, useFormatters, useMember } from '../../hooks';
import { useRevokeCustomerLink } from '../../hooks/queries/customerPage';
import { buildPageLinkMessage } from '../../i18n/customerMessages';

function LinkStatus({
  customer: { pageUrl, pageOpenedDate },
}: {
  customer: Customer;
}): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  if (!pageUrl) return <InlineNotice tone="warning" message={t('customerPage.link.notSynced')} />;
  if (!pageOpenedDate)
    return <InlineNotice tone="neutral" message={t('customerPage.link.notOpened')} />;
  return (
    <InlineNotice
      tone="success"
      message={t('customerPage.link.opened', { date: formatFullDate(pageOpenedDate) })}
    />
  );
}

interface CustomerLinkSheetProps {
  customer: Customer;
  onClose: () => void;
}

export function CustomerLinkSheet({ customer, onClose }: CustomerLinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const canReplace = hasPermission(useMember(), 'manage_customers');
  const openMessage = useCustomerMessage();
  const revokeLink = useRevokeCustomerLink();
  const { run, error } = useAsyncAction();
  const [isReplacing, setIsReplacing] = useState(false);

  function sendLink(): Promise<void> {
    return openMessage(customer, (context) => buildPageLinkMessage(context, customer));
  }

  if (isReplacing) {
    return (
      <ConfirmationSheet
        isDestructive
        title={t('customerPage.link.replaceTitle')}
        message={t('customerPage.link.replaceMessage')}
        confirmLabel={t('customerPage.link.replace')}
        onConfirm={() => revokeLink(customer.id)}
        onClose={() => setIsReplacing(false)}
      />
    );
  }

  const footer = (
    <>
      <SharingErrorNotice error={error} />
      <Button
        label={t('customerPage.link.send')}
        icon={customer.phone ? 'logo-whatsapp' : 'share-social-outline'}
        onPress={() => void run(sendLink)}
      />
      {canReplace && (
        <Button
          variant="ghost"
          label={t('customerPage.link.replace')}
          onPress={() => setIsReplacing(true)}
        />
      )}
    </>
  );
  return (
    <BottomSheet
      title={t('customerPage.link.title')}
      subtitle={customer.name}
      footer={customer.pageUrl !== null && footer}
      onClose={onClose}
    >
      <Typography>{t('customerPage.link.description')}</Typography>
      <LinkStatus customer={customer} />
    </BottomSheet>
  );
}
