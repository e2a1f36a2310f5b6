import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Fill, IconButton, Row, useToast } from '../../components';
import { useAsyncAction } from '../../hooks';
import { useGenerateInvoices, type MonthSummary } from '../../hooks/queries/invoices';

type MonthCloseStep = 'generate' | 'finalize' | 'send';

interface NextStepButtonsProps {
  step: MonthCloseStep;
  month: string;
  draftCount: number;
  onFinalize: () => void;
}

export function getNextStep(
  summary: MonthSummary,
  canManageBilling: boolean,
): MonthCloseStep | null {
  const hasFinalInvoices = summary.finalCount > 0;
  if (!canManageBilling) return hasFinalInvoices ? 'send' : null;
  if (summary.draftCount > 0) return 'finalize';
  return hasFinalInvoices && summary.unbilledCustomerCount === 0 ? 'send' : 'generate';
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
      {step === 'generate' && (
        <Button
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
      {step === 'send' && (
        <Button
          label={t('billing.send.title')}
          icon="logo-whatsapp"
          onPress={() => navigation.navigate('SendBills', { month })}
        />
      )}
    </>
  );
}
