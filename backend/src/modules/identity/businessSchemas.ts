import type { z } from 'zod';
import { businessInputSchema, checkInvoicePrefix, type Business } from '../../domain/business.ts';
import { hasPermission, type MemberAccess } from '../../domain/permissions.ts';
import type { BusinessRecord } from './businessRepository.ts';

export const businessDetailsSchema = businessInputSchema.superRefine(checkInvoicePrefix);
export type BusinessDetails = z.infer<typeof businessDetailsSchema>;

export const businessUpdateSchema = businessInputSchema.partial();

export function toBusiness(business: BusinessRecord, viewer: MemberAccess): Business {
  const { id, name, language, gstin, address, phone, upiId, invoicePrefix } = business;
  const monthlyChargePaise = hasPermission(viewer, 'view_billing')
    ? business.monthlyChargePaise
    : null;
  const roundOffLimitPaise = hasPermission(viewer, 'view_dues')
    ? business.roundOffLimitPaise
    : null;
  return {
    id,
    name,
    language,
    gstin,
    address,
    phone,
    upiId,
    invoicePrefix,
    monthlyChargePaise,
    roundOffLimitPaise,
    requestMode: business.requestMode,
    requestCutoffTime: business.requestCutoffTime,
    dormantSinceDate: business.dormantSinceDate,
  };
}
