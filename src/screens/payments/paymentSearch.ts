import type { Customer } from '@domain/customer';
import { parseRupeesToPaise } from '@domain/typedInput';
import { getRunningBalancePaise } from '@domain/unbilled';

export interface PayerResult {
  customer: Customer;
  /** What the payment form starts with. */
  amountPaise: number | undefined;
}

interface AmountMatch {
  customer: Customer;
  differencePaise: number;
}

const ROUNDING_STEPS_PAISE = [10_000, 5000, 1000, 500, 100];
const MIN_TOLERANCE_PAISE = 1000;
const MAX_RELATIVE_DIFFERENCE = 0.05;

/** Banks put a title before the name, and the search allows for only one extra word. */
export function removeNameTitle(searchText: string): string {
  return searchText.replace(/^\s*(?:mr|mrs|ms|miss|shri|smt)[.\s]+(?=\S+\s+\S)/i, '');
}

/** The billed due, then the amount to pay with the unbilled deliveries. Omits what is not owed. */
function listOwedAmounts(customer: Customer): number[] {
  return [customer.balancePaise ?? 0, getRunningBalancePaise(customer) ?? 0].filter(
    (owedPaise) => owedPaise > 0,
  );
}

export function sortDebtorsFirst(customers: readonly Customer[]): Customer[] {
  const getRank = ({ balancePaise }: Customer): number => ((balancePaise ?? 0) > 0 ? 0 : 1);
  return [...customers].sort((first, second) => getRank(first) - getRank(second));
}

/** Closest first. A rounder amount matches more widely: ₹4,400 finds ₹4,380, but ₹4,401 does not. */
export function matchAmount(customers: readonly Customer[], amountPaise: number): AmountMatch[] {
  const tolerancePaise = Math.min(
    ROUNDING_STEPS_PAISE.find((stepPaise) => amountPaise % stepPaise === 0) ?? 1,
    Math.max(MIN_TOLERANCE_PAISE, amountPaise * MAX_RELATIVE_DIFFERENCE),
  );
  return customers
    .map((customer) => ({
      customer,
      differencePaise: Math.min(
        ...listOwedAmounts(customer).map((owedPaise) => Math.abs(owedPaise - amountPaise)),
      ),
    }))
    .filter(({ differencePaise }) => differencePaise < tolerancePaise)
    .sort((first, second) => first.differencePaise - second.differencePaise);
}

/** Exact amounts come first, then `textMatches`, such as a flat number, and last the near amounts. */
export function listPayerResults(
  customers: readonly Customer[],
  textMatches: readonly Customer[],
  searchText: string,
): PayerResult[] {
  const typedPaise = parseRupeesToPaise(searchText) ?? 0;
  const amountMatches = typedPaise > 0 ? matchAmount(customers, typedPaise) : [];
  const amountsByCustomer = new Map<Customer, number | undefined>();
  const addResult = (customer: Customer, amountPaise: number | undefined): void => {
    if (!amountsByCustomer.has(customer)) amountsByCustomer.set(customer, amountPaise);
  };

  for (const { customer, differencePaise } of amountMatches) {
    if (differencePaise === 0) addResult(customer, typedPaise);
  }
  for (const customer of textMatches) addResult(customer, listOwedAmounts(customer)[0]);
  for (const { customer } of amountMatches) addResult(customer, typedPaise);
  return [...amountsByCustomer].map(([customer, amountPaise]) => ({ customer, amountPaise }));
}
