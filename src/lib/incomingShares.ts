import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';

import type { IncomingShare } from './device';

/** `shareType` cannot tell a file from text: Android reports a CSV file as text. */
const FILE_URI_PATTERN = /^(content|file):\/\//;

export async function takeIncomingShare(): Promise<IncomingShare | null> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return null;
  try {
    // Resolving a shared link would download it.
    if (!payloads.some(({ value }) => FILE_URI_PATTERN.test(value)))
      return { text: payloads.map(({ value }) => value).join('\n\n') };
    const file = (await getResolvedSharedPayloadsAsync()).find(({ contentUri }) => contentUri);
    return file?.contentUri ? { uri: file.contentUri, fileName: file.originalName ?? '' } : null;
  } finally {
    clearSharedPayloads();
  }
}
