import { screen } from '@testing-library/react-native';

import { ErrorResponse } from '../../../dev/inMemoryServer/http';
import { pressButton } from '../../../test/support/interactions';
import { renderStackScreen } from '../../../test/support/render';
import type { TestApp } from '../../../test/support/testApp';
import type { CustomerImport } from '../../hooks/queries/spreadsheets';
import { ImportScreen } from './ImportScreen';

const PREVIEW_ROUTE = 'POST /imports/customers/preview';
const CONFIRM_ROUTE = 'POST /imports/customers';

function buildPreview(overrides: Partial<CustomerImport> = {}): CustomerImport {
  return {
    sheetNames: [''],
    sheetIndex: 0,
    columns: [{ title: 'Name', sample: 'Asha', field: 'name' }],
    rowCount: 1,
    openQuestionCount: 0,
    questions: [],
    errorCount: 0,
    errors: [],
    warnings: [],
    customerCount: 1,
    subscriptionCount: 0,
    openingBalanceTotalPaise: 0,
    depositTotalPaise: 0,
    newProductNames: [],
    newRouteNames: [],
    sampleCustomers: [],
    updatedCustomerCount: 0,
    updates: [],
    advanceTotalPaise: 0,
    dailyQuantities: [],
    ownPriceCount: 0,
    ownPrices: [],
    ...overrides,
  };
}

function renderImport(preview: object = buildPreview()): Promise<TestApp> {
  return renderStackScreen(ImportScreen, undefined, {
    responses: { [PREVIEW_ROUTE]: preview, 'GET /imports/customers/latest': { latest: null } },
  });
}

async function pickFile({ device }: TestApp, sizeBytes = 9): Promise<void> {
  device.pickDocument.mockResolvedValue({
    fileName: 'register.csv',
    sizeBytes,
    readBytes: async () => new Uint8Array(sizeBytes),
  });
  await pressButton('Choose file');
}

it('refuses a file over 5 MB without uploading it', async () => {
  const app = await renderImport();

  await pickFile(app, 5 * 1024 * 1024 + 1);

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
  expect(app.server.requests.map(({ route }) => route)).not.toContain(PREVIEW_ROUTE);
});

it.each([
  [
    /choose “Excel Workbook \(.xlsx\)” or “CSV UTF-8”/,
    new ErrorResponse(422, 'FILE_UNREADABLE', { reason: 'NOT_UTF8' }),
  ],
  [
    /Row 7 has a quotation mark/,
    new ErrorResponse(422, 'FILE_UNREADABLE', { reason: 'UNBALANCED_QUOTE', row: 7 }),
  ],
  [/goes past 20,000 rows/, new ErrorResponse(422, 'TOO_MANY_ROWS')],
])('explains a refused file with %s', async (expectedText, response) => {
  await pickFile(await renderImport(response));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('translates the codes of a changed billing cycle', async () => {
  const changes = [{ field: 'billingCycle', previousValue: 'half_monthly', value: 'ten_day' }];
  const updates = [{ name: 'Asha', changes, subscriptions: [] }];

  await pickFile(await renderImport(buildPreview({ updatedCustomerCount: 1, updates })));

  expect(await screen.findByText(/Every ten days/)).toHaveTextContent(/Twice a month/);
});

it('names the skipped rows, and offers no confirmation when nothing is new', async () => {
  const preview = buildPreview({
    customerCount: 0,
    warnings: [{ code: 'CUSTOMER_EXISTS', rowCount: 350, rows: [2, 3] }],
  });

  await pickFile(await renderImport(preview));

  expect(await screen.findByText('Rows 2, 3 and 348 more')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
});

it('keeps the file for a retry when the server is unreachable', async () => {
  const app = await renderImport();
  app.server.isReachable = false;
  await pickFile(app);
  await screen.findByText('No internet');

  app.server.isReachable = true;
  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Add 1 customer' })).toBeOnTheScreen();
});

it('shows the problems that arose between the preview and confirming', async () => {
  const app = await renderImport();
  await pickFile(app);
  await screen.findByText('Add 1 customer');
  app.server.responses[CONFIRM_ROUTE] = new ErrorResponse(422, 'IMPORT_HAS_ERRORS');
  app.server.responses[PREVIEW_ROUTE] = buildPreview({
    errorCount: 1,
    errors: [
      {
        code: 'CUSTOMER_MAY_EXIST',
        row: 2,
        column: 'A',
        field: 'name',
        value: 'Asha',
        otherRow: null,
      },
    ],
  });

  await pressButton('Add 1 customer');

  expect(await screen.findByText('Row 2, column A · Name')).toBeOnTheScreen();
});

it('says that nothing was new when another phone imported the file first', async () => {
  const app = await renderImport();
  await pickFile(app);
  app.server.responses[CONFIRM_ROUTE] = buildPreview({ customerCount: 0 });

  await pressButton('Add 1 customer');

  expect(await screen.findByText('This file has nothing new to add.')).toBeOnTheScreen();
});

it('offers a manager no price list', async () => {
  await renderStackScreen(ImportScreen, undefined, { member: { role: 'manager' } });

  expect(await screen.findByText('Get the template')).toBeOnTheScreen();
  expect(screen.queryByText('Price list')).toBeNull();
});
