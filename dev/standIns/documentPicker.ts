import { getDocumentAsync } from 'expo-document-picker';

import type { PickedDocument } from '../../src/lib/device';

export async function pickDocument(mimeTypes: string[]): Promise<PickedDocument | null> {
  const { output } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const file = output?.[0];
  if (!file) return null;

  return {
    fileName: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
