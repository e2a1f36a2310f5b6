import type { Shift } from '@domain/enums';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationSheet, Fill, IconButton, Row, SelectSheet } from '../../components';
import { useMember, useService, useToday } from '../../hooks';
import type { Round } from '../../hooks/queries/rounds';
import { markRestDelivered, undoMarkRest } from '../../services/deliveries';
import type { Stop } from '../../services/stops';
import { findLatestBulkMark, hasMark } from '../../services/undoMarks';
import { OneOffOrderSheet } from '../deliveries/OneOffOrderSheet';
import { formatAddress } from '../shared/displayText';
import { getStopAccess } from './stopActions';

interface RoundFooterProps {
  round: Round;
  date: string;
  shift: Shift | undefined;
}

type BulkAction = 'markRest' | 'undoMarkRest';
type FooterSheetName = BulkAction | 'customers';

const BULK_ICONS = {
  markRest: 'checkmark-done-outline',
  undoMarkRest: 'arrow-undo-outline',
} as const;

interface FooterButtonsProps {
  bulkAction: BulkAction | null;
  onOpenSheet: (sheetName: FooterSheetName) => void;
}

const FooterButtons = memo(function FooterButtons({
  bulkAction,
  onOpenSheet,
}: FooterButtonsProps): ReactElement {
  const { t } = useTranslation();
  const orderAction = {
    icon: 'bag-add-outline',
    label: t('deliveries.order'),
    onPress: (): void => onOpenSheet('customers'),
  } as const;

  if (!bulkAction) return <Button {...orderAction} variant="secondary" size="compact" />;
  return (
    <Row>
      <Fill>
        <Button
          label={t(`routeRun.${bulkAction}`)}
          icon={BULK_ICONS[bulkAction]}
          variant="secondary"
          size="compact"
          onPress={() => onOpenSheet(bulkAction)}
        />
      </Fill>
      <IconButton {...orderAction} variant="tinted" />
    </Row>
  );
});

/** The stops that the member's latest Mark the rest reached. */
function listBulkMarkedStops(stops: readonly Stop[], memberId: string): Stop[] {
  const mark = findLatestBulkMark(
    stops.flatMap((stop) => stop.lines),
    memberId,
  );
  return mark ? stops.filter((stop) => stop.lines.some((line) => hasMark(line, mark.id))) : [];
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
  const undoRest = useService(undoMarkRest);
  const [openSheet, setOpenSheet] = useState<FooterSheetName | null>(null);
  const [orderCustomerId, setOrderCustomerId] = useState<string | null>(null);

  const canMark = (stop: Stop): boolean => getStopAccess(stop, member, today).canMark;
  const markableStops = stops.filter((stop) => stop.status === 'pending' && canMark(stop));
  const canMarkRest = markableStops.length > 0;
  const bulkMarkedStops = canMarkRest ? [] : listBulkMarkedStops(stops.filter(canMark), member.id);
  const undoAction = bulkMarkedStops.length > 0 ? 'undoMarkRest' : null;
  const orderCustomer = customers.find(({ id }) => id === orderCustomerId);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <FooterButtons
        bulkAction={canMarkRest ? 'markRest' : undoAction}
        onOpenSheet={setOpenSheet}
      />
      {openSheet === 'markRest' && (
        <ConfirmationSheet
          title={t('routeRun.markRest')}
          message={t('routeRun.markRestMessage', { count: markableStops.length })}
          confirmLabel={t('routeRun.markRestConfirm')}
          onConfirm={() => markRest({ lines: markableStops.flatMap((stop) => stop.lines) })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'undoMarkRest' && (
        <ConfirmationSheet
          title={t('routeRun.undoMarkRest')}
          message={t('routeRun.undoMarkRestMessage', { count: bulkMarkedStops.length })}
          confirmLabel={t('routeRun.undoMarkRestConfirm')}
          onConfirm={() => undoRest({ lines: bulkMarkedStops.flatMap((stop) => stop.lines) })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'customers' && (
        <SelectSheet
          title={t('routeRun.orderCustomer')}
          options={customers
            .filter(({ active }) => active)
            .map((customer) => ({
              value: customer.id,
              label: customer.name,
              description: formatAddress(customer),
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
