import type { CostVersion } from '@domain/costVersion';
import type { Product } from '@domain/product';
import type { Purchase } from '@domain/purchase';
import type { Supplier } from '@domain/supplier';
import type { SupplierEntry } from '@domain/supplierEntry';
import type { SupplierOrder } from '@domain/supplierOrder';

import type { Reader } from '../database';
import { selectRows } from '../rows';

export const SUPPLY_TABLES = [
  'suppliers',
  'products',
  'costVersions',
  'supplierOrders',
  'purchases',
  'supplierEntries',
] as const;

/** Orders, purchases and entries are those of the retained days. */
export interface SupplyRows {
  suppliers: Supplier[];
  products: Product[];
  costVersions: CostVersion[];
  orders: SupplierOrder[];
  purchases: Purchase[];
  entries: SupplierEntry[];
}

export function listPurchases(reader: Reader): Promise<Purchase[]> {
  return selectRows(reader, 'purchases');
}

export function listCostVersions(reader: Reader, productId: string): Promise<CostVersion[]> {
  return selectRows(reader, 'costVersions', 'WHERE productId = ?', [productId]);
}

export async function getSupplyRows(reader: Reader): Promise<SupplyRows> {
  return {
    suppliers: await selectRows(reader, 'suppliers', 'ORDER BY active DESC, name COLLATE NOCASE'),
    products: await selectRows(
      reader,
      'products',
      'ORDER BY active DESC, category, name COLLATE NOCASE',
    ),
    costVersions: await selectRows(reader, 'costVersions', 'ORDER BY effectiveFrom DESC'),
    orders: await selectRows(reader, 'supplierOrders', 'ORDER BY date, id'),
    purchases: await listPurchases(reader),
    entries: await selectRows(reader, 'supplierEntries'),
  };
}
