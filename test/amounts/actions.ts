import type { Action } from './actionSupport';
import { billMonth, correctLine, voidInvoice } from './billingActions';
import { addDiscount, addPayment, addShortPayment, reversePayment } from './ledgerActions';
import { changeListRate, changeMonthlyCharge, changeOwnRate, changePrice } from './priceActions';
import { addPause, advanceDays, markLine, markRest } from './roundActions';

/** Each with its relative frequency. */
export const ACTIONS: [Action, number][] = [
  [advanceDays, 4],
  [markLine, 7],
  [markRest, 3],
  [changePrice, 1],
  [changeListRate, 2],
  [changeOwnRate, 1],
  [addPause, 2],
  [changeMonthlyCharge, 1],
  [billMonth, 4],
  [correctLine, 5],
  [voidInvoice, 2],
  [addPayment, 2],
  [addShortPayment, 3],
  [reversePayment, 2],
  [addDiscount, 1],
];
