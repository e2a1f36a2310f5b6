import { requireRow } from '../../db/businessRows.ts';
import type { MemberReadContext, MemberWriteContext } from '../../db/contexts.ts';
import { products } from '../../db/schema/index.ts';
import { sumBy } from '../../domain/collections.ts';
import { resolveUnitPricePaise } from '../../domain/prices.ts';
import { toThousandths } from '../../domain/quantities.ts';
import { loadPriceIndex } from '../catalogue/index.ts';
import { requireCustomerInScope } from '../customers/index.ts';
import {
  selectPriceGroups,
  updateCopiedPrices,
  type MispricedGroup,
} from './priceCorrectionRepository.ts';
import type { PriceCorrection, PriceCorrectionRequest } from './priceCorrectionSchemas.ts';

async function findMispricedGroups(
  context: MemberReadContext,
  request: PriceCorrectionRequest,
): Promise<MispricedGroup[]> {
  const { productId } = request;
  await requireRow(context, products, productId);
  if (request.customerId) await requireCustomerInScope(context, request.customerId);

  const groups = await selectPriceGroups(context, request);
  const customerIds = new Set(groups.flatMap((group) => group.customerId ?? []));
  const priceIndex = await loadPriceIndex(context, [...customerIds]);
  return groups.flatMap((group) => {
    const priceInForcePaise = resolveUnitPricePaise(priceIndex, { ...group, productId });
    return priceInForcePaise === null || priceInForcePaise === group.unitPricePaise
      ? []
      : { ...group, priceInForcePaise };
  });
}

function summarizeGroups(groups: readonly MispricedGroup[]): PriceCorrection {
  const unlocked = groups.filter((group) => !group.isLocked);
  const locked = groups.filter((group) => group.isLocked);
  // Rounded once, as an invoice line is, and not per delivery.
  const scaledDifference = sumBy(
    unlocked,
    (group) => toThousandths(group.qty) * (group.priceInForcePaise - group.unitPricePaise),
  );
  return {
    deliveryCount: sumBy(unlocked, (group) => group.deliveryCount),
    differencePaise: Math.round(scaledDifference / 1000),
    lockedDeliveryCount: sumBy(locked, (group) => group.deliveryCount),
  };
}

export async function previewPriceCorrection(
  context: MemberReadContext,
  request: PriceCorrectionRequest,
): Promise<PriceCorrection> {
  return summarizeGroups(await findMispricedGroups(context, request));
}

/** Copies the price now in force on each date again, so a repeated call finds nothing to change. */
export async function correctPrices(
  context: MemberWriteContext,
  request: PriceCorrectionRequest,
): Promise<PriceCorrection> {
  const groups = await findMispricedGroups(context, request);
  await updateCopiedPrices(
    context,
    request,
    groups.filter((group) => !group.isLocked),
  );
  return summarizeGroups(groups);
}
