import type { z } from 'zod';
import type { MemberReadContext, MemberWriteContext } from '../../../db/contexts.ts';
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

// An import reads the file (files/), splits it at its header (tables/), parses each cell (cells/)
// and compares the rows with the stored ones (plans/). The server keeps nothing after a preview:
// confirming sends the file again.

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
  applyPlan: (context: MemberWriteContext, plan: Plan) => Promise<void>;
}

interface Upload {
  body: Buffer;
  query: ImportQuery;
}

/** Runs before the transaction, so that parsing holds neither a connection nor the business's lock. */
async function parseFile<Values, Plan, Summary>(
  { member }: MemberRequestContext,
  importer: Importer<Values, Plan, Summary>,
  { body, query }: Upload,
): Promise<ParsedFile<Values>> {
  for (const flag of IMPORT_PERMISSIONS[importer.kind]) requirePermission(member, flag);
  const diagnostics = createDiagnostics(await readTable(body, importer.kind, query));
  const rows = await parseRows(diagnostics, importer.rowSchema, importer.requiredFields);
  return { rows, diagnostics };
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

/** Writes every row in one transaction, or throws 422 IMPORT_HAS_ERRORS and writes none. */
export async function confirmImport<Values, Plan, Summary>(
  request: MemberRequestContext,
  importer: Importer<Values, Plan, Summary>,
  upload: Upload,
): Promise<TableSummary & Summary> {
  const file = await parseFile(request, importer, upload);
  return runMemberTransaction(request, async (context) => {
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
    await importer.applyPlan(context, plan);
    return { ...tableSummary, ...importer.summarizePlan(plan) };
  });
}
