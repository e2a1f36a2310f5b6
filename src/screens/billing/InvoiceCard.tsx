import { getPrimaryAmount } from '@domain/invoiceAmounts';
import { formatRupees } from '@domain/money';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardContainer, Fill, Row, StatusTag, Typography } from '../../components';
import { theme } from '../../constants/theme';
import type { Invoice } from '../../hooks/queries/invoices';
import { getInvoiceState, INVOICE_STATE_STYLES } from './invoiceStates';

interface InvoiceCardProps {
  invoice: Invoice;
  title: string;
  subtitle?: string;
}

export function InvoiceCard({ invoice, title, subtitle }: InvoiceCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = getInvoiceState(invoice);
  const { kind, amountPaise } = getPrimaryAmount(invoice);
  return (
    <CardContainer
      onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
      style={styles.card}
    >
      <Row align="flex-start">
        <Fill>
          <Typography variant="subheading" numberOfLines={2}>
            {title}
          </Typography>
          {subtitle !== undefined && (
            <Typography variant="caption" color="textSecondary">
              {subtitle}
            </Typography>
          )}
        </Fill>
        <View style={styles.amount}>
          {kind !== 'total' && (
            <Typography variant="caption" color="textSecondary">
              {t(`billing.amounts.${kind}`)}
            </Typography>
          )}
          <Typography variant="subheading" style={state === 'void' && styles.voidAmount}>
            {formatRupees(amountPaise)}
          </Typography>
        </View>
      </Row>
      <Row>
        <Fill>
          <Typography variant="caption" color="textSecondary" numberOfLines={1}>
            {invoice.number ?? invoice.routeName ?? t('common.noRoute')}
          </Typography>
        </Fill>
        <StatusTag label={t(`billing.states.${state}`)} {...INVOICE_STATE_STYLES[state]} />
      </Row>
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: theme.spacing.md },
  amount: { alignItems: 'flex-end' },
  voidAmount: { textDecorationLine: 'line-through' },
});
