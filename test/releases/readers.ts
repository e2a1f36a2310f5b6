import type { Customer } from '@domain/customer';
import { listDates } from '@domain/dates';
import type { Delivery } from '@domain/delivery';
import type { SyncedRow } from '@domain/syncProtocol';
import { createRowLookup } from '@domain/writes';

import type { Phone } from './phone';
import { TODAY } from './scenario/actions';

export const FORTNIGHT = listDates(TODAY, '2026-12-17');

type ByName<Value> = Record<string, Value>;

/** Packs on each date, by customer, product and shift. */
type Rounds = ByName<number[]>;

export async function getCustomers(phone: Phone): Promise<ByName<Customer>> {
  return Object.fromEntries((await phone.listRows('customers')).map((row) => [row.name, row]));
}

/** In rupees. A balance that the member may not see is null. */
export async function getBalances(phone: Phone): Promise<ByName<number | null>> {
  const customers = await phone.listRows('customers');
  return Object.fromEntries(
    customers.map(({ name, balancePaise }) => [
      name,
      balancePaise === null ? null : balancePaise / 100,
    ]),
  );
}

export async function getStock(phone: Phone): Promise<ByName<number>> {
  const products = await phone.listRows('products');
  return Object.fromEntries(products.map((row) => [row.name, row.stockBalance]));
}

/** In rupees. */
export async function getSupplierBalances(phone: Phone): Promise<ByName<number>> {
  const getSupplier = createRowLookup('suppliers', await phone.listRows('suppliers'));
  const { items } = await phone.runtime.api.get('/suppliers/balances');
  return Object.fromEntries(
    items.map((item) => [getSupplier(item.supplierId).name, item.balancePaise / 100]),
  );
}

export async function mapByCustomerName<Table extends 'paymentClaims' | 'dueFollowUps', Value>(
  phone: Phone,
  table: Table,
  getValue: (row: SyncedRow<Table>) => Value,
): Promise<ByName<Value>> {
  const getCustomer = createRowLookup('customers', await phone.listRows('customers'));
  const rows = await phone.listRows(table);
  return Object.fromEntries(rows.map((row) => [getCustomer(row.customerId).name, getValue(row)]));
}

async function tabulateLines(phone: Phone, lines: Delivery[], dates: string[]): Promise<Rounds> {
  const getCustomer = createRowLookup('customers', await phone.listRows('customers'));
  const getProduct = createRowLookup('products', await phone.listRows('products'));
  const rounds: Rounds = {};
  for (const { customerId, productId, shift, date, expectedQty, extraQty } of lines) {
    const key = `${getCustomer(customerId).name} ${getProduct(productId).name} ${shift}`;
    const quantities = (rounds[key] ??= dates.map(() => 0));
    const index = dates.indexOf(date);
    quantities[index] = (quantities[index] ?? 0) + expectedQty + extraQty;
  }
  return rounds;
}

export async function getPhoneRounds(phone: Phone, dates: string[]): Promise<Rounds> {
  return tabulateLines(phone, (await Promise.all(dates.map(phone.listLines))).flat(), dates);
}

export async function getServerRounds(phone: Phone, dates: string[]): Promise<Rounds> {
  const query = { fromDate: dates[0] ?? '', toDate: dates.at(-1) ?? '', limit: 500 };
  const { items } = await phone.runtime.api.get('/deliveries', { query });
  return tabulateLines(phone, items, dates);
}

export async function fetchItems(
  phone: Phone,
  path: '/invoices' | '/reviews',
  query?: object,
): Promise<unknown[]> {
  return (await phone.runtime.api.get(path, { query })).items;
}
