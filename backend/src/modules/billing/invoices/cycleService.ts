import type { MemberReadContext, MemberWriteContext, WriteContext } from '../../../db/contexts.ts';
import { groupBy } from '../../../domain/collections.ts';
import { getMonth } from '../../../domain/dates.ts';
import { catchUpDeliveries } from '../../rounds/index.ts';
import { findCycleSubtotals, findDuePeriods } from './cycleRepository.ts';
import { buildCycleEndDate, buildNewDraftEndDate } from './expressions.ts';
import { finalizeInvoices, generateInvoices } from './monthCloseService.ts';
import type {
  BillingSelection,
  CycleResult,
  CycleSelection,
  DueCycle,
  GenerateResult,
} from './schemas.ts';
import { listDeliveryMonths } from './summaryRepository.ts';

async function listMonthDueCycles(
  context: MemberReadContext,
  selection: BillingSelection,
): Promise<DueCycle[]> {
  const periods = await findDuePeriods(context, selection);
  if (periods.length === 0) return [];
  const customerIds = periods.map((period) => period.customerId);
  const subtotals = await findCycleSubtotals(context, { ...selection, customerIds });
  return periods.map((period) => ({
    ...period,
    subtotalPaise: subtotals.get(period.customerId) ?? null,
  }));
}

/** One item for each customer and month: oldest month first, then in stop order. */
export async function listDueCycles(
  context: MemberReadContext,
  { customerIds }: CycleSelection = {},
): Promise<DueCycle[]> {
  const cycles: DueCycle[] = [];
  for (const month of await listDeliveryMonths(context, getMonth(context.today))) {
    cycles.push(...(await listMonthDueCycles(context, { month, customerIds })));
  }
  return cycles;
}

/** `generateInvoices`, except that the draft of a customer with a due cycle ends with that cycle. */
export function generateInvoicesByCycle(
  context: WriteContext,
  selection: BillingSelection,
): Promise<GenerateResult> {
  return generateInvoices(context, selection, buildNewDraftEndDate(selection.month, context.today));
}

/** A billed cycle is no longer due, so a repeated call changes nothing. */
export async function finalizeDueCycles(
  context: MemberWriteContext,
  selection: CycleSelection,
): Promise<CycleResult> {
  await catchUpDeliveries(context);
  const dueCycles = await listDueCycles(context, selection);
  const billableCycles = dueCycles.filter((cycle) => cycle.subtotalPaise !== null);
  const totals = { finalizedCount: 0, billedPaise: 0 };
  for (const [month, cycles] of groupBy(billableCycles, (cycle) => cycle.month)) {
    const customerIds = cycles.map((cycle) => cycle.customerId);
    await generateInvoices(
      context,
      { month, customerIds },
      buildCycleEndDate(month, context.today),
    );
    const result = await finalizeInvoices(context, { month, customerIds });
    totals.finalizedCount += result.finalizedCount;
    totals.billedPaise += result.billedPaise;
  }
  return totals;
}
