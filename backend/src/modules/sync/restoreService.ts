import type { Logger } from 'pino';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import type { Dependencies } from '../../runtime/dependencies.ts';
import { getBusiness, updateBusiness } from '../identity/index.ts';
import { listHeldItems } from './recoveryRepository.ts';
import { parseItem } from './recoveryRules.ts';
import { isRecovering, retryHeldItems } from './recoveryService.ts';
import { wasBusinessRestored } from './restoreRepository.ts';
import type { RestoreReport } from './restoreSchemas.ts';

export async function getRestoreReport(context: ReadContext): Promise<RestoreReport> {
  const { restoredAt, backupSyncedAt, createdAt, isTeamConfirmed } = await getBusiness(context);
  if (!restoredAt || (isTeamConfirmed && !isRecovering(restoredAt, context.now)))
    return { restore: null };
  const heldItems = (await listHeldItems(context)).flatMap(({ item, member, errorCode }) => {
    const validItem = parseItem(item);
    if (!validItem) return [];
    return {
      item: { clientId: item.clientId, ...validItem },
      subjectName: item.subjectName ?? null,
      memberName: member.name ?? member.phone,
      errorCode,
    };
  });
  return {
    restore: {
      restoredAt: restoredAt.toISOString(),
      backupSyncedAt: (backupSyncedAt ?? createdAt).toISOString(),
      isTeamConfirmed,
      heldItems,
    },
  };
}

/** Safe to repeat. The owner may have given back flags or routes that held items need. */
export async function confirmTeam(context: WriteContext, logger: Logger): Promise<void> {
  await updateBusiness(context, { isTeamConfirmed: true });
  await retryHeldItems(context, { logger, isTeamConfirmed: true });
}

export async function getBusinessStatus(
  { database }: Dependencies,
  businessId: string,
): Promise<{ wasRestored: boolean }> {
  return { wasRestored: await wasBusinessRestored(database, businessId) };
}
