import type { HttpClient } from './client';
import type { RequestBody, ResponseBody } from './operations';

export type PriceCorrectionRequest = RequestBody<'/price-corrections', 'post'>;
export type PriceCorrection = ResponseBody<'/price-corrections', 'post'>;

export function previewPriceCorrection(
  api: HttpClient,
  body: PriceCorrectionRequest,
): Promise<PriceCorrection> {
  return api.post('/price-corrections/preview', { body });
}

export function applyPriceCorrection(
  api: HttpClient,
  body: PriceCorrectionRequest,
): Promise<PriceCorrection> {
  return api.post('/price-corrections', { body });
}
