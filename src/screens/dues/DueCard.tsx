import type { Customer } from '@domain/customer';
import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardContainer, Fill, IconButton, ListRow, Typography } from '../../components';
import { theme } from '../../constants/theme';
import { useTranslate } from '../../hooks';

interface DueCardProps {
  customer: Customer;
  description: string;
  onPress: () => void;
  onRemind: () => void;
}

export function DueCard({ customer, description, onPress, onRemind }: DueCardProps): ReactElement {
  const t = useTranslate();
  return (
    <CardContainer style={styles.card}>
      <Fill>
        <ListRow
          title={customer.name}
          subtitle={[!customer.active && t('common.inactive'), description]
            .filter(Boolean)
            .join(' · ')}
          trailing={
            <Typography variant="subheading" color="danger">
              {formatRupees(customer.balancePaise ?? 0)}
            </Typography>
          }
          onPress={onPress}
        />
      </Fill>
      <IconButton
        icon={customer.phone ? 'logo-whatsapp' : 'share-social-outline'}
        color="primary"
        label={t('dues.remind', { name: customer.name })}
        onPress={onRemind}
      />
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingVertical: theme.spacing.sm,
    paddingRight: theme.spacing.xs,
  },
});
