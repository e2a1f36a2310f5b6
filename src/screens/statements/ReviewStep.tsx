import { sumBy } from '@domain/collections';
import type { Customer } from '@domain/customer';
import { formatRupees } from '@domain/money';
import { MAX_CHOICE_COUNT } from '@domain/statements';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyListMessage,
  ErrorNotice,
  IconButton,
  InlineNotice,
  ScreenLayout,
  UnsavedChangesGuard,
} from '../../components';
import { AppError, useAsyncAction } from '../../hooks';
import {
  useImportPayments,
  type PaymentImport,
  type StatementPreview,
  type StatementUpload,
} from '../../hooks/queries/statements';
import { addChoices, formatChoices, getOutcome, type Choices } from './choices';
import { CreditList } from './CreditList';

interface ReviewStepProps {
  subtitle: string;
  upload: StatementUpload;
  preview: StatementPreview;
  customers: readonly Customer[];
  onRefetch: () => Promise<unknown>;
  onEditColumns: () => void;
  onRestart: () => void;
  onImported: (result: PaymentImport) => void;
}

/** Only a 4xx response proves that nothing was recorded. */
function isRefusal(error: unknown): boolean {
  return error instanceof AppError && error.status !== undefined && error.status < 500;
}

export function ReviewStep({
  subtitle,
  upload,
  preview,
  customers,
  onRefetch,
  onEditColumns,
  onRestart,
  onImported,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const importPayments = useImportPayments(upload);
  const { run, isRunning, getIsRunning, error } = useAsyncAction();
  const [choices, setChoices] = useState<Choices>(new Map());
  const [isOutcomeUnknown, setIsOutcomeUnknown] = useState(false);
  const { credits } = preview;
  const newCredits = credits.filter((row) => getOutcome(row, choices.get(row.index)).isNewPayment);
  const amount = formatRupees(sumBy(newCredits, (credit) => credit.amountPaise));
  const hasOtherChanges = credits.some((credit) => {
    const choice = choices.get(credit.index);
    return choice === 'ignore' || getOutcome(credit, choice).similarPayment;
  });

  async function saveChoices(): Promise<void> {
    const customerIds = customers.map(({ id }) => id);
    try {
      onImported(await importPayments(formatChoices(credits, choices, customerIds)));
    } catch (saveError) {
      // A refusal can mean that another phone recorded a credit after the preview.
      if (isRefusal(saveError)) await onRefetch();
      setIsOutcomeUnknown(!isRefusal(saveError));
      throw saveError;
    }
  }

  function renderSaveButton(label: string): ReactElement {
    return <Button label={label} isLoading={isRunning} onPress={() => void run(saveChoices)} />;
  }

  function renderMainButton(): ReactElement {
    if (newCredits.length > 0)
      return renderSaveButton(t('statements.record', { count: newCredits.length, amount }));
    if (hasOtherChanges) return renderSaveButton(t('statements.saveChoices'));
    return <Button variant="secondary" label={t('statements.startAgain')} onPress={onRestart} />;
  }

  // The list is hidden: it would show recorded credits as open, and invite other choices.
  if (isOutcomeUnknown) {
    return (
      <ScreenLayout
        title={t('statements.title')}
        subtitle={subtitle}
        footer={renderSaveButton(t('common.retry'))}
      >
        <EmptyListMessage
          icon="cloud-offline-outline"
          title={t('statements.noResponseTitle')}
          message={t('statements.noResponseMessage')}
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={t('statements.title')}
      subtitle={subtitle}
      isScrollable={false}
      actions={
        // Other columns renumber the credits, which would discard the choices.
        preview.columns.length > 1 &&
        choices.size === 0 && (
          <IconButton
            icon="grid-outline"
            label={t('statements.columnsTitle')}
            onPress={onEditColumns}
          />
        )
      }
      footer={
        <>
          <ErrorNotice error={error} />
          {choices.size >= MAX_CHOICE_COUNT && (
            <InlineNotice tone="info" message={t('statements.choiceLimit')} />
          )}
          {renderMainButton()}
        </>
      }
    >
      <CreditList
        preview={preview}
        customers={customers}
        choices={choices}
        onChoose={(entries) => {
          if (!getIsRunning()) setChoices((current) => addChoices(current, entries));
        }}
        onRefetch={onRefetch}
      />
      <UnsavedChangesGuard hasUnsavedChanges={choices.size > 0} getIsSaving={getIsRunning} />
    </ScreenLayout>
  );
}
