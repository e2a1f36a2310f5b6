import { calculateAmountPaise, getDeliveredQuantity } from './accounts';
import { findValueOn, getMonth, listEntries } from './calendar';
import { listDamagedGoods, listShortGoods } from './closings';
import { getEntry, listUnreversed, sumValues, type Model, type StockEntry } from './state';

// What is in stock, what it cost, and what each supplier is owed.

/** Keeps an exact half paisa from rounding down after a division. */
const EPSILON = 1e-6;

/** The first cost also covers the dates before it. 0 without any cost. */
function getCostPaise(model: Model, { productId, date }: StockEntry): number {
  const { costs } = getEntry(model.products, productId);
  return findValueOn(costs, date) ?? listEntries(costs)[0]?.[1] ?? 0;
}

function listDeliveredGoods(model: Model): StockEntry[] {
  return [...model.lines.values()].map((line) => ({
    productId: line.outcome.productId,
    date: line.date,
    qty: -getDeliveredQuantity(line),
  }));
}

export function predictStock(model: Model, productId: string): number {
  if (!getEntry(model.products, productId).tracksStock) return 0;
  const entries = [
    ...listUnreversed(model, model.stockEntries),
    ...listUnreversed(model, model.supplierEntries).flatMap((entry) => entry.goods),
    ...listDeliveredGoods(model),
    ...listDamagedGoods(model),
    ...listShortGoods(model),
  ];
  return sumValues(entries, (entry) => (entry.productId === productId ? entry.qty : 0));
}

export function predictSupplierDuePaise(model: Model, supplierId: string): number {
  const getAmountPaise = (entry: StockEntry): number =>
    Math.sign(entry.qty) * calculateAmountPaise(Math.abs(entry.qty), getCostPaise(model, entry));
  return sumValues(
    listUnreversed(model, model.supplierEntries).filter((entry) => entry.supplierId === supplierId),
    ({ goods, duePaise }) => duePaise + sumValues(goods, getAmountPaise),
  );
}

/** The cost on its date, without GST, of what left in `month`. Rounded once for each product. */
function sumCostPaise(model: Model, month: string, entries: readonly StockEntry[]): number {
  return sumValues([...model.products], ([productId, { gstRates }]) => {
    const costPaise = sumValues(
      entries.filter(
        (entry) => entry.productId === productId && getMonth(entry.date) === month && entry.qty < 0,
      ),
      (entry) =>
        (-entry.qty * getCostPaise(model, entry) * 100) /
        (100 + (findValueOn(gstRates, entry.date) ?? 0)),
    );
    return Math.round(costPaise + EPSILON);
  });
}

/** What the month's profit deducts from its sales, by the name of the report's field. */
export function predictDeductions(model: Model, month: string): Record<string, number> {
  const wastedGoods = [...listUnreversed(model, model.stockEntries), ...listDamagedGoods(model)];
  const expenses = listUnreversed(model, model.expenses).filter(
    ({ date }) => getMonth(date) === month,
  );
  return {
    costPaise: sumCostPaise(model, month, listDeliveredGoods(model)),
    wastedPaise: sumCostPaise(model, month, wastedGoods),
    shortPaise: sumCostPaise(model, month, listShortGoods(model)),
    expensesPaise: sumValues(expenses, (expense) => expense.amountPaise),
  };
}
