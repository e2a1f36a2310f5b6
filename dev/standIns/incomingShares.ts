import type { IncomingShare, PickedDocument, SharedDocument } from '../../src/lib/device';

/** The preview's address stands in for the share sheet: `?sharedText=…` or `?sharedFile=data:…`. */
export async function takeIncomingShare(): Promise<IncomingShare | null> {
  const parameters = new URLSearchParams(location.search);
  const text = parameters.get('sharedText');
  const uri = parameters.get('sharedFile');
  if (text || uri) history.replaceState(null, '', location.pathname);
  if (uri?.startsWith('data:')) return { uri, fileName: 'statement.csv' };
  return text ? { text } : null;
}

export async function openDocument({ uri, fileName }: SharedDocument): Promise<PickedDocument> {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return { fileName, sizeBytes: bytes.length, readBytes: async () => bytes };
}
