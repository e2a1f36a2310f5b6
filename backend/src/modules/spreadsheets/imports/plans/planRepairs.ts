import { CUSTOMER_DEFAULTS, type Customer, type NewCustomer } from '../../../../domain/customer.ts';
import { followsDailyListPrice } from '../../../../domain/prices.ts';
import type { PriceVersion } from '../../../../domain/priceVersion.ts';
import { getTermsInForce, type Terms, type TermsHistory } from '../../../../domain/terms.ts';
import { hasFields } from '../../../../domain/writes.ts';
import { isSamePrice, toPrice } from '../cells/amounts.ts';
import { buildError, reportWarning } from '../tables/diagnostics.ts';
import { askQuestion, toOptions } from '../tables/questions.ts';
import type { CustomerPlanContext } from './context.ts';
import type { CustomerMatch } from './matchCustomers.ts';
import type { PlannedCustomer } from './planCustomer.ts';
import type { PlannedSubscription } from './planSubscriptions.ts';

// A file adds to a stored customer what they lack. Apart from their contact, it overwrites nothing.

type OpeningValues = Pick<
  NewCustomer,
  'openingBalancePaise' | 'depositPaise' | 'openingContainers'
>;

export interface CustomerRepair {
  stored: Customer;
  fields: Partial<Customer>;
  openingValues: OpeningValues;
  subscriptions: PlannedSubscription[];
  ownPrices: PriceVersion[];
}

export interface MatchedCustomer extends CustomerMatch {
  /** The file's rows, planned as if the customer were new. */
  planned: PlannedCustomer;
}

const OPTIONAL_KEYS = [
  'landmark',
  'deliveryInstruction',
  'routeId',
  'notes',
  'language',
  'gstin',
  'monthlyChargePaise',
  'billingCycle',
] as const;

function pickMissingFields({ stored, planned: { customer } }: MatchedCustomer): Partial<Customer> {
  const keys = OPTIONAL_KEYS.filter(
    (key) => stored[key] === CUSTOMER_DEFAULTS[key] && customer[key] !== stored[key],
  );
  return Object.fromEntries(keys.map((key) => [key, customer[key]]));
}

/** An opening value is posted only into an account that has no entries which it could repeat. */
function pickOpeningValues(
  { accountsByCustomerId, diagnostics }: CustomerPlanContext,
  { stored, planned }: MatchedCustomer,
): OpeningValues {
  const { openingBalancePaise, depositPaise, openingContainers } = planned.customer;
  const account = accountsByCustomerId.get(stored.id);
  const values: OpeningValues = {};
  // An advance in the file may be the stored payments themselves.
  const mayRepeatEntries =
    account?.hasCharges || (openingBalancePaise < 0 && stored.balancePaise !== 0);
  if (openingBalancePaise && !mayRepeatEntries) values.openingBalancePaise = openingBalancePaise;
  if (depositPaise && !account?.hasDeposits) values.depositPaise = depositPaise;
  const { bottle = 0, can = 0, crate = 0 } = openingContainers;
  if (bottle + can + crate > 0 && !account?.hasContainers)
    values.openingContainers = openingContainers;

  const isAccountedFor =
    [0, values.openingBalancePaise, account?.openingBalancePaise, stored.balancePaise].includes(
      openingBalancePaise,
    ) &&
    [0, values.depositPaise, stored.depositPaise].includes(depositPaise) &&
    (values.openingContainers ||
      [0, stored.bottleCount + stored.canCount + stored.crateCount].includes(bottle + can + crate));
  if (!isAccountedFor) reportWarning(diagnostics, 'OPENING_VALUE_DIFFERS', planned.rows[0]);
  return values;
}

function listAllTerms(history: TermsHistory): Terms[] {
  return [
    history.subscription,
    ...history.versions.map(({ effectiveFrom }) => getTermsInForce(history, effectiveFrom)),
  ];
}

function isSameSlot(first: Terms, second: Terms): boolean {
  return first.productId === second.productId && first.shift === second.shift;
}

/** An ended subscription counts as stored, so an old file does not restart it. */
function listMissingSubscriptions(
  { historiesByCustomerId, diagnostics }: CustomerPlanContext,
  { stored, planned }: MatchedCustomer,
): PlannedSubscription[] {
  const storedTerms = (historiesByCustomerId.get(stored.id) ?? []).flatMap(listAllTerms);
  return planned.subscriptions.filter(({ subscription, row }) => {
    const slotTerms = storedTerms.filter((terms) => isSameSlot(terms, subscription));
    if (slotTerms.length === 0 && stored.active) return true;
    if (!slotTerms.some(({ quantity }) => quantity === subscription.quantity))
      reportWarning(diagnostics, 'SUBSCRIPTION_DIFFERS', row);
    return false;
  });
}

/** The file may then be a correction of that subscription, and adding to it would bill both. */
function hasUnlistedSubscription(
  { historiesByCustomerId, today }: CustomerPlanContext,
  { stored, planned }: MatchedCustomer,
): boolean {
  const isListed = (terms: Terms): boolean =>
    planned.subscriptions.some(({ subscription }) => isSameSlot(terms, subscription));
  return (historiesByCustomerId.get(stored.id) ?? []).some(
    (history) =>
      (history.subscription.endDate ?? today) >= today && !listAllTerms(history).some(isListed),
  );
}

function listMissingPrices(
  { pricesByCustomerId, diagnostics }: CustomerPlanContext,
  { stored, planned }: MatchedCustomer,
): PriceVersion[] {
  return planned.ownPrices.filter((price) => {
    const listVersions = (customerId: string | null): PriceVersion[] =>
      (pricesByCustomerId.get(customerId) ?? []).filter(
        ({ productId }) => productId === price.productId,
      );
    const ownVersions = listVersions(stored.id);
    // An old file's rate may be a former list price, which must not become an own price.
    const isFormerListRate =
      followsDailyListPrice(price) &&
      price.monthlyPricePaise !== null &&
      listVersions(null).some((version) => version.monthlyPricePaise === price.monthlyPricePaise);
    const isKnown =
      isFormerListRate ||
      [...ownVersions, ...listVersions(null)].some(
        (version) =>
          isSamePrice(toPrice(version), toPrice(price)) &&
          version.discountPaise === price.discountPaise &&
          version.monthlyDiscountPaise === price.monthlyDiscountPaise,
      );
    if (!isKnown && ownVersions.length > 0)
      reportWarning(diagnostics, 'SUBSCRIPTION_DIFFERS', planned.rows[0]);
    return !isKnown && ownVersions.length === 0;
  });
}

function askAddsSubscriptions(
  { diagnostics }: CustomerPlanContext,
  {
    stored,
    planned: {
      rows: [row],
    },
  }: MatchedCustomer,
  missing: readonly PlannedSubscription[],
): boolean {
  const answer = askQuestion(
    diagnostics,
    {
      kind: 'extraSubscription',
      key: row.rowNumber,
      row: row.rowNumber,
      subject: stored.name,
      detail: [...new Set(missing.map(({ product }) => product.name))].join(', '),
      options: toOptions(['add', 'ignore']),
    },
    buildError('SUBSCRIPTION_AMBIGUOUS', row, 'name'),
  );
  return answer === 'add';
}

function planRepair(context: CustomerPlanContext, match: MatchedCustomer): CustomerRepair | null {
  if (match.isUncertain) return null;
  const missing = listMissingSubscriptions(context, match);
  const needsAnswer = missing.length > 0 && hasUnlistedSubscription(context, match);
  const additions = {
    fields: { ...pickMissingFields(match), ...match.contactChanges },
    openingValues: pickOpeningValues(context, match),
    subscriptions: !needsAnswer || askAddsSubscriptions(context, match, missing) ? missing : [],
    ownPrices: listMissingPrices(context, match),
  };
  return Object.values(additions).some(hasFields) ? { ...additions, stored: match.stored } : null;
}

export function planRepairs(
  context: CustomerPlanContext,
  matches: readonly MatchedCustomer[],
): CustomerRepair[] {
  const repairs = matches.map((match) => {
    const repair = planRepair(context, match);
    for (const row of repair ? [] : match.planned.rows)
      reportWarning(context.diagnostics, 'CUSTOMER_EXISTS', row);
    return repair;
  });
  return repairs.filter((repair) => repair !== null);
}
