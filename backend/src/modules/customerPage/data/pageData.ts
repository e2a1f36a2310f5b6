import QRCode from 'qrcode';
import type { ReadContext } from '../../../db/contexts.ts';
import { listSyncedRows } from '../../../db/rowSource.ts';
import { groupBy } from '../../../domain/collections.ts';
import type { Customer } from '../../../domain/customer.ts';
import {
  addDays,
  getLaterDate,
  getMonthEndDate,
  getMonthStartDate,
  listDates,
  type DateRange,
} from '../../../domain/dates.ts';
import { buildDayItems, getDayItemId, type DayItem } from '../../../domain/dayItems.ts';
import type { Delivery } from '../../../domain/delivery.ts';
import type { PaymentClaim } from '../../../domain/paymentClaim.ts';
import { resolveUnitPricePaise } from '../../../domain/prices.ts';
import type { Product } from '../../../domain/product.ts';
import type { Schedule } from '../../../domain/schedule.ts';
import { listTermsPeriods, type Terms } from '../../../domain/terms.ts';
import { getRunningBalancePaise } from '../../../domain/unbilled.ts';
import { buildUpiUri } from '../../../domain/upi.ts';
import { createRowLookup, type RowLookup } from '../../../domain/writes.ts';
import { loadPriceIndex } from '../../catalogue/index.ts';
import { loadSchedules } from '../../customers/index.ts';
import {
  listBills,
  listCustomerLines,
  listOwnClaims,
  listPayments,
  type BillSummary,
  type PaymentSummary,
} from './accountRepository.ts';
import { buildCalendars, type ProductCalendar } from './calendar.ts';
import type { PageAccount } from './linkService.ts';
import { listRecentRequests, type RequestRecord } from './requestRepository.ts';

const COMING_DAY_COUNT = 7;

export type SubscribedItem = Pick<Terms, 'productId' | 'shift'>;

export interface ComingDay {
  date: string;
  items: DayItem[];
}

export interface PageData extends PageAccount, Pick<ReadContext, 'now' | 'today'> {
  /** The month of `calendars`. `bills` and `payments` reach back to it. */
  month: string;
  amountToPayPaise: number;
  /** An SVG data URL. Null without a UPI ID. */
  qrCodeUrl: string | null;
  getProduct: RowLookup<Product>;
  /** The active products by name, at the customer's price for tomorrow. */
  catalogue: { product: Product; pricePaise: number | null }[];
  subscribedItems: SubscribedItem[];
  comingDays: ComingDay[];
  calendars: ProductCalendar[];
  requests: RequestRecord[];
  claims: PaymentClaim[];
  bills: BillSummary[];
  payments: PaymentSummary[];
}

/** Each product and shift that is subscribed to on `fromDate` or later. */
export function listSubscribedItems(
  schedules: readonly Schedule[],
  fromDate: string,
): SubscribedItem[] {
  const periods = schedules.flatMap((schedule) =>
    listTermsPeriods(schedule, ['productId', 'shift'], fromDate),
  );
  return [...groupBy(periods, getDayItemId).values()].map(([{ productId, shift }]) => ({
    productId,
    shift,
  }));
}

/** The billed dues, which bills and reminders ask for. Without any, the running amount. */
function getAmountToPayPaise(customer: Customer): number {
  const duePaise = customer.balancePaise ?? 0;
  return duePaise > 0 ? duePaise : Math.max(0, getRunningBalancePaise(customer) ?? 0);
}

async function createQrCodeUrl({ business, customer }: PageAccount): Promise<string | null> {
  if (!business.upiId) return null;
  const upiUri = buildUpiUri({
    upiId: business.upiId,
    payeeName: business.name,
    amountPaise: getAmountToPayPaise(customer) || null,
    customerId: customer.id,
    note: '',
  });
  return `data:image/svg+xml,${encodeURIComponent(await QRCode.toString(upiUri, { type: 'svg' }))}`;
}

export async function loadPageData(
  context: ReadContext,
  account: PageAccount,
  month: string,
): Promise<PageData> {
  const { now, today } = context;
  const customerId = account.customer.id;
  const tomorrow = addDays(today, 1);
  const week = { fromDate: tomorrow, toDate: addDays(today, COMING_DAY_COUNT) };
  const monthRange = { fromDate: getMonthStartDate(month), toDate: getMonthEndDate(month) };
  const schedules = await loadSchedules(context, { customerIds: [customerId] }, today);
  const products = await listSyncedRows(context, 'products');
  const prices = await loadPriceIndex(context, [customerId]);
  const monthLines = await listCustomerLines(context, customerId, monthRange);

  function listDays({ fromDate, toDate }: DateRange, lines: readonly Delivery[]): ComingDay[] {
    return listDates(getLaterDate(fromDate, today), toDate).map((date) => {
      const storedLines = lines.filter((line) => line.date === date);
      return { date, items: buildDayItems({ customerId, date, schedules, storedLines }) };
    });
  }

  const monthItems = listDays(monthRange, monthLines).flatMap((day) => day.items);
  return {
    ...account,
    now,
    today,
    month,
    amountToPayPaise: getAmountToPayPaise(account.customer),
    qrCodeUrl: await createQrCodeUrl(account),
    getProduct: createRowLookup('products', products),
    catalogue: products
      .filter((product) => product.active)
      .sort((first, second) => first.name.localeCompare(second.name))
      .map((product) => ({
        product,
        pricePaise: resolveUnitPricePaise(prices, {
          productId: product.id,
          customerId,
          date: tomorrow,
        }),
      })),
    subscribedItems: listSubscribedItems(schedules, tomorrow),
    comingDays: listDays(week, await listCustomerLines(context, customerId, week)),
    calendars: buildCalendars(monthLines, monthItems, today),
    requests: await listRecentRequests(context, customerId),
    claims: await listOwnClaims(context, customerId),
    bills: await listBills(context, customerId, monthRange.fromDate),
    payments: await listPayments(context, customerId, monthRange.fromDate),
  };
}
