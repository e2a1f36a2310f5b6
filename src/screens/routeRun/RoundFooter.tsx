import type { Customer } from '@domain/customer';
import type { Shift } from '@domain/enums';
import { memo, useState, type ReactElement } from 'react';

import {
  Button,
  ConfirmationSheet,
  Fill,
  IconButton,
  InlineNotice,
  Row,
  SelectSheet,
} from '../../components';
import { useMember, usePermission, useService, useToday, useTranslate } from '../../hooks';
import { markRestDelivered, undoMarkRest } from '../../services/deliveries';
import type { RoundStop } from '../../services/roundStops';
import { BasketSheet } from '../deliveries/BasketSheet';
import { formatAddress } from '../shared/displayText';
import { getBulkTargets, listBulkLines, listLines } from './stopActions';

interface SearchToggleProps {
  isSearchOpen: boolean;
  onToggleSearch: () => void;
}

interface RoundFooterProps extends SearchToggleProps {
  /** The stops that match the search. A bulk action reaches no other. */
  stops: readonly RoundStop[];
  customers: readonly Customer[];
  date: string;
  shift: Shift | undefined;
  isSearching: boolean;
}

type BulkAction = 'markRest' | 'markMatches' | 'undoMarkRest';
type FooterSheetName = BulkAction | 'customers';

interface FooterButtonsProps extends SearchToggleProps {
  bulkAction: BulkAction | null;
  onOpenSheet: (sheetName: FooterSheetName) => void;
}

const FooterButtons = memo(function FooterButtons({
  bulkAction,
  isSearchOpen,
  onToggleSearch,
  onOpenSheet,
}: FooterButtonsProps): ReactElement {
  const t = useTranslate();
  const canMarkDeliveries = usePermission('mark_deliveries');
  const searchAction = {
    icon: isSearchOpen ? 'close' : 'search-outline',
    label: t(isSearchOpen ? 'routeRun.closeSearch' : 'routeRun.search'),
    onPress: onToggleSearch,
  } as const;
  const orderAction = {
    icon: 'bag-add-outline',
    label: t('deliveries.order'),
    onPress: (): void => onOpenSheet('customers'),
  } as const;

  if (!canMarkDeliveries) return <Button {...searchAction} variant="secondary" size="compact" />;
  return (
    <Row>
      <IconButton {...searchAction} variant="tinted" />
      <Fill>
        {bulkAction ? (
          <Button
            label={t(`routeRun.${bulkAction}`)}
            icon={bulkAction === 'undoMarkRest' ? 'arrow-undo-outline' : 'checkmark-done-outline'}
            variant="secondary"
            size="compact"
            onPress={() => onOpenSheet(bulkAction)}
          />
        ) : (
          <Button {...orderAction} variant="secondary" size="compact" />
        )}
      </Fill>
      {bulkAction && <IconButton {...orderAction} variant="tinted" />}
    </Row>
  );
});

export const RoundFooter = memo(function RoundFooter({
  stops,
  customers,
  date,
  shift,
  isSearching,
  ...searchToggleProps
}: RoundFooterProps): ReactElement {
  const t = useTranslate();
  const markRest = useService(markRestDelivered);
  const undoRest = useService(undoMarkRest);
  const [openSheet, setOpenSheet] = useState<FooterSheetName | null>(null);
  const [orderCustomerId, setOrderCustomerId] = useState<string | null>(null);

  const { markableStops, pendingStops, excludedStops, undoableStops } = getBulkTargets(
    stops,
    useMember(),
    useToday(),
  );
  const markAction = isSearching ? 'markMatches' : 'markRest';
  const undoAction = undoableStops.length > 0 ? 'undoMarkRest' : null;
  const orderCustomer = customers.find(({ id }) => id === orderCustomerId);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <FooterButtons
        {...searchToggleProps}
        bulkAction={pendingStops.length > 0 ? markAction : undoAction}
        onOpenSheet={setOpenSheet}
      />
      {openSheet === markAction && (
        <ConfirmationSheet
          title={t(`routeRun.${markAction}`)}
          message={t('routeRun.markRestMessage', { count: pendingStops.length })}
          confirmLabel={t('routeRun.markRestConfirm')}
          onConfirm={() => markRest({ lines: listBulkLines(markableStops) })}
          onClose={closeSheet}
        >
          {excludedStops.length > 0 && (
            <InlineNotice
              tone="warning"
              title={t('routeRun.excluded', { count: excludedStops.length })}
              message={excludedStops.map(({ customer }) => customer.name).join(', ')}
            />
          )}
        </ConfirmationSheet>
      )}
      {openSheet === 'undoMarkRest' && (
        <ConfirmationSheet
          title={t('routeRun.undoMarkRest')}
          message={t('routeRun.undoMarkRestMessage', { count: undoableStops.length })}
          confirmLabel={t('routeRun.undoMarkRestConfirm')}
          onConfirm={() => undoRest({ lines: listLines(undoableStops) })}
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
        <BasketSheet
          mode="order"
          customer={orderCustomer}
          date={date}
          shift={shift ?? stops[0]?.lines[0]?.shift}
          onClose={() => setOrderCustomerId(null)}
        />
      )}
    </>
  );
});
