import type { Delivery } from '@domain/delivery';
import { useCallback, useState, type ReactNode } from 'react';

import { ConfirmationSheet } from '../../components';
import { useService, useTranslate } from '../../hooks';
import type { SalePayment } from '../../hooks/queries/doorSales';
import { findUndoPayment } from '../../services/basket';
import { undoStop } from '../../services/deliveries';
import { usePaidSaleTitle } from './paidSales';

interface UndoInput {
  lines: readonly Delivery[];
}

interface StopUndo {
  /** Resolves with true if an earlier mark shows in place of the withdrawn one. */
  undoLatestMark: (input: UndoInput) => Promise<boolean>;
  /** Asks before a paid sale is undone, since its payment stays. */
  paidSaleSheet: ReactNode;
}

export function useStopUndo(): StopUndo {
  const t = useTranslate();
  const getTitle = usePaidSaleTitle();
  const findPayment = useService(findUndoPayment);
  const saveUndo = useService(undoStop);
  const [paidSale, setPaidSale] = useState<(UndoInput & { payment: SalePayment }) | null>(null);

  const undoLatestMark = useCallback(
    async ({ lines }: UndoInput) => {
      const payment = lines.some((line) => line.saleId) && (await findPayment({ lines }));
      if (!payment) return saveUndo({ lines });
      setPaidSale({ lines, payment });
      return false;
    },
    [findPayment, saveUndo],
  );

  const paidSaleSheet = paidSale && (
    <ConfirmationSheet
      title={getTitle(paidSale.payment)}
      message={t('deliveries.paidSale.message')}
      confirmLabel={t('deliveries.paidSale.confirm')}
      cancelLabel={t('deliveries.paidSale.keep')}
      onConfirm={() => saveUndo(paidSale)}
      onClose={() => setPaidSale(null)}
    />
  );
  return { undoLatestMark, paidSaleSheet };
}
