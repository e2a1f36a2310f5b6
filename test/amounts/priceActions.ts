import { getMonth } from '@domain/dates';

import { savePrice } from '../../src/services/catalogue';
import { saveCustomer } from '../../src/services/customers';
import { getProduct, pickMonth, type Action } from './actionSupport';
import { isBilled, listMonthLines, MONTHS } from './model';
import { checkCustomer } from './phoneChecks';
import { getPriceDate, START_DATE, type Scenario } from './scenario';

export const changePrice: Action = async (scenario) => {
  const { phone, random, accounts } = scenario;
  const product = random.pickItem(scenario.products);
  const month = pickMonth(scenario);
  const pricePaise = (product.pricesByMonth.get(month) ?? NaN) + random.getInteger(1, 300);
  await phone.run(savePrice, {
    productId: product.id,
    effectiveFrom: getPriceDate(month),
    pricePaise,
    monthlyPricePaise: product.ratesByMonth.get(month),
    updatesDeliveries: true,
  });
  product.pricesByMonth.set(month, pricePaise);
  for (const account of accounts) {
    for (const line of listMonthLines(account, month)) {
      if (line.productName === product.name && !isBilled(account, line.date))
        line.pricePaise &&= pricePaise;
    }
  }
};

function applyRates(scenario: Scenario): void {
  for (const { lines, ownRates } of scenario.accounts) {
    for (const line of lines) {
      const listRatePaise =
        getProduct(scenario, line).ratesByMonth.get(getMonth(line.date)) ?? null;
      const getOwnRate = ownRates.get(line.productName);
      line.ratePaise = getOwnRate ? getOwnRate(listRatePaise) : listRatePaise;
    }
  }
}

export const changeListRate: Action = async (scenario) => {
  const { phone, random } = scenario;
  const product = random.pickItem(scenario.products);
  const month = random.pickItem(MONTHS);
  const monthlyPricePaise = random.pickItem([null, 19_900, 150_001]);
  await phone.run(savePrice, {
    productId: product.id,
    effectiveFrom: getPriceDate(month),
    pricePaise: product.pricesByMonth.get(month),
    monthlyPricePaise,
  });
  product.ratesByMonth.set(month, monthlyPricePaise);
  applyRates(scenario);
};

const OWN_RATES = [
  { fields: { discountPaise: 0 }, getRate: () => null },
  { fields: { monthlyPricePaise: 18_050 }, getRate: () => 18_050 },
  {
    fields: { monthlyDiscountPaise: 25_000 },
    getRate: (listRatePaise: number | null) => listRatePaise && Math.max(0, listRatePaise - 25_000),
  },
];

export const changeOwnRate: Action = async (scenario, { customerId, ownRates }) => {
  const { phone, random } = scenario;
  const { id: productId, name } = random.pickItem(scenario.products);
  const { fields, getRate } = random.pickItem(OWN_RATES);
  await phone.run(savePrice, { ...fields, productId, customerId, effectiveFrom: START_DATE });
  ownRates.set(name, getRate);
  applyRates(scenario);
};

export const changeMonthlyCharge: Action = async (scenario, account) => {
  const monthlyChargePaise = scenario.random.pickItem([0, 1500, 3000]);
  await scenario.phone.run(saveCustomer, { id: account.customerId, monthlyChargePaise });
  account.monthlyChargePaise = monthlyChargePaise;
  await checkCustomer(scenario, account);
};
