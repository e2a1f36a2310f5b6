import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, waitFor } from '@testing-library/react-native';

import { renderWithProviders } from '../../test/support/render';
import { buildCustomer, buildRoute } from '../../test/support/rowFactories';
import { listCustomers } from '../db/queries/masterData';
import { saveCustomer } from '../services/customers';
import { useLocalQuery } from './useLocalQuery';
import { useServerMutation } from './useServerMutation';
import { usePagedServerQuery, useServerQuery } from './useServerQuery';
import { useToday } from './useToday';

const Stack = createNativeStackNavigator();
const customers = [buildCustomer({ name: 'Asha' }), buildCustomer({ name: 'Bala' })];
const renaming = { id: customers[1].id, name: 'Chitra' };

async function renderScreenHook(useHook, responses = {}) {
  const navigation = createNavigationContainerRef();
  const onRender = jest.fn(() => null);
  const HookScreen = () => onRender(useHook());
  const app = await renderWithProviders(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Hook" component={HookScreen} />
        <Stack.Screen name="Cover">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    { rows: { customers }, responses },
  );
  return { app, navigation, getResult: () => onRender.mock.lastCall[0] };
}

describe('useLocalQuery', () => {
  async function renderCustomerQuery(options = {}) {
    const readData = jest.fn(listCustomers);
    const hook = await renderScreenHook(function useCustomers() {
      return useLocalQuery(['customers'], readData, options).data;
    });
    await waitFor(() => expect(hook.getResult()).toHaveLength(2));
    const waitForRename = () => waitFor(() => expect(hook.getResult()[1].name).toBe('Chitra'));
    return { ...hook, readData, waitForRename };
  }

  it('shows a write, and keeps the identity of unchanged rows', async () => {
    const { app, getResult, waitForRename } = await renderCustomerQuery();
    const [unchangedRow] = getResult();

    await act(() => app.run(saveCustomer, renaming));
    await waitForRename();

    expect(getResult()[0]).toBe(unchangedRow);
  });

  it('shows a pulled change', async () => {
    const { app, getResult } = await renderCustomerQuery();
    app.server.sync.putRows({ customers: [buildCustomer()] });

    await act(() => app.sync());

    await waitFor(() => expect(getResult()).toHaveLength(3));
  });

  it.each([
    ['a pull without changes', {}, (app) => app.sync()],
    ['a write to another table', { tables: ['routes'] }, (app) => app.run(saveCustomer, renaming)],
  ])('does not run after %s', async (_, options, performAction) => {
    const { app, readData } = await renderCustomerQuery(options);

    await act(() => performAction(app));

    expect(readData).toHaveBeenCalledTimes(1);
  });

  it('runs once on return for all the writes made while its screen was hidden', async () => {
    const { app, navigation, readData, waitForRename } = await renderCustomerQuery();
    await act(async () => navigation.navigate('Cover'));
    await act(() => app.run(saveCustomer, { ...renaming, name: 'Bina' }));
    await act(() => app.run(saveCustomer, renaming));

    await act(async () => navigation.goBack());
    await waitForRename();

    expect(readData).toHaveBeenCalledTimes(2);
  });
});

it('refetches a server query after a pull that brought a change', async () => {
  const { app, getResult } = await renderScreenHook(
    function useDues() {
      return useServerQuery(['dues'], (api) => api.get('/dues')).data;
    },
    { 'GET /dues': { totalPaise: 1 } },
  );
  await waitFor(() => expect(getResult()).toEqual({ totalPaise: 1 }));
  app.server.responses['GET /dues'] = { totalPaise: 2 };
  app.server.sync.putRows({ routes: [buildRoute()] });

  await act(() => app.sync());

  await waitFor(() => expect(getResult()).toEqual({ totalPaise: 2 }));
});

it('refetches a failed server query once the server is reachable again', async () => {
  const { app, getResult } = await renderScreenHook(function useDues() {
    return useServerQuery(['dues'], (api) => api.get('/dues')).status;
  });
  await waitFor(() => expect(getResult()).toBe('error'));
  app.server.loseNextResponse('GET /sync');
  await act(() => app.sync().catch(() => undefined));
  app.server.responses['GET /dues'] = { totalPaise: 1 };

  await act(() => app.sync());

  await waitFor(() => expect(getResult()).toBe('success'));
});

it('appends the next page of a paged query', async () => {
  const { getResult } = await renderScreenHook(
    function useDues() {
      return usePagedServerQuery(['dues'], (api, cursor) =>
        api.get('/dues', { query: { cursor } }),
      );
    },
    {
      'GET /dues': ({ query }) =>
        query.cursor ? { items: [3], nextCursor: null } : { items: [1, 2], nextCursor: 'next' },
    },
  );
  await waitFor(() => expect(getResult().items).toEqual([1, 2]));

  await act(async () => getResult().loadMore());

  await waitFor(() => expect(getResult().items).toEqual([1, 2, 3]));
});

describe('useServerMutation', () => {
  const generateInvoices = (api) => api.post('/invoices/generate', { body: { month: '2026-11' } });

  async function renderMutationWithQueuedItem() {
    const { app, getResult } = await renderScreenHook(
      function useGenerate() {
        return useServerMutation(generateInvoices);
      },
      { 'POST /invoices/generate': { draftCount: 1 } },
    );
    await act(() => app.run(saveCustomer, renaming));
    const listRoutes = () => app.server.requests.map(({ route }) => route);
    return { server: app.server, mutate: getResult(), listRoutes };
  }

  it('pushes before the request and pulls after it', async () => {
    const { mutate, listRoutes } = await renderMutationWithQueuedItem();

    await mutate();

    expect(listRoutes()).toEqual(['POST /outbox', 'POST /invoices/generate', 'GET /sync']);
  });

  it('does not send the request when the push fails', async () => {
    const { server, mutate, listRoutes } = await renderMutationWithQueuedItem();
    server.loseNextResponse('POST /outbox');

    await expect(mutate()).rejects.toMatchObject({ code: 'OFFLINE' });

    expect(listRoutes()).toEqual(['POST /outbox']);
  });

  it('returns the result when only the pull fails', async () => {
    const { server, mutate } = await renderMutationWithQueuedItem();
    server.loseNextResponse('GET /sync');

    expect(await mutate()).toEqual({ draftCount: 1 });
  });
});

it('moves to the next date when the app returns after midnight in India', async () => {
  const { app, getResult } = await renderScreenHook(useToday);
  app.device.getNow.mockReturnValue(new Date('2026-11-30T18:30:00Z'));

  await act(async () => app.device.emitAppStateChange(true));

  expect(getResult()).toBe('2026-12-01');
});
