import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { isRepeatedWrite } from '../../../db/businessRows.ts';
import type { MemberReadContext, MemberWriteContext } from '../../../db/contexts.ts';
import { saveChanges } from '../../../db/saveChanges.ts';
import { createPatchEffect } from '../../../domain/changes.ts';
import { sumBy } from '../../../domain/collections.ts';
import { isDateLocked } from '../../../domain/customer.ts';
import { getMonth, getMonthEndDate } from '../../../domain/dates.ts';
import { settleDeposit, type DepositSettlement } from '../../../domain/depositEntry.ts';
import { CONTAINER_TYPES } from '../../../domain/enums.ts';
import { HttpError, parseInput } from '../../../domain/httpError.ts';
import { getHeldCount, returnableTxnPayloadSchema } from '../../../domain/returnableTxn.ts';
import { requireCustomerInScope } from '../../customers/index.ts';
import {
  applyWrite,
  catchUpDeliveries,
  closeSubscriptions,
  skipPendingLines,
} from '../../rounds/index.ts';
import { finalizeInvoices, generateInvoices } from '../invoices/monthCloseService.ts';
import { selectInvoiceIds } from '../invoices/readRepository.ts';
import { countUnmarkedStopsByDate, listDeliveryMonths } from '../invoices/summaryRepository.ts';
import {
  findClosure,
  findLastClosure,
  findLastMonthlyDates,
  insertClosure,
  sumClosingPaise,
} from './repository.ts';
import {
  closureResultSchema,
  type ClosurePreview,
  type ClosureRequest,
  type ClosureResult,
} from './schemas.ts';

export async function previewClosure(
  context: MemberReadContext,
  customerId: string,
): Promise<ClosurePreview> {
  const { balancePaise, depositPaise, bottleCount, canCount, crateCount } =
    await requireCustomerInScope(context, customerId);
  const openMonths = await listOpenMonths(context, customerId);
  const unbilledPaise = await sumClosingPaise(context, customerId, openMonths);
  const unmarkedDates = await countUnmarkedStopsByDate(context, { customerId }, context.today);
  const unmarkedStopCount = sumBy(unmarkedDates, (day) => day.stopCount);
  const closure = await findLastClosure(context, customerId);
  return {
    balancePaise,
    unbilledPaise,
    unmarkedStopCount,
    depositPaise,
    bottleCount,
    canCount,
    crateCount,
    lastClosure: closure ? { id: closure.id, result: closureResultSchema.parse(closure) } : null,
  };
}

/** The months that are not billed to their end, oldest first. */
async function listOpenMonths(context: MemberReadContext, customerId: string): Promise<string[]> {
  const { lockedThroughDates } = await requireCustomerInScope(context, customerId);
  const months = await listDeliveryMonths(context, getMonth(context.today));
  return months.filter((month) => !isDateLocked(lockedThroughDates, getMonthEndDate(month)));
}

async function settleContainers(
  context: MemberWriteContext,
  customerId: string,
  containers: ClosureRequest['containers'],
): Promise<void> {
  for (const counts of containers) {
    if (counts.returned + counts.lost + counts.chargePaise === 0) continue;
    const txn = { ...counts, id: randomUUID(), customerId, date: context.today };
    await applyWrite(context, 'returnableTxn', parseInput(returnableTxnPayloadSchema, txn));
  }
  const customer = await requireCustomerInScope(context, customerId);
  for (const type of CONTAINER_TYPES) {
    const heldCount = getHeldCount(customer, type);
    if (heldCount <= 0) continue;
    const message = `containers leaves heldCount (${heldCount}) of type ${type}`;
    throw new HttpError(409, 'CONTAINERS_HELD', message, { heldCount, type });
  }
}

function requireConfirmedPreview(preview: ClosurePreview, request: ClosureRequest): void {
  const { balancePaise, unbilledPaise, depositPaise, unmarkedStopCount } = preview;
  const amounts = { balancePaise, unbilledPaise, depositPaise };
  if (request.expectedAmounts && !isDeepStrictEqual(request.expectedAmounts, amounts)) {
    throw new HttpError(
      409,
      'FIGURES_CHANGED',
      'expectedAmounts differs from the current amounts',
      amounts,
    );
  }
  if (unmarkedStopCount > 0 && !request.ignoresUnmarkedStops) {
    const message = `unmarkedStopCount is ${unmarkedStopCount} and ignoresUnmarkedStops is false`;
    throw new HttpError(409, 'UNMARKED_DELIVERIES', message, { unmarkedStopCount });
  }
}

async function skipUnmarkedStops(context: MemberWriteContext, customerId: string): Promise<void> {
  const [firstDay] = await countUnmarkedStopsByDate(context, { customerId }, context.today);
  if (!firstDay) return;
  await skipPendingLines(context, await requireCustomerInScope(context, customerId), firstDay.date);
}

/** A monthly rate follows its subscription's dates, so those keep every day that it bills. */
async function stopDeliveries(context: MemberWriteContext, customerId: string): Promise<void> {
  const lastMonthlyDates = await findLastMonthlyDates(context, customerId);
  await applyWrite(context, 'customer', { id: customerId, active: false });
  await saveChanges(
    context,
    [...lastMonthlyDates]
      .filter(([, date]) => date === context.today)
      .map(([id, endDate]) => createPatchEffect('subscriptions', id, { endDate })),
  );
  await skipUnmarkedStops(context, customerId);
  await closeSubscriptions(context, customerId, [...lastMonthlyDates.keys()]);
}

async function recordSettlement(
  context: MemberWriteContext,
  customerId: string,
  { depositAppliedPaise, depositRefundedPaise }: DepositSettlement,
): Promise<void> {
  const parts = [
    { kind: 'applied', amountPaise: depositAppliedPaise },
    { kind: 'refunded', amountPaise: depositRefundedPaise },
  ] as const;
  for (const part of parts.filter(({ amountPaise }) => amountPaise > 0)) {
    await applyWrite(context, 'depositEntry', {
      ...part,
      id: randomUUID(),
      customerId,
      date: context.today,
    });
  }
}

/** Returns the ids of the new invoices. */
async function billToDate(context: MemberWriteContext, customerId: string): Promise<string[]> {
  const invoiceIds: string[] = [];
  for (const month of await listOpenMonths(context, customerId)) {
    const selection = { month, customerIds: [customerId] };
    await generateInvoices(context, selection);
    const draftFilter = { month, customerId, statuses: ['draft'] } as const;
    invoiceIds.push(...(await selectInvoiceIds(context, draftFilter, { offset: 0, limit: 1 })));
    await finalizeInvoices(context, selection);
  }
  return invoiceIds;
}

export async function closeAccount(
  context: MemberWriteContext,
  customerId: string,
  request: ClosureRequest,
): Promise<ClosureResult> {
  await catchUpDeliveries(context);
  const preview = await previewClosure(context, customerId);
  const stored = await findClosure(context, request.id);
  if (isRepeatedWrite(stored, { customerId })) return closureResultSchema.parse(stored);
  requireConfirmedPreview(preview, request);

  const { balancePaise, unbilledPaise, depositPaise } = preview;
  const containerChargePaise = sumBy(request.containers, (counts) => counts.chargePaise);
  const duePaise = balancePaise + unbilledPaise + containerChargePaise;
  const settlement = settleDeposit(duePaise, depositPaise, request.depositAction);
  await stopDeliveries(context, customerId);
  await settleContainers(context, customerId, request.containers);
  await recordSettlement(context, customerId, settlement);
  // Billing comes last, so that the final invoice's total is what is left to collect.
  const invoiceIds = await billToDate(context, customerId);

  const result = { invoiceIds, billedPaise: unbilledPaise, containerChargePaise, ...settlement };
  await insertClosure(context, { ...result, id: request.id, customerId });
  return result;
}
