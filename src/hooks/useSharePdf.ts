import type { HttpClient } from '../api/client';
import { useDevice } from '../lib/DeviceContext';
import { useApi } from './useRuntime';

type SharePdf = (
  title: string,
  download: (api: HttpClient) => Promise<Uint8Array>,
) => Promise<void>;

export function useSharePdf(): SharePdf {
  const api = useApi();
  const device = useDevice();
  return async (title, download) => {
    const bytes = await download(api);
    await device.shareFile({ fileName: `${title}.pdf`, mimeType: 'application/pdf', bytes });
  };
}
