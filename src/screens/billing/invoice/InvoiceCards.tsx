import { groupBy } from '@domain/collections';
import { formatRupees } from '@domain/money';
import { formatNumber } from '@domain/quantities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  CardContainer,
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
import { getEntryTitle } from '../../shared/displayText';

interface InvoiceProps {
  invoice: InvoiceDetail;
}

export function InvoiceLinesCard({ invoice }: InvoiceProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  return (
    <CardContainer>
      {invoice.lines.map((line) => (
        <ListRow
          key={`${line.productId} ${line.pricePaise}`}
          title={line.name}
          subtitle={t('billing.quantityAtPrice', {
            quantity: formatQuantity(line.qty, line),
            price: formatRupees(line.pricePaise),
          })}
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

export function InvoiceTotalsCard({ invoice }: InvoiceProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { previousDuePaise } = invoice;
  return (
    <CardContainer>
      <LabelValueRow label={t('billing.subtotal')} value={formatRupees(invoice.subtotalPaise)} />
      <Column gap="xs">
        <LabelValueRow
          label={t(previousDuePaise < 0 ? 'billing.previousAdvance' : 'billing.previousDue')}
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
      <LabelValueRow
        isEmphasized
        label={t('common.total')}
        value={formatRupees(invoice.totalPaise)}
      />
    </CardContainer>
  );
}

/** The billed quantities, for the customer who asks at the door which days they are paying for. */
export function InvoiceCalendarCard({ invoice }: InvoiceProps): ReactElement {
  const { t } = useTranslation();
  const quantitiesByDate = groupBy(invoice.dailyQuantities, (quantity) => quantity.date);
  return (
    <Column gap="sm">
      <SectionTitle title={t('billing.dailyQuantities')} />
      <CardContainer style={styles.calendar}>
        <MonthCalendar
          month={invoice.month}
          getDay={(date) => {
            const caption = quantitiesByDate
              .get(date)
              ?.map(({ qty }) => formatNumber(qty))
              .join('+');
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
