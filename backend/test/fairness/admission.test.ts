import { once } from 'node:events';
import { expect, it, onTestFinished } from 'vitest';
import { endpoints, REPORT_OPERATION_IDS } from '../../src/endpoints.ts';
import { WORKLOAD_LIMITS } from '../../src/runtime/admission.ts';
import { createOwner } from '../support/accounts.ts';
import { createApiClient } from '../support/apiClient.ts';
import { createBilledAccount } from '../support/billing.ts';
import { uploadFile } from '../support/spreadsheets.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const POLL_OPTIONS = { timeout: 30_000 };
const STATEMENT = 'Date,Narration,Credit\n01/11/2026,UPI/ASHA PATIL,100';

/** Queues tasks of the owner's business that end with the test. */
function occupyQueue(
  workload,
  { businessId },
  taskCount = WORKLOAD_LIMITS[workload].maxTasksPerBusiness,
) {
  const testEnd = new AbortController();
  const completion = once(testEnd.signal, 'abort');
  onTestFinished(() => testEnd.abort());
  const queue = server.dependencies.admissionQueues[workload];
  for (let index = 0; index < taskCount; index += 1) {
    void queue.runTask(businessId, new AbortController().signal, () => completion);
  }
}

function countFileTasks({ businessId }) {
  return server.dependencies.admissionQueues.file.countTasks(businessId);
}

it.each([
  ['an export', 'file', (client) => client.get('/exports/customers')],
  ['an import', 'file', (client) => uploadFile(client, '/imports/customers/preview', 'Name\nAsha')],
  ['a statement', 'file', (client) => uploadFile(client, '/imports/payments/preview', STATEMENT)],
  ['a month report', 'report', (client) => client.get('/reports/month?month=2026-11')],
])(
  'refuses %s of a business whose queue is full, and serves another',
  async (_name, workload, sendRequest) => {
    const [busyOwner, otherOwner] = [await createOwner(server), await createOwner(server)];
    occupyQueue(workload, busyOwner);

    const refusal = await sendRequest(busyOwner).expect(429);

    expect(refusal.headers['retry-after']).toBe('5');
    await sendRequest(otherOwner).expect(200);
  },
);

it("asks a customer to open a bill link again while its business's queue is full", async () => {
  const { owner, invoice } = await createBilledAccount(server);
  const { body } = await owner.get(`/invoices/${invoice.id}/link`).expect(200);
  occupyQueue('invoice', owner);

  const response = await createApiClient(server).get(new URL(body.url).pathname).expect(429);

  expect(response.headers['retry-after']).toBe('5');
  expect(response.text).toContain('Please open this link again');
});

it("serves an invoice while the business's route PDFs are refused", async () => {
  const { owner, invoice } = await createBilledAccount(server);
  occupyQueue('file', owner);

  await owner.get('/route-invoices/pdf?month=2026-11').expect(429);
  await owner.get(`/invoices/${invoice.id}/pdf`).expect(200);
});

it('serves three requests of each kind at once', async () => {
  const { owner, invoice } = await createBilledAccount(server);
  const paths = [
    '/exports/customers',
    '/route-invoices/pdf?month=2026-11',
    '/reports/month?month=2026-11',
    '/invoices/summary?month=2026-11',
    `/invoices/${invoice.id}/pdf`,
  ].flatMap((path) => [path, path, path]);

  const responses = await Promise.all(paths.map((path) => owner.get(path)));

  expect(responses.map(({ status }) => status)).toEqual(paths.map(() => 200));
});

it('drops the running and the waiting exports of a client that disconnects', async () => {
  const owner = await createOwner(server);
  const client = await server.database.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query(
    'begin; set local idle_in_transaction_session_timeout = 0; lock table customers',
  );
  const requests = Array.from({ length: 3 }, () => owner.get('/exports/customers').end(() => {}));
  await expect.poll(() => countFileTasks(owner), POLL_OPTIONS).toBe(3);

  for (const request of requests) request.abort();

  await expect.poll(() => countFileTasks(owner), POLL_OPTIONS).toBe(0);
});

it('names only existing operations as reports', () => {
  const reports = endpoints.filter(({ workload }) => workload === 'report');

  expect(new Set(reports.map(({ operationId }) => operationId))).toEqual(REPORT_OPERATION_IDS);
});
