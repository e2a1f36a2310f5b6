import { addDays } from '@domain/dates';
import { act, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { renderScreen } from '../../../test/support/render';
import { buildRoundRows } from '../../../test/support/roundRows';
import { TODAY } from '../../../test/support/rowFactories';
import { saveCustomer } from '../../services/customers';
import { useRoundPrefetch, useRoundRows } from './roundRows';

const rows = buildRoundRows([{ name: 'Asha' }]);
const scope = { date: TODAY, routeId: rows.routes[0].id };

async function renderRoundHost() {
  const onRender = jest.fn();
  const onHostRender = jest.fn();
  function Round(props) {
    onRender(useRoundRows(props).rows?.stopRows[0].customer.name);
    return null;
  }
  function Host() {
    const [openScope, setOpenScope] = useState(null);
    onHostRender({ setOpenScope, prefetchRound: useRoundPrefetch() });
    return openScope && <Round {...openScope} />;
  }
  const app = await renderScreen(<Host />, { rows });
  const [{ setOpenScope, prefetchRound }] = onHostRender.mock.lastCall;

  /** Opens and closes a round. Returns each name that it rendered, or undefined for no rows. */
  async function visitRound(visitedScope = scope) {
    onRender.mockClear();
    await act(async () => setOpenScope(visitedScope));
    await waitFor(() => expect(onRender).toHaveBeenLastCalledWith(expect.any(String)));
    await act(async () => setOpenScope(null));
    return [...new Set(onRender.mock.calls.flat())];
  }
  const renameCustomer = (name) =>
    act(() => app.run(saveCustomer, { id: rows.customers[0].id, name }));
  return { visitRound, renameCustomer, prefetchRound };
}

describe('a reopened round', () => {
  it('has its rows in the first render', async () => {
    const { visitRound } = await renderRoundHost();
    await visitRound();

    expect(await visitRound()).toEqual(['Asha']);
  });

  it('never renders rows that changed while it was closed', async () => {
    const { visitRound, renameCustomer } = await renderRoundHost();
    await visitRound();

    await renameCustomer('Usha');

    expect(await visitRound()).toEqual([undefined, 'Usha']);
  });

  it('has changed rows in the first render after a prefetch', async () => {
    const { visitRound, renameCustomer, prefetchRound } = await renderRoundHost();
    await visitRound();
    await renameCustomer('Usha');

    await act(async () => prefetchRound(scope));

    expect(await visitRound()).toEqual(['Usha']);
  });

  it('is read again after another round was opened', async () => {
    const { visitRound } = await renderRoundHost();
    await visitRound();

    await visitRound({ ...scope, date: addDays(TODAY, 1) });

    expect(await visitRound()).toEqual([undefined, 'Asha']);
  });
});
