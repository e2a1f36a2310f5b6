import { requireRow } from '../../db/businessRows.ts';
import type { MemberReadContext, MemberWriteContext } from '../../db/contexts.ts';
import { createRowSource } from '../../db/rowSource.ts';
import { products } from '../../db/schema/index.ts';
import type { Change } from '../../domain/changes.ts';
import { buildPriceIndex, resolveUnitPricePaise } from '../../domain/prices.ts';
import { loadPriceRows, planPriceChange } from '../../domain/priceVersion.ts';
import {
  listMispricedGroups,
  listRepricedGroups,
  summarizeGroups,
  type MispricedGroup,
  type PriceCorrection,
  type Repricing,
} from '../../domain/repricing.ts';
import { requireUnchangedFields } from '../../domain/writes.ts';
import { insertPriceChange, loadPriceIndex } from '../catalogue/index.ts';
import { requireCustomerInScope } from '../customers/index.ts';
import { selectPriceGroups, updateCopiedPrices } from './priceCorrectionRepository.ts';
import type { PriceCorrectionRequest, PricePreviewRequest } from './priceCorrectionSchemas.ts';

async function findMispricedGroups(
  context: MemberReadContext,
  { price, ...request }: PricePreviewRequest,
): Promise<MispricedGroup[]> {
  const { productId, customerId = null } = request;
  await requireRow(context, products, productId);
  if (customerId) await requireCustomerInScope(context, customerId);

  const versions = await createRowSource(context).listRows('priceVersions', { productId });
  const countsExtras = [...versions, price].some((row) => row && row.monthlyPricePaise !== null);
  const groups = await selectPriceGroups(context, request, countsExtras);
  if (price) {
    requireUnchangedFields({ productId, customerId }, price, ['productId', 'customerId']);
    const rows = await loadPriceRows(createRowSource(context), price);
    return listRepricedGroups(groups, planPriceChange(rows, price, context).repricing);
  }
  const customerIds = new Set(groups.flatMap((group) => group.customerId ?? []));
  const prices = await loadPriceIndex(context, [...customerIds]);
  return listMispricedGroups(groups, { productId, prices });
}

export async function previewPriceCorrection(
  context: MemberReadContext,
  request: PricePreviewRequest,
): Promise<PriceCorrection> {
  return summarizeGroups(await findMispricedGroups(context, request));
}

/** Copies the price now in force on each date again, so a repeated call finds nothing to change. */
export async function correctPrices(
  context: MemberWriteContext,
  request: PriceCorrectionRequest,
): Promise<PriceCorrection> {
  const groups = await findMispricedGroups(context, request);
  await updateCopiedPrices(context, request, groups);
  const changedPrices = buildPriceIndex([]);
  await insertPriceChange(context, {
    ...request,
    customerId: request.customerId ?? null,
    previousPrices: changedPrices,
    prices: changedPrices,
    enteredAt: context.now.toISOString(),
    updatesDeliveries: true,
    coversFixedOwnPrices: true,
  });
  return summarizeGroups(groups);
}

/** Gives a price that synced late to the marks that would have copied it. */
async function repriceLaterMarks(context: MemberWriteContext, repricing: Repricing): Promise<void> {
  const { productId, previousPrices, enteredAt } = repricing;
  const selection = { ...repricing, markedAfter: enteredAt };
  const groups = listRepricedGroups(await selectPriceGroups(context, selection), repricing);
  // Any other difference comes from another write, whose author chose to keep these deliveries.
  const changedGroups = groups.filter(
    (group) =>
      group.priceInForcePaise !== resolveUnitPricePaise(previousPrices, { ...group, productId }),
  );
  await updateCopiedPrices(context, selection, changedGroups);
}

export async function repriceDeliveries(
  context: MemberWriteContext,
  changes: readonly Change[],
): Promise<void> {
  for (const { repricing } of changes.filter((change) => change.kind === 'reprice')) {
    if (repricing.updatesDeliveries) {
      const groups = await selectPriceGroups(context, repricing);
      await updateCopiedPrices(context, repricing, listRepricedGroups(groups, repricing));
    }
    await repriceLaterMarks(context, repricing);
    await insertPriceChange(context, repricing);
  }
}
