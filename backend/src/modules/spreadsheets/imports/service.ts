import { createHash, randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { findRow, isRepeatedWrite } from '../../../db/businessRows.ts';
import type { MemberReadContext, MemberWriteContext } from '../../../db/contexts.ts';
import { listSyncedRows } from '../../../db/rowSource.ts';
import { imports, type UndoPlan } from '../../../db/schema/index.ts';
import { runMemberRead, runMemberTransaction } from '../../../db/transactions.ts';
import { IMPORT_PERMISSIONS } from '../../../domain/dataAccess.ts';
import { HttpError } from '../../../domain/httpError.ts';
import type { ImportField, ImportKind } from '../../../domain/importFields.ts';
import { requirePermission } from '../../../domain/permissions.ts';
import type { MemberRequestContext } from '../../../http/requestContext.ts';
import type { ImportQuery, TableSummary } from '../shared/schemas.ts';
import { createDiagnostics, summarizeTable, type Diagnostics } from './tables/diagnostics.ts';
import { parseRows, type ParsedRow } from './tables/parseRows.ts';
import { readTable } from './tables/readTable.ts';
import { resolveColumns } from './tables/resolveColumns.ts';
import { insertImport } from './undo/repository.ts';

// An import reads the file (files/), splits it at its header (tables/), parses each cell (cells/)
// and compares the rows with the stored ones (plans/). The server keeps nothing after a preview:
// confirming sends the file again, with the answers to the preview's questions.

export interface ParsedFile<Values> {
  rows: ParsedRow<Values>[];
  diagnostics: Diagnostics;
}

export interface Importer<Values, Plan, Summary> {
  kind: ImportKind;
  rowSchema: z.ZodType<Values>;
  requiredFields: readonly ImportField[];
  createPlan: (context: MemberReadContext, file: ParsedFile<Values>) => Promise<Plan>;
  summarizePlan: (plan: Plan) => Summary;
  countChanges: (plan: Plan) => number;
  applyPlan: (context: MemberWriteContext, plan: Plan) => Promise<UndoPlan>;
}

interface Upload {
  body: Buffer;
  query: ImportQuery;
}

/** Runs before the transaction, so that parsing holds neither a connection nor the business's lock. */
async function parseFile<Values, Plan, Summary>(
  request: MemberRequestContext,
  { kind, rowSchema, requiredFields }: Importer<Values, Plan, Summary>,
  { body, query }: Upload,
): Promise<ParsedFile<Values>> {
  for (const flag of IMPORT_PERMISSIONS[kind]) requirePermission(request.member, flag);
  const diagnostics = createDiagnostics(await readTable(body, kind, query), query.answers);
  const activeProducts = await runMemberRead(request, (context) =>
    listSyncedRows(context, 'products', { active: true }),
  );
  resolveColumns(diagnostics, {
    kind,
    requiredFields,
    requestedFields: query.columns,
    activeProducts,
  });
  return { rows: await parseRows(diagnostics, rowSchema), diagnostics };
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
  const file = await parseFile(request, importer, upload);
  const plan = await runMemberRead(request, (context) => importer.createPlan(context, file));
  return { ...summarizeTable(file.diagnostics), ...importer.summarizePlan(plan) };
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
  const file = await parseFile(request, importer, upload);
  const { kind } = importer;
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
