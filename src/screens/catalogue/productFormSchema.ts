import { productPayloadSchema } from '@domain/payloads';
import type { z } from 'zod';

export const productFormSchema = productPayloadSchema
  .omit({ id: true, actionDate: true })
  .required();

export type ProductFormValues = z.infer<typeof productFormSchema>;
