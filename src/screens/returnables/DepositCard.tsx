import { formatRupees } from '@domain/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardContainer, Fill, ListRow, Row, Typography } from '../../components';
import { usePermission } from '../../hooks';
import { DepositEntrySheet } from './DepositEntrySheet';
import { DepositHistorySheet } from './DepositHistorySheet';

interface DepositCardProps {
  customerId: string;
  depositPaise: number;
}

export function DepositCard({ customerId, depositPaise }: DepositCardProps): ReactElement {
  const { t } = useTranslation();
  const canManagePayments = usePermission('manage_payments');
  const [openSheet, setOpenSheet] = useState<'entry' | 'history' | null>(null);
  return (
    <CardContainer>
      <ListRow
        title={t('returnables.deposit')}
        subtitle={t('returnables.depositHint')}
        trailing={<Typography variant="heading">{formatRupees(depositPaise)}</Typography>}
      />
      <Row>
        {canManagePayments && (
          <Fill>
            <Button
              label={t('returnables.depositEntry')}
              variant="secondary"
              size="compact"
              onPress={() => setOpenSheet('entry')}
            />
          </Fill>
        )}
        <Button
          label={t('returnables.history')}
          icon="time-outline"
          variant="outline"
          size="compact"
          onPress={() => setOpenSheet('history')}
        />
      </Row>
      {openSheet === 'entry' && (
        <DepositEntrySheet
          customerId={customerId}
          depositPaise={depositPaise}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'history' && (
        <DepositHistorySheet customerId={customerId} onClose={() => setOpenSheet(null)} />
      )}
    </CardContainer>
  );
}
