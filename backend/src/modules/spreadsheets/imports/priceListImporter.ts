import type { MemberWriteContext } from '../../../db/contexts.ts';
import { saveLatestEdits } from '../../../db/latestEdits.ts';
import { saveChanges } from '../../../db/saveChanges.ts';
import type { UndoPlan } from '../../../db/schema/index.ts';
import { listImportedKeys } from '../../../domain/editParts.ts';
import { productRowSchema, type RowValues } from './cells/rowSchemas.ts';
import { planCatalogueChange, planPriceList, type PriceListPlan } from './plans/planPriceList.ts';
import { loadPlanContext } from './repository.ts';
import type { ProductImport, TableSummary } from '../shared/schemas.ts';
import type { Importer } from './importer.ts';
import { invertChanges } from './undo/invertChanges.ts';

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
      weekdayPricesPaise: listPrice.weekdayPricesPaise,
      previousWeekdayPricesPaise: product.isNew ? null : product.listPrice.weekdayPricesPaise,
      monthlyPricePaise: listPrice.monthlyPricePaise,
      previousMonthlyPricePaise: product.isNew ? undefined : product.listPrice.monthlyPricePaise,
      previousPricePaise: product.isNew ? null : product.listPrice.pricePaise,
    })),
  };
}

async function applyPlan(
  context: MemberWriteContext,
  { changes }: PriceListPlan,
): Promise<UndoPlan> {
  const rowChanges = changes.flatMap((change) => planCatalogueChange(change, context.today));
  const effects = await invertChanges(context, rowChanges);
  await saveChanges(context, rowChanges);
  await saveLatestEdits(context, listImportedKeys(rowChanges, context.today));
  return {
    effects,
    routeChanges: [],
    customerIds: [],
    productIds: changes.map(({ product }) => product.id),
    newRouteIds: [],
  };
}

export const priceListImporter: Importer<RowValues, PriceListPlan, PriceListSummary> = {
  kind: 'products',
  rowSchema: productRowSchema,
  requiredFields: ['product', 'listPrice'],
  createPlan: async (context, { rows, diagnostics }) =>
    planPriceList(await loadPlanContext(context, diagnostics), rows),
  summarizePlan,
  countChanges: ({ changes }) => changes.length,
  applyPlan,
};
