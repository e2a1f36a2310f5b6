import type { DayChange } from '@domain/dayChanges';
import { getDayItemId, hasDayChange } from '@domain/dayItems';
import { subtractQuantities } from '@domain/quantities';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  CardContainer,
  Column,
  Fill,
  IconButton,
  ListRow,
  QuantityStepper,
  Row,
  StatusTag,
  Typography,
} from '../../components';
import { theme } from '../../constants/theme';
import { useFormatters, useTranslate } from '../../hooks';
import type { CustomerDay, ProductDayItem } from '../../hooks/queries/customerDays';
import { formatAddress } from '../shared/displayText';
import { DayItemStatus, DayItemTitle, getDayItemTitle, type DayItemProps } from './dayItemLabels';

export type DayChangeHandler = (item: ProductDayItem, change: DayChange) => void;

function DayItemEditor({
  day,
  item,
  onChange,
}: DayItemProps & { onChange: DayChangeHandler }): ReactElement {
  const t = useTranslate();
  const { formatQuantity } = useFormatters();
  const title = getDayItemTitle(t, { day, item });
  return (
    <Column gap="xs">
      <Row>
        <DayItemTitle day={day} item={item} />
        <Typography variant="bodyStrong">
          {item.regularQty > 0 && formatQuantity(item.regularQty, item.product)}
        </Typography>
      </Row>
      {item.isMarked ? (
        <StatusTag tone="neutral" icon="checkmark" label={t('tomorrow.alreadyMarked')} />
      ) : (
        <Row>
          <Button
            size="compact"
            variant="outline"
            label={t('tomorrow.none')}
            aria-label={`${t('tomorrow.none')}: ${title}`}
            disabled={item.quantity === 0}
            onPress={() => onChange(item, { kind: 'none' })}
            style={styles.noneButton}
          />
          <Fill>
            <QuantityStepper
              label={title}
              value={item.quantity}
              step={item.product.quantityStep}
              onChange={(value) =>
                onChange(item, { kind: 'add', quantity: subtractQuantities(value, item.quantity) })
              }
            />
          </Fill>
          <IconButton
            icon="arrow-undo-outline"
            color="primary"
            label={`${t('common.undo')}: ${title}`}
            disabled={!hasDayChange(item)}
            onPress={() => onChange(item, { kind: 'reset' })}
            style={styles.undoButton}
          />
        </Row>
      )}
      {/* Below the stepper, so that the first tap does not move it. */}
      <DayItemStatus item={item} />
    </Column>
  );
}

interface CustomerDayCardProps {
  day: CustomerDay;
  onChange: DayChangeHandler;
  onPause: (customerId: string) => void;
}

export function CustomerDayCard({ day, onChange, onPause }: CustomerDayCardProps): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const { customer, items } = day;
  return (
    <CardContainer role="group" aria-label={customer.name} style={styles.card}>
      <Row>
        <Fill>
          <ListRow
            title={customer.name}
            subtitle={formatAddress(customer)}
            trailing={items.length === 0 ? undefined : null}
            onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
          />
        </Fill>
        {items.some(({ schedules }) => schedules.length > 0) && (
          <Button
            size="compact"
            variant="ghost"
            icon="pause-circle-outline"
            label={t('subscriptions.pause')}
            onPress={() => onPause(customer.id)}
            style={styles.pauseButton}
          />
        )}
      </Row>
      {items.length === 0 && (
        <Typography color="textSecondary">{t('tomorrow.noSubscription')}</Typography>
      )}
      {items.map((item) => (
        <DayItemEditor key={getDayItemId(item)} day={day} item={item} onChange={onChange} />
      ))}
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  card: { gap: theme.spacing.sm, padding: theme.spacing.md, paddingTop: theme.spacing.sm },
  pauseButton: { paddingHorizontal: theme.spacing.xs },
  noneButton: { minWidth: 72, borderRadius: theme.radii.pill },
  undoButton: { marginHorizontal: -theme.spacing.xs },
});
