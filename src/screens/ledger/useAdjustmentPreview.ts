import type { UseQueryResult } from '@tanstack/react-query';

import {
  previewAdjustment,
  type AdjustmentPreview,
  type DeliveryCorrection,
} from '../../api/adjustments';
import type { ScreenQueryOptions } from '../../hooks/useFocusedQueryOptions';
import { useServerQuery } from '../../hooks/useServerQuery';

/** Only the server knows the billed price and any earlier adjustment of a locked delivery. */
export function useAdjustmentPreview(
  customerId: string,
  delivery: DeliveryCorrection,
  options?: ScreenQueryOptions,
): UseQueryResult<AdjustmentPreview> {
  return useServerQuery(
    ['adjustmentPreview', delivery.id, delivery.deliveredQty],
    (api) => previewAdjustment(api, { customerId, delivery }),
    options,
  );
}
