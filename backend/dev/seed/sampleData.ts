import type { PayloadInput } from '../../src/domain/entities.ts';
import type { BusinessDetails } from '../../src/modules/identity/businessSchemas.ts';
import type { ProductKey } from './sampleCatalogue.ts';

// Every name, number and address here is invented.

export const SAMPLE_BUSINESS: BusinessDetails = {
  name: 'Gokul Dairy',
  language: 'en',
  invoicePrefix: 'GD',
  address: 'Shop 4, Paud Road, Kothrud, Pune 411038',
  upiId: 'gokuldairy@example',
};

export type SampleSubscription = Pick<
  PayloadInput<'subscription'>,
  'quantity' | 'pattern' | 'weekdays' | 'intervalDays' | 'monthDays'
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

export const OFFICE_NAME = 'Kelkar Associates';

export type CustomerName =
  (typeof SAMPLE_ROUTES)[number]['buildings'][number]['residents'][number] | typeof OFFICE_NAME;

/** In addition to the customer's entry of `SAMPLE_ORDERS`. */
export const ADDITIONAL_ORDERS: Partial<Record<CustomerName, SampleSubscription[]>> = {
  'Meera Iyer': [
    { productKey: 'newspaper', quantity: 1 },
    { productKey: 'magazine', quantity: 1, pattern: 'issue' },
  ],
  'Nitin Agarwal': [{ productKey: 'paneer', quantity: 2, pattern: 'interval', intervalDays: 14 }],
  'Smita Apte': [{ productKey: 'newspaper', quantity: 1 }],
  'Rekha Yadav': [{ productKey: 'ghee', quantity: 1, pattern: 'monthly', monthDays: [5] }],
};

export const DELIVERY_INSTRUCTIONS: Partial<Record<CustomerName, string>> = {
  'Asha Patil': 'Leave it in the bag on the door',
  'Deepa Nair': 'Do not ring, baby asleep',
  'Sanjay Gaikwad': 'Give it to the watchman',
};
