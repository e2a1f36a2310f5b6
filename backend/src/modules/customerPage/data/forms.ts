import type { z } from 'zod';
import { MAX_REQUEST_DAY_COUNT } from '../../../domain/customerRequest.ts';
import { addDays, isDateInRange, type DateRange } from '../../../domain/dates.ts';
import { getDayItemId } from '../../../domain/dayItems.ts';
import {
  dateField,
  lineQuantityField,
  positiveAmountPaiseField,
  shortTextField,
} from '../../../domain/fields.ts';
import type { PaymentClaim } from '../../../domain/paymentClaim.ts';
import type { Product } from '../../../domain/product.ts';
import { toThousandths } from '../../../domain/quantities.ts';
import { parseDecimal, parseRupeesToPaise } from '../../../domain/typedInput.ts';
import type { SubscribedItem } from './pageData.ts';
import type { RequestTerms } from './requestRepository.ts';

/** The value of a submission's `form` field. */
export type FormName = 'none' | 'away' | 'quantity' | 'order' | 'withdraw' | 'claim';

export const FIELD_NAMES = ['date', 'toDate', 'item', 'quantity', 'amount', 'reference'] as const;
export type FieldName = (typeof FIELD_NAMES)[number];

/** The field whose value is invalid, or a reason that concerns the whole form. */
export type FormErrorCode =
  FieldName | 'requestsOff' | 'limitReached' | 'notWithdrawable' | 'laterRequestExists';

export class FormError extends Error {
  readonly code: FormErrorCode;

  constructor(code: FormErrorCode) {
    super(`form was refused with code ${code}`);
    this.code = code;
  }
}

export interface RequestOptions {
  today: string;
  subscribedItems: readonly SubscribedItem[];
  activeProducts: readonly Product[];
}

export function getRequestableDates(today: string): DateRange {
  return { fromDate: addDays(today, 1), toDate: addDays(today, MAX_REQUEST_DAY_COUNT) };
}

function parseField<Value>(name: FieldName, schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new FormError(name);
  return result.data;
}

function parseDate(values: URLSearchParams, name: FieldName, range: DateRange): string {
  const date = parseField(name, dateField, values.get(name));
  if (!isDateInRange(date, range.fromDate, range.toDate)) throw new FormError(name);
  return date;
}

function parseItem(values: URLSearchParams, { subscribedItems }: RequestOptions): SubscribedItem {
  const item = subscribedItems.find((candidate) => getDayItemId(candidate) === values.get('item'));
  if (!item) throw new FormError('item');
  return item;
}

/** An order comes with the customer's delivery of that product, or else with their first. */
function parseOrderedItem(
  values: URLSearchParams,
  { subscribedItems }: RequestOptions,
): SubscribedItem {
  const productId = values.get('item') ?? '';
  const usualItem = subscribedItems.find((item) => item.productId === productId);
  return { productId, shift: (usualItem ?? subscribedItems[0])?.shift ?? 'morning' };
}

/** Accepts a whole number, or a multiple of the product's `quantityStep`. */
function parseQuantity(
  values: URLSearchParams,
  productId: string,
  options: RequestOptions,
): number {
  const product = options.activeProducts.find(({ id }) => id === productId);
  if (!product) throw new FormError('item');
  const typedValue = parseDecimal(values.get('quantity') ?? '');
  const quantity = parseField('quantity', lineQuantityField, typedValue);
  const isStepMultiple = toThousandths(quantity) % toThousandths(product.quantityStep) === 0;
  if (!isStepMultiple && !Number.isInteger(quantity)) throw new FormError('quantity');
  return quantity;
}

export function parseRequestForm(values: URLSearchParams, options: RequestOptions): RequestTerms {
  const range = getRequestableDates(options.today);
  const date = parseDate(values, 'date', range);
  const pause: RequestTerms = {
    action: 'pause',
    fromDate: date,
    date,
    productId: null,
    shift: null,
    quantity: null,
  };
  const formName = values.get('form');
  if (formName === 'away')
    return { ...pause, date: parseDate(values, 'toDate', { ...range, fromDate: date }) };
  if (formName === 'none')
    return values.get('item') ? { ...pause, ...parseItem(values, options) } : pause;

  const action = formName === 'order' ? 'order' : 'quantity';
  const item = action === 'order' ? parseOrderedItem(values, options) : parseItem(values, options);
  const quantity = parseQuantity(values, item.productId, options);
  if (quantity > 0) return { ...pause, ...item, action, quantity };
  if (action === 'order') throw new FormError('quantity');
  return { ...pause, ...item };
}

export function parseClaimForm(
  values: URLSearchParams,
): Pick<PaymentClaim, 'amountPaise' | 'reference'> {
  const typedPaise = parseRupeesToPaise(values.get('amount') ?? '');
  return {
    amountPaise: parseField('amount', positiveAmountPaiseField, typedPaise),
    reference: parseField('reference', shortTextField, values.get('reference') ?? '') || null,
  };
}
