import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, selectOption } from '../../../test/support/interactions';
import { pickDate, renderScreen } from '../../../test/support/render';
import { DormancyNotice } from './DormancyNotice';

const business = { dormantSinceDate: '2026-08-01' };

async function openSheet() {
  const resumeBusiness = jest.fn();
  const responses = { 'POST /dormancy/resume': ({ body }) => resumeBusiness(body) };
  const app = await renderScreen(<DormancyNotice />, { business, responses });
  await pressButton('Answer');
  return { ...app, resumeBusiness };
}

it('needs an answer before it saves', async () => {
  const { resumeBusiness } = await openSheet();

  await pressButton('Save');

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
  expect(resumeBusiness).not.toHaveBeenCalled();
});

it('sends no date for "Delivered as usual"', async () => {
  const { resumeBusiness } = await openSheet();

  await selectOption('Delivered as usual');
  await pressButton('Save');

  await waitFor(() => expect(resumeBusiness).toHaveBeenCalledWith({ stoppedFromDate: null }));
});

it('sends the date from which deliveries stopped', async () => {
  const { resumeBusiness, device } = await openSheet();

  await selectOption('Deliveries stopped');
  await pressButton(/Nothing delivered from/);
  await pickDate(device, '2026-09-15');
  await pressButton('Save');

  await waitFor(() =>
    expect(resumeBusiness).toHaveBeenCalledWith({ stoppedFromDate: '2026-09-15' }),
  );
});

it('tells a manager that the owner must answer', async () => {
  await renderScreen(<DormancyNotice />, { business, member: { role: 'manager' } });

  expect(await screen.findByText(/until the owner says/)).toBeOnTheScreen();
  expect(screen.queryByText('Answer')).toBeNull();
});
