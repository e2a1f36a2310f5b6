import { formatNumber } from '@domain/quantities';
import type { Supplier } from '@domain/supplier';
import type { SupplierOrder } from '@domain/supplierOrder';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AsyncButton,
  CardContainer,
  Column,
  QuantityStepper,
  StatusTag,
  Typography,
} from '../../components';
import { useCustomerMessage, useFormatters, useService } from '../../hooks';
import { saveSupplierOrder } from '../../services/suppliers';
import { sumProductQuantity, type OrderLine } from './orderLines';
import { buildOrderMessage, formatCrates } from './supplyText';

interface OrderLineRowProps {
  line: OrderLine;
  qty: number;
  onChange: (qty: number) => void;
}

function OrderLineRow({ line, qty, onChange }: OrderLineRowProps): ReactElement {
  const { product, neededQty, availableQty, suggestedQty } = line;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const formatOrderQuantity = (quantity: number): string =>
    formatCrates({ t, formatters }, quantity, product) ??
    formatters.formatQuantity(quantity, product);
  const facts = [
    t('suppliers.order.needed', { quantity: formatNumber(neededQty) }),
    product.tracksStock && t('suppliers.order.available', { quantity: formatNumber(availableQty) }),
    product.packsPerCrate && t('suppliers.crateSize', { quantity: product.packsPerCrate }),
  ];
  return (
    <Column gap="xs">
      <Typography variant="bodyStrong">{product.name}</Typography>
      <Typography variant="caption" color="textSecondary">
        {facts.filter(Boolean).join(' · ')}
      </Typography>
      <QuantityStepper
        label={product.name}
        value={qty}
        step={product.packsPerCrate ?? 1}
        max={Infinity}
        formatValue={formatOrderQuantity}
        onChange={onChange}
      />
      {qty < suggestedQty && (
        <Typography variant="caption" color="warning">
          {t('suppliers.order.belowNeed', { quantity: formatOrderQuantity(suggestedQty) })}
        </Typography>
      )}
    </Column>
  );
}

interface OrderCardProps {
  supplier: Supplier;
  date: string;
  lines: readonly OrderLine[];
  savedOrder: SupplierOrder | undefined;
}

export function OrderCard({ supplier, date, lines, savedOrder }: OrderCardProps): ReactElement {
  const { t } = useTranslation();
  const saveOrder = useService(saveSupplierOrder);
  const openMessage = useCustomerMessage();
  const [editedQuantities, setEditedQuantities] = useState<Record<string, number>>({});

  const getInitialQuantity = ({ product, suggestedQty }: OrderLine): number =>
    savedOrder ? sumProductQuantity(savedOrder.lines, product.id) : suggestedQty;
  const getQuantity = (line: OrderLine): number =>
    editedQuantities[line.product.id] ?? getInitialQuantity(line);
  const order = {
    supplierId: supplier.id,
    date,
    lines: lines
      .map((line) => ({ productId: line.product.id, qty: getQuantity(line) }))
      .filter(({ qty }) => qty > 0),
  };
  const isSaved =
    savedOrder && lines.every((line) => getQuantity(line) === getInitialQuantity(line));
  const isEmpty = !savedOrder && order.lines.length === 0;

  async function sendOrder(): Promise<void> {
    if (!isSaved) await saveOrder(order);
    const products = lines.map((line) => line.product);
    await openMessage({ phone: supplier.phone, language: null }, (context) =>
      buildOrderMessage(context, order, products),
    );
  }

  return (
    <CardContainer
      role="group"
      aria-label={supplier.name}
      title={supplier.name}
      action={isSaved && <StatusTag tone="success" label={t('suppliers.order.saved')} />}
    >
      {lines.map((line) => (
        <OrderLineRow
          key={line.product.id}
          line={line}
          qty={getQuantity(line)}
          onChange={(qty) => setEditedQuantities({ ...editedQuantities, [line.product.id]: qty })}
        />
      ))}
      <AsyncButton
        icon={supplier.phone ? 'logo-whatsapp' : 'share-social-outline'}
        variant={isSaved ? 'secondary' : 'primary'}
        label={t(isSaved ? 'suppliers.order.sendAgain' : 'suppliers.order.send')}
        disabled={isEmpty}
        onPress={sendOrder}
      />
      {!isSaved && !isEmpty && (
        <AsyncButton
          variant="ghost"
          label={t('suppliers.order.saveOnly')}
          onPress={() => saveOrder(order)}
        />
      )}
    </CardContainer>
  );
}
