import { createHash, randomUUID } from 'node:crypto';
import { findRow, isRepeatedWrite } from '../../../db/businessRows.ts';
import { imports } from '../../../db/schema/index.ts';
import { runMemberTransaction } from '../../../db/transactions.ts';
import { IMPORT_PERMISSIONS } from '../../../domain/dataAccess.ts';
import { HttpError } from '../../../domain/httpError.ts';
import type { ImportKind } from '../../../domain/importFields.ts';
import { requirePermission } from '../../../domain/permissions.ts';
import type { MemberRequestContext } from '../../../http/requestContext.ts';
import { runWorkerRead } from '../../../http/workerReads.ts';
import type { TableSummary } from '../shared/schemas.ts';
import type { Importer, ParsedFile } from './importer.ts';
import { summarizeTable } from './tables/diagnostics.ts';
import { insertImport } from './undo/repository.ts';
import { parseFileTask, previewFileTask, type Upload } from './workerTasks.ts';

// An import reads the file (files/), splits it at its header (tables/), parses each cell (cells/)
// and compares the rows with the stored ones (plans/). The server keeps nothing after a preview:
// confirming sends the file again, with the answers to the preview's questions.

function requireImportPermissions({ member }: MemberRequestContext, kind: ImportKind): void {
  for (const flag of IMPORT_PERMISSIONS[kind]) requirePermission(member, flag);
}

function calculateFingerprint(kind: ImportKind, { body, query }: Upload): string {
  const options = [kind, query.sheetIndex, query.columns, [...(query.answers ?? [])]];
  return createHash('sha256').update(JSON.stringify(options)).update(body).digest('hex');
}

export async function previewImport<Values, Plan, Summary>(
  request: MemberRequestContext,
  importer: Importer<Values, Plan, Summary>,
  upload: Upload,
): Promise<TableSummary & Summary> {
  requireImportPermissions(request, importer.kind);
  const preview = await runWorkerRead(request, previewFileTask, importer.kind, upload);
  return preview as TableSummary & Summary;
}

/**
 * Writes every row in one transaction, or throws 422 IMPORT_HAS_ERRORS and writes none. A repeated
 * `importId` gets the first response.
 */
export async function confirmImport<Values, Plan, Summary>(
  request: MemberRequestContext,
  importer: Importer<Values, Plan, Summary>,
  upload: Upload,
): Promise<TableSummary & Summary> {
  const { kind } = importer;
  requireImportPermissions(request, kind);
  // Parsing precedes the transaction, so that it does not hold the business's lock.
  const file = (await runWorkerRead(request, parseFileTask, kind, upload)) as ParsedFile<Values>;
  const id = upload.query.importId ?? randomUUID();
  const fingerprint = calculateFingerprint(kind, upload);
  return runMemberTransaction(request, async (context) => {
    const stored = await findRow(context, imports, id);
    if (isRepeatedWrite(stored, { fingerprint })) return stored?.summary as TableSummary & Summary;

    const plan = await importer.createPlan(context, file);
    const tableSummary = summarizeTable(file.diagnostics);
    const { errorCount, errors } = tableSummary;
    if (errorCount > 0) {
      throw new HttpError(
        422,
        'IMPORT_HAS_ERRORS',
        `errorCount is ${errorCount}; nothing was written`,
        { errorCount, errors },
      );
    }
    const summary = { ...tableSummary, ...importer.summarizePlan(plan) };
    const changeCount = importer.countChanges(plan);
    if (changeCount > 0) {
      const undoPlan = await importer.applyPlan(context, plan);
      await insertImport(context, { id, kind, fingerprint, changeCount, summary, undoPlan });
    }
    return summary;
  });
}
