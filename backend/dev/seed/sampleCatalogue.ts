import type { PayloadInput } from '../../src/domain/entities.ts';

const LOOSE_MILK = {
  category: 'Milk',
  unit: 'L',
  quantityStep: 0.5,
  lowStockThreshold: 5,
} as const;
const DAIRY_PACK = { category: 'Dairy products', unit: 'g', lowStockThreshold: 4 } as const;
const PERIODICAL = { category: 'Papers', unit: 'piece', tracksStock: false } as const;

export const SAMPLE_PRODUCTS = {
  cowMilk: { ...LOOSE_MILK, name: 'Cow milk', pricePaise: 6000, costPaise: 5000 },
  buffaloMilk: { ...LOOSE_MILK, name: 'Buffalo milk', pricePaise: 7600, costPaise: 6400 },
  tonedMilk: {
    name: 'Toned milk',
    category: 'Milk',
    unit: 'ml',
    packSize: 500,
    color: 'blue',
    packsPerCrate: 12,
    pricePaise: 2900,
    costPaise: 2600,
    lowStockThreshold: 5,
  },
  bottledMilk: {
    name: 'A2 milk',
    category: 'Milk',
    unit: 'L',
    pricePaise: 11_000,
    costPaise: 8800,
    returnableType: 'bottle',
    exchangesContainers: true,
    lowStockThreshold: 2,
  },
  curd: {
    ...DAIRY_PACK,
    name: 'Dahi',
    packSize: 400,
    color: 'green',
    pricePaise: 3500,
    costPaise: 3000,
  },
  paneer: { ...DAIRY_PACK, name: 'Paneer', packSize: 200, pricePaise: 9000, costPaise: 7600 },
  ghee: {
    ...DAIRY_PACK,
    name: 'Ghee',
    packSize: 500,
    color: 'yellow',
    pricePaise: 36_000,
    costPaise: 31_000,
  },
  newspaper: { ...PERIODICAL, name: 'Marathi daily', pricePaise: 700, costPaise: 450 },
  magazine: { ...PERIODICAL, name: 'Marathi magazine', pricePaise: 5000, costPaise: 3800 },
} satisfies Record<string, Omit<PayloadInput<'product'>, 'id'>>;

export type ProductKey = keyof typeof SAMPLE_PRODUCTS;

interface SampleSupplier {
  name: string;
  phone: string;
  productKeys: ProductKey[];
  /** Slightly less than a week's goods cost, so that a balance remains. */
  weeklyPaymentPaise: number;
}

export const SAMPLE_SUPPLIERS: SampleSupplier[] = [
  {
    name: 'Shelke Farm',
    phone: '9000000051',
    productKeys: ['cowMilk', 'buffaloMilk', 'bottledMilk'],
    weeklyPaymentPaise: 1_400_000,
  },
  {
    name: 'Mauli Distributors',
    phone: '9000000052',
    productKeys: ['tonedMilk', 'curd', 'paneer', 'ghee'],
    weeklyPaymentPaise: 250_000,
  },
];
