import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedDocument, SharedDocument } from './device';

export async function openDocument({ uri, fileName }: SharedDocument): Promise<PickedDocument> {
  const file = new File(uri);
  return { fileName, sizeBytes: file.size, readBytes: () => file.bytes() };
}

export async function pickDocument(mimeTypes: string[]): Promise<PickedDocument | null> {
  // expo-file-system can read the document only after it is copied to the cache directory.
  const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  return asset ? openDocument({ uri: asset.uri, fileName: asset.name }) : null;
}
