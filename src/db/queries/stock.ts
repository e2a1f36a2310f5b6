import type { Product } from '@domain/product';
import type { StockMovement } from '@domain/stockMovement';

import type { Reader } from '../database';
import { selectRows } from '../rows';

/** An inactive product stays listed until its balance is cleared. */
export function listStockedProducts(reader: Reader): Promise<Product[]> {
  return selectRows(
    reader,
    'products',
    'WHERE tracksStock AND (active OR stockBalance <> 0) ORDER BY category, name COLLATE NOCASE',
  );
}

export type StockHistoryEntry = Omit<StockMovement, 'createdAt'>;

/** The movements on the phone, newest first, with deliveries summed per product and day. */
export function listLocalStockHistory(
  reader: Reader,
  productId: string | null,
): Promise<StockHistoryEntry[]> {
  return reader.getAll<StockHistoryEntry>(
    `SELECT id, productId, type, qty, date, note, sourceId FROM (
      SELECT id, productId, type, qty, date, note, sourceId, createdAt FROM stockMovements
      WHERE productId = coalesce(?1, productId)
      UNION ALL
      SELECT productId || ':' || date, productId, 'delivered', -round(sum(deliveredQty), 3), date,
        NULL, NULL, max(markedAt)
      FROM deliveries
      WHERE deliveredQty > 0
        AND productId IN (SELECT id FROM products WHERE tracksStock AND id = coalesce(?1, id))
      GROUP BY productId, date
    )
    ORDER BY date DESC, createdAt DESC`,
    [productId],
  );
}
