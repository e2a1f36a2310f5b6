import { groupBy } from '@domain/collections';
import {
  getAmountToPayPaise,
  getIssuedTotal,
  getPreviousDueKind,
  listTotalChanges,
} from '@domain/invoiceAmounts';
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
  return (
    <CardContainer>
      {invoice.lines.map((line, index) => (
        <ListRow
          key={index}
          title={line.name}
          subtitle={formatQuantityAtPrice(t, formatters, line)}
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

/** The billed quantities, for the customer who asks at the door which days they are paying for. */
export function InvoiceCalendarCard({ invoice }: InvoiceProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  // A product has one line per price.
  const products = [...groupBy(invoice.lines, (line) => line.productId)].map(([value, [line]]) => ({
    value,
    label: `${line.name} (${formatQuantity(1, line)})`,
  }));
  const [selectedId, setSelectedId] = useState<string>();
  const productId =
    (products.find(({ value }) => value === selectedId) ?? products[0])?.value ?? '';
  const quantitiesByDate = new Map(
    invoice.dailyQuantities
      .filter((day) => day.productId === productId)
      .map(({ date, qty }) => [date, formatNumber(qty)]),
  );
  return (
    <Column gap="sm">
      <SectionTitle title={t('billing.dailyQuantities')} />
      {products.length > 1 && (
        <ChipGroup
          label={t('billing.dailyQuantities')}
          options={products}
          value={productId}
          onChange={setSelectedId}
        />
      )}
      <CardContainer style={styles.calendar}>
        <MonthCalendar
          month={invoice.month}
          getDay={(date) => {
            const caption = quantitiesByDate.get(date);
            return caption ? { caption, description: caption, tone: 'success' } : {};
          }}
        />
      </CardContainer>
    </Column>
  );
}

const styles = StyleSheet.create({
  entry: { paddingLeft: theme.spacing.md },
  calendar: { padding: theme.spacing.sm },
});
