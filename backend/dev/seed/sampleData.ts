import type { PayloadInput } from '../../src/domain/entities.ts';
import type { BusinessDetails } from '../../src/modules/identity/businessSchemas.ts';

// Every name, number and address here is invented.

export const SAMPLE_BUSINESS: BusinessDetails = {
  name: 'Gokul Dairy',
  language: 'en',
  invoicePrefix: 'GD',
  address: 'Shop 4, Paud Road, Kothrud, Pune 411038',
  upiId: 'gokuldairy@example',
};

const LOOSE_MILK = {
  category: 'Milk',
  unit: 'L',
  quantityStep: 0.5,
  lowStockThreshold: 5,
} as const;

export const SAMPLE_PRODUCTS = {
  cowMilk: { ...LOOSE_MILK, name: 'Cow milk', pricePaise: 6000 },
  buffaloMilk: { ...LOOSE_MILK, name: 'Buffalo milk', pricePaise: 7600 },
  tonedMilk: {
    name: 'Toned milk',
    category: 'Milk',
    unit: 'ml',
    packSize: 500,
    pricePaise: 2900,
    lowStockThreshold: 5,
  },
  bottledMilk: {
    name: 'A2 milk',
    category: 'Milk',
    unit: 'L',
    pricePaise: 11_000,
    returnableType: 'bottle',
    lowStockThreshold: 2,
  },
  curd: {
    name: 'Dahi',
    category: 'Dairy products',
    unit: 'g',
    packSize: 400,
    pricePaise: 3500,
    lowStockThreshold: 4,
  },
  paneer: {
    name: 'Paneer',
    category: 'Dairy products',
    unit: 'g',
    packSize: 200,
    pricePaise: 9000,
    lowStockThreshold: 4,
  },
} satisfies Record<string, Omit<PayloadInput<'product'>, 'id'>>;

export type ProductKey = keyof typeof SAMPLE_PRODUCTS;

type SampleSubscription = Pick<
  PayloadInput<'subscription'>,
  'quantity' | 'pattern' | 'weekdays' | 'shift'
> & { productKey: ProductKey };

/** Customers take these in turn. */
export const SAMPLE_ORDERS: SampleSubscription[][] = [
  [{ productKey: 'cowMilk', quantity: 1 }],
  [
    { productKey: 'buffaloMilk', quantity: 1.5 },
    { productKey: 'curd', quantity: 1, pattern: 'weekdays', weekdays: [1, 3, 5] },
  ],
  [{ productKey: 'bottledMilk', quantity: 1 }],
  [{ productKey: 'tonedMilk', quantity: 2 }],
  [{ productKey: 'cowMilk', quantity: 0.5 }],
  [{ productKey: 'buffaloMilk', quantity: 1, pattern: 'alternate' }],
  [
    { productKey: 'cowMilk', quantity: 2 },
    { productKey: 'paneer', quantity: 1, pattern: 'weekdays', weekdays: [0] },
  ],
];

export const SAMPLE_ROUTES = [
  {
    name: 'Kothrud',
    assigneeRole: 'staff',
    buildings: [
      {
        name: 'Shanti Heights',
        landmark: 'Opposite Ganpati mandir',
        residents: ['Asha Patil', 'Vinod Kulkarni', 'Meera Iyer', 'Imran Shaikh', 'सिद्धार्थ कऱ्हाडे'],
      },
      {
        name: 'Sai Krupa Society',
        landmark: 'Behind the bus depot',
        residents: ['Prakash Deshmukh', 'Neha Joshi', 'Rohit Sharma', 'सुलभा गोखले', 'Kavita More'],
      },
      {
        name: 'Mayur Residency',
        landmark: null,
        residents: ['Harpreet Singh', 'Deepa Nair', 'Ganesh Shinde', 'Farida Khan', 'Anil Bhosale'],
      },
      {
        name: 'Tulsi Apartments',
        landmark: 'Near the water tank',
        residents: ['Smita Apte', 'Joseph Fernandes', 'मंगला पवार', 'Nitin Agarwal', 'Pooja Chavan'],
      },
    ],
  },
  {
    name: 'Karve Nagar',
    assigneeRole: 'manager',
    buildings: [
      {
        name: 'Gulmohar Park',
        landmark: 'Next to the school',
        residents: [
          'Sanjay Gaikwad',
          'Lata Kale',
          'Mahesh Reddy',
          'राजेश तिवारी',
          'Shruti Deshpande',
        ],
      },
      {
        name: 'Om Sadan',
        landmark: null,
        residents: [
          'Vijay Salunkhe',
          'Anjali Mehta',
          'Sameer Inamdar',
          'Rekha Yadav',
          'दत्तात्रय साठे',
        ],
      },
      {
        name: 'Sahyadri Colony',
        landmark: 'Lane 3',
        residents: ['Priya Menon', 'Ashok Thorat', 'Nasreen Pathan', 'Kiran Wagh', 'Uma Shah'],
      },
      {
        name: 'Riverside Towers',
        landmark: 'Gate 2',
        residents: ['Amit Banerjee', 'Vaishali Kadam', 'सुनील मिश्रा', 'Geeta Rao', 'Tushar Limaye'],
      },
    ],
  },
] as const;
