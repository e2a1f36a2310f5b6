import type { MemberReadContext } from '../../../db/contexts.ts';
import { listSyncedRows } from '../../../db/rowSource.ts';
import type { ImportKind } from '../../../domain/importFields.ts';
import type { ImportQuery, TableSummary } from '../shared/schemas.ts';
import { customerImporter } from './customerImporter.ts';
import type { Importer, ParsedFile } from './importer.ts';
import { priceListImporter } from './priceListImporter.ts';
import { createDiagnostics, summarizeTable } from './tables/diagnostics.ts';
import { parseRows } from './tables/parseRows.ts';
import { readTable } from './tables/readTable.ts';
import { resolveColumns } from './tables/resolveColumns.ts';

export interface Upload {
  body: Uint8Array;
  query: ImportQuery;
}

/** An importer has functions, which cannot be cloned, so a task receives its kind. */
const IMPORTERS = { customers: customerImporter, products: priceListImporter };

export async function parseFile(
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
  return { rows: await parseRows<unknown>(diagnostics, rowSchema), diagnostics };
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

export const parseFileTask = { moduleUrl: import.meta.url, run: parseFile };
export const previewFileTask = { moduleUrl: import.meta.url, run: previewFile };
