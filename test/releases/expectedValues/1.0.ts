// Summed by hand from release 1.0's scenario/. Amounts are in rupees.

/** Packs by customer, product and shift, from Friday 4 to Thursday 17 December 2026. */
// prettier-ignore
export const EAST_ROUNDS = {
  //                       4  5  6  7  8  9 10 11 12 13 14 15 16 17
  'Asha Milk morning':    [0, 2, 0, 1, 0, 2, 0, 4, 0, 0, 3, 0, 3, 0],
  'Bala Milk evening':    [2, 2, 2, 2, 0, 0, 2, 2, 2, 2, 2, 2, 2, 2],
  'Chitra Milk morning':  [1, 1, 1, 1, 1, 1, 1, 1, 0, 0, 0, 0, 0, 0],
  'Chitra Water morning': [0, 0, 0, 0, 0, 0, 0, 0, 1, 0, 1, 0, 1, 0],
  'Deepa Milk morning':   [1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1],
  'Gita Milk morning':    [0, 2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0],
  'Gita Paper morning':   [1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1],
};

/** From `writeEntities`: 2 from the 7th, paused on the 9th and 10th, and a holiday on the 12th. */
export const NEW_CUSTOMER_ROUND = [1, 1, 1, 2, 2, 0, 0, 2, 0, 2, 2, 2, 2, 2];

export const ALL_ROUNDS = {
  ...EAST_ROUNDS,
  'Esha Paper morning': [1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1],
  'Farid Water morning': [1, 1, 3, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1],
  'Acknowledged Acknowledged morning': NEW_CUSTOMER_ROUND,
  'Queued Queued morning': NEW_CUSTOMER_ROUND,
};

/** 1 to 3 December. The 1st was a holiday on the route that Chitra, Deepa and Esha have left. */
export const PAST_ROUNDS = {
  'Asha Milk morning': [2, 0, 2],
  'Bala Milk morning': [1, 1, 1],
  'Chitra Milk morning': [0, 1, 1],
  'Deepa Milk morning': [0, 1, 1],
  'Esha Paper morning': [0, 1, 1],
  'Farid Water morning': [1, 1, 1],
  'Gita Paper morning': [1, 1, 1],
};

export const BALANCES = {
  Asha: 130, // 100 opening + 240 billed - 60 adjusted - 150 paid; 200 paid and reversed
  Bala: 0, // 220 billed and voided
  Chitra: 200, // 240 billed - 40 paid
  Deepa: 240,
  Esha: 23, // 20 paid awaits review
  Farid: 90, // 190 billed - 250 paid + 150 for a lost can
  Gita: 13, // 23 billed - 10 paid
  Acknowledged: -15,
  'Acknowledged neighbour': 0,
  Queued: -15,
  'Queued neighbour': 0,
};

/** Customer, status, number, subtotal and total, for 27 to 30 November. */
export const NOVEMBER_BILLS = [
  ['Asha', 'final', 'GD-2611-0001', 240, 340], // 4 x 60, and 100 opening
  ['Bala', 'draft', null, 220, 220], // 4 x 55
  ['Bala', 'void', 'GD-2611-0002', 220, 220],
  ['Chitra', 'final', 'GD-2611-0004', 240, 240],
  ['Deepa', 'final', 'GD-2611-0005', 240, 240],
  ['Esha', 'final', 'GD-2611-0006', 23, 23], // 3 x 5 + 8 on Sunday
  ['Farid', 'final', 'GD-2611-0007', 190, 190], // 4 x 40 + 30 monthly charge
  ['Gita', 'final', 'GD-2611-0003', 23, 23],
];

/** For 1 to 17 December, with every stop delivered. */
export const DECEMBER_SUBTOTALS = {
  Asha: 1238, // 2 x 60 + 2 x 64 + 15 x 66
  Bala: 1637, // 55 + 2 x 59 + 24 x 61
  Chitra: 776, // 2 x 64 + 8 x 66 + 3 x 40
  Deepa: 1052, // 2 x 64 + 14 x 66
  Esha: 86, // 14 x 5 + 2 x 8
  Farid: 790, // 19 x 40 + 30
  Gita: 223, // 15 x 5 + 2 x 8 + 2 x 66
  Acknowledged: 396, // 11 x 20 + 8 x 22
  Queued: 396,
};

export const STOCK = {
  Milk: 1, // 30 received - 16 in November + 1 adjusted - 11 on 1 to 3 December - 3 today
  Water: 0,
  Paper: 0,
  Acknowledged: 49,
  Queued: 49,
};

/** The amount and error code of each payment in the staff's Sync issues. */
export const REJECTED_PAYMENTS = [
  [20, 'ROUTE_NOT_ASSIGNED'],
  [15, 'FORBIDDEN'],
];

/** This release refused an item whose sender had lost its flag. */
export const REVIEW_COUNTS = { PERIOD_LOCKED: 1, ROUTE_NOT_ASSIGNED: 1 };

/** Once every rejected item is retried and every review accepted. */
export const RESOLVED_ROUNDS = { ...ALL_ROUNDS, 'Rejected Rejected morning': NEW_CUSTOMER_ROUND };
