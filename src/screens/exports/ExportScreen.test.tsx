import { screen, waitFor } from '@testing-library/react-native';

import { ErrorResponse } from '../../../dev/inMemoryServer';
import { pressButton } from '../../../test/support/interactions';
import { renderScreen } from '../../../test/support/render';
import type { TestApp } from '../../../test/support/testApp';
import { AppError } from '../../hooks';
import { saveCustomer } from '../../services/customers';
import { ExportScreen } from './ExportScreen';
import { WorkbookRow } from './WorkbookRow';

const EXPORT_ROUTE = 'GET /exports/ledger';

function renderExport(): Promise<TestApp> {
  return renderScreen(<ExportScreen />, { responses: { [EXPORT_ROUTE]: new Uint8Array(4) } });
}

it('keeps the profit workbooks under More options', async () => {
  await renderExport();
  expect(screen.queryByRole('button', { name: /Profit/ })).not.toBeOnTheScreen();

  await pressButton('More options');

  expect(screen.getByRole('button', { name: /Profit/ })).toBeOnTheScreen();
});

it('sends unsynced work before it downloads', async () => {
  const app = await renderExport();
  await app.run(saveCustomer, { name: 'Asha Patil' });

  await pressButton(/Ledger/);

  await waitFor(() => expect(app.device.shareFile).toHaveBeenCalled());
  const routes = app.server.requests.map(({ route }) => route);
  expect(routes.filter((route) => ['POST /outbox', EXPORT_ROUTE].includes(route))).toEqual([
    'POST /outbox',
    EXPORT_ROUTE,
  ]);
});

it('downloads nothing when unsynced work cannot be sent', async () => {
  const app = await renderExport();
  await app.run(saveCustomer, { name: 'Asha Patil' });
  app.server.responses['POST /outbox'] = new ErrorResponse(503, 'SERVER_BUSY');

  await pressButton(/Ledger/);

  expect(await screen.findByText(/busy/)).toBeOnTheScreen();
  expect(app.device.shareFile).not.toHaveBeenCalled();
});

it('asks for a shorter period when the export has too many rows', async () => {
  const downloadWorkbook = jest.fn().mockRejectedValue(new AppError('TOO_MANY_ROWS', 'status 422'));
  await renderScreen(
    <WorkbookRow
      icon="book-outline"
      title="Ledger"
      subtitle=""
      fileName="Ledger"
      downloadWorkbook={downloadWorkbook}
    />,
  );

  await pressButton(/Ledger/);

  expect(await screen.findByText(/Choose a shorter period/)).toBeOnTheScreen();
});

it('shows a notice when the share sheet fails', async () => {
  const { device } = await renderExport();
  device.shareFile.mockRejectedValue(new Error('Sharing is unavailable'));

  await pressButton(/Ledger/);

  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});

it('shows a notice when the server is unreachable', async () => {
  const { server } = await renderExport();
  server.isReachable = false;

  await pressButton(/Ledger/);

  expect(await screen.findByText(/Check your internet/)).toBeOnTheScreen();
});
