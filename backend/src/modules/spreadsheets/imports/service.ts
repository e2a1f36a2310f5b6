import { IMPORT_PERMISSIONS } from '../../../domain/dataAccess.ts';
import type { ImportKind } from '../../../domain/importFields.ts';
import { requirePermission } from '../../../domain/permissions.ts';
import type { MemberRequestContext } from '../../../http/requestContext.ts';
import { runWorkerRead, runWorkerWrite } from '../../../http/workerTransactions.ts';
import type { TableSummary } from '../shared/schemas.ts';
import type { Importer } from './importer.ts';
import { previewFileTask, saveFileTask, type Upload } from './workerTasks.ts';

// An import reads the file (files/), splits it at its header (tables/), parses each cell (cells/)
// and compares the rows with the stored ones (plans/). The server keeps nothing after a preview:
// confirming sends the file again, with the answers to the preview's questions.

function requireImportPermissions({ member }: MemberRequestContext, kind: ImportKind): void {
  for (const flag of IMPORT_PERMISSIONS[kind]) requirePermission(member, flag);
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
  requireImportPermissions(request, importer.kind);
  const summary = await runWorkerWrite(request, saveFileTask, importer.kind, upload);
  return summary as TableSummary & Summary;
}
