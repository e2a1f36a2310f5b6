import { Linking } from 'react-native';

import { openUrl } from './links';

it('opens a scheme that the manifest does not declare', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

  await openUrl('tel:+919876543210');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+919876543210');
});

it('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

  await expect(openUrl('tel:+919876543210')).rejects.toThrow('No Activity found');
});
