// Summed by hand from release 1.1's scenario/, which extends that of 1.0. Amounts are in rupees.
import * as previous from './1.0';

export { EAST_ROUNDS } from './1.0';

/** The sets of `writeEntities` that apply as soon as they sync. */
const APPLIED_SETS = ['Retained', 'Acknowledged', 'Queued'];
const RESOLVED_SETS = ['Rejected', 'Reviewed'];

function mapToValue<Value>(names: string[], value: Value): Record<string, Value> {
  return Object.fromEntries(names.map((name) => [name, value]));
}

/** The neighbour takes only the issue of the 11th. */
function getSetRounds(names: string[]): Record<string, number[]> {
  return Object.fromEntries(
    names.flatMap((name) => [
      [`${name} ${name} morning`, previous.NEW_CUSTOMER_ROUND],
      [`${name} neighbour ${name} morning`, [0, 0, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 0]],
    ]),
  );
}

// prettier-ignore
export const ALL_ROUNDS = {
  ...previous.ALL_ROUNDS,
  ...getSetRounds(APPLIED_SETS),
  //                         4  5  6  7  8  9 10 11 12 13 14 15 16 17
  'Hari Times morning':     [1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1],
  'Indu Jar morning':       [2, 0, 0, 0, 0, 0, 2, 0, 0, 0, 2, 0, 0, 0],
  'Jaya Curd morning':      [1, 0, 0, 2, 2, 2, 1, 1, 1, 1, 1, 1, 1, 1],
  'Kiran Curd morning':     [1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0],
  'Kiran Magazine morning': [0, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0],
};

export const RESOLVED_ROUNDS = {
  ...ALL_ROUNDS,
  ...getSetRounds(RESOLVED_SETS),
  'Jaya Curd morning': [1, 0, 0, 2, 2, 2, 2, 2, 1, 1, 1, 1, 1, 1],
};

export const PAST_ROUNDS = {
  ...previous.PAST_ROUNDS,
  'Hari Times morning': [1, 1, 1],
  'Jaya Curd morning': [1, 2, 1],
  'Lata Curd morning': [1, 1, 0],
};

export const BALANCES = {
  ...previous.BALANCES,
  Asha: 30, // 130 in 1.0 - 100 paid on 3 December
  Hari: 0, // 62 billed - 60 paid - 2 rounded off
  Indu: 10, // 60 billed - 50 from the bank statement
  Jaya: 110, // 140 billed - 30 paid at the door; a claim of 80 is pending
  Kiran: -30, // 50 billed - 48 paid - 2 rounded off - 30 paid at the door
  Lata: 110, // 140 + 70 billed - 100 of deposit applied
  Retained: -15, // 15 paid; 7 paid and reversed
  'Retained neighbour': 0,
};

export const NOVEMBER_BILLS = [
  ...previous.NOVEMBER_BILLS,
  ['Hari', 'final', 'GD-2611-0008', 62, 62], // (495 - 30) x 4 / 30
  ['Indu', 'final', 'GD-2611-0009', 60, 60], // 2 x 30
  ['Jaya', 'final', 'GD-2611-0010', 140, 140], // 4 x 35
  ['Kiran', 'final', 'GD-2611-0011', 50, 50], // The issue of the 28th
  ['Lata', 'final', 'GD-2611-0012', 140, 140], // 4 x 35
];

export const DECEMBER_SUBTOTALS = {
  ...previous.DECEMBER_SUBTOTALS,
  Hari: 262, // (495 - 30) x 10 / 31 + (526 - 30) x 7 / 31
  Indu: 180, // 6 x 30
  Jaya: 520, // Weekly, through the 13th: (13 - 2 away + 3 extra) x 35 + 30 at the door
  Kiran: 130, // 2 x 50 + 30 at the door
  Lata: 70, // 2 x 35, billed by Close account
  Retained: 396, // 11 x 20 + 8 x 22
  ...mapToValue(
    APPLIED_SETS.map((name) => `${name} neighbour`),
    20,
  ),
};

const SET_STOCK = 56; // 50 entered + 10 received - 1 delivered - 2 damaged - 1 short

export const STOCK = {
  ...previous.STOCK,
  ...mapToValue(['Times', 'Jar', 'Magazine'], 0),
  ...mapToValue(APPLIED_SETS, SET_STOCK),
  // 24 received - 2 returned + 5 entered - 3 reversed
  // - 7 to Jaya - 6 to Lata - 2 at the door - 1 damaged - 1 short
  Curd: 7,
};
export const RESOLVED_STOCK = {
  ...STOCK,
  ...mapToValue(RESOLVED_SETS, SET_STOCK),
  Curd: 5, // 7 - 2 more reversed
};

const SET_SUPPLIER_BALANCE = 50; // 10 x 15 received - 100 paid

export const SUPPLIER_BALANCES = {
  ...mapToValue(APPLIED_SETS, SET_SUPPLIER_BALANCE),
  Katraj: 716, // 500 old dues + (24 received - 2 returned) x 28 - 400 paid
};
export const RESOLVED_SUPPLIER_BALANCES = {
  ...SUPPLIER_BALANCES,
  ...mapToValue(RESOLVED_SETS, SET_SUPPLIER_BALANCE),
};

export const DECEMBER_DEDUCTIONS = {
  wasted: 118, // 28 + 3 sets x 2 x 15
  short: 73, // 28 + 3 sets x 15
  waived: 4, // 2 round-offs x 2
  expenses: 95, // 20 fuel + 3 sets x 25
};

export const STAFF_CARRIED_CASH = {
  '2026-12-03': 10, // 100 collected - 20 fuel - 70 handed over
  '2026-12-04': 60, // 10 + 10 from Gita + 40 from Chitra
};

export const PENDING_CLAIMS = { ...mapToValue(APPLIED_SETS, 12), Jaya: 80 };

export const REMINDER_DATES = mapToValue(APPLIED_SETS, '2026-12-04');

/** Jaya's requests, by their last date. */
export const REQUEST_STATUSES = {
  ...mapToValue(['2026-12-06', '2026-12-07', '2026-12-08', '2026-12-09'], 'accepted'),
  ...mapToValue(['2026-12-10', '2026-12-11'], 'pending'),
};

export const REJECTED_PAYMENTS = [
  [20, 'ROUTE_NOT_ASSIGNED'],
  [15, 'INTERNAL_ERROR'],
  [7, 'INTERNAL_ERROR'],
  [15, 'FORBIDDEN'],
  [7, 'FORBIDDEN'],
];

export const REVIEW_COUNTS = {
  ...previous.REVIEW_COUNTS,
  MARK_CONFLICT: 1,
  // 28 entities - 3 that are never reviewed + a second product, customer and subscription
  // - the reversal of a payment that the owner has reversed, which has no card
  FORBIDDEN: 27,
};
