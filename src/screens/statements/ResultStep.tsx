import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountHero, Button, EmptyListMessage, InlineNotice, ScreenLayout } from '../../components';
import type { PaymentImport } from '../../hooks/queries/statements';

interface ResultStepProps {
  result: PaymentImport;
  onContinue: () => void;
}

export function ResultStep({ result, onContinue }: ResultStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recordedCount, recordedTotalPaise, openCount, unreadableRowCount } = result;
  return (
    <ScreenLayout
      title={t('statements.title')}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      {recordedCount > 0 ? (
        <AmountHero
          tone="success"
          icon="checkmark-circle"
          label={t('statements.recorded', { count: recordedCount })}
          amountPaise={recordedTotalPaise}
        />
      ) : (
        <EmptyListMessage icon="checkmark-circle-outline" title={t('statements.nothingRecorded')} />
      )}
      {unreadableRowCount > 0 && (
        <InlineNotice
          tone="warning"
          message={t('statements.unreadableTitle', { rows: unreadableRowCount })}
        />
      )}
      {openCount + unreadableRowCount > 0 && (
        <Button
          variant="secondary"
          label={t('statements.checkRest', { total: openCount + unreadableRowCount })}
          onPress={onContinue}
        />
      )}
    </ScreenLayout>
  );
}
