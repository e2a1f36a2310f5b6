import type { Shift } from '@domain/enums';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationSheet, Fill, IconButton, Row, SelectSheet } from '../../components';
import { useMember, useService, useToday } from '../../hooks';
import type { Round } from '../../hooks/queries/rounds';
import { markRestDelivered } from '../../services/deliveries';
import { OneOffOrderSheet } from '../deliveries/OneOffOrderSheet';
import { getStopAccess } from './stopActions';

interface RoundFooterProps {
  round: Round;
  date: string;
  shift: Shift | undefined;
}

type FooterSheetName = 'markRest' | 'customers';

interface FooterButtonsProps {
  canMarkRest: boolean;
  onOpenSheet: (sheetName: FooterSheetName) => void;
}

const FooterButtons = memo(function FooterButtons({
  canMarkRest,
  onOpenSheet,
}: FooterButtonsProps): ReactElement {
  const { t } = useTranslation();
  const orderAction = {
    icon: 'bag-add-outline',
    label: t('deliveries.order'),
    onPress: (): void => onOpenSheet('customers'),
  } as const;

  if (!canMarkRest) return <Button {...orderAction} variant="secondary" size="compact" />;
  return (
    <Row>
      <Fill>
        <Button
          label={t('routeRun.markRest')}
          icon="checkmark-done-outline"
          variant="secondary"
          size="compact"
          onPress={() => onOpenSheet('markRest')}
        />
      </Fill>
      <IconButton {...orderAction} variant="tinted" />
    </Row>
  );
});

export function RoundFooter({
  round: { stops, customers },
  date,
  shift,
}: RoundFooterProps): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const today = useToday();
  const markRest = useService(markRestDelivered);
  const [openSheet, setOpenSheet] = useState<FooterSheetName | null>(null);
  const [orderCustomerId, setOrderCustomerId] = useState<string | null>(null);

  const markableStops = stops.filter(
    (stop) => stop.status === 'pending' && getStopAccess(stop, member, today).canMark,
  );
  const orderCustomer = customers.find(({ id }) => id === orderCustomerId);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <FooterButtons canMarkRest={markableStops.length > 0} onOpenSheet={setOpenSheet} />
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
    </>
  );
}
