import { screen, userEvent } from '@testing-library/react-native';

import { buildInvoice, buildMonthSummary } from '../../../test/support/invoiceFactories';
import { renderScreen } from '../../../test/support/render';
import type { TestAppOptions } from '../../../test/support/testApp';
import type { MonthSummary } from '../../hooks/queries/invoices';
import { BillingScreen } from './BillingScreen';
import { getNextStep } from './NextStepButtons';

function renderBilling(
  summary: Partial<MonthSummary>,
  responses: TestAppOptions['responses'] = {},
) {
  return renderScreen(<BillingScreen />, {
    responses: {
      'GET /invoices/summary': buildMonthSummary(summary),
      'GET /invoices': { items: [], nextCursor: null },
      ...responses,
    },
  });
}

it.each([
  [{ unbilledCustomerCount: 3 }, true, 'generate'],
  [{ unbilledCustomerCount: 3, draftCount: 3 }, true, 'finalize'],
  [{ finalCount: 3 }, true, 'send'],
  [{ finalCount: 1, unbilledCustomerCount: 2 }, true, 'generate'],
  [{ unbilledCustomerCount: 3, draftCount: 3 }, false, null],
  [{ finalCount: 3 }, false, 'send'],
])(
  'for %j and canManageBilling %s, the next step is %s',
  (counts, canManageBilling, expectedStep) => {
    expect(getNextStep(buildMonthSummary(counts), canManageBilling)).toBe(expectedStep);
  },
);

it("offers to send a cycle's bills while the rest of the month is unbilled", () => {
  const summary = buildMonthSummary({ finalCount: 1, unbilledCustomerCount: 2 });

  expect(getNextStep(summary, true, true)).toBe('generateOrSend');
});

it('opens on this month when last month has no deliveries', async () => {
  await renderBilling({});

  expect(await screen.findByText('November 2026')).toBeOnTheScreen();
  expect(await screen.findByText('Nothing to bill')).toBeOnTheScreen();
});

it('opens an earlier month that is not fully billed from its warning', async () => {
  await renderBilling({ unbilledCustomerCount: 1, earlierUnbilledMonths: ['2026-08'] });

  await userEvent.press(await screen.findByRole('button', { name: 'View' }));

  expect(await screen.findByText('August 2026')).toBeOnTheScreen();
  expect(await screen.findByText('1 customer is ready to bill')).toBeOnTheScreen();
});

it('says so when Generate cannot reach the server', async () => {
  const { server } = await renderBilling({ unbilledCustomerCount: 1 });
  await screen.findByText('1 customer is ready to bill');
  server.isReachable = false;

  await userEvent.press(screen.getByRole('button', { name: 'Generate bills' }));

  expect(await screen.findByText(/^Could not connect/)).toBeOnTheScreen();
});

it('searches the invoices on the server', async () => {
  await renderBilling(
    { finalCount: 1 },
    {
      'GET /invoices': ({ query }) => ({
        items: query.search === 'asha' ? [buildInvoice()] : [],
        nextCursor: null,
      }),
    },
  );

  await userEvent.paste(await screen.findByPlaceholderText('Search name or number'), ' asha ');

  expect(await screen.findByText('Asha Patil')).toBeOnTheScreen();
});
