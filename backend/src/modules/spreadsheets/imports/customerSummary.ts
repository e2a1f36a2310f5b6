import { groupBy, indexById, sumBy } from '../../../domain/collections.ts';
import type { Customer } from '../../../domain/customer.ts';
import { getEarlierDate, getLaterDate, isDateInRange } from '../../../domain/dates.ts';
import type { ImportField } from '../../../domain/importFields.ts';
import { formatRupees } from '../../../domain/money.ts';
import { createPriceVersion } from '../../../domain/priceEdits.ts';
import { buildPriceIndex, findPriceVersion } from '../../../domain/prices.ts';
import type { Product } from '../../../domain/product.ts';
import { toThousandths } from '../../../domain/quantities.ts';
import type { Subscription } from '../../../domain/subscription.ts';
import type { CustomerImport, TableSummary } from '../shared/schemas.ts';
import { toPrice } from './cells/amounts.ts';
import { LANGUAGE_WORDS } from './cells/vocabulary.ts';
import type { PlannedCustomer } from './plans/planCustomer.ts';
import type { CustomerPlan } from './plans/planCustomerFile.ts';
import type { CustomerRepair } from './plans/planRepairs.ts';
import type { PlannedSubscription } from './plans/planSubscriptions.ts';

export type CustomerSummary = Omit<CustomerImport, keyof TableSummary>;
type CustomerUpdate = CustomerSummary['updates'][number];

const SAMPLE_CUSTOMER_COUNT = 3;
const MAX_LISTED_COUNT = 50;

function toProductSummary({
  name,
  unit,
  packSize,
}: Product): Pick<Product, 'name' | 'unit' | 'packSize'> {
  return { name, unit, packSize };
}

function toSubscriptionSummaries(
  planned: readonly PlannedSubscription[],
): CustomerUpdate['subscriptions'] {
  return planned.map(({ subscription: { id, customerId, productId, ...terms }, product }) => ({
    ...terms,
    product: toProductSummary(product),
  }));
}

function toSampleCustomer({
  customer,
  subscriptions,
}: PlannedCustomer): CustomerSummary['sampleCustomers'][number] {
  const { name, phone, addressLine, building, flat, notes, openingBalancePaise } = customer;
  return {
    name,
    phone,
    addressLine,
    building,
    flat,
    notes,
    openingBalancePaise,
    subscriptions: toSubscriptionSummaries(subscriptions),
  };
}

function formatFields(
  fields: Partial<Customer>,
  { routes }: CustomerPlan,
): [ImportField, string | null | undefined][] {
  const { routeId, language, billingCycle, monthlyChargePaise = null } = fields;
  return [
    ['name', fields.name],
    ['phone', fields.phone],
    ['flat', fields.flat],
    ['building', fields.building],
    ['address', fields.addressLine],
    ['landmark', fields.landmark],
    ['route', routes.find(({ id }) => id === routeId)?.name],
    ['deliveryInstruction', fields.deliveryInstruction],
    ['notes', fields.notes],
    ['language', language && LANGUAGE_WORDS.format(language, language)],
    ['gstin', fields.gstin],
    // The app translates this code, because the server does not know the phone's language.
    ['billingCycle', billingCycle],
    ['monthlyCharge', monthlyChargePaise === null ? null : formatRupees(monthlyChargePaise)],
  ];
}

function toUpdate(
  { stored, fields, openingValues, subscriptions }: CustomerRepair,
  plan: CustomerPlan,
): CustomerUpdate {
  const { openingBalancePaise, depositPaise, openingContainers } = openingValues;
  const previousValues = new Map(formatFields(stored, plan));
  const values = new Map(formatFields(fields, plan));
  if (openingBalancePaise)
    values.set(
      openingBalancePaise > 0 ? 'openingDue' : 'advance',
      formatRupees(Math.abs(openingBalancePaise)),
    );
  if (depositPaise) values.set('deposit', formatRupees(depositPaise));
  if (openingContainers)
    values.set('containers', String(sumBy(Object.values(openingContainers), (count) => count)));
  return {
    name: stored.name,
    changes: [...values].flatMap(([field, value]) =>
      value ? { field, value, previousValue: previousValues.get(field) || null } : [],
    ),
    subscriptions: toSubscriptionSummaries(subscriptions),
  };
}

function getAverageDailyQuantity({
  quantity,
  pattern,
  weekdays,
  intervalDays,
  monthDays,
}: Subscription): number {
  const shares = {
    daily: 1,
    alternate: 1 / 2,
    weekdays: (weekdays?.length ?? 0) / 7,
    custom: 0,
    interval: 1 / (intervalDays ?? 1),
    monthly: (monthDays?.length ?? 0) / 30,
    issue: 0,
  };
  return quantity * shares[pattern];
}

/** A planned change is a later row, so only the rows of the customer's first day count. */
function listFirstSubscriptions(
  planned: readonly PlannedSubscription[],
  today: string,
): PlannedSubscription[] {
  if (planned.length === 0) return [];
  const date = getLaterDate(
    today,
    planned.map(({ subscription }) => subscription.startDate).reduce(getEarlierDate),
  );
  return planned.filter(({ subscription }) =>
    isDateInRange(date, subscription.startDate, subscription.endDate),
  );
}

function sumDailyQuantities({
  customers,
  repairs,
  today,
}: CustomerPlan): CustomerSummary['dailyQuantities'] {
  const subscriptions = [...customers, ...repairs].flatMap((planned) =>
    listFirstSubscriptions(planned.subscriptions, today),
  );
  return [...groupBy(subscriptions, ({ product }) => product)]
    .slice(0, MAX_LISTED_COUNT)
    .map(([product, planned]) => {
      const quantity = planned.reduce(
        (total, { subscription }) => total + getAverageDailyQuantity(subscription),
        0,
      );
      return { product: toProductSummary(product), quantity: toThousandths(quantity) / 1000 };
    });
}

function listOwnPrices({
  customers,
  repairs,
  products,
  today,
}: CustomerPlan): CustomerSummary['ownPrices'] {
  const productsById = indexById(products);
  return [...customers, ...repairs].flatMap((planned) =>
    planned.ownPrices.flatMap((own) => {
      const { productId, effectiveFrom } = own;
      const product = productsById.get(productId);
      if (!product || effectiveFrom > today) return [];
      const list = createPriceVersion({
        ...product.listPrice,
        productId,
        customerId: null,
        effectiveFrom,
      });
      const price = toPrice(
        findPriceVersion(buildPriceIndex([list, own]), { ...own, date: today }),
      );
      return {
        customerName: 'stored' in planned ? planned.stored.name : planned.customer.name,
        product: toProductSummary(product),
        pricePaise: price.pricePaise,
        monthlyPricePaise: price.monthlyPricePaise,
        listPricePaise: product.listPrice.pricePaise,
        listMonthlyPricePaise: product.listPrice.monthlyPricePaise,
      };
    }),
  );
}

export function summarizeCustomerPlan(plan: CustomerPlan): CustomerSummary {
  const { customers, repairs, products, routes } = plan;
  const openingValues = [
    ...customers.map(({ customer }) => customer),
    ...repairs.map((repair) => repair.openingValues),
  ];
  const ownPrices = listOwnPrices(plan);
  return {
    customerCount: customers.length,
    updatedCustomerCount: repairs.length,
    subscriptionCount: sumBy(
      [...customers, ...repairs],
      ({ subscriptions }) => subscriptions.length,
    ),
    openingBalanceTotalPaise: sumBy(
      openingValues,
      ({ openingBalancePaise = 0 }) => openingBalancePaise,
    ),
    advanceTotalPaise: sumBy(openingValues, ({ openingBalancePaise = 0 }) =>
      Math.max(0, -openingBalancePaise),
    ),
    depositTotalPaise: sumBy(openingValues, ({ depositPaise = 0 }) => depositPaise),
    dailyQuantities: sumDailyQuantities(plan),
    ownPriceCount: ownPrices.length,
    ownPrices: ownPrices.slice(0, MAX_LISTED_COUNT),
    newProductNames: products.filter(({ isNew }) => isNew).map(({ name }) => name),
    newRouteNames: routes.filter(({ isNew }) => isNew).map(({ name }) => name),
    sampleCustomers: customers.slice(0, SAMPLE_CUSTOMER_COUNT).map(toSampleCustomer),
    updates: repairs.slice(0, MAX_LISTED_COUNT).map((repair) => toUpdate(repair, plan)),
  };
}
