import type { z } from 'zod';
import { businessInputSchema, checkInvoicePrefix } from '../../domain/accountInputs.ts';
import { hasPermission, type MemberAccess } from '../../domain/permissions.ts';
import type { Business } from '../../domain/rows.ts';
import type { BusinessRecord } from './repository.ts';

export const businessDetailsSchema = businessInputSchema.superRefine(checkInvoicePrefix);
export type BusinessDetails = z.infer<typeof businessDetailsSchema>;

export const businessUpdateSchema = businessInputSchema.partial();

export function toBusiness(business: BusinessRecord, viewer: MemberAccess): Business {
  const { id, name, language, gstin, address, phone, upiId, invoicePrefix } = business;
  const monthlyChargePaise = hasPermission(viewer, 'view_billing')
    ? business.monthlyChargePaise
    : null;
  return { id, name, language, gstin, address, phone, upiId, invoicePrefix, monthlyChargePaise };
}
