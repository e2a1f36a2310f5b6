import type { Shift } from '@domain/enums';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ConfirmationSheet, IconButton, Row, SelectSheet } from '../../components';
import type { Round } from '../../hooks/useRound';
import { useService } from '../../hooks/useService';
import { useMember } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { markRestDelivered } from '../../services/deliveries';
import { OneOffOrderSheet } from '../deliveries/OneOffOrderSheet';
import { getStopAccess } from './stopActions';

interface RoundFooterProps {
  round: Round;
  date: string;
  shift: Shift | undefined;
}

export function RoundFooter({
  round: { stops, customers },
  date,
  shift,
}: RoundFooterProps): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const today = useToday();
  const markRest = useService(markRestDelivered);
  const [openSheet, setOpenSheet] = useState<'markRest' | 'customers' | null>(null);
  const [orderCustomerId, setOrderCustomerId] = useState<string | null>(null);

  const markableStops = stops.filter(
    (stop) => stop.status === 'pending' && getStopAccess(stop, member, today).canMark,
  );
  const orderCustomer = customers.find(({ id }) => id === orderCustomerId);
  const orderAction = {
    icon: 'bag-add-outline',
    label: t('deliveries.order'),
    onPress: (): void => setOpenSheet('customers'),
  } as const;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Row>
      {markableStops.length > 0 ? (
        <>
          <Button
            label={t('routeRun.markRest')}
            icon="checkmark-done-outline"
            variant="secondary"
            size="compact"
            onPress={() => setOpenSheet('markRest')}
            style={styles.wideButton}
          />
          <IconButton {...orderAction} variant="tinted" />
        </>
      ) : (
        <Button {...orderAction} variant="secondary" size="compact" style={styles.wideButton} />
      )}
      {openSheet === 'markRest' && (
        <ConfirmationSheet
          title={t('routeRun.markRest')}
          message={t('routeRun.markRestMessage', { count: markableStops.length })}
          confirmLabel={t('routeRun.markRestConfirm')}
          onConfirm={() => markRest({ lines: markableStops.flatMap((stop) => stop.lines) })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'customers' && (
        <SelectSheet
          title={t('routeRun.orderCustomer')}
          options={customers
            .filter(({ active }) => active)
            .map(({ id, name, addressLine }) => ({
              value: id,
              label: name,
              description: addressLine,
            }))}
          onSelect={setOrderCustomerId}
          onClose={closeSheet}
        />
      )}
      {orderCustomer && (
        <OneOffOrderSheet
          customer={orderCustomer}
          date={date}
          shift={shift ?? stops[0]?.lines[0]?.shift}
          onClose={() => setOrderCustomerId(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  wideButton: { flex: 1 },
});
