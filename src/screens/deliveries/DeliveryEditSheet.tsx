import { indexById } from '@domain/collections';
import { isDateLocked, type Customer } from '@domain/customer';
import type { Delivery } from '@domain/delivery';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Typography } from '../../components';
import { useFormatters, usePermission } from '../../hooks';
import { attachProducts, type StopLine } from '../../services/stops';
import { BasketSheet } from './BasketSheet';
import { LineEditFormSheet, OrderButton } from './LineEditFormSheet';
import { LineHistory } from './LineHistory';
import { ProductLoader } from './ProductLoader';
import { ReadOnlyLines } from './ReadOnlyLines';

interface DeliveryEditSheetProps {
  customer: Customer;
  date: string;
  /** The customer's lines on `date`. May be empty. */
  lines: readonly Delivery[];
  onClose: () => void;
}

export function DeliveryEditSheet({
  customer,
  date,
  lines,
  onClose,
}: DeliveryEditSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const [isAddingOrder, setIsAddingOrder] = useState(false);
  const isLocked = isDateLocked(customer.lockedThroughDates, date);
  const isEditable = usePermission('mark_deliveries') && !isLocked;

  if (isAddingOrder) {
    return (
      <BasketSheet
        mode="order"
        customer={customer}
        date={date}
        shift={lines[0]?.shift}
        onClose={onClose}
      />
    );
  }

  const sheetProps = { title: customer.name, subtitle: formatWeekdayDate(date), onClose };
  const openOrderSheet = (): void => setIsAddingOrder(true);

  function renderSheet(stopLines: StopLine[]): ReactElement {
    if (isEditable && stopLines.length > 0) {
      return (
        <LineEditFormSheet
          {...sheetProps}
          customer={customer}
          lines={stopLines}
          onAddOrder={openOrderSheet}
        >
          <LineHistory lines={stopLines} />
        </LineEditFormSheet>
      );
    }
    return (
      <BottomSheet {...sheetProps}>
        {stopLines.length === 0 && (
          <Typography color="textSecondary">{t('deliveries.nothingDue')}</Typography>
        )}
        <ReadOnlyLines
          customerId={customer.id}
          lines={stopLines}
          isLocked={isLocked}
          onClose={onClose}
        />
        <LineHistory lines={stopLines} />
        {isEditable && <OrderButton onPress={openOrderSheet} />}
      </BottomSheet>
    );
  }

  return (
    <ProductLoader onClose={onClose}>
      {(products) => renderSheet(attachProducts(lines, indexById(products)))}
    </ProductLoader>
  );
}
