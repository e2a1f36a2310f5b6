import type { TestUser } from './accounts';
import type { AppDriver } from './appDriver';

/** Starts the app and opens the customer that the factories create by default. */
export async function openCustomer(
  app: AppDriver,
  user: TestUser,
  tabName = 'Subscriptions',
): Promise<void> {
  await app.open(user);
  await app.openTab('Customers');
  await app.pressButton(/Asha Patil/);
  await app.openTab(tabName);
}

export function selectOption(app: AppDriver, name: string | RegExp): Promise<void> {
  return app.page.getByRole('radio', { name, exact: true }).click();
}
