import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row, SharingErrorNotice, useToast } from '../../../components';
import { useAsyncAction, useCustomerMessage, usePermission } from '../../../hooks';
import { useGenerateDraft, type Invoice } from '../../../hooks/queries/invoices';
import { useBillMessageActions, useInvoiceSharing } from '../../../hooks/queries/invoiceSharing';
import { buildBillMessage } from '../../../i18n/customerMessages';

interface InvoiceFooterProps {
  invoice: Invoice;
  onFinalize: () => void;
}

export function InvoiceFooter({ invoice, onFinalize }: InvoiceFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { shareInvoicePdf, getInvoiceLink } = useInvoiceSharing();
  const { saveOpened } = useBillMessageActions(invoice.month);
  const openMessage = useCustomerMessage();
  const generateDraft = useGenerateDraft();
  const canManageBilling = usePermission('manage_billing');
  const sharing = useAsyncAction();
  const mainAction = useAsyncAction();
  const { id, status, month, customerId, customerPhone: phone, language } = invoice;

  function shareInvoice(): Promise<void> {
    return shareInvoicePdf(invoice.number ?? `draft-${month}`, id);
  }

  async function openInWhatsApp(): Promise<void> {
    const link = await getInvoiceLink(id);
    await openMessage({ phone, language }, (context) => buildBillMessage(context, link));
    await saveOpened(id);
  }

  async function openNewDraft(): Promise<void> {
    const draft = await generateDraft({ month, customerId });
    if (draft) navigation.dispatch(StackActions.replace('Invoice', { invoiceId: draft.id }));
    else showToast(t('billing.nothingToBill'));
  }

  const mainButtonProps = {
    size: 'compact',
    isLoading: mainAction.isRunning,
    style: styles.button,
  } as const;
  return (
    <>
      <SharingErrorNotice error={sharing.error ?? mainAction.error} />
      <Row align="stretch">
        <Button
          label={t('billing.sharePdf')}
          icon="share-social-outline"
          variant="secondary"
          size="compact"
          isLoading={sharing.isRunning}
          style={styles.button}
          onPress={() => void sharing.run(shareInvoice)}
        />
        {status === 'draft' && canManageBilling && (
          <Button
            {...mainButtonProps}
            label={t('billing.finalize.label')}
            icon="lock-closed-outline"
            onPress={onFinalize}
          />
        )}
        {status === 'final' && phone !== null && (
          <Button
            {...mainButtonProps}
            label={t('common.whatsApp')}
            icon="logo-whatsapp"
            onPress={() => void mainAction.run(openInWhatsApp)}
          />
        )}
        {status === 'void' && canManageBilling && (
          <Button
            {...mainButtonProps}
            label={t('billing.billAgain')}
            icon="refresh-outline"
            onPress={() => void mainAction.run(openNewDraft)}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
