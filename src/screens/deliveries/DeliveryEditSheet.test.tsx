import { randomUUID } from 'node:crypto';

import { createSubscriptionLine } from '@domain/deliveryLines';
import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, selectOption } from '../../../test/support/interactions';
import { renderScreen } from '../../../test/support/render';
import { buildRoundRows } from '../../../test/support/roundRows';
import { buildDelivery } from '../../../test/support/rowFactories';
import { DeliveryEditSheet } from './DeliveryEditSheet';

const rows = buildRoundRows([{ lockedThroughDates: ['2026-11-05'] }], { quantityStep: 0.5 });
const [subscription] = rows.subscriptions;

async function renderSheet(line, member = {}) {
  const onClose = jest.fn();
  const app = await renderScreen(
    <DeliveryEditSheet
      customer={rows.customers[0]}
      date={line.date}
      lines={[line]}
      onClose={onClose}
    />,
    { rows, member },
  );
  await screen.findByText('Customer 1');

  /** Returns the lines that were queued. */
  async function saveSheet() {
    await pressButton('Save');
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    return (await app.listQueuedItems()).flatMap((item) => item.payload.lines);
  }
  return { saveSheet, onNavigate: app.onNavigate };
}

it('delivers less than expected as a negative extra', async () => {
  const { saveSheet } = await renderSheet(buildDelivery(subscription));

  await pressButton('Decrease Quantity');

  expect(await saveSheet()).toMatchObject([
    { status: 'delivered', expectedQty: 1, extraQty: -0.5 },
  ]);
});

it('changes a delivered line to skipped with a reason', async () => {
  const { saveSheet } = await renderSheet(buildDelivery(subscription));

  await selectOption('Skipped');
  await selectOption('Closed');

  expect(await saveSheet()).toMatchObject([{ status: 'skipped', skipReason: 'closed' }]);
});

it('sends an extra for a future date without a status', async () => {
  const { saveSheet } = await renderSheet(
    createSubscriptionLine(subscription, '2026-11-12', { ...subscription, expectedQty: 1 }),
  );

  await pressButton('Increase Cow milk');

  const [{ status, extraQty }] = await saveSheet();
  expect({ status, extraQty }).toEqual({ status: undefined, extraQty: 0.5 });
});

it('queues nothing for an unchanged line', async () => {
  const { saveSheet } = await renderSheet(buildDelivery(subscription));

  expect(await saveSheet()).toEqual([]);
});

it('cancels a delivered one-off order', async () => {
  const { saveSheet } = await renderSheet(
    buildDelivery(subscription, { id: randomUUID(), subscriptionId: null }),
  );

  await selectOption('Cancelled');

  expect(await saveSheet()).toMatchObject([{ status: 'pending' }, { expectedQty: 0 }]);
});

it('saves a changed quantity and an order that is added after it', async () => {
  const { saveSheet } = await renderSheet(buildDelivery(subscription));
  await pressButton('Increase Quantity');

  await pressButton('One-off order');

  await screen.findByText('Already delivered');
  expect(await saveSheet()).toMatchObject([
    { extraQty: 0.5 },
    { subscriptionId: null, expectedQty: 1 },
  ]);
});

describe('a locked date', () => {
  const lockedLine = buildDelivery(subscription, { date: '2026-11-05' });

  it('cannot be saved', async () => {
    await renderSheet(lockedLine);

    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });

  it('offers an adjustment for the line', async () => {
    const { onNavigate } = await renderSheet(lockedLine);

    await pressButton('Add adjustment');

    expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
      name: 'Adjustment',
      params: { delivery: { id: lockedLine.id, deliveredQty: 1 } },
    });
  });

  it('tells a member without manage_payments to ask the owner', async () => {
    await renderSheet(lockedLine, { role: 'staff' });

    expect(screen.getByText(/Ask the owner/)).toBeOnTheScreen();
  });
});
