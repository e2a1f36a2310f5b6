import { listOutstandingLines } from '@domain/purchase';
import type { Supplier } from '@domain/supplier';
import type { SupplierOrder } from '@domain/supplierOrder';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AsyncButton,
  Button,
  CardContainer,
  Column,
  DoubleTapGuard,
  Fill,
  ListRow,
  Row,
  Typography,
  useToast,
  type DoubleTapGuardHandle,
} from '../../components';
import { useFormatters, useService, useToday } from '../../hooks';
import type { SupplyRows } from '../../hooks/queries/suppliers';
import { areReceiptsRetained, receiveAsOrdered } from '../../services/suppliers';
import { useQuestion } from '../shared/QuestionSheet';
import { listUnmatchedLines } from './orderLines';
import { PurchaseSheet } from './PurchaseSheet';
import { describeLines } from './supplyText';

interface OpenOrderCardProps {
  rows: SupplyRows;
  supplier: Supplier;
  /** Holds only the outstanding lines. */
  order: SupplierOrder;
  onReceive: (recordedProductIds: string[]) => Promise<void>;
}

function OpenOrderCard({ onReceive, ...sheetProps }: OpenOrderCardProps): ReactElement {
  const { rows, supplier, order } = sheetProps;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isDue = order.date <= useToday();
  const [isEditing, setIsEditing] = useState(false);
  const { askChoice, questionSheet } = useQuestion();

  async function confirmAndReceive(): Promise<void> {
    const unmatchedLines = listUnmatchedLines(rows, order);
    if (unmatchedLines.length === 0) return onReceive([]);
    const lineTexts = describeLines({ t, formatters }, unmatchedLines, rows.products);
    const recordedProductIds = await askChoice({
      title: t('suppliers.duplicate.title'),
      message: [t('suppliers.duplicate.message'), ...lineTexts].join('\n'),
      options: [
        {
          label: t('suppliers.duplicate.same'),
          value: unmatchedLines.map((line) => line.productId),
        },
        { label: t('suppliers.duplicate.different'), value: [] },
      ],
    });
    if (recordedProductIds) await onReceive(recordedProductIds);
  }

  return (
    <CardContainer role="group" aria-label={supplier.name}>
      <ListRow
        icon="cart-outline"
        tone="info"
        title={supplier.name}
        subtitle={t('suppliers.orderedFor', { date: formatters.formatWeekdayDate(order.date) })}
      />
      <Typography>
        {describeLines({ t, formatters }, order.lines, rows.products).join('\n')}
      </Typography>
      <AsyncButton
        icon="checkmark-done"
        variant={isDue ? 'primary' : 'secondary'}
        label={t('suppliers.receiveAsOrdered')}
        onPress={confirmAndReceive}
      />
      <Button
        variant="ghost"
        size="compact"
        label={t('suppliers.receiveOther')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <PurchaseSheet {...sheetProps} type="receipt" onClose={() => setIsEditing(false)} />
      )}
      {questionSheet}
    </CardContainer>
  );
}

/** The top of the Stock screen. Empty for a business without suppliers. */
export function SupplyOverview({ rows }: { rows: SupplyRows }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const showToast = useToast();
  const saveReceipt = useService(receiveAsOrdered);
  const guardRef = useRef<DoubleTapGuardHandle>(null);
  if (!rows.suppliers.some((supplier) => supplier.active)) return null;

  const openOrders = rows.orders.flatMap((order) => {
    const supplier = rows.suppliers.find(({ id }) => id === order.supplierId);
    const lines = areReceiptsRetained(order.date, today)
      ? listOutstandingLines(rows.purchases, order)
      : [];
    return supplier && lines.length > 0 ? { supplier, order: { ...order, lines } } : [];
  });

  async function receiveOrder(orderId: string, recordedProductIds: string[]): Promise<void> {
    guardRef.current?.blockSecondTap();
    await saveReceipt({ orderId, recordedProductIds });
    showToast(t('suppliers.received'));
  }

  return (
    <Column>
      <Row align="stretch">
        <Fill>
          <Button
            size="compact"
            variant="secondary"
            icon="cart-outline"
            label={t('suppliers.order.open')}
            onPress={() => navigation.navigate('SupplierOrder')}
          />
        </Fill>
        <Button
          size="compact"
          variant="outline"
          label={t('suppliers.title')}
          onPress={() => navigation.navigate('Suppliers')}
        />
      </Row>
      {openOrders.map(({ supplier, order }) => (
        <OpenOrderCard
          key={order.id}
          rows={rows}
          supplier={supplier}
          order={order}
          onReceive={(recordedProductIds) => receiveOrder(order.id, recordedProductIds)}
        />
      ))}
      <DoubleTapGuard ref={guardRef} />
    </Column>
  );
}
