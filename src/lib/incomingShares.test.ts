import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';

import { takeIncomingShare } from './incomingShares';

jest.mock('expo-sharing');

beforeEach(() => jest.resetAllMocks());

it('resolves with null when nothing was shared', async () => {
  jest.mocked(getSharedPayloads).mockReturnValue([]);

  expect(await takeIncomingShare()).toBeNull();
});

it('returns shared text and clears it', async () => {
  jest.mocked(getSharedPayloads).mockReturnValue([{ shareType: 'text', value: 'Rs.500 credited' }]);

  expect(await takeIncomingShare()).toEqual({ text: 'Rs.500 credited' });
  expect(clearSharedPayloads).toHaveBeenCalledTimes(1);
});

it('returns the readable copy of a shared CSV file', async () => {
  const payload = { shareType: 'text', value: 'content://bank/1' } as const;
  jest.mocked(getSharedPayloads).mockReturnValue([payload]);
  jest.mocked(getResolvedSharedPayloadsAsync).mockResolvedValue([
    {
      ...payload,
      contentType: 'file',
      contentUri: 'file:///cache/april.csv',
      contentMimeType: 'text/csv',
      contentSize: 9,
      originalName: 'april.csv',
    },
  ]);

  expect(await takeIncomingShare()).toEqual({
    uri: 'file:///cache/april.csv',
    fileName: 'april.csv',
  });
});
