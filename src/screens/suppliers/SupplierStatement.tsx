import { getMonth } from '@domain/dates';
import { formatRupees } from '@domain/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardContainer,
  ConfirmationSheet,
  EmptyListMessage,
  ListRow,
  MonthSwitch,
  QueryFallback,
  SectionTitle,
  StatusTag,
  Typography,
  type IconName,
} from '../../components';
import type { Tone } from '../../constants/theme';
import { useFormatters, usePermission, useService, useToday } from '../../hooks';
import {
  useSupplierStatement,
  type SupplierStatementEntry,
  type SupplyRows,
} from '../../hooks/queries/suppliers';
import { reversePurchase, reverseSupplierEntry } from '../../services/suppliers';
import { describeLines } from './supplyText';

const APPEARANCE_BY_TYPE: Record<SupplierStatementEntry['type'], { icon: IconName; tone: Tone }> = {
  receipt: { icon: 'enter-outline', tone: 'info' },
  return: { icon: 'arrow-undo-outline', tone: 'warning' },
  payment: { icon: 'cash-outline', tone: 'success' },
  opening_due: { icon: 'book-outline', tone: 'neutral' },
};

interface SupplierStatementProps {
  rows: SupplyRows;
  supplierId: string;
}

export function SupplierStatement({ rows, supplierId }: SupplierStatementProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const canViewAmounts = usePermission('manage_accounts');
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(currentMonth);
  const [selectedEntry, setSelectedEntry] = useState<SupplierStatementEntry | null>(null);
  const { query, entries } = useSupplierStatement(rows, supplierId, month);
  const reverseGoods = useService(reversePurchase);
  const reverseAmount = useService(reverseSupplierEntry);
  const isIncomplete = canViewAmounts && !query.data;

  const describeEntry = ({ lines, note }: SupplierStatementEntry): string =>
    note ?? describeLines({ t, formatters }, lines, rows.products).join('\n');
  const formatTitle = ({ type, lines }: SupplierStatementEntry): string =>
    type === 'receipt' && lines.every(({ qty }) => qty === 0)
      ? t('suppliers.emptyReceipt')
      : t(`suppliers.entryTypes.${type}`);
  const formatAmount = ({ amountPaise }: SupplierStatementEntry): string =>
    amountPaise === null ? '' : formatRupees(amountPaise);

  function reverseEntry({ type, amountPaise, ...entry }: SupplierStatementEntry): Promise<void> {
    return type === 'receipt' || type === 'return'
      ? reverseGoods({ ...entry, supplierId, type })
      : reverseAmount({ ...entry, supplierId, type, amountPaise: amountPaise ?? 0 });
  }

  function renderEntry(entry: SupplierStatementEntry): ReactElement {
    const details = describeEntry(entry);
    return (
      <CardContainer
        key={entry.id}
        onPress={entry.isReversed ? undefined : () => setSelectedEntry(entry)}
      >
        <ListRow
          {...APPEARANCE_BY_TYPE[entry.type]}
          title={formatTitle(entry)}
          subtitle={formatters.formatRelativeDate(entry.date)}
          trailing={
            entry.isReversed ? (
              <StatusTag tone="neutral" label={t('stock.reversed')} />
            ) : (
              <Typography variant="bodyStrong">{formatAmount(entry)}</Typography>
            )
          }
        />
        {details !== '' && (
          <Typography variant="caption" color="textSecondary">
            {details}
          </Typography>
        )}
      </CardContainer>
    );
  }

  return (
    <>
      {canViewAmounts ? (
        <MonthSwitch month={month} onChange={setMonth} maxMonth={currentMonth} />
      ) : (
        <SectionTitle title={t('suppliers.recentEntries')} />
      )}
      {entries.map(renderEntry)}
      {isIncomplete && <QueryFallback query={query} />}
      {!isIncomplete && entries.length === 0 && (
        <EmptyListMessage
          icon="time-outline"
          title={t('stock.emptyHistoryTitle')}
          message={t('stock.emptyHistoryMessage')}
        />
      )}
      {selectedEntry && (
        <ConfirmationSheet
          isDestructive
          title={t('stock.reverseTitle')}
          message={[
            `${formatTitle(selectedEntry)} · ${formatters.formatDay(selectedEntry.date)}`,
            formatAmount(selectedEntry),
            describeEntry(selectedEntry),
          ]
            .filter(Boolean)
            .join('\n')}
          confirmLabel={t('stock.reverse')}
          cancelLabel={t('common.back')}
          onConfirm={() => reverseEntry(selectedEntry)}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </>
  );
}
