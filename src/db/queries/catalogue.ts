import { loadCommitments, type Commitments } from '@domain/commitments';
import type { Customer } from '@domain/customer';
import type { Delivery } from '@domain/delivery';
import type { PriceVersion } from '@domain/priceVersion';
import type { Product } from '@domain/product';
import { isProductUnused } from '@domain/productUse';

import type { Reader } from '../database';
import { createRowSource, getRow, selectColumns, selectRows, selectRowsByIds } from '../rows';
import { listPriceVersions, listProductPriceVersions, listProducts } from './masterData';

export interface PricedProducts {
  products: Product[];
  priceVersions: PriceVersion[];
}

export async function getCatalogue(reader: Reader): Promise<PricedProducts> {
  return {
    products: await selectRows(
      reader,
      'products',
      'ORDER BY active DESC, category, name COLLATE NOCASE',
    ),
    priceVersions: await listPriceVersions(reader),
  };
}

export interface ProductEditorData extends PricedProducts {
  /** Null for a new product. `priceVersions` holds only this product's versions. */
  product: Product | null;
  commitments: Commitments | null;
  canDelete: boolean;
}

export async function getProductEditorData(
  reader: Reader,
  productId: string | undefined,
): Promise<ProductEditorData> {
  const source = createRowSource(reader);
  const product = productId ? await getRow(reader, 'products', productId) : null;
  return {
    product,
    commitments: product && (await loadCommitments(source, { productId: product.id })),
    canDelete: product !== null && (await isProductUnused(source, product)),
    products: await listProducts(reader),
    priceVersions: productId ? await listProductPriceVersions(reader, productId) : [],
  };
}

export interface ProductPrices {
  product: Product;
  priceVersions: PriceVersion[];
  /** The customers that `priceVersions` refers to. */
  customers: Customer[];
}

export async function getProductPrices(reader: Reader, productId: string): Promise<ProductPrices> {
  const priceVersions = await listProductPriceVersions(reader, productId);
  const customerIds = priceVersions.flatMap((version) => version.customerId ?? []);
  return {
    product: await getRow(reader, 'products', productId),
    priceVersions,
    customers: await selectRowsByIds(reader, 'customers', customerIds),
  };
}

export type CustomerPrices = PricedProducts & { customer: Customer };

export async function getCustomerPrices(
  reader: Reader,
  customerId: string,
): Promise<CustomerPrices> {
  return {
    customer: await getRow(reader, 'customers', customerId),
    products: await selectRows(
      reader,
      'products',
      `WHERE active ORDER BY id IN (SELECT productId FROM subscriptions WHERE customerId = ?) DESC,
        name COLLATE NOCASE`,
      [customerId],
    ),
    priceVersions: await listPriceVersions(reader, [customerId]),
  };
}

const PRICED_COLUMNS = [
  'id',
  'customerId',
  'subscriptionId',
  'date',
  'unitPricePaise',
  'deliveredQty',
] as const;

export function listPricedDeliveries(
  reader: Reader,
  { productId, fromDate }: { productId: string; fromDate: string },
): Promise<Pick<Delivery, (typeof PRICED_COLUMNS)[number]>[]> {
  return selectColumns(
    reader,
    'deliveries',
    PRICED_COLUMNS,
    'WHERE date >= ? AND productId = ? AND unitPricePaise IS NOT NULL AND salePricePaise IS NULL',
    [fromDate, productId],
  );
}
