import {
  getAmountToPayPaise,
  getIssuedTotal,
  getPreviousDueKind,
  listTotalChanges,
} from '@domain/invoiceAmounts';
import { buildDayGrid } from '@domain/invoiceDays';
import { formatRupees } from '@domain/money';
import { formatNumber } from '@domain/quantities';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  CardContainer,
  ChipGroup,
  Column,
  Divider,
  Fill,
  LabelValueRow,
  ListRow,
  MonthCalendar,
  Row,
  SectionTitle,
  Typography,
} from '../../../components';
import type { CalendarDay } from '../../../components/inputs/CalendarDayCell';
import { theme } from '../../../constants/theme';
import { useFormatters } from '../../../hooks';
import type { InvoiceDetail } from '../../../hooks/queries/invoices';
import { formatQuantityAtPrice } from '../../../i18n/customerMessages';
import { getEntryTitle } from '../../shared/displayText';

interface InvoiceProps {
  invoice: InvoiceDetail;
}

export function InvoiceLinesCard({ invoice }: InvoiceProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();

  function describeLine(line: InvoiceDetail['lines'][number]): string {
    const text = formatQuantityAtPrice(t, formatters, line);
    const isTaxed = invoice.seller.gstin !== null && line.gstRatePercent > 0;
    return isTaxed ? `${text} · ${t('billing.gstRate', { percent: line.gstRatePercent })}` : text;
  }

  return (
    <CardContainer>
      {invoice.lines.map((line, index) => (
        <ListRow
          key={index}
          title={line.name}
          subtitle={describeLine(line)}
          trailing={<Typography variant="subheading">{formatRupees(line.amountPaise)}</Typography>}
        />
      ))}
      {invoice.deliveryChargePaise > 0 && (
        <LabelValueRow
          label={t('billing.deliveryCharge')}
          value={formatRupees(invoice.deliveryChargePaise)}
        />
      )}
    </CardContainer>
  );
}

/** The issued total, and the changes that lead from it to what is still to pay. */
function TotalRows({ invoice }: InvoiceProps): ReactElement {
  const { t } = useTranslation();
  const total = getIssuedTotal(invoice);
  const totalLabel = t(`billing.amounts.${total.kind}`);
  const changes = listTotalChanges(invoice);
  if (changes.length === 0) {
    return (
      <LabelValueRow isEmphasized label={totalLabel} value={formatRupees(total.amountPaise)} />
    );
  }
  return (
    <>
      <LabelValueRow label={totalLabel} value={formatRupees(invoice.totalPaise)} />
      {changes.map(({ kind, amountPaise }) => (
        <LabelValueRow
          key={kind}
          label={t(`billing.totalChanges.${kind}`)}
          value={formatRupees(amountPaise)}
        />
      ))}
      <Divider />
      <LabelValueRow
        isEmphasized
        label={t('billing.amounts.stillToPay')}
        value={formatRupees(getAmountToPayPaise(invoice))}
      />
    </>
  );
}

export function InvoiceTotalsCard({ invoice }: InvoiceProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { previousDuePaise } = invoice;
  return (
    <CardContainer>
      <LabelValueRow label={t('billing.subtotal')} value={formatRupees(invoice.subtotalPaise)} />
      <Column gap="xs">
        <LabelValueRow
          label={t(`billing.${getPreviousDueKind(invoice)}`)}
          value={formatRupees(previousDuePaise)}
        />
        {invoice.previousDueEntries.map((entry, index) => (
          <Row key={index} style={styles.entry}>
            <Fill>
              <Typography
                variant="caption"
                color="textSecondary"
              >{`${getEntryTitle(t, entry)}, ${formatDay(entry.deliveryDate ?? entry.date)}`}</Typography>
            </Fill>
            <Typography variant="caption" color="textSecondary">
              {formatRupees(entry.amountPaise)}
            </Typography>
          </Row>
        ))}
      </Column>
      <Divider />
      <TotalRows invoice={invoice} />
      {invoice.laterDuePaise > 0 && (
        <LabelValueRow label={t('billing.laterDue')} value={formatRupees(invoice.laterDuePaise)} />
      )}
    </CardContainer>
  );
}

/** For the customer who asks at the door which days they are paying for. */
export function InvoiceCalendarCard({ invoice }: InvoiceProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatQuantity } = useFormatters();
  const products = buildDayGrid(invoice);
  const [selectedId, setSelectedId] = useState<string>();
  const selected = products.find(({ productId }) => productId === selectedId) ?? products[0];
  const corrections = invoice.dailyCorrections.filter(
    ({ productId }) => productId === selected?.productId,
  );
  const correctedLabel = t('ledger.reasons.delivery_adjustment');

  function getDay(date: string): CalendarDay {
    const day = selected?.daysByDate.get(date);
    if (!day) return {};
    const caption = formatNumber(day.qty);
    return day.isCorrected
      ? { caption: `${caption}*`, description: `${correctedLabel}, ${caption}`, tone: 'warning' }
      : { caption, description: caption, tone: 'success' };
  }

  return (
    <Column gap="sm">
      <SectionTitle title={t('billing.dailyQuantities')} />
      {products.length > 1 && (
        <ChipGroup
          label={t('billing.dailyQuantities')}
          options={products.map((product) => ({
            value: product.productId,
            label: `${product.name} (${formatQuantity(1, product)})`,
          }))}
          value={selected?.productId}
          onChange={setSelectedId}
        />
      )}
      <CardContainer style={styles.calendar}>
        <MonthCalendar month={invoice.month} getDay={getDay} />
      </CardContainer>
      {corrections.map(({ date, amountPaise }) => (
        <LabelValueRow
          key={date}
          label={`* ${correctedLabel}, ${formatDay(date)}`}
          value={formatRupees(amountPaise)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  entry: { paddingLeft: theme.spacing.md },
  calendar: { padding: theme.spacing.sm },
});
