import type { HttpClient } from './client';
import type { RequestBody, ResponseBody } from './operations';

export type AdjustmentInput = RequestBody<'/adjustments'>;
export type DeliveryCorrection = RequestBody<'/adjustments/preview'>['delivery'];
export type AdjustmentPreview = ResponseBody<'/adjustments/preview', 'post'>;

export function previewAdjustment(
  api: HttpClient,
  body: RequestBody<'/adjustments/preview'>,
): Promise<AdjustmentPreview> {
  return api.post('/adjustments/preview', { body });
}

export function createAdjustment(
  api: HttpClient,
  body: AdjustmentInput,
): Promise<ResponseBody<'/adjustments', 'post'>> {
  return api.post('/adjustments', { body });
}
