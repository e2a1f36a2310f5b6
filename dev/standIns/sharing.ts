import type { SharedFile } from '../../src/lib/device';
import { getPreviewSettings } from '../previewSettings';

function assertSharingAvailable(): void {
  if (getPreviewSettings().isSharingUnavailable) {
    throw new Error('The preview setting isSharingUnavailable is true');
  }
}

export async function shareText(text: string): Promise<void> {
  assertSharingAvailable();
  window.alert(text);
}

export async function shareFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
  assertSharingAvailable();
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.download = fileName;
  link.click();
}
