import type { z } from 'zod';
import { idField } from '../../domain/fields.ts';
import { pageQuerySchema } from '../../http/pagination.ts';

export const stockMovementQuerySchema = pageQuerySchema.extend({ productId: idField.optional() });
export type StockMovementQuery = z.infer<typeof stockMovementQuerySchema>;
