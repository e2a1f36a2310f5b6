import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFile } from './device';

// Path separators, URI delimiters and the characters that Android's storage refuses.
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|#%[\]]/g;

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

/** The file is left in the cache directory, because the receiving app may read it later. */
export async function shareFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, fileName.replace(RESERVED_CHARACTER_PATTERN, '-'));
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
