import { act, screen, userEvent } from '@testing-library/react-native';

import { ErrorResponse } from '../../../dev/inMemoryServer/http';
import { pressButton } from '../../../test/support/interactions';
import { renderScreen, renderStackScreen } from '../../../test/support/render';
import { buildCustomer } from '../../../test/support/rowFactories';
import type { TestApp } from '../../../test/support/testApp';
import type { StatementCredit, StatementPreview } from '../../hooks/queries/statements';
import { IncomingShareListener } from './IncomingShareListener';
import { StatementScreen } from './StatementScreen';

const PREVIEW_ROUTE = 'POST /imports/payments/preview';
const CONFIRM_ROUTE = 'POST /imports/payments';
const FORGET_ROUTE = 'POST /imports/payments/forget';
const customerId = '3f2a9c1b-7d4e-4a60-9b1c-5e8f0a2d6c47';

function buildPreview(credit: Partial<StatementCredit> = {}): StatementPreview {
  return {
    creditCount: 1,
    creditTotalPaise: 50_000,
    credits: [
      {
        index: 0,
        row: 2,
        date: '2026-11-01',
        amountPaise: 50_000,
        reference: null,
        payerName: 'ASHA PAT',
        payerUpiId: null,
        note: null,
        status: 'suggested',
        customerId: null,
        suggestions: [{ customerId, reasons: ['name'] }],
        isLikely: true,
        similarPayments: [],
        wasReversed: false,
        memoryIds: [],
        ...credit,
      },
    ],
    excludedCount: 0,
    unreadableRowCount: 0,
    unreadableRows: [],
    columns: [],
    needsColumns: false,
    balanceGapDate: null,
    returnedPayments: [],
  };
}

function renderSharedText(preview: object = buildPreview()): Promise<TestApp> {
  const result = {
    recordedCount: 1,
    recordedTotalPaise: 50_000,
    openCount: 0,
    unreadableRowCount: 0,
  };
  return renderStackScreen(
    StatementScreen,
    { share: { text: 'Rs.500 credited' } },
    {
      rows: { customers: [buildCustomer({ id: customerId, name: 'Asha Patil' })] },
      responses: { [PREVIEW_ROUTE]: preview, [CONFIRM_ROUTE]: result, [FORGET_ROUTE]: {} },
    },
  );
}

function listRequests({ server }: TestApp, route: string) {
  return server.requests.filter((request) => request.route === route);
}

it('records a likely credit once it is accepted', async () => {
  const app = await renderSharedText();

  await pressButton('Accept 1 match');
  await pressButton('Record 1 payment · ₹500');

  expect(await screen.findByText('1 payment recorded')).toBeVisible();
  expect(listRequests(app, CONFIRM_ROUTE)).toMatchObject([{ query: { choices: '0:3f2a9c1b' } }]);
});

it('counts a chosen credit as the equal payment that was typed earlier', async () => {
  const similarPayments = [{ customerId, amountPaise: 50_000, date: '2026-11-09' }];
  await renderSharedText(buildPreview({ isLikely: false, similarPayments }));

  await userEvent.press(await screen.findByRole('checkbox'));

  expect(screen.getByText('Counted as the ₹500 of 9 Nov')).toBeVisible();
  expect(screen.getByText('Save, with no new payment')).toBeVisible();
});

it('hides the list after a lost response, and repeats the same request', async () => {
  const app = await renderSharedText(buildPreview({ status: 'certain', customerId }));
  app.server.loseNextResponse(CONFIRM_ROUTE);
  await pressButton('Record 1 payment · ₹500');
  expect(await screen.findByText('These may already be recorded')).toBeVisible();
  expect(screen.queryByText('Asha Patil')).toBeNull();

  await pressButton('Retry');

  expect(await screen.findByText('1 payment recorded')).toBeVisible();
  const [firstRequest, secondRequest] = listRequests(app, CONFIRM_ROUTE);
  expect(secondRequest?.query).toEqual(firstRequest?.query);
});

it('forgets a payer and matches again', async () => {
  const app = await renderSharedText(buildPreview({ status: 'not_customer', memoryIds: ['hash'] }));
  await pressButton('More for ASHA PAT, ₹500');
  app.server.responses[PREVIEW_ROUTE] = buildPreview();

  await pressButton('Forget this payer');
  await pressButton('Forget this payer');

  expect(await screen.findByText('Accept 1 match')).toBeVisible();
  expect(listRequests(app, FORGET_ROUTE)).toMatchObject([{ body: { memoryIds: ['hash'] } }]);
});

it('asks for the column that no title names', async () => {
  const columns = [
    { title: 'Date', sample: '01/11/26', field: 'date' },
    { title: 'Aale', sample: '500', field: null },
  ];
  const app = await renderSharedText({ ...buildPreview(), columns, needsColumns: true });
  await pressButton(/B · Aale/);
  app.server.responses[PREVIEW_ROUTE] = buildPreview();

  await userEvent.press(await screen.findByText('Money received'));
  await pressButton('Use these columns');

  expect(await screen.findByText('Asha Patil')).toBeVisible();
  expect(listRequests(app, PREVIEW_ROUTE).at(-1)?.query).toEqual({ columns: 'date,credit' });
});

it('says what to download instead of a PDF', async () => {
  await renderSharedText(new ErrorResponse(422, 'FILE_UNREADABLE', { reason: 'PDF' }));

  expect(await screen.findByText(/choose Excel \(XLS, XLSX\) or CSV/)).toBeVisible();
});

it('opens a share that arrives as the app returns to the foreground', async () => {
  const { device, onNavigate } = await renderScreen(<IncomingShareListener />);
  const share = { text: 'Rs.500 credited' };
  device.takeIncomingShare.mockResolvedValueOnce(share);

  await act(async () => device.emitAppStateChange(true));

  expect(onNavigate.mock.lastCall).toMatchObject([
    { payload: { name: 'Statement', params: { share } } },
  ]);
});
