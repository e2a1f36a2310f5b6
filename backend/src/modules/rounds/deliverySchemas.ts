import { z } from 'zod';
import { checkDateRange, dateField, idField, monthField } from '../../domain/fields.ts';
import { pageQuerySchema } from '../../http/pagination.ts';

export const deliveryQuerySchema = pageQuerySchema
  .extend({
    fromDate: dateField,
    toDate: dateField,
    customerId: idField.optional(),
    routeId: idField.optional(),
  })
  .superRefine(checkDateRange);
export type DeliveryQuery = z.infer<typeof deliveryQuerySchema>;

export const deliverySortKeySchema = z.object({ date: dateField, id: idField });
export type DeliverySortKey = z.infer<typeof deliverySortKeySchema>;

export const markRestSchema = z.object({
  month: monthField,
  toDate: dateField.optional().describe('Later dates stay unmarked.'),
  customerIds: z.array(idField).optional(),
});
export type MarkRestInput = z.infer<typeof markRestSchema>;

export const markRestResultSchema = z.object({ markedStopCount: z.int() });
export type MarkRestResult = z.infer<typeof markRestResultSchema>;
