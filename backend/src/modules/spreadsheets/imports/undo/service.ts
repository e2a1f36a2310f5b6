import { eq } from 'drizzle-orm';

import { isAnyOf } from '../../../../db/bulk.ts';
import { findRow } from '../../../../db/businessRows.ts';
import type { MemberWriteContext } from '../../../../db/contexts.ts';
import { saveChanges } from '../../../../db/saveChanges.ts';
import {
  depositEntries,
  imports,
  ledgerEntries,
  type UndoPlan,
} from '../../../../db/schema/index.ts';
import { runMemberRead, runMemberTransaction } from '../../../../db/transactions.ts';
import { createDeleteEffect } from '../../../../domain/changes.ts';
import { IMPORT_PERMISSIONS } from '../../../../domain/dataAccess.ts';
import { getOpeningDepositId } from '../../../../domain/derivedIds.ts';
import { HttpError } from '../../../../domain/httpError.ts';
import type { ImportKind } from '../../../../domain/importFields.ts';
import { requirePermission } from '../../../../domain/permissions.ts';
import type { MemberRequestContext } from '../../../../http/requestContext.ts';
import { applyChanges, applyWrite, copyDeletedRows } from '../../../rounds/index.ts';
import type { LatestImport } from '../../shared/schemas.ts';
import {
  deleteBusinessRows,
  findLatestImport,
  hasDependentRows,
  listContainerEntryIds,
} from './repository.ts';

export function getLatestImport(
  request: MemberRequestContext,
  kind: ImportKind,
): Promise<LatestImport> {
  for (const flag of IMPORT_PERMISSIONS[kind]) requirePermission(request.member, flag);
  return runMemberRead(request, async (context) => {
    const record = await findLatestImport(context, kind);
    if (!record?.undoPlan) return { latest: null };
    const { id, createdAt, changeCount, undoPlan } = record;
    const canUndo = !(await hasDependentRows(context, record, undoPlan));
    return { latest: { id, createdAt: createdAt.toISOString(), changeCount, canUndo } };
  });
}

/** For customers who stay. A deleted customer's entries go with their row. */
async function deleteOpeningEntries(
  context: MemberWriteContext,
  { effects }: UndoPlan,
): Promise<void> {
  const listCustomerIds = (field: string): string[] =>
    effects
      .filter((effect) => effect.kind === 'increment' && effect.field === field)
      .map(({ id }) => id);
  await deleteBusinessRows(
    context,
    ledgerEntries,
    isAnyOf(ledgerEntries.customerId, listCustomerIds('balancePaise')),
    eq(ledgerEntries.reason, 'opening_balance'),
  );
  const depositIds = listCustomerIds('depositPaise').map(getOpeningDepositId);
  await deleteBusinessRows(context, depositEntries, isAnyOf(depositEntries.id, depositIds));
}

/** Does nothing for an import that is not stored, so a repeated request succeeds. */
export function undoImport(
  request: MemberRequestContext,
  kind: ImportKind,
  importId: string,
): Promise<void> {
  for (const flag of IMPORT_PERMISSIONS[kind]) requirePermission(request.member, flag);
  return runMemberTransaction(request, async (context) => {
    const record = await findRow(context, imports, importId);
    if (record?.kind !== kind) return;
    const { syncVersion, undoPlan } = record;
    if (!undoPlan || (await hasDependentRows(context, record, undoPlan)))
      throw new HttpError(
        409,
        'IMPORT_IN_USE',
        `import ${importId} has dependent rows, or a later import`,
      );
    if (undoPlan.productIds.length > 0) requirePermission(context.member, 'manage_catalogue');
    if (undoPlan.newRouteIds.length > 0) requirePermission(context.member, 'manage_routes');

    await deleteOpeningEntries(context, undoPlan);
    const containerEntryIds = await listContainerEntryIds(context, syncVersion);
    await copyDeletedRows(context, undoPlan.effects);
    // `applyChanges` refuses to delete a customer who has an opening entry.
    await saveChanges(context, [
      ...undoPlan.effects,
      ...containerEntryIds.map((id) => createDeleteEffect('returnableTxns', id)),
    ]);
    await applyChanges(context, undoPlan.routeChanges);
    for (const id of undoPlan.newRouteIds)
      await applyWrite(context, 'route', { id, isDeleted: true });
    await deleteBusinessRows(context, imports, eq(imports.id, importId));
  });
}
