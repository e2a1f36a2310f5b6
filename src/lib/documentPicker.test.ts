import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { pickDocument } from './documentPicker';

jest.mock('expo-document-picker');

it('resolves with null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickDocument(['text/csv'])).toBeNull();
});

it('reads the cached copy under its original name', async () => {
  const cachedFile = new File(Paths.cache, '6f1c.csv');
  cachedFile.create();
  cachedFile.write(Uint8Array.of(97, 44, 98));
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'customers.csv', uri: cachedFile.uri, lastModified: 0 }],
  });

  const document = await pickDocument(['text/csv']);

  expect(document).toMatchObject({ fileName: 'customers.csv', sizeBytes: 3 });
  expect(await document?.readBytes()).toEqual(Uint8Array.of(97, 44, 98));
});
