// Of two edits of one value, the one that was made later counts, whichever reaches the server first.
import { and, eq } from 'drizzle-orm';
import { splitEdit, type SplitEdit } from '../domain/editParts.ts';
import type { Payload, SingleEntity } from '../domain/entities.ts';
import { HttpError } from '../domain/httpError.ts';
import type { SyncedTable } from '../domain/syncProtocol.ts';
import type { WritePlan } from '../domain/writes.ts';
import { isAnyOf, upsertRows } from './bulk.ts';
import type { MemberWriteContext, WriteContext } from './contexts.ts';
import { planServerWrite } from './rowSource.ts';
import { latestEdits } from './schema/index.ts';

type LatestEdit = typeof latestEdits.$inferSelect;

/** Edits are ordered by `madeAt`, then by `syncVersion`. */
type EditStamp = Omit<LatestEdit, 'businessId' | 'key'>;

export interface EditOrigin {
  /** At most now. */
  madeAt: Date;
  /** After a restore: the version that first accepted the edit. */
  replayVersion?: number;
}

/** A row of these tables is put only once, so no edit of it can precede that. */
const PATCHED_TABLES: readonly SyncedTable[] = ['customers', 'subscriptions'];

function isCreation(plan: WritePlan | HttpError): boolean {
  return (
    Array.isArray(plan) &&
    plan.some((change) => change.kind === 'put' && PATCHED_TABLES.includes(change.table))
  );
}

function listLatestEdits(
  { transaction, businessId }: WriteContext,
  { parts }: SplitEdit,
): Promise<LatestEdit[]> {
  const keys = parts.flatMap((part) => [...part.keys, ...(part.conflictingKeys ?? [])]);
  return transaction
    .select()
    .from(latestEdits)
    .where(and(eq(latestEdits.businessId, businessId), isAnyOf(latestEdits.key, keys)));
}

/** By default, the edit is one that the server makes now. */
export function saveLatestEdits(
  { transaction, businessId, now, syncVersion }: WriteContext,
  keys: readonly string[],
  stamp: EditStamp = { madeAt: now, syncVersion, sessionId: null },
): Promise<void> {
  return upsertRows(
    transaction,
    latestEdits,
    ['businessId', 'key', 'madeAt', 'syncVersion', 'sessionId'],
    [...new Set(keys)].map((key) => ({ ...stamp, businessId, key })),
    ['businessId', 'key'],
  );
}

/**
 * An edit follows those that its phone had pulled or sent, even if a clock was wrong. A replayed
 * one keeps its time, since its phone can have pulled later edits by now.
 */
function createStamp(
  { syncVersion, pulledVersion = syncVersion, sessionId }: MemberWriteContext,
  { madeAt, replayVersion }: EditOrigin,
  storedEdits: readonly LatestEdit[],
): EditStamp {
  if (replayVersion !== undefined)
    return { madeAt, syncVersion: Math.min(replayVersion, syncVersion), sessionId: null };
  const seenTimes = storedEdits
    .filter((edit) => edit.syncVersion <= pulledVersion || edit.sessionId === sessionId)
    .map((edit) => edit.madeAt.getTime());
  return {
    madeAt: new Date(Math.max(madeAt.getTime(), ...seenTimes)),
    syncVersion,
    sessionId: sessionId ?? null,
  };
}

function isLater(edit: EditStamp, other: EditStamp): boolean {
  return (
    (edit.madeAt.getTime() - other.madeAt.getTime() || edit.syncVersion - other.syncVersion) > 0
  );
}

/** The part that caused a refusal may be overruled. A lack of access is refused in every order. */
function catchRefusal(error: unknown): HttpError {
  if (error instanceof HttpError && error.status !== 403) return error;
  throw error;
}

function requirePlan(outcome: WritePlan | HttpError): WritePlan {
  if (outcome instanceof HttpError) throw outcome;
  return outcome;
}

/**
 * Plans the write without the parts that later edits have set, and records it as the latest edit of
 * the others. The caller applies the plan in the same transaction or savepoint.
 */
export async function planLatestWrite<Entity extends SingleEntity>(
  context: MemberWriteContext,
  entity: Entity,
  payload: Payload<Entity>,
  origin: EditOrigin = { madeAt: context.now },
): Promise<WritePlan> {
  const edit = splitEdit(entity, payload, context.today);
  const wholePlan = await planServerWrite(context, entity, payload).catch(catchRefusal);
  if (edit.parts.length === 0 || isCreation(wholePlan)) return requirePlan(wholePlan);

  const storedEdits = await listLatestEdits(context, edit);
  const stamp = createStamp(context, origin, storedEdits);
  const laterKeys = storedEdits.filter((stored) => isLater(stored, stamp)).map(({ key }) => key);
  const parts = edit.parts.filter(
    ({ keys, conflictingKeys = keys }) => !conflictingKeys.some((key) => laterKeys.includes(key)),
  );
  if (parts.length === 0) return 'superseded';

  const remainder = Object.assign({}, edit.base, ...parts.map((part) => part.fields));
  const plan =
    parts.length === edit.parts.length
      ? requirePlan(wholePlan)
      : await planServerWrite(context, entity, remainder);
  const keys = parts.flatMap((part) => part.keys).filter((key) => !laterKeys.includes(key));
  if (plan !== 'superseded') await saveLatestEdits(context, keys, stamp);
  return plan;
}
