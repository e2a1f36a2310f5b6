import { randomUUID } from 'node:crypto';
import type { ReadContext } from '../../../db/contexts.ts';
import { saveChanges } from '../../../db/saveChanges.ts';
import { runMemberTransaction } from '../../../db/transactions.ts';
import { sumBy } from '../../../domain/collections.ts';
import { getBusinessDate } from '../../../domain/dates.ts';
import { HttpError } from '../../../domain/httpError.ts';
import { planPayment } from '../../../domain/payment.ts';
import { requirePermission } from '../../../domain/permissions.ts';
import { STATEMENT_PERMISSIONS } from '../../../domain/statements.ts';
import type { MemberRequestContext } from '../../../http/requestContext.ts';
import { runWorkerRead } from '../../../http/workerTransactions.ts';
import type { ServerConfig } from '../../../platform/config.ts';
import { computeHmac } from '../../identity/index.ts';
import { matchCredits } from './matching/matchCredits.ts';
import { createPaymentPool } from './matching/paymentPool.ts';
import { planImport, type MatchedStatement } from './planImport.ts';
import { readStatement, type Statement } from './reading/readStatement.ts';
import {
  clearPayerHashes,
  deleteIgnoredHashes,
  insertIgnoredHashes,
  insertLinks,
  loadStoredRows,
} from './repository.ts';
import type {
  PaymentImport,
  PaymentImportQuery,
  StatementPreview,
  StatementQuery,
} from './schemas.ts';
import { needsColumns, summarizeStatement, summarizeTotals } from './summary.ts';

// An import turns a file or SMS text into credits (reading/), and finds each one's customer or its
// stored payment (matching/). It keeps only payments and keyed hashes, so confirming sends the file again.

/** Runs in a worker thread. */
export function readUpload(
  body: Uint8Array,
  today: string,
  { columns }: StatementQuery,
): Promise<Statement> {
  return readStatement(Buffer.from(body), today, columns);
}

function requireStatementPermissions({ member }: MemberRequestContext): void {
  for (const flag of STATEMENT_PERMISSIONS) requirePermission(member, flag);
}

async function matchStatement(
  config: ServerConfig,
  context: ReadContext,
  statement: Statement,
): Promise<MatchedStatement> {
  const storedRows = await loadStoredRows(context, statement);
  const pool = createPaymentPool(storedRows);
  const matches = await matchCredits(statement.credits, storedRows, pool, (text) =>
    computeHmac(config, 'statement', `${context.businessId}:${text}`),
  );
  return { storedRows, pool, matches };
}

/** Runs in a worker thread. */
export async function previewUpload(
  context: ReadContext,
  config: ServerConfig,
  body: Uint8Array,
  query: StatementQuery,
): Promise<StatementPreview> {
  const statement = await readUpload(body, context.today, query);
  return summarizeStatement(statement, await matchStatement(config, context, statement));
}

export function previewStatement(
  request: MemberRequestContext,
  body: Buffer,
  query: StatementQuery,
): Promise<StatementPreview> {
  requireStatementPermissions(request);
  const task = { moduleUrl: import.meta.url, run: previewUpload };
  return runWorkerRead(request, task, request.config, body, query);
}

/** Matches again under the business's lock, so concurrent imports record a credit once. */
export async function importPayments(
  request: MemberRequestContext,
  body: Buffer,
  query: PaymentImportQuery,
): Promise<PaymentImport> {
  requireStatementPermissions(request);
  // Parsing precedes the transaction, so that it does not hold the business's lock.
  const statement = await request.workerPool.runTask(
    { moduleUrl: import.meta.url, run: readUpload },
    [body, getBusinessDate(request.clock.getNow()), query],
    request.disconnectSignal,
  );
  if (needsColumns(statement))
    throw new HttpError(
      422,
      'IMPORT_HAS_ERRORS',
      'columns must include date, and credit or amount',
    );
  const { choices = [], importId = randomUUID() } = query;

  return runMemberTransaction(request, async (context) => {
    const matched = await matchStatement(request.config, context, statement);
    const plan = planImport(matched, choices, importId);
    const confirmedHashes = plan.links
      .filter((link) => link.isConfirmed)
      .flatMap((link) => [link.creditHash, link.payerHash ?? []].flat());
    await saveChanges(
      context,
      plan.payments.flatMap((payment) => planPayment(payment, context.member.id, context)),
    );
    await clearPayerHashes(context, [...plan.ignoredHashes]);
    await insertLinks(context, plan.links);
    await deleteIgnoredHashes(context, confirmedHashes);
    await insertIgnoredHashes(context, plan.ignoredHashes);
    return {
      ...summarizeTotals(statement),
      recordedCount: plan.recordedCredits.length,
      recordedTotalPaise: sumBy(plan.recordedCredits, (credit) => credit.amountPaise),
      openCount: plan.openCount,
    };
  });
}

/** Removes a confirmation or a "Not a customer". Recorded payments stay. */
export async function forgetPayer(
  request: MemberRequestContext,
  memoryIds: readonly string[],
): Promise<void> {
  requireStatementPermissions(request);
  await runMemberTransaction(request, async (context) => {
    await clearPayerHashes(context, memoryIds);
    await deleteIgnoredHashes(context, memoryIds);
  });
}
