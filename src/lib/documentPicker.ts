import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedDocument } from './device';

export async function pickDocument(mimeTypes: string[]): Promise<PickedDocument | null> {
  // expo-file-system can read the document only after it is copied to the cache directory.
  const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (!asset) return null;

  const file = new File(asset.uri);
  return { fileName: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
}
