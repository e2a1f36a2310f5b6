import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type * as en from '../../src/i18n/en';
import { createMember, createOwner, type TestMember } from './accounts';
import type { AppDriver } from './appDriver';
import { billMonth, createDeliveredMonth } from './billing';
import { recordPayment } from './factories';
import { applyPayloads } from './serverData';
import type { TestServer } from './testServer';

// Every name is in Devanagari, so any Latin word on a Hindi or Marathi screen comes from the app.
const NAMES = {
  product: 'गायीचे दूध',
  route: 'कोथरूड',
  customer: 'आशा पाटील',
  member: 'रवी पवार',
  supplier: 'कात्रज डेअरी',
};

/** A business with one row of everything: a billed month, a payment, a stop, an order and a member. */
export async function createTourBusiness(server: TestServer): Promise<TestMember> {
  const owner = await createOwner(server, { name: 'गोकुळ डेअरी', upiId: '9000000001@upi' });
  const supplierId = randomUUID();
  await applyPayloads(owner, 'supplier', [{ id: supplierId, name: NAMES.supplier }]);
  const { customer, product, route } = await createDeliveredMonth(owner, {
    product: {
      name: NAMES.product,
      category: 'दूध',
      returnableType: 'bottle',
      supplierId,
      costPaise: 5200,
      packsPerCrate: 24,
    },
    route: { name: NAMES.route },
    customer: {
      name: NAMES.customer,
      addressLine: '12 शांती नगर',
      phone: '9876543210',
      openingBalancePaise: 9_870_000,
    },
  });
  await billMonth(owner);
  await recordPayment(owner, { customerId: customer.id, amountPaise: 50_000 });
  await createMember(owner, { name: NAMES.member, routeIds: [route.id] });
  await applyPayloads(owner, 'supplierOrder', [
    { supplierId, date: server.getToday(), lines: [{ productId: product.id, qty: 24 }] },
  ]);
  return owner;
}

/** The control that opens a screen, and the screens that are reached from that one. */
type TourStep = ({ tab: string } | { button: string }) & {
  menu?: string;
  /** For a name that is also part of an earlier control's name. */
  isExact?: boolean;
  next?: TourStep[];
};

function listTourSteps(labels: typeof en): TourStep[] {
  const { billing, catalogue, common, customers, dues, payments, settings, stock, suppliers } =
    labels;
  const customerMenuSteps = [customers.ownPrices, customers.closeAccount].map((button) => ({
    menu: common.moreActions,
    button,
  }));
  return [
    {
      tab: labels.today.title,
      next: [
        { button: NAMES.route, next: [{ button: labels.pickList.title }] },
        { button: labels.today.openTomorrow },
      ],
    },
    {
      tab: customers.title,
      next: [
        { button: customers.quickAdd },
        {
          button: NAMES.customer,
          next: [
            { button: labels.subscriptions.add },
            { button: customers.edit },
            ...customerMenuSteps,
            ...Object.values(customers.tabs)
              .slice(1)
              .map((tab) => ({ tab })),
          ],
        },
      ],
    },
    { tab: billing.title, next: [{ button: NAMES.customer }, { button: billing.send.title }] },
    {
      tab: stock.title,
      next: [
        { button: stock.history },
        { button: labels.returnables.holders.title },
        { button: suppliers.order.open },
      ],
    },
    {
      tab: labels.more.title,
      next: [
        { button: labels.routes.title, next: [{ button: NAMES.route }] },
        {
          button: catalogue.title,
          next: [
            {
              button: NAMES.product,
              next: [{ button: catalogue.pricesHint }],
            },
          ],
        },
        { button: suppliers.title, next: [{ button: NAMES.supplier }] },
        { button: labels.holidays.title },
        {
          button: payments.title,
          next: [{ button: payments.record }, { button: labels.statements.title }],
        },
        {
          button: dues.title,
          next: [{ button: dues.collect.title }, { button: dues.reminders.open, isExact: true }],
        },
        { button: labels.more.cashCollected },
        { button: labels.settlements.title, next: [{ button: labels.settlements.count }] },
        { button: labels.expenses.title },
        { button: labels.reviews.title },
        { button: labels.reports.title },
        { button: labels.team.title, next: [{ button: NAMES.member }] },
        { button: labels.dataImport.title },
        { button: labels.dataExport.title },
        {
          button: settings.title,
          next: [
            { button: settings.businessDetails },
            { button: settings.syncIssuesHint },
            { button: settings.phones.title },
            { button: settings.number.title },
          ],
        },
      ],
    },
  ];
}

/** Opens each of the owner's screens in turn, and calls `inspectScreen` once it has loaded. */
export async function visitOwnerScreens(
  app: AppDriver,
  labels: typeof en,
  inspectScreen: (name: string) => Promise<void>,
): Promise<void> {
  async function visitSteps(steps: TourStep[] = []): Promise<void> {
    for (const step of steps) {
      const [role, name] =
        'tab' in step ? (['tab', step.tab] as const) : (['button', step.button] as const);
      if (step.menu) await app.pressButton(step.menu);
      await app.page.getByRole(role, { name, exact: step.isExact }).first().click();
      await expect(app.page.getByRole('progressbar', { name: labels.common.loading })).toHaveCount(
        0,
      );
      await inspectScreen(name);
      await visitSteps(step.next);
      if (role === 'button') await app.pressButton(labels.common.back);
    }
  }
  await visitSteps(listTourSteps(labels));
}
