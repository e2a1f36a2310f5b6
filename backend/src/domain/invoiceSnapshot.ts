import { z } from 'zod';

import { UNITS } from './enums.ts';

// The parts of an invoice that are copied from rows that can change later.

export const invoiceSellerSchema = z
  .object({
    name: z.string(),
    address: z.string().nullable(),
    phone: z.string().nullable(),
    gstin: z.string().nullable(),
    upiId: z.string().nullable(),
  })
  .meta({ id: 'InvoiceSeller' });
export type InvoiceSeller = z.infer<typeof invoiceSellerSchema>;

export function toInvoiceSeller({
  name,
  address,
  phone,
  gstin,
  upiId,
}: InvoiceSeller): InvoiceSeller {
  return { name, address, phone, gstin, upiId };
}

export const invoiceBuyerSchema = z
  .object({
    name: z.string(),
    addressLine: z.string(),
    landmark: z.string().nullable(),
    phone: z.string().nullable(),
    gstin: z.string().nullable(),
  })
  .meta({ id: 'InvoiceBuyer' });
export type InvoiceBuyer = z.infer<typeof invoiceBuyerSchema>;

const monthlyDaysSchema = z
  .object({
    dayCount: z.int().describe('The days subscribed and not paused.'),
    monthDayCount: z.int(),
    periods: z
      .array(
        z.object({
          subscriptionId: z.uuid(),
          fromDate: z.iso.date(),
          toDate: z.iso.date(),
          qty: z.number(),
        }),
      )
      .describe('Those days, with the quantity that the rate covers on each.'),
  })
  .meta({ id: 'MonthlyDays' });
export type MonthlyDays = z.infer<typeof monthlyDaysSchema>;

export const invoiceLineSchema = z
  .object({
    productId: z.uuid(),
    name: z.string(),
    unit: z.enum(UNITS),
    packSize: z.number(),
    hsnCode: z.string().nullable(),
    gstRatePercent: z.number(),
    qty: z.number(),
    pricePaise: z.int(),
    amountPaise: z.int(),
    monthly: monthlyDaysSchema
      .optional()
      .describe('With it, `pricePaise` is a monthly rate and `qty` the quantity subscribed.'),
  })
  .meta({ id: 'InvoiceLine' });
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;

export const dailyQuantitySchema = z
  .object({ productId: z.uuid(), date: z.iso.date(), qty: z.number() })
  .meta({ id: 'DailyQuantity' });
export type DailyQuantity = z.infer<typeof dailyQuantitySchema>;
