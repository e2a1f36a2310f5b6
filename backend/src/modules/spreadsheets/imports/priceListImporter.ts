import { saveChanges } from '../../../db/saveChanges.ts';
import { productRowSchema, type RowValues } from './cells/rowSchemas.ts';
import { planCatalogueChange, planPriceList, type PriceListPlan } from './plans/planPriceList.ts';
import { loadPlanContext } from './repository.ts';
import type { ProductImport, TableSummary } from '../shared/schemas.ts';
import type { Importer } from './service.ts';

type PriceListSummary = Omit<ProductImport, keyof TableSummary>;

const SAMPLE_CHANGE_COUNT = 50;

function summarizePlan({ changes, unchangedCount }: PriceListPlan): PriceListSummary {
  const newProductCount = changes.filter(({ product }) => product.isNew).length;
  return {
    newProductCount,
    priceChangeCount: changes.length - newProductCount,
    unchangedCount,
    sampleChanges: changes.slice(0, SAMPLE_CHANGE_COUNT).map(({ product, listPrice }) => ({
      name: product.name,
      unit: product.unit,
      packSize: product.packSize,
      pricePaise: listPrice.pricePaise,
      previousPricePaise: product.isNew ? null : product.listPrice.pricePaise,
    })),
  };
}

export const priceListImporter: Importer<RowValues, PriceListPlan, PriceListSummary> = {
  kind: 'products',
  rowSchema: productRowSchema,
  requiredFields: ['product', 'listPrice'],
  createPlan: async (context, { rows, diagnostics }) =>
    planPriceList(await loadPlanContext(context, diagnostics), rows),
  summarizePlan,
  applyPlan: (context, { changes }) =>
    saveChanges(
      context,
      changes.flatMap((change) => planCatalogueChange(change, context.today)),
    ),
};
