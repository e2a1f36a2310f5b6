import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Fill, IconButton, Row, useToast } from '../../components';
import { useAsyncAction } from '../../hooks';
import { useGenerateInvoices, type MonthSummary } from '../../hooks/queries/invoices';

type MonthCloseStep = 'generate' | 'finalize' | 'send' | 'generateOrSend';

interface NextStepButtonsProps {
  step: MonthCloseStep;
  month: string;
  draftCount: number;
  onFinalize: () => void;
}

/** `hasOpenCycles` is true for the current month of a business that has billing cycles. */
export function getNextStep(
  summary: MonthSummary,
  canManageBilling: boolean,
  hasOpenCycles = false,
): MonthCloseStep | null {
  const hasFinalInvoices = summary.finalCount > 0;
  if (!canManageBilling) return hasFinalInvoices ? 'send' : null;
  if (summary.draftCount > 0) return 'finalize';
  if (!hasFinalInvoices) return 'generate';
  if (summary.unbilledCustomerCount === 0) return 'send';
  return hasOpenCycles ? 'generateOrSend' : 'generate';
}

export function NextStepButtons({
  step,
  month,
  draftCount,
  onFinalize,
}: NextStepButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const generate = useGenerateInvoices();
  const { run, isRunning, error } = useAsyncAction();

  async function generateDrafts(): Promise<void> {
    const { draftCount: count } = await generate({ month });
    showToast(count > 0 ? t('billing.generated', { count }) : t('billing.nothingToBill'));
  }

  return (
    <>
      <ErrorNotice error={error} />
      {(step === 'generate' || step === 'generateOrSend') && (
        <Button
          variant={step === 'generate' ? 'primary' : 'ghost'}
          label={t('billing.generate')}
          icon="receipt-outline"
          isLoading={isRunning}
          onPress={() => void run(generateDrafts)}
        />
      )}
      {step === 'finalize' && (
        <Row>
          <IconButton
            icon="refresh-outline"
            variant="tinted"
            label={t('billing.regenerate')}
            disabled={isRunning}
            onPress={() => void run(generateDrafts)}
          />
          <Fill>
            <Button
              label={t('billing.finalize.all', { count: draftCount })}
              icon="lock-closed-outline"
              isLoading={isRunning}
              onPress={onFinalize}
            />
          </Fill>
        </Row>
      )}
      {(step === 'send' || step === 'generateOrSend') && (
        <Button
          label={t('billing.send.title')}
          icon="logo-whatsapp"
          onPress={() => navigation.navigate('SendBills', { month })}
        />
      )}
    </>
  );
}
