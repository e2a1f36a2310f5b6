import dayjs from 'dayjs';
import type { Logger } from 'pino';
import type { MemberWriteContext, ReadContext } from '../../db/contexts.ts';
import { isTransientDatabaseError } from '../../db/errors.ts';
import type { Pipeline } from '../../db/pipeline.ts';
import { runMemberTransaction } from '../../db/transactions.ts';
import { deliveryPayloadSchema } from '../../domain/delivery.ts';
import type { MemberRequestContext } from '../../http/requestContext.ts';
import { ensureDeliveriesGenerated, prefetchMarkRows } from '../rounds/index.ts';
import { applyGroups, applyGroupsOrThrow, groupConsecutiveDeliveries } from './groupService.ts';
import {
  deleteResults,
  findStoredResults,
  insertResults,
  updateResults,
} from './outboxRepository.ts';
import type { OutboxBatch, OutboxItem, OutboxResponse, OutboxResult } from './outboxSchemas.ts';
import type { SyncPage } from './pullSchemas.ts';
import { pullAfterPush, pullMarksInPush } from './pullService.ts';
import { isRecovering, recoverItems } from './recoveryService.ts';
import { runWithUnseenWrites } from './unseenWrites.ts';

/** Longer than any upload, so that only a wrong clock exceeds it. */
const MAX_CLOCK_ERROR_MS = 2 * 60_000;
/** A result stays this long even if confirmed, so that a delayed duplicate request still finds it. */
const MIN_RESULT_AGE_DAYS = 7;

interface BatchOptions {
  failsOnServerError?: boolean;
  /** Set while the business is recovering from a restore. */
  recovery?: { isTeamConfirmed: boolean };
}

/** Returns the first item with each `clientId` that has no stored result. */
function listUndecidedItems(
  items: readonly OutboxItem[],
  storedResults: readonly OutboxResult[],
): OutboxItem[] {
  const seenClientIds = new Set(storedResults.map((result) => result.clientId));
  return items.filter(({ clientId }) => {
    const isNew = !seenClientIds.has(clientId);
    seenClientIds.add(clientId);
    return isNew;
  });
}

/**
 * Applies the items in order and stores each result in the same transaction as its effect. A
 * repeated `clientId` gets its stored result, before any rule runs.
 */
export async function applyOutboxItems(
  context: MemberWriteContext,
  items: readonly OutboxItem[],
  logger: Logger,
  { failsOnServerError, recovery }: BatchOptions = {},
): Promise<OutboxResult[]> {
  const clientIds = items.map((item) => item.clientId);
  const storedResults = await findStoredResults(context, clientIds);
  const newItems = listUndecidedItems(items, storedResults);
  const options = { logger, failsOnServerError };
  const newResults = recovery
    ? await recoverItems(context, newItems, { ...options, ...recovery })
    : await applyGroups(context, groupConsecutiveDeliveries(newItems), options);
  await insertResults(
    context,
    newResults.filter(({ error }) => !error?.details?.isRetryable),
  );

  const resultsByClientId = new Map(
    [...storedResults, ...newResults].map((result) => [result.clientId, result]),
  );
  return clientIds.flatMap((clientId) => resultsByClientId.get(clientId) ?? []);
}

/**
 * The usual batch has only new and valid items, so it needs no lookup and no savepoint. A repeated
 * `clientId` violates the primary key of the results, which rolls its effects back.
 */
async function applyNewItems(
  context: MemberWriteContext,
  items: readonly OutboxItem[],
): Promise<OutboxResult[]> {
  const pipelinedContext = { pipelinesWrites: true, ...context };
  const { syncVersion } = context;
  // The usual result is sent first, so that PostgreSQL stores it while the items are planned.
  await insertResults(
    pipelinedContext,
    items.map(({ clientId }) => ({ clientId, status: 'applied', syncVersion })),
  );
  const results = await applyGroupsOrThrow(pipelinedContext, groupConsecutiveDeliveries(items));
  await updateResults(
    pipelinedContext,
    results.filter(({ status }) => status !== 'applied'),
  );
  return results;
}

/** A phone with a wrong clock, or unaware of a restore, has to change its queue before sending it. */
function isSenderCurrent(
  { business, clock }: MemberRequestContext,
  { sentAt, restoreVersion = business.restoreVersion }: OutboxBatch,
): boolean {
  const clockErrorMs = sentAt ? Math.abs(Date.parse(sentAt) - clock.getNow().getTime()) : 0;
  return clockErrorMs <= MAX_CLOCK_ERROR_MS && restoreVersion === business.restoreVersion;
}

interface AppliedBatch {
  results: OutboxResult[];
  markPage?: Promise<SyncPage | undefined>;
}

function hasOnlyMarks(items: readonly OutboxItem[]): boolean {
  return items.length > 0 && items.every((item) => item.entity === 'delivery');
}

/** An invalid payload is left to the handler, which rejects its item. */
function prefetchMarks(context: ReadContext, pipeline: Pipeline, { items }: OutboxBatch): void {
  if (!hasOnlyMarks(items)) return;
  const payloads = items.map((item) => deliveryPayloadSchema.safeParse(item.payload).data);
  if (payloads.every((payload) => payload !== undefined))
    prefetchMarkRows(context, pipeline, payloads);
}

/** A batch of marks reads its page ahead of COMMIT, so the page is built while the disk writes. */
function startMarkPull(
  request: MemberRequestContext,
  { transaction, pipeline }: MemberWriteContext,
  { items, since }: OutboxBatch,
): AppliedBatch['markPage'] {
  if (!pipeline || !since || !hasOnlyMarks(items)) return undefined;
  const markPage = pullMarksInPush(request, since, transaction);
  pipeline.addStatement(markPage);
  return markPage;
}

async function applyBatch(
  request: MemberRequestContext,
  batch: OutboxBatch,
): Promise<AppliedBatch> {
  const { items, failsOnServerError, pulledVersion } = batch;
  const { restoredAt, isTeamConfirmed } = request.business;
  const hasReplays = restoredAt !== null && items.some((item) => item.replayVersion !== undefined);
  const needsRecovery = hasReplays || isRecovering(restoredAt, request.clock.getNow());
  const options = { failsOnServerError, recovery: needsRecovery ? { isTeamConfirmed } : undefined };
  const runBatch = (applyItems: typeof applyNewItems, isRetry = false): Promise<AppliedBatch> =>
    runMemberTransaction(
      request,
      async (context) => ({
        results: await runWithUnseenWrites(
          { sessionId: request.sessionId, ...context },
          { items, isRetry, pulledVersion: hasReplays ? undefined : pulledVersion },
          (senderContext) => applyItems(senderContext, items),
        ),
        markPage: isRetry ? undefined : startMarkPull(request, context, batch),
      }),
      isRetry ? undefined : (context, pipeline) => prefetchMarks(context, pipeline, batch),
    );

  await ensureDeliveriesGenerated(request);
  const hasDistinctIds = new Set(items.map((item) => item.clientId)).size === items.length;
  if (hasDistinctIds && !needsRecovery) {
    try {
      return await runBatch(applyNewItems);
    } catch (error) {
      if (isTransientDatabaseError(error)) throw error;
    }
  }
  return runBatch((context) => applyOutboxItems(context, items, request.logger, options), true);
}

async function deleteConfirmedResults(
  { database, clock, member }: MemberRequestContext,
  { confirmedClientIds = [] }: OutboxBatch,
): Promise<void> {
  if (confirmedClientIds.length === 0 || member.status !== 'active') return;
  const createdBefore = dayjs(clock.getNow()).subtract(MIN_RESULT_AGE_DAYS, 'day').toDate();
  await deleteResults(database, member.businessId, confirmedClientIds, createdBefore);
}

export async function receiveBatch(
  request: MemberRequestContext,
  batch: OutboxBatch,
): Promise<OutboxResponse> {
  const isCurrent = isSenderCurrent(request, batch);
  const { results, markPage }: AppliedBatch = isCurrent
    ? await applyBatch(request, batch)
    : { results: [] };
  await deleteConfirmedResults(request, batch);
  return {
    results,
    page:
      isCurrent && batch.since
        ? await pullAfterPush(request, batch.since, await markPage)
        : undefined,
    serverTime: request.clock.getNow().toISOString(),
    restoreVersion: request.business.restoreVersion,
  };
}
