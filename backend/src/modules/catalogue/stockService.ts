import { v5 as createUuidV5 } from 'uuid';
import type { z } from 'zod';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import type { Change } from '../../domain/changes.ts';
import type { Language } from '../../domain/enums.ts';
import { idField } from '../../domain/fields.ts';
import type { Product } from '../../domain/product.ts';
import { formatPackQuantity, UNIT_LABELS } from '../../domain/quantities.ts';
import type { StockMovement } from '../../domain/stockMovement.ts';
import { loadEntryPage, pageQuerySchema, type Page } from '../../http/pagination.ts';
import { enqueuePush, type PushText } from '../identity/index.ts';
import { insertLowStockAlerts, selectMovementSummaries } from './stockRepository.ts';

export const stockMovementQuerySchema = pageQuerySchema.extend({ productId: idField.optional() });
export type StockMovementQuery = z.infer<typeof stockMovementQuerySchema>;

export function listStockMovements(
  context: ReadContext,
  query: StockMovementQuery,
): Promise<Page<StockMovement>> {
  return loadEntryPage(query, async (bounds) => {
    const summaries = await selectMovementSummaries(context, query.productId, bounds);
    return summaries.map((summary) => ({
      ...summary,
      id: summary.id ?? createUuidV5(`delivered:${summary.date}`, summary.productId),
      createdAt: summary.createdAt.toISOString(),
    }));
  });
}

const TEMPLATES: Record<Language, (name: string, balance: string) => PushText> = {
  en: (name, balance) => ({ title: `Low stock: ${name}`, body: `Stock left: ${balance}` }),
  hi: (name, balance) => ({ title: `स्टॉक कम है: ${name}`, body: `बचा हुआ स्टॉक: ${balance}` }),
  mr: (name, balance) => ({ title: `स्टॉक कमी आहे: ${name}`, body: `शिल्लक स्टॉक: ${balance}` }),
};

function formatLowStockPush(product: Product, language: Language): PushText {
  const units = UNIT_LABELS[language];
  const balance = formatPackQuantity(product.stockBalance, product, (unit) => units[unit]);
  return TEMPLATES[language](product.name, balance);
}

/**
 * Raises an alert, and queues its push, for each low product that has none today. Those in
 * `alertedProductIds` are known to have one, and cost no statement.
 */
export async function raiseLowStockAlerts(
  context: WriteContext,
  changes: readonly Change[],
  alertedProductIds: readonly string[] = [],
): Promise<void> {
  const lowProducts = changes
    .filter((change) => change.kind === 'lowStock')
    .map((change) => change.product)
    .filter(({ id }) => !alertedProductIds.includes(id));
  const newlyAlertedIds = await insertLowStockAlerts(
    context,
    lowProducts.map((product) => product.id),
  );
  for (const product of lowProducts.filter(({ id }) => newlyAlertedIds.includes(id))) {
    await enqueuePush(context, ['owner', 'manager'], (language) =>
      formatLowStockPush(product, language),
    );
  }
}
