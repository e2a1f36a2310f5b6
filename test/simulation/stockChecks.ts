import { getBusinessDate, getMonth } from '@domain/dates';

import { predictCarriedPaise } from './model/closings';
import { predictDeductions, predictStock, predictSupplierDuePaise } from './model/stock';
import { listPhoneRows } from './phone';
import { getOwnerPhone } from './team';
import type { Simulation } from './types';

function compareFigures(
  { violations }: Simulation,
  label: string,
  expected: number,
  actual: unknown,
): void {
  if (actual !== expected)
    violations.push(`${label} is ${expected} in the model, and ${String(actual)} in the app`);
}

/** Call after the owner's phone has pulled. */
export async function checkStock(simulation: Simulation): Promise<void> {
  const { model } = simulation;
  const owner = getOwnerPhone(simulation);
  for (const { id, stockBalance } of await listPhoneRows(owner, 'products'))
    compareFigures(simulation, `stock of ${id}`, predictStock(model, id), stockBalance);
  for (const { supplierId: id, balancePaise } of (
    await owner.runtime.api.get('/suppliers/balances')
  ).items)
    compareFigures(
      simulation,
      `due to supplier ${id}`,
      predictSupplierDuePaise(model, id),
      balancePaise,
    );
}

export async function checkProfit(simulation: Simulation): Promise<void> {
  const { model, now } = simulation;
  const dates = [getBusinessDate(now), ...model.bills.map((bill) => bill.toDate)];
  for (const month of new Set(dates.map(getMonth))) {
    const { profit } = await getOwnerPhone(simulation).runtime.api.get('/reports/month', {
      query: { month },
    });
    const actual: Record<string, unknown> = { ...profit };
    for (const [name, amountPaise] of Object.entries(predictDeductions(model, month)))
      compareFigures(simulation, `${name} of ${month}`, amountPaise, actual[name]);
  }
}

export async function checkCarriedCash(simulation: Simulation): Promise<void> {
  const owner = getOwnerPhone(simulation);
  const balances = await listPhoneRows(owner, 'cashBalances');
  for (const { id } of await listPhoneRows(owner, 'members')) {
    const carriedPaise =
      balances.find((balance) => balance.id === id)?.dailyBalances.at(-1)?.carriedPaise ?? 0;
    compareFigures(
      simulation,
      `cash with member ${id}`,
      predictCarriedPaise(simulation.model, id),
      carriedPaise,
    );
  }
}
