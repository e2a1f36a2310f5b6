import { createHash, randomUUID } from 'node:crypto';
import { findRow, isRepeatedWrite } from '../../../db/businessRows.ts';
import type { MemberReadContext } from '../../../db/contexts.ts';
import { listSyncedRows } from '../../../db/rowSource.ts';
import { imports } from '../../../db/schema/index.ts';
import { HttpError } from '../../../domain/httpError.ts';
import type { ImportKind } from '../../../domain/importFields.ts';
import {
  readInWorker,
  writeInWorker,
  type WorkerSession,
} from '../../../http/workerTransactions.ts';
import type { ImportQuery, TableSummary } from '../shared/schemas.ts';
import { customerImporter } from './customerImporter.ts';
import type { Importer, ParsedFile } from './importer.ts';
import { priceListImporter } from './priceListImporter.ts';
import { createDiagnostics, summarizeTable } from './tables/diagnostics.ts';
import { parseRows } from './tables/parseRows.ts';
import { readTable } from './tables/readTable.ts';
import { resolveColumns } from './tables/resolveColumns.ts';
import { hashCustomers, insertImport } from './undo/repository.ts';

export interface Upload {
  body: Uint8Array;
  query: ImportQuery;
}

/** An importer has functions, which cannot be cloned, so a task receives its kind. */
const IMPORTERS = { customers: customerImporter, products: priceListImporter };

async function parseFile(
  context: MemberReadContext,
  kind: ImportKind,
  { body, query }: Upload,
): Promise<ParsedFile<unknown>> {
  const { rowSchema, requiredFields } = IMPORTERS[kind];
  const table = await readTable(Buffer.from(body), kind, query);
  const diagnostics = createDiagnostics(table, query.answers);
  resolveColumns(diagnostics, {
    kind,
    requiredFields,
    requestedFields: query.columns,
    activeProducts: await listSyncedRows(context, 'products', { active: true }),
  });
  return { rows: parseRows<unknown>(diagnostics, rowSchema), diagnostics };
}

export async function previewFile(
  context: MemberReadContext,
  kind: ImportKind,
  upload: Upload,
): Promise<TableSummary> {
  const importer = IMPORTERS[kind] as Importer<unknown, unknown, object>;
  const file = await parseFile(context, kind, upload);
  const plan = await importer.createPlan(context, file);
  return { ...summarizeTable(file.diagnostics), ...importer.summarizePlan(plan) };
}

function calculateFingerprint(kind: ImportKind, { body, query }: Upload): string {
  const options = [kind, query.sheetIndex, query.columns, [...(query.answers ?? [])]];
  return createHash('sha256').update(JSON.stringify(options)).update(body).digest('hex');
}

export async function saveFile(
  session: WorkerSession,
  kind: ImportKind,
  upload: Upload,
): Promise<TableSummary> {
  const importer = IMPORTERS[kind] as Importer<unknown, unknown, object>;
  // Parsing precedes the write, whose transaction may be idle for only a few seconds.
  const file = await readInWorker(session, (context) => parseFile(context, kind, upload));
  const id = upload.query.importId ?? randomUUID();
  const fingerprint = calculateFingerprint(kind, upload);
  return writeInWorker(session, async (context) => {
    const stored = await findRow(context, imports, id);
    if (isRepeatedWrite(stored, { fingerprint })) return stored?.summary as TableSummary;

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
      undoPlan.customerHash = await hashCustomers(context, undoPlan.customerIds);
      await insertImport(context, { id, kind, fingerprint, changeCount, summary, undoPlan });
    }
    return summary;
  });
}

export const saveFileTask = { moduleUrl: import.meta.url, run: saveFile };
export const previewFileTask = { moduleUrl: import.meta.url, run: previewFile };
