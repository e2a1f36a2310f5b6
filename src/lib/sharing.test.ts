import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { shareFile, shareText } from './sharing';

jest.mock('expo-sharing');

const PDF_FILE = {
  fileName: 'GD-2611-0001.pdf',
  mimeType: 'application/pdf',
  bytes: Uint8Array.of(1, 2, 3),
};

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

describe('shareFile', () => {
  it('shares a file URI with its MIME type', async () => {
    await shareFile(PDF_FILE);

    expect(shareAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/^file:\/\/.*\/cache\/GD-2611-0001\.pdf$/),
      { mimeType: 'application/pdf' },
    );
  });

  it('replaces an earlier file of the same name', async () => {
    await shareFile(PDF_FILE);

    await shareFile({ ...PDF_FILE, bytes: Uint8Array.of(9) });

    expect([...(await getSharedFile().bytes())]).toEqual([9]);
  });

  it('replaces path separators and URI delimiters in the file name', async () => {
    await shareFile({ ...PDF_FILE, fileName: 'A/12#3?.pdf' });

    expect(getSharedFile().name).toBe('A-12-3-.pdf');
  });

  it('rejects when the share sheet fails', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('no activity'));

    await expect(shareFile(PDF_FILE)).rejects.toThrow('no activity');
  });
});

describe('shareText', () => {
  it('passes the text as the message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    await shareText('दूध 12 L');

    expect(share).toHaveBeenCalledWith({ message: 'दूध 12 L' });
  });
});
