import type { Customer } from '@domain/customer';
import { formatRupees } from '@domain/money';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  CardContainer,
  Fill,
  Icon,
  IconButton,
  ListRow,
  Row,
  StatusTag,
  Typography,
} from '../../components';
import { theme } from '../../constants/theme';
import { useColors, useFormatters } from '../../hooks';
import type { StatementCredit } from '../../hooks/queries/statements';
import { getOutcome, isLocked, type Choice } from './choices';

interface CreditCardProps {
  credit: StatementCredit;
  choice: Choice | undefined;
  customersById: ReadonlyMap<string, Customer>;
  onChoose: (choice: Choice) => void;
  onOpenSheet: (sheet: 'menu' | 'customers') => void;
}

export function getPayerLabel(t: TFunction, { payerName, payerUpiId }: StatementCredit): string {
  return payerName ?? payerUpiId ?? t('statements.unnamedPayer');
}

/** The address and the dues, which tell namesakes apart. */
export function describeCustomer(t: TFunction, customer: Customer): string {
  const { flat, building, addressLine, balancePaise } = customer;
  const amount = formatRupees(Math.max(balancePaise ?? 0, 0));
  const address = [flat, building ?? addressLine].filter(Boolean).join(', ');
  return [address, t('statements.owes', { amount })].filter(Boolean).join(' · ');
}

export function CreditCard({
  credit,
  choice,
  customersById,
  onChoose,
  onOpenSheet,
}: CreditCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDay } = useFormatters();
  const { status, suggestions, isLikely } = credit;
  const { customerId, similarPayment, isNewPayment, isIgnored } = getOutcome(credit, choice);
  const name = getPayerLabel(t, credit);
  const amount = formatRupees(credit.amountPaise);
  const details = [formatDay(credit.date), credit.payerName && credit.payerUpiId, credit.note];
  const listedIds = new Set([...suggestions.map((row) => row.customerId), customerId ?? '']);
  const isOpen = !customerId && !isIgnored && !isLikely;

  function renderCustomer(id: string): ReactElement | null {
    const customer = customersById.get(id);
    const isSelected = id === customerId;
    const isAlternative = status === 'certain' && !isSelected && id !== credit.customerId;
    if (!customer || isAlternative) return null;
    const reasons = suggestions.find((row) => row.customerId === id)?.reasons.slice(0, 2) ?? [];
    const reasonText = reasons.map((reason) => t(`statements.reasons.${reason}`)).join(' · ');
    const subtitle = [describeCustomer(t, customer), reasonText].filter(Boolean).join('\n');
    if (status === 'already_recorded' && !isNewPayment)
      return <ListRow key={id} title={customer.name} subtitle={subtitle} />;
    return (
      <ListRow
        key={id}
        role="checkbox"
        aria-checked={isSelected}
        title={customer.name}
        subtitle={subtitle}
        style={[
          styles.customer,
          { backgroundColor: isSelected ? colors.tones.success.background : colors.page },
        ]}
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={28}
            color={isSelected ? 'success' : 'textSecondary'}
          />
        }
        onPress={() =>
          onChoose(isSelected && status !== 'already_recorded' ? 'skip' : { customerId: id })
        }
      />
    );
  }

  return (
    <CardContainer role="group" aria-label={`${name}, ${amount}`} style={styles.card}>
      <Row gap="xs">
        <Fill>
          <Typography variant="bodyStrong">{name}</Typography>
          <Typography variant="caption" color="textSecondary" numberOfLines={3}>
            {details.filter(Boolean).join(' · ')}
          </Typography>
        </Fill>
        <Typography variant="heading">{amount}</Typography>
        {(!isLocked(credit) || credit.memoryIds.length > 0) && (
          <IconButton
            icon="ellipsis-vertical"
            label={t('statements.moreActions', { name, amount })}
            style={styles.menuButton}
            onPress={() => onOpenSheet('menu')}
          />
        )}
      </Row>
      {credit.wasReversed && (
        <StatusTag tone="warning" icon="arrow-undo" label={t('statements.wasReversed')} />
      )}
      {[...listedIds].map(renderCustomer)}
      {isLocked(credit) && (
        <StatusTag tone="success" icon="checkmark" label={t('statements.alreadyRecorded')} />
      )}
      {isIgnored && <StatusTag tone="neutral" label={t('statements.notCustomer')} />}
      {similarPayment && (
        <>
          <StatusTag
            tone="info"
            label={t('statements.sameAsEntered', {
              amount: formatRupees(similarPayment.amountPaise),
              date: formatDay(similarPayment.date),
            })}
          />
          <Button
            size="compact"
            variant="ghost"
            label={t('statements.recordSeparately')}
            onPress={() => onChoose({ customerId: similarPayment.customerId, isNew: true })}
          />
        </>
      )}
      {isOpen && (
        <Row gap="sm" wrap>
          <Button
            size="compact"
            variant="secondary"
            style={styles.action}
            label={t('statements.chooseCustomer')}
            onPress={() => onOpenSheet('customers')}
          />
          <Button
            size="compact"
            variant="outline"
            style={styles.action}
            label={t('statements.notCustomer')}
            onPress={() => onChoose('ignore')}
          />
        </Row>
      )}
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  card: { gap: theme.spacing.sm, padding: theme.spacing.md },
  menuButton: { marginRight: -theme.spacing.md },
  customer: {
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.md,
  },
  action: { flexGrow: 1 },
});
