import { createPriceVersion } from '@domain/priceEdits';
import { buildPriceIndex } from '@domain/prices';

import { buildCustomer, buildProduct, TODAY } from '../../../test/support/rowFactories';
import { getAmountValues, toPriceFields } from './priceForm';

const key = { productId: buildProduct().id, customerId: buildCustomer().id, effectiveFrom: TODAY };
const list = createPriceVersion({ ...key, customerId: null, monthlyPricePaise: 19_900 });

it('leaves the daily price blank where the monthly rate gave it', () => {
  expect(getAmountValues(buildPriceIndex([list]), { ...list, date: TODAY })).toMatchObject({
    amountPaise: null,
    monthlyPaise: 19_900,
  });
});

it.each([
  { pricePaise: 600 },
  { discountPaise: 50 },
  { monthlyPricePaise: 18_000 },
  { monthlyPricePaise: 18_000, pricePaise: 600 },
  { monthlyDiscountPaise: 2000 },
  { monthlyDiscountPaise: -2000, discountPaise: -100 },
])('saves the own price %j unchanged', (fields) => {
  const own = createPriceVersion({ ...key, ...fields });

  const values = getAmountValues(buildPriceIndex([list, own]), { ...key, date: TODAY });

  expect(createPriceVersion({ ...key, ...toPriceFields(values) })).toEqual(own);
});
