import { getDepositChangePaise } from '@domain/depositEntry';
import { formatRupees } from '@domain/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  CardContainer,
  EmptyListMessage,
  Fill,
  ListRow,
  PagedList,
  Row,
  Typography,
} from '../../components';
import { useFormatters, usePermission } from '../../hooks';
import { useDepositEntries } from '../../hooks/queries/returnables';
import { DepositEntrySheet } from './DepositEntrySheet';

interface DepositHistorySheetProps {
  customerId: string;
  onClose: () => void;
}

function DepositHistorySheet({ customerId, onClose }: DepositHistorySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const entries = useDepositEntries(customerId);
  return (
    <BottomSheet title={t('returnables.depositHistory')} isScrollable={false} onClose={onClose}>
      <PagedList
        list={entries}
        onRefresh={undefined}
        renderItem={({ item: entry }) => (
          <ListRow
            title={t(`returnables.depositKinds.${entry.kind}`)}
            subtitle={formatFullDate(entry.date)}
            trailing={
              <Typography variant="subheading">
                {formatRupees(getDepositChangePaise(entry))}
              </Typography>
            }
          />
        )}
        empty={<EmptyListMessage icon="wallet-outline" title={t('returnables.noEntries')} />}
      />
    </BottomSheet>
  );
}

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
